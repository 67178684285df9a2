export { EditPoolScreen, NewPoolScreen } from './PoolFormScreens';
export { PoolScreen } from './PoolScreen';
export { PoolsScreen } from './PoolsScreen';
