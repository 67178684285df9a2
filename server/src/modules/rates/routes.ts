import type { rateEndpoints } from '@parvis/core/api/rates';
import type { Routes } from '../../platform/http/routeTypes';
import { deleteRate, findReferenceRate, listLatestRates, listRateHistory, saveRates } from './rates';

export const rateRoutes: Routes<typeof rateEndpoints> = {
  'GET /rates': (context, { query }) =>
    query.currency ? listRateHistory(context, query.currency, query) : listLatestRates(context, query),
  'PUT /rates': (context, { body }) => saveRates(context, body.rates),
  'DELETE /rates/:currency/:date': (context, { params }) => deleteRate(context, params),
  'GET /rates/reference': async (context, { query }) => ({
    referenceRate: await findReferenceRate(context, query.currency, query.date),
  }),
};
