import type { surveyEndpoints } from '@parvis/core/api/surveys';
import type { Routes } from '../../platform/http/routeTypes';

export const surveyRoutes: Routes<typeof surveyEndpoints> = {};
