import type { Job } from '../../platform/jobs';

export const surveyJobs: Job[] = [];
