import type { Context } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { listHrUserIds } from '../people/directory';

/** The holders also refetch their expenses, whose flags and offers depend on card transactions. */
export async function publishCardChange(context: Context, holderIds: string[]): Promise<void> {
  publishChange(context, holderIds, ['cards', 'expenses']);
  publishChange(context, await listHrUserIds(context), ['cards']);
}
