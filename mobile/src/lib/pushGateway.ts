import type { Notification } from '@parvis/core/api/notifications';

export type PushHandler = (notification: Notification) => void;
type Unsubscribe = () => void;

/** Raises alerts for notifications. An entry point hands one to `<App />`; the app works without it. */
export type PushGateway = {
  /** Starts alerts for the session that `token` identifies. */
  register(token: string): void;
  /** Called on sign-out and when the user turns alerts off. */
  unregister?(): void;
  onReceive(handler: PushHandler): Unsubscribe;
  /** `handler` runs when the user taps an alert. */
  onOpen(handler: PushHandler): Unsubscribe;
};
