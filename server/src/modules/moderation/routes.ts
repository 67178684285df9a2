import type { moderationEndpoints } from '@parvis/core/api/moderation';
import type { Routes } from '../../platform/http/routeTypes';

export const moderationRoutes: Routes<typeof moderationEndpoints> = {};
