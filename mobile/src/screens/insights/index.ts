export { ApprovedReportsScreen } from './ApprovedReportsScreen';
export { InsightsScreen } from './InsightsScreen';
export { SpendingLinesScreen } from './SpendingLinesScreen';
export { UnlinkedChargesScreen } from './UnlinkedChargesScreen';
