import type { UserContext } from '../../platform/context';
import { requestCardStatus } from './freezing';

/** Returns the id of the card to pass to `syncCardStatus`, or `null` without a card or an issuer. */
export async function requestLeaverCardFreeze(context: UserContext, userId: string): Promise<string | null> {
  if (!context.services.providers.cardIssuer) return null;
  const card = await context.db
    .selectFrom('cards')
    .select(['id', 'frozenBy'])
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!card) return null;
  if (card.frozenBy !== 'hr') await requestCardStatus(context, card.id, 'frozen');
  return card.id;
}
