export { EditPoolScreen, NewPoolScreen } from './PoolForm';
export { PoolScreen } from './PoolScreen';
export { PoolsScreen } from './PoolsScreen';
