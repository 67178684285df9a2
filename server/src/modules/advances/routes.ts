import type { advanceEndpoints } from '@parvis/core/api/advances';
import type { Routes } from '../../platform/http/routeTypes';
import { approveRequest, markRequestPaid, rejectRequest } from '../approvals/decisions';
import { withdrawApproval } from '../approvals/submissions';
import { getEligibility } from './eligibility';
import { deferInstalment, repayInstalment } from './instalments';
import { getAdvance, listQueuedAdvances, listUserAdvances } from './requestQueries';
import { submitAdvance } from './requests';
import { advanceSubject } from './subject';

export const advanceRoutes: Routes<typeof advanceEndpoints> = {
  'GET /advance-requests': (context, { query }) => listUserAdvances(context, context.actor.id, query),
  'GET /advance-requests/eligibility': (context) => getEligibility(context, context.actor.id),
  'GET /advance-requests/queue': (context, { query }) => listQueuedAdvances(context, query),
  'GET /advance-requests/:id': (context, { params }) => getAdvance(context, params.id),
  'POST /advance-requests': async (context, { body }) =>
    getAdvance(context, await submitAdvance(context, body)),
  'POST /advance-requests/:id/withdraw': async (context, { params }) => {
    await withdrawApproval(context, advanceSubject, params.id);
    return getAdvance(context, params.id);
  },
  'POST /advance-requests/:id/approve': async (context, { params, body }) => {
    await approveRequest(context, advanceSubject, params.id, body.version);
    return getAdvance(context, params.id);
  },
  'POST /advance-requests/:id/reject': async (context, { params, body }) => {
    await rejectRequest(context, advanceSubject, params.id, body);
    return getAdvance(context, params.id);
  },
  'POST /advance-requests/:id/pay': async (context, { params }) => {
    await markRequestPaid(context, advanceSubject, params.id);
    return getAdvance(context, params.id);
  },

  'POST /instalments/:id/repay': async (context, { params }) =>
    getAdvance(context, await repayInstalment(context, params.id)),
  'POST /instalments/:id/defer': async (context, { params, body }) =>
    getAdvance(context, await deferInstalment(context, params.id, body.dueMonth)),
};
