import type { rideEndpoints } from '@parvis/core/api/rides';
import type { Routes } from '../../platform/http/routeTypes';

export const rideRoutes: Routes<typeof rideEndpoints> = {};
