import type { Context } from '../../platform/context';

/** A receipt that never became an expense is not an accounting record. */
export async function eraseUnfiledReceipts({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('unfiledReceipts').where('userId', '=', userId).execute();
}
