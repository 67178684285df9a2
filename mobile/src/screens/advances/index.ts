export { AdvanceQueueScreen } from './AdvanceQueueScreen';
export { AdvanceScreen } from './AdvanceScreen';
export { AdvancesScreen } from './AdvancesScreen';
export { NewAdvanceScreen } from './NewAdvanceScreen';
