import type { benefitEndpoints } from '@parvis/core/api/benefits';
import type { Routes } from '../../platform/http/routeTypes';

export const benefitRoutes: Routes<typeof benefitEndpoints> = {};
