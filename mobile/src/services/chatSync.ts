import type { MessagePage } from '@parvis/core/api/chat';
import { limits } from '@parvis/core/rules/limits';
import type { FetchQueryOptions } from '@tanstack/react-query';
import type { ApiInput } from '../lib/apiClient';
import {
  applyChanges,
  applyNewestPage,
  applyOlderPage,
  type ChatHistory,
  emptyHistory,
  hasMissingChanges,
} from '../lib/chatHistory';
import { toRequestError } from '../lib/requestError';
import type { Session } from '../lib/session';
import { getHistoryKey, readHistory, updateHistory } from './chatCache';

const pageSize = 30;

type MessageQuery = ApiInput<'GET /groups/:id/messages'>['query'];

/** Also erases the device's copy of a group that the user can no longer read. */
async function requestMessagePage(
  { api, queryClient }: Session,
  groupId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  try {
    return await api.call('GET /groups/:id/messages', { params: { id: groupId }, query });
  } catch (error) {
    if (toRequestError(error).body?.code === 'not_found')
      updateHistory(queryClient, groupId, () => emptyHistory);
    throw error;
  }
}

/** Fetches the changes since the cached revision, or the newest page if they exceed one page. */
async function fetchLatestChanges(session: Session, groupId: string): Promise<ChatHistory> {
  const { queryClient } = session;
  const { messages, revision, firstSequence } = readHistory(queryClient, groupId);
  if (firstSequence !== null) {
    const changes = await requestMessagePage(session, groupId, {
      afterRevision: revision,
      limit: limits.pageSize,
    });
    // The cache is ahead of the server after a database restore.
    const isAheadOfServer =
      messages.some((message) => message.revision > changes.revision) || revision > changes.revision;
    if (isAheadOfServer) updateHistory(queryClient, groupId, () => emptyHistory);
    else if (!changes.nextCursor)
      return updateHistory(queryClient, groupId, (history) => applyChanges(history, changes));
  }
  const page = await requestMessagePage(session, groupId, { limit: pageSize });
  return updateHistory(queryClient, groupId, (history) => applyNewestPage(history, page));
}

async function syncHistory(session: Session, groupId: string): Promise<ChatHistory> {
  do {
    await fetchLatestChanges(session, groupId);
  } while (hasMissingChanges(readHistory(session.queryClient, groupId)));
  return readHistory(session.queryClient, groupId);
}

export function getHistoryQueryOptions(session: Session, groupId: string): FetchQueryOptions<ChatHistory> {
  return {
    queryKey: getHistoryKey(groupId),
    queryFn: () => syncHistory(session, groupId),
    meta: { topics: ['chat'] },
    staleTime: 0,
    // The merge already keeps unchanged messages; comparing them by index would copy each one.
    structuralSharing: false,
  };
}

export async function fetchOlderMessages(session: Session, groupId: string): Promise<void> {
  const { firstSequence } = readHistory(session.queryClient, groupId);
  if (firstSequence === null) return;
  const page = await requestMessagePage(session, groupId, { beforeSequence: firstSequence, limit: pageSize });
  updateHistory(session.queryClient, groupId, (history) => applyOlderPage(history, page));
}

/** Emits `join`, whose revision reveals a dropped event even when no later event follows it. */
export function checkRevision({ socket, queryClient }: Session, groupId: string): void {
  if (!socket.connected) return;
  socket.emit('join', groupId, (result) => {
    if ('revision' in result && result.revision <= readHistory(queryClient, groupId).revision) return;
    void queryClient.invalidateQueries({ queryKey: getHistoryKey(groupId) }, { cancelRefetch: false });
  });
}
