import { createApprovedReport } from '../../support/expenses';
import { createRun, ibans, requestBankCode, setBankDetails, setCompanyIban } from '../../support/payouts';
import type { Team, TestServer } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createRunCase(team: Team) {
  await createApprovedReport(team);
  const { id } = await createRun(team.hr);
  return { scope: 'privateRecord', caller: team.hr, params: { id } } as const;
}

async function createBankFileCase(team: Team, server: TestServer) {
  await setCompanyIban(team.hr);
  await setBankDetails(server, team.employee);
  return createRunCase(team);
}

export const payoutCases: AccessCases = {
  'GET /me/money': async (team) => ({
    scope: 'privateList',
    caller: team.employee,
    marker: (await createApprovedReport(team)).id,
  }),
  'GET /me/payouts': async (team) => ({
    scope: 'privateList',
    caller: team.employee,
    marker: (await createRunCase(team)).params.id,
  }),
  'POST /me/bank-details/code': ({ employee }) => ({ scope: 'noRecord', caller: employee }),
  'PUT /me/bank-details': async ({ employee }, server) => ({
    scope: 'noRecord',
    caller: employee,
    body: { iban: ibans.french, holderName: employee.name, code: await requestBankCode(server, employee) },
  }),
  'GET /payout-settings': async ({ hr }) => {
    await hr.call('PATCH /payout-settings', { body: { accounts: { bank: '512987' } } });
    return { scope: 'privateList', caller: hr, marker: '512987' };
  },
  'PATCH /payout-settings': ({ hr }) => ({
    scope: 'noRecord',
    caller: hr,
    body: { accounts: { bank: '512100' } },
  }),
  'GET /payout-runs/preview': async (team) => ({
    scope: 'privateList',
    caller: team.hr,
    marker: (await createApprovedReport(team)).id,
  }),
  'GET /payout-runs': async (team) => ({
    scope: 'privateList',
    caller: team.hr,
    marker: (await createRunCase(team)).params.id,
  }),
  'POST /payout-runs': async (team) => {
    await createApprovedReport(team);
    return { scope: 'noRecord', caller: team.hr, body: {} };
  },
  'GET /payout-runs/:id': createRunCase,
  'GET /payout-runs/:id/payees': createRunCase,
  'POST /payout-runs/:id/confirm': createRunCase,
  'POST /payout-runs/:id/cancel': createRunCase,
  'GET /payout-runs/:id/sepa': createBankFileCase,
  'GET /payout-runs/:id/payroll': createRunCase,
  'GET /payout-runs/:id/journal': createRunCase,
};
