import { addCompany } from '@parvis/server/modules/onboarding/companies';
import { createMigrator } from '@parvis/server/platform/database/migrations';
import { createPool } from '@parvis/server/platform/database/pool';
import { createDatabase } from '@parvis/server/platform/database/queryBuilder';
import { hashToken } from '@parvis/server/platform/scopes';
import { afterAll, expect, test } from 'vitest';
import { HttpClient } from '../../dev/server/httpClient';
import { startLocalServer } from '../../dev/server/localServer';
import { describeSampleCompany } from '../../dev/server/sampleCompany';
import { createTestDatabase } from '../support/templateDatabase';

const token = 'stored-before-the-upgrade';

async function createOldDatabase(lastMigration) {
  const testDatabase = await createTestDatabase('template0');
  const pool = await createPool(testDatabase.url);
  const database = createDatabase(pool);
  await createMigrator(database).migrateTo(lastMigration);
  const { companyId } = await addCompany(database, describeSampleCompany('acme.example'));
  await pool.query(`
    select select_company('${companyId}');
    insert into sessions (user_id, token_hash, expires_at) select id, '${hashToken(token)}', '2100-01-01' from users;
    insert into files (user_id, kind, content_type, page_count, bytes, created_at)
    select id, 'image', 'image/jpeg', 1, 'same bytes', now() from users, generate_series(1, 2);
    insert into expense_lines (user_id, receipt_id, date, merchant, amount_cents, currency, category, note, paid_with)
    select user_id, id, '2025-10-17', 'Kiosk', 1000, 'EUR', 'meal', '', 'own' from files`);
  await database.destroy();
  return testDatabase;
}

const { url, drop } = await createOldDatabase('020_socket_adapter.sql');
const server = await startLocalServer(url);
const hr = new HttpClient(server.url, token);
afterAll(() => server.stop().then(drop));

test('receipts stored before an upgrade are still flagged as duplicates', async () => {
  const { items } = await hr.call('GET /expense-lines');
  expect(items.map(({ flags }) => flags)).toEqual([['duplicate_receipt'], ['duplicate_receipt']]);
});

test('a person stored before an upgrade is still found by search', async () => {
  const { items } = await hr.call('GET /users', { query: { q: 'reyes' } });
  expect(items).toMatchObject([{ name: 'Hanna Reyes' }]);
});
