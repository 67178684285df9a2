import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { SocketServer } from '../realtime/socketServer';

type MetricSources = { app: FastifyInstance; pool: pg.Pool; sockets: SocketServer };

/** Serves Prometheus metrics on a listener of its own, so the public address never exposes them. */
export async function serveMetrics(
  address: { host: string; port: number },
  { app, pool, sockets }: MetricSources,
): Promise<void> {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const socketCount = new Gauge({ name: 'parvis_sockets', help: 'Open sockets', registers });
  const queueLength = new Gauge({
    name: 'parvis_database_queue',
    help: 'Transactions waiting for a connection',
    registers,
  });
  const requestDuration = new Histogram({
    name: 'parvis_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers,
  });

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) => {
    socketCount.set(sockets.sockets.sockets.size);
    queueLength.set(pool.waitingCount);
    return reply.type(register.contentType).send(await register.metrics());
  });
  app.addHook('onClose', () => metricsApp.close());
  app.log.info(`Metrics served at ${await metricsApp.listen(address)}`);
}
