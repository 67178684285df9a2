import type { Context } from '../../platform/context';

export async function eraseSignInHistory({ db }: Context, email: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}
