import { createPool, poolFields } from '../../support/pools';
import type { Team, TestServer } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createPoolCase({ employee, hr }: Team, scope: string, body?: object) {
  const { id } = await createPool(employee, { recipientId: hr.id, hidden: true });
  return { scope, caller: employee, params: { id }, body };
}

async function createDirectContributionCase(team: Team, server: TestServer) {
  const pool = await createPool(team.employee);
  const [{ id }] = await server.runSql(
    team,
    `insert into contributions (pool_id, user_id, amount_cents, method, created_at) values ($1, $2, 500, 'direct', now()) returning id`,
    [pool.id, team.manager.id],
  );
  return { scope: 'privateRecord', caller: team.employee, params: { id } };
}

export const poolCases: AccessCases = {
  'GET /pools': async ({ employee }) => ({
    scope: 'sharedList',
    caller: employee,
    marker: (await createPool(employee)).id,
  }),
  'POST /pools': ({ employee, hr }) => ({
    scope: 'sharedRecord',
    caller: employee,
    body: { ...poolFields, recipientId: hr.id },
  }),
  'GET /pools/:id': (team) => createPoolCase(team, 'sharedRecord'),
  'PATCH /pools/:id': (team) => createPoolCase(team, 'ownedRecord', {}),
  'POST /pools/:id/close': (team) => createPoolCase(team, 'ownedRecord'),
  'POST /pools/:id/reveal': (team) => createPoolCase(team, 'ownedRecord'),
  'GET /pools/:id/contributions': (team) => createPoolCase(team, 'sharedRecord'),
  'POST /pools/:id/contributions': (team) => createPoolCase(team, 'sharedRecord', { amountCents: 5_00 }),
  'POST /contributions/:id/confirm': createDirectContributionCase,
  'POST /contributions/:id/cancel': createDirectContributionCase,
};
