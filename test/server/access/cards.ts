import { issueCard } from '../../support/cards';
import type { Team, TestServer } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createHolderCase(team: Team, server: TestServer) {
  return {
    scope: 'privateRecord',
    caller: team.employee,
    params: { id: (await issueCard(server, team)).id },
  };
}

async function createHrCase(team: Team, server: TestServer, body: object) {
  return { ...(await createHolderCase(team, server)), caller: team.hr, body };
}

export const cardCases: AccessCases = {
  'GET /me/card': async (team, server) => ({
    scope: 'privateList',
    caller: team.employee,
    marker: (await issueCard(server, team)).id,
  }),
  'GET /cards': async (team, server) => ({
    scope: 'privateList',
    caller: team.hr,
    marker: (await issueCard(server, team)).id,
  }),
  'POST /cards': ({ hr, employee }) => ({
    scope: 'privateRecord',
    caller: hr,
    body: { userId: employee.id, last4: '4821' },
  }),
  'GET /cards/:id': createHolderCase,
  'PATCH /cards/:id': (team, server) => createHrCase(team, server, { last4: '1111' }),
  'POST /cards/:id/top-up': (team, server) => createHrCase(team, server, { amountCents: 50_00 }),
  'POST /cards/:id/freeze': createHolderCase,
  'POST /cards/:id/unfreeze': createHolderCase,
  'GET /cards/:id/transactions': createHolderCase,
  'GET /card-transactions': async (team, server) => {
    const card = await issueCard(server, team);
    return { scope: 'privateList', caller: team.employee, marker: (await card.makeCharge(10_00)).id };
  },
  'GET /card-transactions/:id': async (team, server) => {
    const card = await issueCard(server, team);
    return {
      scope: 'privateRecord',
      caller: team.employee,
      params: { id: (await card.makeCharge(10_00)).id },
    };
  },
};
