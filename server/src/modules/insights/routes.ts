import type { insightEndpoints } from '@parvis/core/api/insights';
import type { Routes } from '../../platform/http/routeTypes';

export const insightRoutes: Routes<typeof insightEndpoints> = {};
