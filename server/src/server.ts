import type { AddressInfo } from 'node:net';
import { connectCardIssuer } from './modules/cards/issuerConnection';
import { registerChatHandlers } from './modules/chat/socketHandlers';
import { syncLinkedLine } from './modules/expenses/cardLines';
import { jobs, routes } from './modules/registry';
import { stopChildWorkers } from './platform/childWorker';
import type { Clock, Services } from './platform/context';
import { migrateDatabase } from './platform/database/migrations';
import { createPool } from './platform/database/pool';
import { createDatabase } from './platform/database/queryBuilder';
import { StartupError } from './platform/errors';
import { registerContractRoutes } from './platform/http/contractRoutes';
import { registerHealthChecks } from './platform/http/health';
import { createHttpServer } from './platform/http/httpServer';
import { registerWebApp } from './platform/http/webApp';
import { createJobQueue } from './platform/jobs';
import { joinCluster } from './platform/realtime/cluster';
import { createEventRelay } from './platform/realtime/eventRelay';
import { startSessionChecks } from './platform/realtime/sessionCheck';
import { createSocketServer, requireSocketAuthentication } from './platform/realtime/socketServer';
import type { Settings } from './platform/settings';
import { createSmtpMailer } from './platform/smtp';
import type { Providers } from './ports/providers';

export type ServerOptions = Providers & { clock?: Clock };
export type RunningServer = { port: number; services: Services; stop: () => Promise<void> };

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { clock = () => new Date(), ...providers } = options;
  const pool = await createPool(settings.databaseUrl);
  const database = createDatabase(pool);
  await migrateDatabase(database);

  const app = await createHttpServer(settings);
  const sockets = createSocketServer(settings);
  const services: Services = {
    settings,
    database,
    clock,
    providers,
    logger: app.log,
    mailer: createSmtpMailer(settings),
    sockets,
    eventRelay: createEventRelay(sockets),
    jobQueue: createJobQueue(pool),
  };
  const leaveCluster = await joinCluster(services);
  if (settings.metricsAddress) {
    const { serveMetrics } = await import('./platform/http/metrics');
    await serveMetrics(settings.metricsAddress, { app, pool, sockets });
  }
  registerHealthChecks(app, pool);
  registerContractRoutes(app, services, routes);
  await registerWebApp(app);
  requireSocketAuthentication(services);
  registerChatHandlers(services);
  connectCardIssuer(services, syncLinkedLine);
  sockets.attach(app.server);
  await services.jobQueue.start(services, jobs);
  const stopSessionChecks = startSessionChecks(services);

  await app.listen({ host: settings.host, port: settings.port }).catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on HOST ${settings.host} and PORT ${settings.port}. ${String(error)}`,
    );
  });

  async function stopServer(): Promise<void> {
    // Closing the transports, unlike disconnecting the sockets, makes the clients reconnect.
    sockets.engine.close();
    stopSessionChecks();
    await app.close();
    await services.jobQueue.stop();
    await stopChildWorkers();
    services.eventRelay.flush();
    await leaveCluster();
    services.mailer.close();
    await database.destroy();
  }

  return { port: (app.server.address() as AddressInfo).port, services, stop: stopServer };
}
