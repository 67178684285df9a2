import type { payoutEndpoints } from '@parvis/core/api/payouts';
import type { Routes } from '../../platform/http/routeTypes';
import { changeBankDetails, requestBankDetailsCode } from './bankDetails';
import { downloadRunFile } from './downloads';
import { getUserMoney, listUserPayouts } from './myMoney';
import { previewRun } from './preview';
import { cancelRun, confirmRun } from './runClosing';
import { createRun } from './runCreation';
import { getRun, listRunPayees, listRuns } from './runQueries';
import { getPayoutSettings, updateAccountNumbers } from './settings';

export const payoutRoutes: Routes<typeof payoutEndpoints> = {
  'GET /me/money': (context) => getUserMoney(context, context.actor.id),
  'GET /me/payouts': (context, { query }) => listUserPayouts(context, context.actor.id, query),
  'POST /me/bank-details/code': requestBankDetailsCode,
  'PUT /me/bank-details': { withScope: (scope, { body }) => changeBankDetails(scope, body) },

  'GET /payout-settings': getPayoutSettings,
  'PATCH /payout-settings': async (context, { body }) => {
    await updateAccountNumbers(context, body.accounts);
    return getPayoutSettings(context);
  },

  'GET /payout-runs/preview': (context, { query }) => previewRun(context, query),
  'GET /payout-runs': (context, { query }) => listRuns(context, query),
  'POST /payout-runs': async (context, { body }) => getRun(context, await createRun(context, body)),
  'GET /payout-runs/:id': (context, { params }) => getRun(context, params.id),
  'GET /payout-runs/:id/payees': (context, { params, query }) => listRunPayees(context, params.id, query),
  'POST /payout-runs/:id/confirm': async (context, { params }) => {
    await confirmRun(context, params.id);
    return getRun(context, params.id);
  },
  'POST /payout-runs/:id/cancel': async (context, { params, body }) => {
    await cancelRun(context, params.id, body);
    return getRun(context, params.id);
  },
  'GET /payout-runs/:id/sepa': {
    withScope: (scope, { params }) => downloadRunFile(scope, params.id, { kind: 'sepa', format: 'xml' }),
  },
  'GET /payout-runs/:id/payroll': {
    withScope: (scope, { params, query }) => downloadRunFile(scope, params.id, { kind: 'payroll', ...query }),
  },
  'GET /payout-runs/:id/journal': {
    withScope: (scope, { params, query }) => downloadRunFile(scope, params.id, { kind: 'journal', ...query }),
  },
};
