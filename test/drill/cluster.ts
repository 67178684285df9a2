import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createPool } from '@parvis/server/platform/database/pool';
import { createDatabase } from '@parvis/server/platform/database/queryBuilder';
import Fastify from 'fastify';
import { Inbox } from '../../dev/server/fakes/inbox';
import { FakePaymentProvider } from '../../dev/server/fakes/paymentProvider';
import { createDatabaseProxy, TcpProxy } from '../../dev/server/fakes/tcpProxy';
import { startProductionServer } from '../../dev/server/productionServer';
import { createTestDatabase } from '../support/templateDatabase';

const nodeArguments = ['--import', 'tsx', fileURLToPath(new URL('nodeEntry.ts', import.meta.url))];

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

/** A node keeps its ports across restarts, so its clients reconnect to it. */
async function startNode(sharedEnvironment: object) {
  const environment = {
    ...sharedEnvironment,
    PORT: await findFreePort(),
    WEBHOOK_PORT: await findFreePort(),
  };
  let server = await startProductionServer(environment, nodeArguments);
  return {
    url: server.url,
    webhookUrl: `http://127.0.0.1:${environment.WEBHOOK_PORT}`,
    getCrashOutput: () => (server.process.exitCode === null ? null : server.getOutput()),
    kill: () => server.stop('SIGKILL'),
    async restart() {
      server = await startProductionServer(environment, nodeArguments);
    },
  };
}

/** Two nodes on one database, with a proxy in front of PostgreSQL and another in front of SMTP. */
export async function startCluster() {
  const testDatabase = await createTestDatabase('template0');
  const { proxy: databaseProxy, url: databaseUrl } = await createDatabaseProxy(testDatabase.url);
  const inbox = new Inbox();
  const smtpProxy = new TcpProxy({ host: '127.0.0.1', port: Number(new URL(await inbox.startSmtp()).port) });
  const paymentProvider = new FakePaymentProvider();
  const paymentServer = Fastify().post('/', ({ body }) => paymentProvider.createCharge(body));

  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${await smtpProxy.startListening()}`,
    PAYMENT_URL: await paymentServer.listen({ host: '127.0.0.1', port: 0 }),
  };
  const nodes = await Promise.all([startNode(environment), startNode(environment)]);
  return {
    nodes,
    databaseProxy,
    smtpProxy,
    paymentProvider,
    inbox,
    database: createDatabase(await createPool(testDatabase.url)),
    async stop() {
      await Promise.all(nodes.map((node) => node.kill()));
      await testDatabase.drop();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
