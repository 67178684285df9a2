import { millisecondsPerMinute } from '@parvis/core/rules/dates';
import { isSameDay } from 'date-fns/isSameDay';
import type { LocalState } from '../../../lib/outboxStore';
import type { LocalMessage } from '../../../services/chatMessages';

const maxClusterGapMs = 10 * millisecondsPerMinute;

export type TimelineItem = {
  message: LocalMessage;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** A cluster is consecutive messages from one sender, shown under one name. */
  isFirstOfCluster: boolean;
  /** Set on the viewer's unsent messages and on their latest sent one. */
  localState: LocalState | undefined;
};

/** `messages` and the result are newest first. */
export function buildTimeline(
  messages: LocalMessage[],
  viewerId: string,
  firstUnreadSequence: number | null,
): TimelineItem[] {
  const latestSentMessage = messages.find(
    ({ userId, entry, deletedBy }) => userId === viewerId && !entry && !deletedBy,
  );
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const isFirstUnread = message.sequence === firstUnreadSequence;
    const continuesCluster =
      previous?.userId === message.userId &&
      Date.parse(message.sentAt) - Date.parse(previous.sentAt) < maxClusterGapMs;
    return {
      message,
      isFirstOfDay,
      isFirstUnread,
      isFirstOfCluster: isFirstOfDay || isFirstUnread || !continuesCluster,
      localState: message === latestSentMessage ? 'sent' : message.entry?.state,
    };
  });
}
