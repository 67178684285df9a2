import type { Services } from '../context';
import { isAnyOf } from '../database/expressions';
import { createCompanyScope } from '../scopes';

const checkIntervalMs = 15_000;

/** Catches sessions that expired, and sign-outs whose event was lost with the node that handled them. */
export async function disconnectEndedSessions(services: Services): Promise<void> {
  const sockets = [...services.sockets.sockets.sockets.values()];
  for (const companyId of new Set(sockets.map(({ data }) => data.companyId))) {
    const companySockets = sockets.filter(({ data }) => data.companyId === companyId);
    const sessionIds = companySockets.map(({ data }) => data.sessionId);
    const liveSessions = await createCompanyScope(services, companyId).transact(({ db, now }) =>
      db
        .selectFrom('sessions')
        .select('id')
        .where(isAnyOf('id', sessionIds))
        .where('expiresAt', '>', now.toISOString())
        .execute(),
    );
    const liveSessionIds = new Set(liveSessions.map(({ id }) => id));
    for (const socket of companySockets) {
      if (!liveSessionIds.has(socket.data.sessionId)) socket.disconnect(true);
    }
  }
}

/** Returns a function that stops the checks. */
export function startSessionChecks(services: Services): () => void {
  const timer = setInterval(() => {
    disconnectEndedSessions(services).catch((error: unknown) =>
      services.logger.warn({ err: error }, 'socket session check failed'),
    );
  }, checkIntervalMs);
  return () => clearInterval(timer);
}
