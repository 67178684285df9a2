import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@parvis/server/platform/database/migrations';
import { createPool } from '@parvis/server/platform/database/pool';
import { createDatabase } from '@parvis/server/platform/database/queryBuilder';
import { createLocalDatabase, dropLocalDatabase, getDatabaseUrl } from '../../dev/server/localDatabase';

/** Clones the migrated template, or `template0` for an empty database. */
export async function createTestDatabase(template = process.env.TEST_TEMPLATE_DATABASE) {
  const name = `parvis_test_${randomBytes(6).toString('hex')}`;
  await createLocalDatabase(name, template);
  return { name, url: getDatabaseUrl(name), drop: () => dropLocalDatabase(name) };
}

/** The global setup of both Vitest and Playwright. Returns the teardown. */
export default async function createTemplateDatabase() {
  // A throwaway database does not have to wait for the disk at each commit.
  process.env.PGOPTIONS = '-c synchronous_commit=off';
  const template = await createTestDatabase('template0');
  const database = createDatabase(await createPool(template.url));
  await migrateDatabase(database).finally(() => database.destroy());
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
