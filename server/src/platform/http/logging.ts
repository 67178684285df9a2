import type { FastifyRequest, FastifyServerOptions } from 'fastify';

/** Leaves out query strings, headers and PostgreSQL's row details, any of which may hold personal data. */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}
