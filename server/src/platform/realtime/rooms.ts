import type { Topic } from '@parvis/core/api/socket';
import type { Context } from '../context';
import type { NotificationDelivery, SocketServer } from './socketServer';

/** Starts with the company's id, because client-chosen ids are unique only within a company. */
export function getRoomName(context: Pick<Context, 'company'>, kind: string, id = ''): string {
  return `${context.company.id}:${kind}:${id}`;
}

function listUserRooms(context: Context, userIds: readonly string[]): string[] {
  return userIds.map((userId) => getRoomName(context, 'user', userId));
}

// Spreads the refetches that follow a company-wide change to about 200 a second on each node.
const refetchDelayMsPerSocket = 5;

export function publishCompanyChange(
  context: Context,
  topics: Topic[],
  excludedUserIds: string[] = [],
): void {
  const { sockets } = context.services;
  const audience = sockets
    .to(getRoomName(context, 'company'))
    .except(listUserRooms(context, excludedUserIds));
  context.afterCommit(() =>
    audience.emit('data:changed', topics, sockets.engine.clientsCount * refetchDelayMsPerSocket),
  );
}

/** Tells the given users, or the whole company, to refetch `topics` once the transaction commits. */
export function publishChange(
  context: Context,
  audience: readonly string[] | 'company',
  topics: Topic[],
): void {
  if (audience === 'company') return publishCompanyChange(context, topics);
  const rooms = listUserRooms(context, audience);
  // Socket.IO treats an empty list of rooms as every socket.
  if (rooms.length === 0) return;
  context.afterCommit(() => context.services.sockets.to(rooms).emit('data:changed', topics));
}

export function emitNotificationsLocally(sockets: SocketServer, deliveries: NotificationDelivery[]): void {
  for (const { room, notification } of deliveries)
    sockets.local.to(room).emit('notification:new', notification);
}

/** Relays the whole list to the other nodes as one message, where emitting each would cost a query. */
export function publishNotifications(context: Context, deliveries: NotificationDelivery[]): void {
  const { sockets } = context.services;
  context.afterCommit(() => {
    emitNotificationsLocally(sockets, deliveries);
    sockets.serverSideEmit('cluster:notifications', deliveries);
  });
}

export function closeSockets(context: Context, kind: 'user' | 'session', id: string): void {
  context.afterCommit(() =>
    context.services.sockets.in(getRoomName(context, kind, id)).disconnectSockets(true),
  );
}
