import { randomUUID } from 'node:crypto';
import type { Message, NewMessage, SendResult } from '@parvis/core/api/chat';
import type { ClientEvents, ServerEvents } from '@parvis/core/api/socket';
import { io, type Socket } from 'socket.io-client';
import type { HttpClient } from './httpClient';

const acknowledgementTimeoutMs = 30_000;

/** Sends messages over one socket for each user. The demo data and the benchmark share it. */
export class ChatClient {
  private readonly socketByUser = new Map<HttpClient, Socket<ServerEvents, ClientEvents>>();

  async sendMessage(sender: HttpClient, message: Omit<NewMessage, 'clientId'>): Promise<Message> {
    const socket: Socket<ServerEvents, ClientEvents> =
      this.socketByUser.get(sender) ??
      io(sender.baseUrl, { auth: { token: sender.token }, transports: ['websocket'], forceNew: true });
    this.socketByUser.set(sender, socket);
    const result = (await socket
      .timeout(acknowledgementTimeoutMs)
      .emitWithAck('message:send', { ...message, clientId: randomUUID() })) as SendResult;
    if ('code' in result) throw new Error(`message:send was rejected with code ${result.code}`);
    return result;
  }

  closeSockets(): void {
    for (const socket of this.socketByUser.values()) socket.close();
  }
}
