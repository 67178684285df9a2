export { CardTransactionScreen } from './CardTransactionScreen';
export { ExpensesScreen } from './ExpensesScreen';
export { LineScreen, NewLineScreen, NewMileageScreen, UnfiledReceiptScreen } from './LineScreen';
export { ReportQueueScreen } from './ReportQueueScreen';
export { ReportReviewScreen } from './ReportReviewScreen';
export { ReportScreen } from './ReportScreen';
