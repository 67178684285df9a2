import type { cardEndpoints } from '@parvis/core/api/cards';
import type { Routes } from '../../platform/http/routeTypes';

export const cardRoutes: Routes<typeof cardEndpoints> = {};
