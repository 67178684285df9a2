import { Platform } from 'react-native';

// Lets Home load first: the service worker downloads every area, so that the web app opens offline.
const registrationDelayMs = 2000;

export function registerServiceWorker(): void {
  if (Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  setTimeout(() => void navigator.serviceWorker.register('/app/service-worker.js'), registrationDelayMs);
}
