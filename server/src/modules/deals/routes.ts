import type { dealEndpoints } from '@parvis/core/api/deals';
import type { Routes } from '../../platform/http/routeTypes';
import { downloadFile } from '../files/downloads';
import { getDeal, getDealRow, listDeals } from './dealQueries';
import { createDeal, deleteDeal, reportDeal, restoreDeal, updateDeal } from './deals';

export const dealRoutes: Routes<typeof dealEndpoints> = {
  'GET /deals': (context, { query }) => listDeals(context, query),
  'POST /deals': (context, { body }) => createDeal(context, body),
  'GET /deals/:id': (context, { params }) => getDeal(context, params.id),
  'PATCH /deals/:id': (context, { params, body }) => updateDeal(context, params.id, body),
  'DELETE /deals/:id': (context, { params }) => deleteDeal(context, params.id),
  'GET /deals/:id/photo': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, async (context) => (await getDealRow(context, params.id)).photoId),
  },
  'POST /deals/:id/report': (context, { params }) => reportDeal(context, params.id),
  'POST /deals/:id/restore': (context, { params }) => restoreDeal(context, params.id),
};
