import type { overviewEndpoints } from '@parvis/core/api/overview';
import type { Routes } from '../../platform/http/routeTypes';
import { getHome } from './home';

export const overviewRoutes: Routes<typeof overviewEndpoints> = {
  'GET /home': getHome,
};
