import type { poolEndpoints } from '@parvis/core/api/pools';
import type { Routes } from '../../platform/http/routeTypes';
import { listContributions } from './contributionQueries';
import { createContribution, decideContribution } from './contributions';
import { getPool, listPools } from './poolQueries';
import { closePool, createPool, revealPool, updatePool } from './pools';

export const poolRoutes: Routes<typeof poolEndpoints> = {
  'GET /pools': (context, { query }) => listPools(context, query),
  'POST /pools': (context, { body }) => createPool(context, body),
  'GET /pools/:id': (context, { params }) => getPool(context, params.id),
  'PATCH /pools/:id': (context, { params, body }) => updatePool(context, params.id, body),
  'POST /pools/:id/close': async (context, { params }) => {
    await closePool(context, params.id, context.actor.id);
    return getPool(context, params.id);
  },
  'POST /pools/:id/reveal': (context, { params }) => revealPool(context, params.id),
  'GET /pools/:id/contributions': (context, { params, query }) =>
    listContributions(context, params.id, query),
  'POST /pools/:id/contributions': {
    withScope: (scope, { params, body }) => createContribution(scope, params.id, body),
  },
  'POST /contributions/:id/confirm': (context, { params }) =>
    decideContribution(context, params.id, 'confirm'),
  'POST /contributions/:id/cancel': (context, { params }) => decideContribution(context, params.id, 'cancel'),
};
