import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables } from '../../schema/tables';

export type Database = Kysely<Tables>;

// Bounds PostgreSQL's memory when a query's text varies with its input.
const maxPreparedStatements = 1000;
const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < maxPreparedStatements) {
    statementNames.set(text, `parvis_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names each parameterized statement, so PostgreSQL parses and plans it once for each connection. */
function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    return client.query({ text, values, name: values.length > 0 ? getStatementName(text) : undefined });
  }
  // The cast drops the cursor overload of `query`, which only `stream()` uses.
  return { query: runQuery as unknown as PostgresPoolClient['query'], release: client.release.bind(client) };
}

export function createDatabase(pool: pg.Pool): Database {
  const preparingPool = { connect: () => pool.connect().then(wrapClient), end: () => pool.end() };
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingPool }),
    plugins: [new CamelCasePlugin()],
  });
}
