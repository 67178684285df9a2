export { CardTableScreen } from './CardTableScreen';
export { ManagedCardScreen } from './ManagedCardScreen';
export { OwnCardScreen } from './OwnCardScreen';
