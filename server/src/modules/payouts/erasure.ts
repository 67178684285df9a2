import type { Context } from '../../platform/context';

export async function eraseBankDetails({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('bankDetails').where('userId', '=', userId).execute();
}
