import type { Job } from '../../platform/jobs';

export const receiptJobs: Job[] = [];
