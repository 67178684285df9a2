import type { Job } from '../../platform/jobs';
import { reviewerReminderJob } from '../approvals/reminders';
import { cardholderReminderJob } from '../cards/reminders';
import { receiptFilingJob } from './filing';

export const expenseJobs: Job[] = [receiptFilingJob, reviewerReminderJob, cardholderReminderJob];
