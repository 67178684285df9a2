import { randomBytes } from 'node:crypto';
import { millisecondsPerDay } from '@parvis/core/rules/dates';
import type { Context, UserContext } from '../../platform/context';
import { closeSockets } from '../../platform/realtime/rooms';
import { hashToken } from '../../platform/scopes';

const sessionLifetimeMs = 30 * millisecondsPerDay;

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + sessionLifetimeMs);
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), expiresAt })
    .execute();
  return token;
}

export async function endCurrentSession(context: UserContext): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', context.sessionId).execute();
  closeSockets(context, 'session', context.sessionId);
}

export async function endUserSessions(context: Context, userId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  closeSockets(context, 'user', userId);
}
