export { MyMoneyScreen } from './MyMoneyScreen';
export { PayoutRunScreen } from './PayoutRunScreen';
export { PayoutSettingsScreen } from './PayoutSettingsScreen';
export { PayoutsScreen } from './PayoutsScreen';
