import type { Context } from '../../platform/context';

/** Amounts stay, so each pool's total still matches its contributions. */
export async function erasePoolTexts({ db }: Context, userId: string): Promise<void> {
  await db
    .updateTable('pools')
    .set({ description: '', paymentInstructions: '' })
    .where('ownerId', '=', userId)
    .execute();
  await db.updateTable('contributions').set({ message: '' }).where('userId', '=', userId).execute();
}
