import type { Job } from '../../platform/jobs';
import { mergeSpendingTotals } from './spending';

export const insightJobs: Job[] = [
  { name: 'merge_spending_totals', run: (scope) => scope.transact(mergeSpendingTotals) },
];
