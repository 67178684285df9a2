import type { poolNotifications } from '@parvis/core/messages/pools';
import type { Context } from '../../platform/context';
import { publishCompanyChange } from '../../platform/realtime/rooms';
import { notifyUsers } from '../notifications/delivery';
import type { PoolRow } from './poolQueries';

/** Like `publishChange` to the company, but skips the recipient of a hidden pool. */
export function publishPoolChange(
  context: Context,
  { hidden, recipientId }: Pick<PoolRow, 'hidden' | 'recipientId'>,
): void {
  publishCompanyChange(context, ['pools'], hidden && recipientId ? [recipientId] : []);
}

export function notifyAboutPool(
  context: Context,
  pool: PoolRow,
  userId: string,
  kind: keyof typeof poolNotifications,
  actorName: string,
): Promise<void> {
  return notifyUsers(context, [userId], {
    kind,
    params: { title: pool.title, actorName },
    targetType: 'pool',
    targetId: pool.id,
  });
}
