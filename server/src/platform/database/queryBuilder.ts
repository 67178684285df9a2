import { Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Tables } from '../../schema/tables';
import { SnakeCaseDialect, toCamelCase } from './naming';

export type Database = Kysely<Tables>;

type Statement = pg.QueryArrayConfig<unknown[]>;
type Row = Record<string, unknown>;

// Bounds PostgreSQL's memory when a query's text varies with its input.
const maxPreparedStatements = 1000;
const statementNames = new Map<string, string>();

// These return nothing, and matter only to the statements that follow them.
const deferrablePattern = /^(begin$|select pg_advisory_xact_lock\()/;

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < maxPreparedStatements) {
    statementNames.set(text, `parvis_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names the statement, so PostgreSQL parses and plans it once for each connection. */
function createStatement(text: string, values: unknown[]): Statement {
  // A migration holds several statements, which cannot be prepared.
  const isPreparable = values.length > 0 || text.startsWith('select');
  return { text, values, rowMode: 'array', name: isPreparable ? getStatementName(text) : undefined };
}

function toRows({ fields = [], rows = [] }: Partial<pg.QueryArrayResult<unknown[]>>): Row[] {
  const keys = fields.map(({ name }) => toCamelCase(name));
  // Copying a row that has every key is faster than adding the keys one by one.
  const emptyRow: Row = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => {
      if (values[index] !== null) row[key] = values[index];
    });
    return row;
  });
}

/** Sends BEGIN and advisory locks in the same packet as the next statement, which saves their round trips. */
function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const unsentStatements: Statement[] = [];

  async function runQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult<Row>>> {
    unsentStatements.push(createStatement(text, values));
    if (deferrablePattern.test(text)) return { rows: [] };

    client.connection.stream.cork();
    const results = Promise.all(unsentStatements.splice(0).map((statement) => client.query(statement)));
    client.connection.stream.uncork();
    const result: Partial<pg.QueryArrayResult<unknown[]>> = (await results).at(-1) ?? {};
    return { command: result.command, rowCount: result.rowCount, rows: toRows(result) };
  }

  // The cast drops the cursor overload of `query`, which only `stream()` uses.
  return { query: runQuery as unknown as PostgresPoolClient['query'], release: client.release.bind(client) };
}

export function createDatabase(pool: pg.Pool): Database {
  const preparingPool = { connect: () => pool.connect().then(wrapClient), end: () => pool.end() };
  return new Kysely<Tables>({ dialect: new SnakeCaseDialect({ pool: preparingPool }) });
}
