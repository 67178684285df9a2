import type { Job } from '../../platform/jobs';

export const payoutJobs: Job[] = [];
