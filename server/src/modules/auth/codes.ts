import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { millisecondsPerDay, millisecondsPerHour, millisecondsPerMinute } from '@parvis/core/rules/dates';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import { RateLimitError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';

export const codeLifetimeMinutes = 10;
const maxWrongTriesPerCode = 5;
const maxCodesPerHour = 10;
const maxFailuresPerHour = 20;
// The hourly limit alone would allow 480 guesses a day at each address.
const maxFailuresPerDay = 50;

type CodeRow = Selectable<Tables['signInCodes']>;

/** A slow hash, since a fast one would let a reader of the table try all million codes in a second. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, { cost: 4096 }, (error, hash) => (error ? reject(error) : resolve(hash)));
  });
}

/** Locks the address's row, creating it if needed, and drops the times that are older than a day. */
async function lockCodeRow({ db, now }: Context, email: string): Promise<CodeRow> {
  const row = await db
    .insertInto('signInCodes')
    .values({ email, updatedAt: now })
    .onConflict((conflict) => conflict.columns(['companyId', 'email']).doUpdateSet({ updatedAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const windowStart = now.getTime() - millisecondsPerDay;
  return {
    ...row,
    issueTimes: row.issueTimes.filter((time) => time > windowStart),
    failureTimes: row.failureTimes.filter((time) => time > windowStart),
  };
}

async function updateCodeRow(
  { db }: Context,
  email: string,
  changes: Updateable<Tables['signInCodes']>,
): Promise<void> {
  await db.updateTable('signInCodes').set(changes).where('email', '=', email).execute();
}

/** Throws when the ascending `times` hold `limit` entries within the last `windowMs`. */
function assertUnderLimit(times: number[], limit: number, windowMs: number, now: Date): void {
  const waitMs = (times.at(-limit) ?? -Infinity) + windowMs - now.getTime();
  if (waitMs > 0) throw new RateLimitError(Math.ceil(waitMs / 1000));
}

function assertUnderFailureLimits(failureTimes: number[], now: Date): void {
  assertUnderLimit(failureTimes, maxFailuresPerDay, millisecondsPerDay, now);
  assertUnderLimit(failureTimes, maxFailuresPerHour, millisecondsPerHour, now);
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueCode(context: Context, email: string): Promise<string> {
  const { issueTimes, failureTimes } = await lockCodeRow(context, email);
  assertUnderFailureLimits(failureTimes, context.now);
  assertUnderLimit(issueTimes, maxCodesPerHour, millisecondsPerHour, context.now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  await updateCodeRow(context, email, {
    salt,
    codeHash: await hashCode(code, salt),
    wrongTryCount: 0,
    issueTimes: JSON.stringify([...issueTimes, context.now.getTime()]),
  });
  return code;
}

async function matchesLiveCode(row: CodeRow, code: string, now: Date): Promise<boolean> {
  const expiryTime = (row.issueTimes.at(-1) ?? 0) + codeLifetimeMinutes * millisecondsPerMinute;
  if (!row.codeHash || !row.salt || now.getTime() >= expiryTime || row.wrongTryCount >= maxWrongTriesPerCode)
    return false;
  return timingSafeEqual(await hashCode(code.replace(/\s/g, ''), row.salt), row.codeHash);
}

/** Returns `false` for a wrong code instead of throwing: the transaction must commit to count the failure. */
export async function consumeCode(context: Context, email: string, code: string): Promise<boolean> {
  const row = await lockCodeRow(context, email);
  assertUnderFailureLimits(row.failureTimes, context.now);

  if (await matchesLiveCode(row, code, context.now)) {
    await context.db.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
  }
  const failureTimes = JSON.stringify([...row.failureTimes, context.now.getTime()]);
  await updateCodeRow(context, email, { wrongTryCount: row.wrongTryCount + 1, failureTimes });
  return false;
}
