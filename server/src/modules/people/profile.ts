import type { Profile, ProfileChanges } from '@parvis/core/api/people';
import type { Language } from '@parvis/core/rules/language';
import type { Context, UserContext } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { assertAttachable } from '../files/uploads';
import { getUserRow, toUser } from './directory';

export async function getProfile(context: Context, userId: string): Promise<Profile> {
  const row = await getUserRow(context, userId);
  const { language, pushEnabled, emailEnabled } = row;
  const { cardIssuer, paymentProvider, smsSender } = context.services.providers;
  const providers = {
    cardIssuer: Boolean(cardIssuer),
    paymentProvider: Boolean(paymentProvider),
    smsSender: Boolean(smsSender),
  };
  return { ...toUser(row), language, pushEnabled, emailEnabled, company: context.company, providers };
}

/** Mail and live notifications use this language, as they have no request to take one from. */
export async function setUserLanguage({ db }: Context, userId: string, language: Language): Promise<void> {
  await db.updateTable('users').set({ language }).where('id', '=', userId).execute();
}

export async function updateProfile(context: UserContext, changes: ProfileChanges): Promise<Profile> {
  const { db, actor } = context;
  if (changes.photoId) await assertAttachable(context, changes.photoId, ['image']);
  if (Object.keys(changes).length > 0)
    await db.updateTable('users').set(changes).where('id', '=', actor.id).execute();
  publishChange(context, [actor.id], ['people']);
  return getProfile(context, actor.id);
}
