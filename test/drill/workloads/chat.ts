import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { retryUntilSuccess, type Round, type Workload } from '../round';

export function openReconnectingSocket({ url }, { token }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 1000,
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unavailable') setTimeout(() => socket.connect(), 500);
  });
  return socket;
}

/** Like the app, a member fetches only after connecting or on a gap in the revisions. */
function followGroup(round: Round, user, node, groupId: string) {
  const socket = openReconnectingSocket(node, user);
  const bodies: string[] = [];

  async function fetchMissedMessages() {
    const query = { afterRevision: bodies.length, limit: 100 };
    const { items, nextCursor } = await round.callApi(user, 'GET /groups/:id/messages', {
      params: { id: groupId },
      query,
    });
    for (const { sequence, body } of items) bodies[sequence - 1] = body;
    if (nextCursor) await fetchMissedMessages();
  }

  socket.on('connect', fetchMissedMessages);
  socket.on('message:new', ({ sequence, body }) => {
    if (sequence > bodies.length + 1) void fetchMissedMessages();
    else bodies[sequence - 1] = body;
  });
  return { socket, bodies };
}

export async function createChatWorkload(round: Round): Promise<Workload> {
  const users = await Promise.all(['ann', 'bob', 'cat', 'dan'].map((name) => round.addUser(name)));
  const { id: groupId } = await round.callApi(round.hr, 'POST /groups', {
    body: { id: randomUUID(), name: 'Team', memberIds: users.map(({ id }) => id) },
  });
  const members = users.map((user, index) =>
    followGroup(round, user, round.cluster.nodes[index % 2], groupId),
  );
  const acknowledgedBodies: string[] = [];

  return {
    async runStep() {
      const { socket } = members[round.drawInteger(members.length)];
      const message = {
        clientId: randomUUID(),
        groupId,
        kind: 'text',
        body: `Message ${acknowledgedBodies.length}`,
      };
      await retryUntilSuccess(async () => {
        assert(socket.connected);
        assert.equal((await socket.timeout(5000).emitWithAck('message:send', message)).body, message.body);
        round.dropSomeReplies();
      });
      acknowledgedBodies.push(message.body);
    },
    async verify() {
      for (const { bodies } of members) assert.deepEqual(bodies, acknowledgedBodies);
    },
    dispose: () => members.forEach(({ socket }) => socket.disconnect()),
  };
}
