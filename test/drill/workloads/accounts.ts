import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { retryUntilSuccess, type Round, type Workload } from '../round';
import { openReconnectingSocket } from './chat';
import { submitNewReport } from './expenses';

const stepIntervalMs = 1500;

export async function createSignOutWorkload(round: Round): Promise<Workload> {
  const users = await Promise.all(
    Array.from({ length: 6 }, (_value, index) => round.addUser(`visitor${index}`)),
  );
  const sessions = users.map((user) => ({
    user,
    sockets: round.cluster.nodes.map((node) => openReconnectingSocket(node, user)),
  }));
  const allSockets = sessions.flatMap(({ sockets }) => sockets);
  await retryUntilSuccess(() => assert(allSockets.every(({ connected }) => connected)));
  const signedOutSockets = [];

  return {
    async runStep() {
      await setTimeout(stepIntervalMs);
      const session = sessions.pop();
      if (!session) return;
      await round.callApi(session.user, 'POST /auth/sign-out', {}, ['unauthenticated']);
      signedOutSockets.push(...session.sockets);
    },
    async verify() {
      // An inactive socket was closed or rejected by the server, and does not reconnect.
      assert(
        signedOutSockets.every(({ active }) => !active),
        'a signed-out socket is still active',
      );
    },
    dispose: () => allSockets.forEach((socket) => socket.disconnect()),
  };
}

export async function createMailWorkload(round: Round): Promise<Workload> {
  const reviewer = await round.addUser('reviewer');
  const owner = await round.addUser('owner', { managerId: reviewer.id });
  const reportIds: string[] = [];

  return {
    async runStep() {
      // A mail lists at most 20 notifications.
      if (reportIds.length < 20) reportIds.push((await submitNewReport(round, owner)).id);
      await setTimeout(stepIntervalMs);
    },
    async verify() {
      const dueRows = await round.runSql('select target_id from notifications where mail_due_at is not null');
      const sentOrDue = JSON.stringify([
        dueRows,
        round.cluster.inbox.messages.filter(({ to }) => to === reviewer.email),
      ]);
      assert.deepEqual(
        reportIds.filter((id) => !sentOrDue.includes(id)),
        [],
        'a mail was neither sent nor kept for a retry',
      );
    },
  };
}
