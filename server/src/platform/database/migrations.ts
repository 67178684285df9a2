import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Kysely, type Migration, Migrator, sql } from 'kysely';
import { migrationDirectory } from '../paths';
import type { Database } from './queryBuilder';

async function setForcedRowSecurity(db: Kysely<unknown>, mode: 'force' | 'no force'): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema() and rowsecurity`.execute(db);
  for (const { name } of rows)
    await sql`alter table ${sql.table(name)} ${sql.raw(mode)} row level security`.execute(db);
}

function createMigration(fileName: string): Migration {
  return {
    // Under a forced policy a backfill silently updates no row, so FORCE is lifted inside the transaction.
    async up(db: Kysely<unknown>) {
      await sql`set local row_security = off`.execute(db);
      await setForcedRowSecurity(db, 'no force');
      await sql.raw(await readFile(join(migrationDirectory, fileName), 'utf8')).execute(db);
      await setForcedRowSecurity(db, 'force');
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(migrationDirectory);
  return Object.fromEntries(
    fileNames.filter((name) => name.endsWith('.sql')).map((name) => [name, createMigration(name)]),
  );
}

export function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations } });
}

/** Applies pending migrations in one transaction, under an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
