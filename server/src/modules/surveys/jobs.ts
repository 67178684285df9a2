import type { Job } from '../../platform/jobs';
import { announceDueSurveys } from './announcements';

export const surveyJobs: Job[] = [
  { name: 'announce_surveys', run: (scope) => scope.transact(announceDueSurveys) },
];
