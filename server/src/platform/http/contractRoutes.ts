import { type Contract, contract, type EndpointKey } from '@parvis/core/api/contract';
import type { Endpoint, HttpMethod } from '@parvis/core/api/endpoint';
import { errorSchema, idSchema } from '@parvis/core/api/schemas';
import type { Language } from '@parvis/core/rules/language';
import { limits } from '@parvis/core/rules/limits';
import { hasAccess } from '@parvis/core/rules/people';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Services, UserContext } from '../context';
import { ApiError, createNotFoundError } from '../errors';
import { createUserScope } from '../scopes';
import { parseInput } from '../validation';
import { type Download, receiveUpload, sendDownload } from './fileTransfer';
import { getRequestLanguage } from './language';
import type { PublicRoute, Routes, ScopedRoute, TransactionalRoute } from './routeTypes';

type Input = { params: unknown; query: unknown; body: unknown };
type UntypedRoute =
  PublicRoute<Input, unknown> | TransactionalRoute<Input, unknown> | ScopedRoute<Input, unknown>;
type ResolvedEndpoint = Endpoint & { params: z.ZodObject };

// Allows for a whole office signing in behind one address.
const publicRateLimit = { max: 600, timeWindow: '1 minute' };

function createParamsSchema(path: string): z.ZodObject {
  const names = path.split('/').filter((segment) => segment.startsWith(':'));
  return z.object(Object.fromEntries(names.map((name) => [name.slice(1), idSchema])));
}

function describeResponse({ response }: Endpoint): object {
  if (!response) return { 204: z.null() };
  return {
    200: response === 'file' ? { description: 'A file', content: { '*/*': { schema: z.file() } } } : response,
  };
}

function createRouteSchema(path: string, endpoint: ResolvedEndpoint): FastifySchema {
  const { summary, access, params, query, body } = endpoint;
  return {
    summary,
    description: `Access: ${access}`,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ bearer: [] }],
    params,
    ...(query && { querystring: query }),
    ...(body === 'file'
      ? { consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) }
      : body && { body }),
    response: { ...describeResponse(endpoint), '4xx': errorSchema },
  };
}

function parseRequest(
  request: FastifyRequest,
  { params, query, body }: ResolvedEndpoint,
  language: Language,
): Input {
  const parsedParams = params.safeParse(request.params);
  if (!parsedParams.success) throw createNotFoundError();
  return {
    params: parsedParams.data,
    query: query && parseInput(query, request.query, language),
    body: body && body !== 'file' ? parseInput(body, request.body ?? {}, language) : undefined,
  };
}

async function runRoute(
  services: Services,
  request: FastifyRequest,
  endpoint: ResolvedEndpoint,
  route: UntypedRoute,
): Promise<unknown> {
  const language = getRequestLanguage(request);
  if ('withoutSession' in route)
    return route.withoutSession({ services, language }, parseRequest(request, endpoint, language));

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated');
  const scope = createUserScope(services, token, language);

  function authorizeRequest({ actor }: UserContext): Input {
    if (!hasAccess(actor.role, endpoint.access)) throw new ApiError('forbidden');
    return parseRequest(request, endpoint, language);
  }

  if (typeof route === 'function')
    return scope.transact((context) => route(context, authorizeRequest(context)));
  const input = await scope.transact((context) => Promise.resolve(authorizeRequest(context)));
  if (endpoint.body !== 'file') return route.withScope(scope, input);
  return receiveUpload(request, endpoint.maxFileMegabytes ?? limits.fileMegabytes, (body) =>
    route.withScope(scope, { ...input, body }),
  );
}

export function registerContractRoutes(
  app: FastifyInstance,
  services: Services,
  routes: Routes<Contract>,
): void {
  // `parseRequest` validates instead, after authentication and in the caller's language.
  app.setValidatorCompiler(() => () => true);

  for (const [key, declaration] of Object.entries(contract) as [EndpointKey, Endpoint][]) {
    const [method, path] = key.split(' ') as [HttpMethod, string];
    const endpoint = { params: createParamsSchema(path), ...declaration };
    const route = routes[key] as UntypedRoute;
    app.route({
      method,
      url: path,
      schema: createRouteSchema(path, endpoint),
      config: endpoint.access === 'public' ? { rateLimit: publicRateLimit } : {},
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const output = await runRoute(services, request, endpoint, route);
        if (endpoint.response === 'file') return sendDownload(reply, output as Download);
        return endpoint.response ? reply.send(output) : reply.status(204).send();
      },
    });
  }
}
