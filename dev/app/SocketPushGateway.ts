import type { Notification } from '@parvis/core/api/notifications';
import type { PushGateway, PushHandler } from '@parvis/mobile/src/lib/pushGateway';
import { openSocket } from '@parvis/mobile/src/lib/socket';

function addHandler(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Reads `notification:new` from a socket of its own, in place of a push service. */
export class SocketPushGateway implements PushGateway {
  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();
  private registration: AbortController | undefined;

  register(token: string): void {
    this.registration = new AbortController();
    const socket = openSocket({
      token,
      signal: this.registration.signal,
      onExpired: () => this.unregister(),
    });
    socket.on('notification:new', (notification) =>
      this.receiveHandlers.forEach((handler) => handler(notification)),
    );
  }

  unregister(): void {
    this.registration?.abort();
  }

  onReceive(handler: PushHandler): () => void {
    return addHandler(this.receiveHandlers, handler);
  }

  onOpen(handler: PushHandler): () => void {
    return addHandler(this.openHandlers, handler);
  }

  openNotification(notification: Notification): void {
    this.openHandlers.forEach((handler) => handler(notification));
  }
}
