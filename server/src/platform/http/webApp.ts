import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from '../errors';
import { webAppDirectory } from '../paths';

const revalidated = { maxAge: 0, immutable: false };

export async function registerWebApp(app: FastifyInstance): Promise<void> {
  // Exported scripts and assets have a content hash in their names.
  await app.register(fastifyStatic, {
    root: webAppDirectory,
    prefix: '/app/',
    wildcard: false,
    index: false,
    globIgnore: ['index.html', 'service-worker.js', '**/*.{br,gz}'],
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });

  const options = { schema: { hide: true } };
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/service-worker.js', options, (_request, reply) =>
    reply.sendFile('service-worker.js', revalidated),
  );
  app.get('/app/*', options, (request, reply) => {
    if (request.url.startsWith('/app/_expo/')) throw createNotFoundError();
    return reply.sendFile('index.html', revalidated);
  });
}
