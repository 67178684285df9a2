import { Platform } from 'react-native';

// Without a configured address, the web app calls the origin that served it.
export const apiUrl: string =
  process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? window.location.origin : '');

/** A phone's release build talks only HTTPS. In a browser, the server that delivers the app enforces it. */
export const isApiUrlAllowed = __DEV__ || Platform.OS === 'web' || apiUrl.startsWith('https://');

export const requestTimeoutMs = 15_000;
export const transferTimeoutMs = 120_000;
