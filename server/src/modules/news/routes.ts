import type { newsEndpoints } from '@parvis/core/api/news';
import type { Routes } from '../../platform/http/routeTypes';

export const newsRoutes: Routes<typeof newsEndpoints> = {};
