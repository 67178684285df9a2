export { CardTransactionScreen } from './CardTransactionScreen';
export { ExpensesScreen } from './ExpensesScreen';
export { LineScreen, NewLineScreen } from './LineScreen';
export { ReportQueueScreen } from './ReportQueueScreen';
export { ReportScreen } from './ReportScreen';
