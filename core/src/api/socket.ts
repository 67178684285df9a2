import type { ChatClientEvents, ChatServerEvents } from './chat';
import type { Notification } from './notifications';

/** Names a set of reads. `data:changed` carries topics, never data: the app refetches over REST. */
export type Topic =
  | 'advances'
  | 'approvals'
  | 'benefits'
  | 'cards'
  | 'chat'
  | 'company'
  | 'deals'
  | 'events'
  | 'expenses'
  | 'imports'
  | 'moderation'
  | 'news'
  | 'notifications'
  | 'payouts'
  | 'people'
  | 'pools'
  | 'rates'
  | 'rides'
  | 'settings'
  | 'surveys';

export type ServerEvents = ChatServerEvents & {
  /** Each client waits a random part of `maxDelayMs`, so a whole company does not refetch at once. */
  'data:changed': (topics: Topic[], maxDelayMs?: number) => void;
  'import:progress': (progress: { importId: string; fraction: number }) => void;
  'notification:new': (notification: Notification) => void;
};

export type ClientEvents = ChatClientEvents;
