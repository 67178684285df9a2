import type { poolEndpoints } from '@parvis/core/api/pools';
import type { Routes } from '../../platform/http/routeTypes';

export const poolRoutes: Routes<typeof poolEndpoints> = {};
