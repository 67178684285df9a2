import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

const rate = { currency: 'USD', date: '2026-01-05', rate: '1.23456' };

function addUninvitedUser({ hr, domain }: Team) {
  return hr.call('POST /users', { body: { name: 'Pia Berg', email: `pia@${domain}` } });
}

export const peopleCases: AccessCases = {
  'GET /staff': ({ hr, employee }) => ({ scope: 'sharedList', caller: hr, marker: employee.id }),
  'GET /staff/:id': ({ hr, employee }) => ({
    scope: 'sharedRecord',
    caller: hr,
    params: { id: employee.id },
  }),
  'POST /users/:id/invite': async (team) => ({
    scope: 'sharedRecord',
    caller: team.hr,
    params: { id: (await addUninvitedUser(team)).id },
  }),
  'GET /invitations/uninvited': async (team) => {
    await addUninvitedUser(team);
    return { scope: 'sharedList', caller: team.hr, marker: '"count":1' };
  },
  'POST /invitations': ({ hr }) => ({ scope: 'noRecord', caller: hr }),
  'GET /time-zones': ({ hr }) => ({ scope: 'noRecord', caller: hr }),
  'GET /rates': async ({ hr }) => {
    await hr.call('PUT /rates', { body: { rates: [rate] } });
    return { scope: 'sharedList', caller: hr, marker: rate.rate };
  },
  'DELETE /rates/:currency/:date': async ({ hr }) => {
    await hr.call('PUT /rates', { body: { rates: [rate] } });
    return { scope: 'sharedRecord', caller: hr, params: rate };
  },
};
