import {
  createApprovedAdvance,
  createPaidAdvance,
  loanFields,
  setSalary,
  submitAdvance,
} from '../../support/advances';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createReviewCase({ employee, manager }: Team, decision?: object) {
  const { id, version } = await submitAdvance(employee);
  return {
    scope: 'privateRecord',
    caller: manager,
    params: { id },
    body: decision && { version, ...decision },
  };
}

export const advanceCases: AccessCases = {
  'GET /advance-requests': async ({ employee }) => ({
    scope: 'privateList',
    caller: employee,
    marker: (await submitAdvance(employee)).id,
  }),
  'GET /advance-requests/eligibility': async ({ hr, employee }) => {
    await setSalary(hr, employee, 2468_00);
    return { scope: 'privateList', caller: employee, marker: '123400' };
  },
  'GET /advance-requests/queue': async ({ employee, manager }) => ({
    scope: 'privateList',
    caller: manager,
    marker: (await submitAdvance(employee)).id,
  }),
  'POST /advance-requests': ({ employee }) => ({ scope: 'noRecord', caller: employee, body: loanFields }),
  'GET /advance-requests/:id': (team) => createReviewCase(team),
  'POST /advance-requests/:id/withdraw': async (team) => ({
    ...(await createReviewCase(team)),
    caller: team.employee,
  }),
  'POST /advance-requests/:id/approve': (team) => createReviewCase(team, {}),
  'POST /advance-requests/:id/reject': (team) => createReviewCase(team, { reason: 'Too soon' }),
  'POST /advance-requests/:id/pay': async (team) => ({
    scope: 'privateRecord',
    caller: team.hr,
    params: { id: (await createApprovedAdvance(team)).id },
  }),

  'POST /instalments/:id/repay': async (team) => {
    const [{ id }] = (await createPaidAdvance(team)).instalments;
    return { scope: 'privateRecord', caller: team.hr, params: { id } };
  },
  'POST /instalments/:id/defer': async (team) => {
    const [{ id, dueMonth }] = (await createPaidAdvance(team)).instalments;
    return { scope: 'privateRecord', caller: team.hr, params: { id }, body: { dueMonth } };
  },
};
