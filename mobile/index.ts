import { registerRootComponent } from 'expo';
import { App } from './App';
import { registerServiceWorker } from './src/lib/serviceWorker';

registerRootComponent(App);
registerServiceWorker();
