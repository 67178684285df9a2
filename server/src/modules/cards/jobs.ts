import type { Job } from '../../platform/jobs';
import { cardStatusJob } from './freezing';

export const cardJobs: Job[] = [cardStatusJob];
