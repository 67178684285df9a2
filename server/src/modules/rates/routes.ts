import type { rateEndpoints } from '@parvis/core/api/rates';
import type { Routes } from '../../platform/http/routeTypes';
import { findReferenceRate, saveRates } from './rates';

export const rateRoutes: Routes<typeof rateEndpoints> = {
  'PUT /rates': (context, { body }) => saveRates(context, body.rates),
  'GET /rates/reference': async (context, { query }) => ({
    referenceRate: await findReferenceRate(context, query.currency, query.date),
  }),
};
