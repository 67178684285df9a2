import type { ExpoConfig } from 'expo/config';
import mobileConfig from '../mobile/app.json' with { type: 'json' };

// Asset paths in the product's configuration are relative to `mobile/`.
const config = JSON.parse(JSON.stringify(mobileConfig.expo).replaceAll('"./', '"../mobile/')) as ExpoConfig;

export default config;
