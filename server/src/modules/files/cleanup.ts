import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';

/** Reads the referencing columns from the catalog, so a new area's files are safe without registering them. */
async function deleteUnattachedFiles({ db, now }: Context): Promise<void> {
  // A cascading key marks data derived from the file, such as a rendition, which does not keep it.
  const { rows: references } = await sql<{ tableName: string; columnName: string }>`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'files'::regclass and confdeltype <> 'c' and attname <> 'company_id'
    order by 1, 2`.execute(db);

  let query = db
    .deleteFrom('files')
    .where('createdAt', '<', new Date(now.getTime() - millisecondsPerDay).toISOString());
  for (const { tableName, columnName } of references) {
    query = query.where(
      sql<boolean>`not exists (select from ${sql.table(tableName)} where ${sql.ref(columnName)} = files.id)`,
    );
  }
  await query.execute();
}

export const fileCleanupJob: Job = {
  name: 'delete_unattached_files',
  hourly: true,
  run: (scope) => scope.transact(deleteUnattachedFiles),
};
