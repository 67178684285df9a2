import type { privacyEndpoints } from '@parvis/core/api/privacy';
import type { Routes } from '../../platform/http/routeTypes';

export const privacyRoutes: Routes<typeof privacyEndpoints> = {};
