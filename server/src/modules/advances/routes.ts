import type { advanceEndpoints } from '@parvis/core/api/advances';
import type { Routes } from '../../platform/http/routeTypes';

export const advanceRoutes: Routes<typeof advanceEndpoints> = {};
