import pg from 'pg';
import { StartupError } from '../errors';
import { toCamelCaseKeys } from './naming';

const applicationRole = 'parvis_app';
const connectionTimeoutMs = 10_000;

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
for (const jsonType of [builtins.JSON, builtins.JSONB])
  types.setTypeParser(jsonType, (text: string) => toCamelCaseKeys(JSON.parse(text)));
types.setTypeParser(
  builtins.TIMESTAMPTZ, // Each connection's time zone is UTC, so the text is `2027-01-09 01:31:49[.123456]+00`.
  (text: string) =>
    `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`,
);

async function bypassesRowSecurity(client: pg.ClientBase): Promise<boolean> {
  const result = await client.query(
    'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
  );
  return result.rowCount === 1;
}

async function createApplicationRole(client: pg.ClientBase): Promise<void> {
  await client.query(`
    do $$ begin
      perform pg_advisory_xact_lock(hashtext('${applicationRole}'));
      begin
        create role ${applicationRole} nologin role current_user;
      exception when duplicate_object or unique_violation then null;
      end;
      execute format('grant create on database %I to ${applicationRole}', current_database());
      grant all on schema public to ${applicationRole};
    end $$`);
}

/** Returns the role to assume on each connection: `none`, unless the login bypasses row-level security. */
async function prepareRole(databaseUrl: string): Promise<string> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
  });
  try {
    await client.connect();
    if (!(await bypassesRowSecurity(client))) return 'none';
    await createApplicationRole(client);
    await client.query(`set role ${applicationRole}`);
    if (await bypassesRowSecurity(client))
      throw new Error(`role ${applicationRole} bypasses row-level security`);
    return applicationRole;
  } catch (error) {
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new StartupError(`Cannot use the database at DATABASE_URL. ${String(cause)}`);
  } finally {
    await client.end();
  }
}

// A broken connection fails its pending query and leaves the pool. Without a listener it ends the process.
function ignoreConnectionError(): void {}

export async function createPool(databaseUrl: string, maxConnections = 12): Promise<pg.Pool> {
  const role = await prepareRole(databaseUrl);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
    // Idle connections keep their prepared statements.
    idleTimeoutMillis: 10 * 60_000,
    max: maxConnections,
    keepAlive: true,
    pipeline: true,
    types,
    // Not start-up `options`, which the same parameter in DATABASE_URL would silently replace.
    onConnect: (client): unknown =>
      client.query(
        `set role ${role}; set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set random_page_cost = 1.1`,
      ),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
