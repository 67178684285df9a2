import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends `app.json` with the settings that come from the build's environment. */
export default function extendConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey: unknown = process.env.ANDROID_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
