import type { chatEndpoints } from '@parvis/core/api/chat';
import type { Routes } from '../../platform/http/routeTypes';

export const chatRoutes: Routes<typeof chatEndpoints> = {};
