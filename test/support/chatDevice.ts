import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { HttpError, type UserClient } from '../../dev/server/httpClient';
import { listLoadedMessages } from '../../mobile/src/lib/chatHistory';
import { Outbox } from '../../mobile/src/lib/outbox';
import { RequestError } from '../../mobile/src/lib/requestError';
import { readHistory } from '../../mobile/src/services/chatCache';
import { subscribeToChatEvents } from '../../mobile/src/services/chatEvents';
import { messageEntryKind, sendMessageEntry } from '../../mobile/src/services/chatSender';
import {
  checkRevision,
  fetchOlderMessages,
  getHistoryQueryOptions,
} from '../../mobile/src/services/chatSync';
import { openTestSocket } from './testServer';

function createMemoryStore() {
  const entryById = new Map();
  return {
    readEntries: async () => [...entryById.values()],
    readEntry: async (id) => entryById.get(id),
    writeEntry: async (entry) => entryById.set(entry.id, entry),
    deleteEntry: async ({ id }) => entryById.delete(id),
  };
}

function throwRequestError(error: unknown) {
  throw error instanceof HttpError ? new RequestError('rejected', error.message, error.body) : error;
}

/** Wraps `socket`. Each counter of `faults` is how many of the next packets get that fault. */
function injectFaults(socket) {
  const faults = { droppedAcknowledgements: 0, droppedEvents: 0, delayedEvents: 0 };
  const delayedDeliveries = [];
  const faultySocket = {
    get connected() {
      return socket.connected;
    },
    emit: (...event) => socket.emit(...event),
    on(name, listener) {
      socket.on(name, (payload) => {
        if (faults.droppedEvents > 0) {
          faults.droppedEvents -= 1;
        } else if (faults.delayedEvents > 0) {
          faults.delayedEvents -= 1;
          delayedDeliveries.push(() => listener(payload));
        } else {
          listener(payload);
          for (const deliverEvent of delayedDeliveries.splice(0).reverse()) deliverEvent();
        }
      });
      return faultySocket;
    },
    timeout: (timeoutMs) => ({
      async emitWithAck(...event) {
        const result = await socket.timeout(timeoutMs).emitWithAck(...event);
        if (faults.droppedAcknowledgements === 0) return result;
        faults.droppedAcknowledgements -= 1;
        throw new Error('acknowledgement dropped');
      },
    }),
  };
  return { faults, faultySocket };
}

/** Runs the app's outbox, sender and history code for one open conversation, against the real server. */
export async function openChatDevice(user: UserClient, groupId: string) {
  const socket = await openTestSocket(user);
  const { faults, faultySocket } = injectFaults(socket);
  const controller = new AbortController();
  const queryClient = new QueryClient();
  const api = { call: (key, input) => user.call(key, input).catch(throwRequestError) };
  const session = { user, api, queryClient, socket: faultySocket };
  const outbox = new Outbox(
    createMemoryStore(),
    (entry) => sendMessageEntry(session, entry),
    controller.signal,
  );
  const observer = new QueryObserver(queryClient, getHistoryQueryOptions(session, groupId));

  subscribeToChatEvents(session);
  const unsubscribe = observer.subscribe(() => {});
  await observer.refetch({ cancelRefetch: false });

  function listMessages() {
    return listLoadedMessages(readHistory(queryClient, groupId));
  }

  return {
    user,
    socket,
    faults,
    outbox,
    listMessages,
    syncHistory: () => observer.refetch(),
    checkRevision: () => checkRevision(session, groupId),
    sendText: (body: string, id = crypto.randomUUID()) =>
      outbox.enqueueEntry({
        id,
        kind: messageEntryKind,
        payload: { groupId, kind: 'text', body },
        file: null,
      }),
    async openChatSocket() {
      if (!socket.connected) await new Promise((resolve) => socket.once('connect', resolve).connect());
    },
    async loadAllMessages() {
      while (readHistory(queryClient, groupId).firstSequence > 1) await fetchOlderMessages(session, groupId);
      return listMessages();
    },
    closeDevice() {
      controller.abort();
      unsubscribe();
      socket.close();
    },
  };
}
