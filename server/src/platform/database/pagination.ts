import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import pg from 'pg';
import { ApiError } from '../errors';

// The ASCII unit separator.
const keySeparator = '\x1f';
const dataExceptionClass = '22';

/** The last column must be unique, and an index should cover `columns` in this order. */
type PageOrder<DB, TB extends keyof DB> = { columns: StringReference<DB, TB>[]; direction: 'asc' | 'desc' };

/** Runs `query` for one keyset page. */
export async function fetchPage<DB, TB extends keyof DB, Row extends object>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { limit, cursor }: PageQuery,
  { columns, direction }: PageOrder<DB, TB>,
): Promise<Page<Row>> {
  const keyColumns = sql.join(columns.map((column) => sql.ref(column)));
  let pageQuery = query.limit(sql.lit(limit + 1));
  for (const column of columns) pageQuery = pageQuery.orderBy(sql.ref(column), direction);

  if (cursor) {
    const keyValues = Buffer.from(cursor, 'base64url').toString().split(keySeparator);
    if (keyValues.length !== columns.length) throw new ApiError('cursor_invalid');
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(sql<boolean>`(${keyColumns}) ${operator} (${sql.join(keyValues)})`);
  }

  const rows = await pageQuery
    .select(sql`concat_ws(${sql.lit(keySeparator)}, ${keyColumns})`.as('pageKey'))
    .$castTo<{ pageKey: string }>()
    .execute()
    .catch((error: unknown) => {
      const isUnparsableKey =
        cursor && error instanceof pg.DatabaseError && error.code?.startsWith(dataExceptionClass);
      throw isUnparsableKey ? new ApiError('cursor_invalid') : error;
    });

  const lastKey = rows.length > limit ? rows[limit - 1]?.pageKey : undefined;
  return {
    items: rows.slice(0, limit) as Row[],
    nextCursor: lastKey === undefined ? null : Buffer.from(lastKey).toString('base64url'),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
