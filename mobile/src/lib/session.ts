import type { SignInResult } from '@parvis/core/api/auth';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { type ApiClient, createApiClient } from './apiClient';
import { Outbox } from './outbox';
import { type OutboxEntry, OutboxStore } from './outboxStore';
import {
  createPersistOptions,
  createQueryClient,
  createTopicInvalidator,
  invalidateTopics,
  type PersistOptions,
} from './queryCache';
import { useRequiredContext } from './requiredContext';
import { type AppSocket, openSocket } from './socket';
import { createUploader, type Uploader } from './uploader';

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next session. */
export type Session = SignInResult & {
  api: ApiClient;
  socket: AppSocket;
  outbox: Outbox;
  uploadFile: Uploader;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  close: () => void;
};

type SessionHandlers = {
  sendOutboxEntry: (session: Session, entry: OutboxEntry) => Promise<void>;
  onExpired: (session: Session) => void;
};

export function openSession({ token, user }: SignInResult, handlers: SessionHandlers): Session {
  const controller = new AbortController();
  const { signal } = controller;
  const credentials = { token, signal, onExpired: () => handlers.onExpired(session) };
  const ownerKey = `${user.companyId}:${user.id}`;

  const api = createApiClient(credentials);
  const socket = openSocket(credentials);
  const queryClient = createQueryClient();
  const outbox = new Outbox(
    new OutboxStore(ownerKey),
    (entry) => handlers.sendOutboxEntry(session, entry),
    signal,
  );

  const refetchTopics = createTopicInvalidator(queryClient);
  socket.on('data:changed', (topics, maxDelayMs = 0) => {
    setTimeout(() => void refetchTopics(topics), Math.random() * maxDelayMs);
  });
  socket.on('notification:new', () => void refetchTopics(['notifications']));
  // Events are not replayed, so anything may have changed while the socket was closed.
  socket.on('connect', () => {
    void invalidateTopics(queryClient, 'all');
    void outbox.flushEntries();
  });
  const unsubscribe = onlineManager.subscribe(() => void outbox.flushEntries());
  void outbox.flushEntries();

  const session: Session = {
    token,
    user,
    api,
    socket,
    outbox,
    queryClient,
    uploadFile: createUploader(api),
    persistOptions: createPersistOptions(ownerKey, signal),
    close() {
      controller.abort();
      unsubscribe();
      queryClient.clear();
    },
  };
  return session;
}

export const ActiveSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(ActiveSessionContext);
}
