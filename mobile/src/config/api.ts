import { Platform } from 'react-native';

// Without a configured address, the web app calls the origin that served it.
export const apiUrl: string =
  process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? window.location.origin : '');

export const requestTimeoutMs = 15_000;
export const transferTimeoutMs = 120_000;
