import type { companyEndpoints } from '@parvis/core/api/company';
import type { Routes } from '../../platform/http/routeTypes';

export const companyRoutes: Routes<typeof companyEndpoints> = {};
