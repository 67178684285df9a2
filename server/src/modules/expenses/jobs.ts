import type { Job } from '../../platform/jobs';

export const expenseJobs: Job[] = [];
