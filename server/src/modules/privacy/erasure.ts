import { erasedName } from '@parvis/core/messages/privacy';
import { validateErasure } from '@parvis/core/rules/leavers';
import { isErased } from '@parvis/core/rules/privacy';
import type { UserContext } from '../../platform/context';
import { assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { getBalances } from '../approvals/balances';
import { recordAuditEntries } from '../audit/entries';
import { eraseSignInHistory } from '../auth/erasure';
import { eraseChatContent } from '../chat/erasure';
import { eraseDeals } from '../deals/erasure';
import { eraseUnfiledReceipts } from '../expenses/erasure';
import { eraseFiles } from '../files/erasure';
import { erasePostResponses } from '../news/erasure';
import { eraseNotifications } from '../notifications/erasure';
import { eraseBankDetails } from '../payouts/erasure';
import { getUserRow } from '../people/directory';
import { eraseProfile } from '../people/erasure';
import { lockPeople } from '../people/hierarchy';
import { erasePoolTexts } from '../pools/erasure';
import { eraseRides } from '../rides/erasure';
import { eraseSurveyAnswers } from '../surveys/erasure';

export async function eraseUser(context: UserContext, userId: string): Promise<void> {
  await lockPeople(context);
  const user = await getUserRow(context, userId);
  if (isErased(user)) return;
  assertValid(validateErasure(user, await getBalances(context, userId)));

  const replacementName = erasedName[context.language];
  // First, because it reads the memberships and rides that the next steps delete.
  await eraseNotifications(context, user, replacementName);
  await eraseChatContent(context, userId);
  await erasePostResponses(context, userId);
  await eraseSurveyAnswers(context, userId);
  await eraseDeals(context, userId);
  await eraseRides(context, userId);
  await erasePoolTexts(context, userId);
  await eraseBankDetails(context, userId);
  await eraseUnfiledReceipts(context, userId);
  await eraseSignInHistory(context, user.email);
  await eraseProfile(context, userId, replacementName);
  await eraseFiles(context, userId);

  await recordAuditEntries(context, [{ action: 'user_erased', userId }]);
  publishChange(context, 'company', [
    'people',
    'chat',
    'news',
    'surveys',
    'deals',
    'rides',
    'pools',
    'moderation',
    'notifications',
  ]);
}
