export { DealScreen } from './DealScreen';
export { DealsScreen } from './DealsScreen';
