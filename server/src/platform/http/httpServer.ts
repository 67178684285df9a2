import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { limits } from '@parvis/core/rules/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { ApiError, createNotFoundError, RateLimitError } from '../errors';
import type { Settings } from '../settings';
import { sendError } from './errorHandler';
import { probePaths } from './health';
import { createLoggerOptions, RequestLogController } from './logging';
import { compileSerializer } from './serializer';
import { createTransportCheck } from './transport';

async function registerSecurity(app: FastifyInstance, settings: Settings): Promise<void> {
  const tileOrigins = settings.mapTiles ? [new URL(settings.mapTiles.urlTemplate).origin] : [];
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web creates its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...tileOrigins],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  // Not @fastify/helmet, which builds the middleware again for each request.
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => new RateLimitError(Math.ceil(ttl / 1000)),
  });

  const isTransportAllowed = createTransportCheck(settings);
  app.addHook('onRequest', (request, _reply, done) => {
    const isAllowed = probePaths.includes(request.url) || isTransportAllowed(request.raw);
    done(isAllowed ? undefined : new ApiError('https_required'));
  });
}

/** Many HTTP clients send a JSON content type on a POST that has no body. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Parvis', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', () => app.swagger());
}

export async function createHttpServer(settings: Settings): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...(settings.tls && { https: settings.tls }),
    trustProxy: settings.trustedProxies,
    bodyLimit: limits.jsonBodyKilobytes * 1024,
    requestTimeout: 5 * 60_000,
    logger: createLoggerOptions(settings.logLevel),
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    frameworkErrors: sendError,
  });
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(createNotFoundError(), request, reply));
  acceptEmptyJsonBody(app);

  await registerSecurity(app, settings);
  await app.register(multipart);
  await registerOpenApi(app);
  return app;
}
