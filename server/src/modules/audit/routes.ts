import type { auditEndpoints } from '@parvis/core/api/audit';
import type { Routes } from '../../platform/http/routeTypes';

export const auditRoutes: Routes<typeof auditEndpoints> = {};
