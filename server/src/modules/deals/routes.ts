import type { dealEndpoints } from '@parvis/core/api/deals';
import type { Routes } from '../../platform/http/routeTypes';

export const dealRoutes: Routes<typeof dealEndpoints> = {};
