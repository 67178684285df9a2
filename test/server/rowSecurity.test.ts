import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const team = await server.seedTeam();
const otherTeam = await server.seedTeam();

test('every company table has the forced isolation policy', async () => {
  const tablesWithoutPolicy = await server.runSql(
    team,
    `select relname from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'r' and not (
       relrowsecurity and relforcerowsecurity and exists (
         select from pg_policies
         where tablename = relname and cmd = 'ALL' and
           qual = '(company_id = ( SELECT current_company_id() AS current_company_id))'))
     order by 1`,
  );
  expect(tablesWithoutPolicy.map(({ relname }) => relname)).toEqual([
    'company_domains',
    'kysely_migration',
    'kysely_migration_lock',
    'towns',
  ]);
});

test('the token lookup is the only other policy', async () => {
  const policies = await server.runSql(
    team,
    `select tablename, cmd from pg_policies where schemaname = 'public' and policyname <> 'company_isolation'`,
  );
  expect(policies).toEqual([{ tablename: 'sessions', cmd: 'SELECT' }]);
});

test('a query without a filter returns only the selected company', async () => {
  expect(await server.runSql(team, 'select distinct company_id from users')).toEqual([
    { companyId: team.companyId },
  ]);
});

test('a query outside a company returns no rows', async () => {
  expect((await sql`select id from users`.execute(server.services.database)).rows).toEqual([]);
});

test('a row cannot be written into another company', async () => {
  const insert = server.runSql(team, `insert into rates values ($1, 'USD', '2025-01-01', 1)`, [
    otherTeam.companyId,
  ]);
  await expect(insert).rejects.toThrow('row-level security');
});

test('the audit log rejects a delete', async () => {
  await expect(server.runSql(team, 'delete from audit_entries')).rejects.toThrow('append-only');
});
