import type { Notification } from './notifications';

/** Names a set of reads. `data:changed` carries topics, never data: the app refetches over REST. */
export type Topic = 'approvals' | 'expenses' | 'notifications' | 'people' | 'rates' | 'settings';

export type ServerEvents = {
  'data:changed': (topics: Topic[]) => void;
  'notification:new': (notification: Notification) => void;
};

export type ClientEvents = Record<string, never>;
