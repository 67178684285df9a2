import type { leaverEndpoints } from '@parvis/core/api/leavers';
import type { Routes } from '../../platform/http/routeTypes';
import { offboardUser } from './offboarding';

export const leaverRoutes: Routes<typeof leaverEndpoints> = {
  'POST /users/:id/deactivate': (context, { params }) => offboardUser(context, params.id),
};
