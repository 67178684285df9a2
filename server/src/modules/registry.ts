import type { Contract } from '@parvis/core/api/contract';
import type { Routes } from '../platform/http/routeTypes';
import type { Job } from '../platform/jobs';
import { advanceRoutes } from './advances/routes';
import { auditRoutes } from './audit/routes';
import { credentialCleanupJob } from './auth/cleanup';
import { authRoutes } from './auth/routes';
import { benefitRoutes } from './benefits/routes';
import { cardJobs } from './cards/jobs';
import { cardRoutes } from './cards/routes';
import { chatRoutes } from './chat/routes';
import { companyRoutes } from './company/routes';
import { dealRoutes } from './deals/routes';
import { eventRoutes } from './events/routes';
import { expenseJobs } from './expenses/jobs';
import { expenseRoutes } from './expenses/routes';
import { fileCleanupJob } from './files/cleanup';
import { fileRoutes } from './files/routes';
import { importRoutes } from './imports/routes';
import { insightJobs } from './insights/jobs';
import { insightRoutes } from './insights/routes';
import { leaverRoutes } from './leavers/routes';
import { moderationRoutes } from './moderation/routes';
import { newsRoutes } from './news/routes';
import { broadcastJob } from './notifications/broadcasts';
import { notificationMailJob } from './notifications/mail';
import { notificationRoutes } from './notifications/routes';
import { overviewRoutes } from './overview/routes';
import { payoutJobs } from './payouts/jobs';
import { payoutRoutes } from './payouts/routes';
import { invitationMailJob } from './people/jobs';
import { peopleRoutes } from './people/routes';
import { poolJobs } from './pools/jobs';
import { poolRoutes } from './pools/routes';
import { privacyRoutes } from './privacy/routes';
import { rateRoutes } from './rates/routes';
import { receiptJobs } from './receipts/jobs';
import { receiptRoutes } from './receipts/routes';
import { rideRoutes } from './rides/routes';
import { settingsRoutes } from './settings/routes';
import { surveyJobs } from './surveys/jobs';
import { surveyRoutes } from './surveys/routes';

export const routes: Routes<Contract> = {
  ...authRoutes,
  ...expenseRoutes,
  ...fileRoutes,
  ...leaverRoutes,
  ...notificationRoutes,
  ...overviewRoutes,
  ...peopleRoutes,
  ...rateRoutes,
  ...settingsRoutes,
  ...newsRoutes,
  ...companyRoutes,
  ...surveyRoutes,
  ...eventRoutes,
  ...chatRoutes,
  ...dealRoutes,
  ...poolRoutes,
  ...rideRoutes,
  ...cardRoutes,
  ...benefitRoutes,
  ...advanceRoutes,
  ...moderationRoutes,
  ...importRoutes,
  ...auditRoutes,
  ...receiptRoutes,
  ...payoutRoutes,
  ...insightRoutes,
  ...privacyRoutes,
};

export const jobs: Job[] = [
  broadcastJob,
  notificationMailJob,
  invitationMailJob,
  ...surveyJobs,
  ...poolJobs,
  ...cardJobs,
  ...receiptJobs,
  ...payoutJobs,
  ...expenseJobs,
  credentialCleanupJob,
  fileCleanupJob,
  ...insightJobs,
];
