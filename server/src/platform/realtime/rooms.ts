import type { Topic } from '@parvis/core/api/socket';
import type { Context } from '../context';
import type { Delivery, ServerEvent } from './socketServer';

// Spreads the refetches that follow a company-wide change to about 200 a second on each node.
const refetchDelayMsPerSocket = 5;

/** Starts with the company's id, because client-chosen ids are unique only within a company. */
export function getRoomName(context: Pick<Context, 'company'>, kind: string, id = ''): string {
  return `${context.company.id}:${kind}:${id}`;
}

function listUserRooms(context: Context, userIds: readonly string[]): string[] {
  return userIds.map((userId) => getRoomName(context, 'user', userId));
}

function deliverAfterCommit(context: Context, delivery: Delivery): void {
  context.afterCommit(() => context.services.eventRelay.deliver(delivery));
}

/** Emits `event` to the given users once the transaction commits. */
export function publishEvent(context: Context, userIds: readonly string[], event: ServerEvent): void {
  deliverAfterCommit(context, { rooms: listUserRooms(context, userIds), event });
}

export function publishCompanyChange(
  context: Context,
  topics: Topic[],
  excludedUserIds: string[] = [],
): void {
  deliverAfterCommit(context, {
    rooms: [getRoomName(context, 'company')],
    excludedRooms: listUserRooms(context, excludedUserIds),
    event: ['data:changed', topics, context.services.sockets.engine.clientsCount * refetchDelayMsPerSocket],
  });
}

/** Tells the given users, or the whole company, to refetch `topics` once the transaction commits. */
export function publishChange(
  context: Context,
  audience: readonly string[] | 'company',
  topics: Topic[],
): void {
  if (audience === 'company') publishCompanyChange(context, topics);
  else publishEvent(context, audience, ['data:changed', topics]);
}

export function closeSockets(context: Context, kind: 'user' | 'session', id: string): void {
  context.afterCommit(() =>
    context.services.sockets.in(getRoomName(context, kind, id)).disconnectSockets(true),
  );
}
