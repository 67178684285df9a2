import type { Message, MessagePage } from '@parvis/core/api/chat';

/** What the device knows of one group. Every merge accepts repeated and reordered input. */
export type ChatHistory = {
  /** Newest first. */
  messages: Message[];
  /** Every change up to this revision has been applied, from `firstSequence` on. */
  revision: number;
  /** Where the loaded range starts. Null until the first page has arrived. */
  firstSequence: number | null;
};

export const emptyHistory: ChatHistory = { messages: [], revision: 0, firstSequence: null };

/** Keeps the latest revision of each message, and advances `revision` until the first missing change. */
export function mergeMessages(history: ChatHistory, incomingMessages: Message[]): ChatHistory {
  const messageById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    if (message.revision > (messageById.get(message.id)?.revision ?? 0)) messageById.set(message.id, message);
  }
  const messages = [...messageById.values()].sort((first, second) => second.sequence - first.sequence);

  const knownRevisions = new Set(messages.map((message) => message.revision));
  let { revision } = history;
  while (knownRevisions.has(revision + 1)) revision += 1;
  return { ...history, messages, revision };
}

/** `changes` must hold every change between the history's revision and its own. */
export function applyChanges(history: ChatHistory, changes: MessagePage): ChatHistory {
  return mergeMessages({ ...history, revision: Math.max(history.revision, changes.revision) }, changes.items);
}

/** Restarts the loaded range from the newest page, and keeps only what arrived after that page was read. */
export function applyNewestPage(history: ChatHistory, page: MessagePage): ChatHistory {
  if (history.firstSequence !== null && history.revision >= page.revision) return history;
  const messages = history.messages.filter(({ revision }) => revision > page.revision);
  return mergeMessages(
    { messages, revision: page.revision, firstSequence: page.items.at(-1)?.sequence ?? 1 },
    page.items,
  );
}

/** Ignores a page that does not adjoin the loaded range, which may have restarted since the request. */
export function applyOlderPage(history: ChatHistory, { items }: MessagePage): ChatHistory {
  const [newestMessage] = items;
  if (!newestMessage || history.firstSequence !== newestMessage.sequence + 1) return history;
  return mergeMessages({ ...history, firstSequence: history.firstSequence - items.length }, items);
}

export function hasMissingChanges({ messages, revision }: ChatHistory): boolean {
  return messages.some((message) => message.revision > revision);
}

/** Leaves out the deletions that were received for messages before the loaded range. */
export function listLoadedMessages({ messages, firstSequence }: ChatHistory): Message[] | undefined {
  return firstSequence === null ? undefined : messages.filter(({ sequence }) => sequence >= firstSequence);
}

export function trimHistory(history: ChatHistory, messageCount: number): ChatHistory {
  const newestDroppedMessage = history.messages[messageCount];
  if (!newestDroppedMessage) return history;
  return {
    ...history,
    messages: history.messages.slice(0, messageCount),
    firstSequence:
      history.firstSequence && Math.max(history.firstSequence, newestDroppedMessage.sequence + 1),
  };
}
