import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { ApiError } from '../errors';

export const probePaths = ['/health', '/ready'];

// Past this many, a request would wait longer for a connection than its client waits for the answer.
const maxQueuedTransactions = 1000;

export function registerHealthChecks(app: FastifyInstance, pool: pg.Pool): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const isOverloaded = pool.waitingCount >= maxQueuedTransactions && request.url !== '/health';
    done(isOverloaded ? new ApiError('unavailable') : undefined);
  });

  const options = { logLevel: 'silent' } as const;
  app.get('/health', options, () => ({ status: 'ok' }));
  app.get('/ready', options, async (_request, reply) => {
    await pool.query('select');
    return reply.header('cache-control', 'no-store').send({ status: 'ready' });
  });
}
