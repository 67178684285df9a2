import type { leaverEndpoints } from '@parvis/core/api/leavers';
import type { Routes } from '../../platform/http/routeTypes';
import { reactivateUser } from '../people/users';
import { getDeparture } from './departure';
import { offboardUser } from './offboarding';

export const leaverRoutes: Routes<typeof leaverEndpoints> = {
  'GET /users/:id/departure': (context, { params }) => getDeparture(context, params.id),
  'POST /users/:id/deactivate': {
    withScope: (scope, { params, body }) => offboardUser(scope, params.id, body),
  },
  'POST /users/:id/reactivate': (context, { params }) => reactivateUser(context, params.id),
};
