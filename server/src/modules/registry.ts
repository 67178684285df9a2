import type { Contract } from '@parvis/core/api/contract';
import type { Routes } from '../platform/http/routeTypes';
import type { Job } from '../platform/jobs';
import { authRoutes } from './auth/routes';
import { expenseRoutes } from './expenses/routes';
import { fileRoutes } from './files/routes';
import { leaverRoutes } from './leavers/routes';
import { notificationMailJob } from './notifications/mail';
import { notificationRoutes } from './notifications/routes';
import { overviewRoutes } from './overview/routes';
import { peopleRoutes } from './people/routes';
import { rateRoutes } from './rates/routes';
import { settingsRoutes } from './settings/routes';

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
};

export const jobs: Job[] = [notificationMailJob];
