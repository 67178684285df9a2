export { GeneralSettingsScreen } from './GeneralSettingsScreen';
export { RatesScreen } from './RatesScreen';
