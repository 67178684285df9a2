import type { settingsEndpoints } from '@parvis/core/api/settings';
import type { Routes } from '../../platform/http/routeTypes';
import { updateCompany } from './company';

export const settingsRoutes: Routes<typeof settingsEndpoints> = {
  'PATCH /company': (context, { body }) => updateCompany(context, body),
  // Hermes has no `Intl.supportedValuesOf`, so the app cannot list them itself.
  'GET /time-zones': () => Promise.resolve({ timeZones: [...Intl.supportedValuesOf('timeZone'), 'UTC'] }),
};
