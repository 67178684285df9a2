import type { benefitEndpoints } from '@parvis/core/api/benefits';
import type { Routes } from '../../platform/http/routeTypes';
import { getBenefit, listBenefits, updateBenefit, withdrawBenefit } from './benefits';
import { createGrant, getAudienceSizes, listGrants, withdrawGrant } from './grants';

export const benefitRoutes: Routes<typeof benefitEndpoints> = {
  'GET /benefits': (context, { query }) => listBenefits(context, { ...query, userId: context.actor.id }),
  'GET /benefits/all': (context, { query }) => listBenefits(context, query),
  'GET /benefits/:id': (context, { params }) => getBenefit(context, params.id),
  'PATCH /benefits/:id': (context, { params, body }) => updateBenefit(context, params.id, body),
  'DELETE /benefits/:id': (context, { params }) => withdrawBenefit(context, params.id),

  'GET /benefit-grants': (context, { query }) => listGrants(context, query),
  'GET /benefit-grants/audiences': (context) => getAudienceSizes(context),
  'POST /benefit-grants': (context, { body }) => createGrant(context, body),
  'POST /benefit-grants/:id/withdraw': (context, { params }) => withdrawGrant(context, params.id),
};
