import type { payoutEndpoints } from '@parvis/core/api/payouts';
import type { Routes } from '../../platform/http/routeTypes';

export const payoutRoutes: Routes<typeof payoutEndpoints> = {};
