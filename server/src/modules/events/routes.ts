import type { eventEndpoints } from '@parvis/core/api/events';
import type { Routes } from '../../platform/http/routeTypes';

export const eventRoutes: Routes<typeof eventEndpoints> = {};
