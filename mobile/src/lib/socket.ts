import type { ClientEvents, ServerEvents } from '@parvis/core/api/socket';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { apiUrl } from '../config/api';
import { getLanguage } from '../i18n';
import { probeServer } from './connectivity';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const handshakeRetryDelayMs = 5000;

type SocketSession = { token: string; signal: AbortSignal; onExpired: () => void };

/** Opens a socket that reconnects with backoff until `signal` aborts. */
export function openSocket({ token, signal, onExpired }: SocketSession): AppSocket {
  const socket: AppSocket = io(apiUrl, {
    // Long polling would need sticky sessions.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 15_000,
    auth: (callback) => callback({ token, language: getLanguage() }),
  });

  function reconnectNow(): void {
    if (!signal.aborted && !socket.connected) socket.disconnect().connect();
  }

  // Socket.IO does not reconnect by itself after the server closes the socket or refuses the handshake.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectNow();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') return onExpired();
    if (!socket.active) setTimeout(reconnectNow, handshakeRetryDelayMs);
    if (onlineManager.isOnline()) void probeServer();
  });

  const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && reconnectNow());
  signal.addEventListener('abort', () => {
    unsubscribe();
    socket.disconnect();
  });
  return socket;
}
