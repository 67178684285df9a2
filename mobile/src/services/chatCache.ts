import type { Message } from '@parvis/core/api/chat';
import type { QueryClient } from '@tanstack/react-query';
import {
  type ChatHistory,
  emptyHistory,
  hasMissingChanges,
  mergeMessages,
  trimHistory,
} from '../lib/chatHistory';

// A history grows as the user scrolls, so only a trimmed copy is kept on the device.
const offlineKey = 'offlineChatHistory';
const offlineMessageCount = 30;

export function getHistoryKey(groupId: string): string[] {
  return ['chatHistory', groupId];
}

export function readHistory(queryClient: QueryClient, groupId: string): ChatHistory {
  return (
    queryClient.getQueryData(getHistoryKey(groupId)) ??
    queryClient.getQueryData([offlineKey, groupId]) ??
    emptyHistory
  );
}

export function updateHistory(
  queryClient: QueryClient,
  groupId: string,
  update: (history: ChatHistory) => ChatHistory,
): ChatHistory {
  const history = update(readHistory(queryClient, groupId));
  queryClient.setQueryData(getHistoryKey(groupId), history);
  queryClient.setQueryDefaults([offlineKey], { gcTime: Infinity, meta: { topics: [], offline: true } });
  queryClient.setQueryData([offlineKey, groupId], trimHistory(history, offlineMessageCount));
  return history;
}

/** Merges a message from an event or an acknowledgement, and fetches any change that it shows was missed. */
export function receiveMessage(queryClient: QueryClient, message: Message): void {
  const history = updateHistory(queryClient, message.groupId, (current) => mergeMessages(current, [message]));
  if (!hasMissingChanges(history)) return;
  void queryClient.invalidateQueries({ queryKey: getHistoryKey(message.groupId) }, { cancelRefetch: false });
}
