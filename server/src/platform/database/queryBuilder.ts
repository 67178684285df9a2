import { Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables } from '../../schema/tables';
import { camelCaseResults, SnakeCaseDialect } from './naming';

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

/**
 * Names each statement, so PostgreSQL parses and plans it once for each connection, and
 * sends BEGIN in the same packet as the transaction's first statement.
 */
function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  let isBeginDeferred = false;

  async function runQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    if (text === 'begin') {
      isBeginDeferred = true;
      return { rows: [] };
    }
    // A migration holds several statements, which cannot be prepared.
    const isPreparable = values.length > 0 || text.startsWith('select');
    const query = { text, values, name: isPreparable ? getStatementName(text) : undefined };
    if (!isBeginDeferred) return client.query(query);

    isBeginDeferred = false;
    client.connection.stream.cork();
    const results = Promise.all([client.query('begin'), client.query(query)]);
    client.connection.stream.uncork();
    return (await results)[1];
  }

  // The cast drops the cursor overload of `query`, which only `stream()` uses.
  return { query: runQuery as unknown as PostgresPoolClient['query'], release: client.release.bind(client) };
}

export function createDatabase(pool: pg.Pool): Database {
  const preparingPool = { connect: () => pool.connect().then(wrapClient), end: () => pool.end() };
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({ pool: preparingPool }),
    plugins: [camelCaseResults],
  });
}
