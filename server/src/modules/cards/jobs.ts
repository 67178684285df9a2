import type { Job } from '../../platform/jobs';

export const cardJobs: Job[] = [];
