import type { ClientEvents, ServerEvents } from '@parvis/core/api/socket';
import { type Language, resolveLanguage } from '@parvis/core/rules/language';
import { limits } from '@parvis/core/rules/limits';
import { Server, type Socket } from 'socket.io';
import { z } from 'zod';
import type { Services, UserScope } from '../context';
import { toApiError } from '../http/errorHandler';
import { createTransportCheck } from '../http/transport';
import { createUserScope } from '../scopes';
import type { Settings } from '../settings';
import { getRoomName } from './rooms';

/** An event's name, followed by its arguments. */
export type ServerEvent = {
  [Name in keyof ServerEvents]: [Name, ...Parameters<ServerEvents[Name]>];
}[keyof ServerEvents];

export type Delivery = { rooms: string[]; excludedRooms?: string[]; event: ServerEvent };

type SocketData = { scope: UserScope; language: Language; companyId: string; sessionId: string };
type NodeEvents = {
  'cluster:deliveries': (deliveries: Delivery[]) => void;
  'cluster:resync': () => void;
};

export type SocketServer = Server<ClientEvents, ServerEvents, NodeEvents, SocketData>;
export type UserSocket = Socket<ClientEvents, ServerEvents, NodeEvents, SocketData>;

const handshakeSchema = z.object({ token: z.string().catch(''), language: z.string().catch('') });

export function createSocketServer(settings: Settings): SocketServer {
  const isTransportAllowed = createTransportCheck(settings);
  return new Server({
    serveClient: false,
    maxHttpBufferSize: limits.jsonBodyKilobytes * 1024,
    cors: { origin: settings.corsOrigins },
    allowRequest: (request, callback) => callback(null, isTransportAllowed(request)),
  });
}

async function authenticateSocket(services: Services, socket: UserSocket): Promise<void> {
  const handshake = handshakeSchema.parse({ ...socket.handshake.auth });
  const language = resolveLanguage(handshake.language);
  const scope = createUserScope(services, handshake.token, language);
  const context = await scope.transact((userContext) => Promise.resolve(userContext));
  socket.data = { scope, language, companyId: context.company.id, sessionId: context.sessionId };
  await socket.join([
    getRoomName(context, 'company'),
    getRoomName(context, 'user', context.actor.id),
    getRoomName(context, 'session', context.sessionId),
  ]);
}

/** A rejected client receives a `connect_error` whose message is the error code. */
export function requireSocketAuthentication(services: Services): void {
  services.sockets.use((socket, next) => {
    authenticateSocket(services, socket).then(
      () => next(),
      (error: unknown) => next(new Error(toApiError(error, services.logger).code)),
    );
  });
}
