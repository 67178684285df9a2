import type { importEndpoints } from '@parvis/core/api/imports';
import type { Routes } from '../../platform/http/routeTypes';

export const importRoutes: Routes<typeof importEndpoints> = {};
