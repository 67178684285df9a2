import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { StartupError } from '@parvis/server/platform/errors';
import pg from 'pg';

const { username, uid } = userInfo();
const isMacOs = process.platform === 'darwin';

/** Returns `DATABASE_URL`, or what `psql` would use: the local socket, as the operating system's user. */
function getServerUrl(): URL {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  if (DATABASE_URL) return new URL(DATABASE_URL);
  const url = new URL('postgresql:///postgres');
  url.searchParams.set(
    'host',
    PGHOST ?? (existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp'),
  );
  url.searchParams.set('user', PGUSER ?? username);
  return url;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

function formatAsPostgres(command: string): string {
  if (isMacOs) return command;
  return uid === 0 ? `runuser -u postgres -- ${command}` : `sudo -u postgres ${command}`;
}

function describeFailure(error: unknown, roleName: string): string {
  const { code, message } = error as { code?: string; message: string };
  if (code === 'ENOENT' || code === 'ECONNREFUSED') {
    const command = isMacOs
      ? 'brew services start postgresql'
      : `${uid === 0 ? '' : 'sudo '}service postgresql start`;
    return `PostgreSQL is not running. Start it with:\n\n  ${command}`;
  }
  if (code === '28000') {
    return `PostgreSQL refused the login: ${message}. Create it with:\n\n  ${formatAsPostgres(`createuser --createdb ${roleName}`)}`;
  }
  if (code === '42501') {
    const command = formatAsPostgres(`psql -c 'alter role "${roleName}" createdb'`);
    return `The PostgreSQL role "${roleName}" may not create databases. Allow it with:\n\n  ${command}`;
  }
  return `Cannot use PostgreSQL: ${message}`;
}

async function queryServer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getServerUrl().href });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new StartupError(describeFailure(error, client.user ?? username));
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  return (await queryServer('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function createLocalDatabase(name: string, template = 'template0'): Promise<void> {
  await queryServer(
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
  );
}

export async function renameLocalDatabase(name: string, newName: string): Promise<void> {
  await queryServer(`alter database ${pg.escapeIdentifier(name)} rename to ${pg.escapeIdentifier(newName)}`);
}

export async function dropLocalDatabase(name: string): Promise<void> {
  // `with (force)` would fail on an autovacuum worker, which an ordinary role may not terminate.
  await queryServer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await queryServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
