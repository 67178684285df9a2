import type { Message } from '@parvis/core/api/chat';
import type { Person } from '@parvis/core/api/people';
import { focusManager, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { listLoadedMessages } from '../lib/chatHistory';
import type { LocalFile } from '../lib/localFile';
import type { OutboxEntry } from '../lib/outboxStore';
import { useSession } from '../lib/session';
import type { ItemQuery } from './apiHooks';
import { readHistory } from './chatCache';
import { messageEntryKind, type MessagePayload } from './chatSender';
import { checkRevision, fetchOlderMessages, getHistoryQueryOptions } from './chatSync';
import { useOutboxEntries } from './outbox';

const revisionCheckIntervalMs = 20_000;

/** A message as the device sees it. Until the server has it, it has an `entry` and no `sequence`. */
export type LocalMessage = Omit<Message, 'clientId' | 'sequence' | 'revision'> & {
  sequence?: number;
  entry?: OutboxEntry<MessagePayload>;
};

type UnsentMessage = LocalMessage & { entry: OutboxEntry<MessagePayload> };

type MessagesQuery = Pick<ItemQuery<unknown>, 'error' | 'isPaused' | 'isFetching' | 'refetch'> & {
  data: Message[] | undefined;
};

/** `data` holds the loaded messages, newest first. */
export function useMessages(groupId: string): MessagesQuery {
  const session = useSession();
  const { data, error, isPaused, isFetching, refetch } = useQuery(getHistoryQueryOptions(session, groupId));
  const history = data ?? readHistory(session.queryClient, groupId);
  const messages = useMemo(() => listLoadedMessages(history), [history]);

  useEffect(() => {
    checkRevision(session, groupId);
    const timer = setInterval(() => checkRevision(session, groupId), revisionCheckIntervalMs);
    return () => clearInterval(timer);
  }, [session, groupId]);

  return { data: messages, error, isPaused, isFetching, refetch };
}

export function useOlderMessages(groupId: string): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: () => fetchOlderMessages(session, groupId) });
}

function toLocalMessage(entry: OutboxEntry<MessagePayload>, sender: Person): UnsentMessage {
  return {
    ...entry.payload,
    id: entry.id,
    userId: sender.id,
    sender,
    mediaUrl: null,
    deletedBy: null,
    sentAt: new Date(entry.queuedAt).toISOString(),
    entry,
  };
}

/** Returns the pending and failed messages of every group, oldest first. */
export function useUnsentMessages(): UnsentMessage[] {
  const { user } = useSession();
  return useOutboxEntries<MessagePayload>(messageEntryKind)
    .filter(({ state }) => state !== 'sent')
    .map((entry) => toLocalMessage(entry, user));
}

/** Prepends the group's outbox entries that are not among `storedMessages` yet. */
export function useLocalMessages(groupId: string, storedMessages: Message[] = []): LocalMessage[] {
  const unsentMessages = useUnsentMessages().filter(
    (message) => message.groupId === groupId && !storedMessages.some(({ id }) => id === message.id),
  );
  return [...unsentMessages.reverse(), ...storedMessages];
}

type MessageSender = (
  id: string,
  content: Omit<MessagePayload, 'groupId'>,
  file: LocalFile | null,
) => Promise<void>;

/** The returned function resolves once the message is in the outbox. */
export function useMessageSender(groupId: string): MessageSender {
  const { outbox } = useSession();
  return (id, content, file) =>
    outbox.enqueueEntry({ id, kind: messageEntryKind, payload: { ...content, groupId }, file });
}

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Marks the group read up to `sequence` while the app is in the foreground, one request at a time. */
export function useReadMarker(groupId: string, sequence: number | null): void {
  const { api } = useSession();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const {
    mutate,
    isPending,
    variables: markedSequence,
  } = useMutation({
    mutationFn: (readSequence: number) =>
      api.call('POST /groups/:id/read', { params: { id: groupId }, body: { sequence: readSequence } }),
    retry: 2,
  });

  useEffect(() => {
    if (isAppFocused && !isPending && sequence !== null && sequence !== markedSequence) mutate(sequence);
  }, [isAppFocused, isPending, sequence, markedSequence, mutate]);
}
