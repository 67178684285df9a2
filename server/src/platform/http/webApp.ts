import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from '../errors';
import { webAppDirectory } from '../paths';

export async function registerWebApp(app: FastifyInstance): Promise<void> {
  // Exported scripts and assets have a content hash in their names.
  await app.register(fastifyStatic, {
    root: webAppDirectory,
    prefix: '/app/',
    wildcard: false,
    index: false,
    globIgnore: ['index.html'],
    immutable: true,
    maxAge: '1y',
  });

  const options = { schema: { hide: true } };
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', options, (request, reply) => {
    if (request.url.startsWith('/app/_expo/')) throw createNotFoundError();
    return reply.sendFile('index.html', { maxAge: 0, immutable: false });
  });
}
