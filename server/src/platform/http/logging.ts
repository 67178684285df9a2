import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';

/** Logs each request once, when it completes. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info(
      { req: request, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
      'request completed',
    );
  }
}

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
