import { millisecondsPerDay } from '@parvis/core/rules/dates';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';

async function deleteExpiredCredentials({ db, now }: Context): Promise<void> {
  // A code's row also holds the address's attempts of the last day.
  const windowStart = new Date(now.getTime() - millisecondsPerDay).toISOString();
  await db.deleteFrom('signInCodes').where('updatedAt', '<', windowStart).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now.toISOString()).execute();
}

export const credentialCleanupJob: Job = {
  name: 'delete_expired_credentials',
  hourly: true,
  run: (scope) => scope.transact(deleteExpiredCredentials),
};
