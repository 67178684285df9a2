import { randomBytes } from 'node:crypto';
import { jobs } from '@parvis/server/modules/registry';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import { CompiledQuery } from 'kysely';
import { io } from 'socket.io-client';
import { HttpClient, type UserClient } from '../../dev/server/httpClient';
import {
  type LocalServer,
  type LocalServerOptions,
  registerCompany,
  registerUser,
  startLocalServer,
} from '../../dev/server/localServer';
import { describeSampleCompany } from '../../dev/server/sampleCompany';
import { createTestDatabase } from './templateDatabase';

/** A new company: `employee` reports to `manager`, and `colleague` to `otherManager`. */
async function seedTeam(server: LocalServer, companyOverrides = {}) {
  const domain = `c${randomBytes(4).toString('hex')}.example`;
  const hr = await registerCompany(server, { ...describeSampleCompany(domain), ...companyOverrides });

  function addUser(name: string, fields = {}) {
    return registerUser(server, hr, {
      name,
      email: `u${randomBytes(4).toString('hex')}@${domain}`,
      ...fields,
    });
  }

  const manager = await addUser('Max Keller');
  const otherManager = await addUser('Olga Novak');
  const employee = await addUser('Emma Laurent', { managerId: manager.id, department: 'Sales' });
  const colleague = await addUser('Colin Baker', { managerId: otherManager.id, department: 'Design' });
  return { companyId: hr.companyId, domain, hr, manager, otherManager, employee, colleague, addUser };
}

export type Team = Awaited<ReturnType<typeof seedTeam>>;

/** Resolves with a connected socket whose `events` collects every `[name, payload]` that it receives. */
export function openTestSocket(client: HttpClient, options = {}) {
  const socket = io(client.baseUrl, {
    auth: { token: client.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const events: unknown[][] = [];
  socket.onAny((...event) => events.push(event));
  return new Promise<typeof socket & { events: typeof events }>((resolve, reject) => {
    socket.on('connect', () => resolve(Object.assign(socket, { events })));
    socket.on('connect_error', reject);
  });
}

/** Starts the real server on a database of its own. */
export async function startTestServer(options?: LocalServerOptions) {
  const database = await createTestDatabase();
  const server = await startLocalServer(database.url, options);
  return {
    ...server,
    anonymous: new HttpClient(server.url),
    seedTeam: (companyOverrides = {}) => seedTeam(server, companyOverrides),
    /** Runs SQL inside one company and returns the rows, with camel-case keys. */
    async runSql({ companyId }: Team | UserClient, text: string, values: unknown[] = []) {
      const scope = createCompanyScope(server.services, companyId);
      return (await scope.transact(({ db }) => db.executeQuery(CompiledQuery.raw(text, values)))).rows;
    },
    /** Does for one company what the scheduler does each minute. */
    async runJobs({ companyId }: Team | UserClient) {
      for (const job of jobs) await job.run(createCompanyScope(server.services, companyId));
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
