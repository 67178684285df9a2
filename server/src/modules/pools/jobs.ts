import type { Job } from '../../platform/jobs';

export const poolJobs: Job[] = [];
