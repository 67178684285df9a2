import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';

// Lets Home load first: the service worker downloads every area, so that the web app opens offline.
const serviceWorkerDelayMs = 2000;

registerRootComponent(App);

if (Platform.OS === 'web' && 'serviceWorker' in navigator) {
  setTimeout(() => void navigator.serviceWorker.register('/app/service-worker.js'), serviceWorkerDelayMs);
}
