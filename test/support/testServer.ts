import { randomBytes, randomUUID } from 'node:crypto';
import { createSession } from '@parvis/server/modules/auth/sessions';
import { planUserEdits } from '@parvis/server/modules/people/editPlan';
import { saveUserWrites } from '@parvis/server/modules/people/userWrites';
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
import { runUseCase } from './useCases';

/** Adds and signs in `users` in one transaction, since nearly every test needs a team. */
function insertUsers(server: LocalServer, hr: UserClient, users) {
  return runUseCase(server, hr, async (context) => {
    const edits = users.map(({ id, ...changes }) => ({ id, changes }));
    await saveUserWrites(context, planUserEdits([], edits, context.company.domain).writes);
    const clients: UserClient[] = [];
    for (const { id, name, email } of users) {
      const client = new HttpClient(server.url, await createSession(context, id));
      clients.push(Object.assign(client, { id, name, email, companyId: hr.companyId }));
    }
    return clients;
  });
}

/** A new company: `employee` reports to `manager`, and `colleague` to `otherManager`. */
async function seedTeam(server: LocalServer, companyOverrides = {}) {
  const domain = `c${randomBytes(4).toString('hex')}.example`;
  const hr = await registerCompany(server, { ...describeSampleCompany(domain), ...companyOverrides });

  function describeUser(name: string, fields = {}) {
    return { id: randomUUID(), name, email: `u${randomBytes(4).toString('hex')}@${domain}`, ...fields };
  }
  function addUser(name: string, fields = {}) {
    return registerUser(server, hr, describeUser(name, fields));
  }
  const managers = [describeUser('Max Keller'), describeUser('Olga Novak')];
  const [manager, otherManager, employee, colleague] = await insertUsers(server, hr, [
    ...managers,
    describeUser('Emma Laurent', { managerId: managers[0].id, department: 'Sales' }),
    describeUser('Colin Baker', { managerId: managers[1].id, department: 'Design' }),
  ]);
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
