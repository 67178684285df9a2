import type { NewMessage, SendResult } from '@parvis/core/api/chat';
import type { ErrorBody } from '@parvis/core/api/schemas';
import { requestTimeoutMs } from '../config/api';
import type { OutboxEntry } from '../lib/outboxStore';
import { createNetworkError, RequestError } from '../lib/requestError';
import type { Session } from '../lib/session';
import { receiveMessage } from './chatCache';

export const messageEntryKind = 'message';

/** Stored in the outbox: a change to this shape needs a new outbox version. */
export type MessagePayload = Pick<NewMessage, 'groupId' | 'kind' | 'body'> & {
  /** Only for display until the server answers. */
  durationSec: number | null;
};

function toAcknowledgementError(body: ErrorBody): RequestError {
  if (body.code === 'unauthenticated') return new RequestError('unauthenticated', body.message, body);
  return new RequestError(body.code === 'internal_error' ? 'server' : 'rejected', body.message, body);
}

export async function sendMessageEntry(
  { socket, queryClient }: Session,
  { id, payload, file }: OutboxEntry<MessagePayload>,
): Promise<void> {
  // Socket.IO would buffer the event, and could send it after the user has discarded the entry.
  if (!socket.connected) throw createNetworkError();
  const { groupId, kind, body } = payload;
  const result = (await socket
    .timeout(requestTimeoutMs)
    .emitWithAck('message:send', { clientId: id, groupId, kind, body, mediaId: file?.id })
    .catch(() => {
      throw createNetworkError();
    })) as SendResult;
  if ('code' in result) throw toAcknowledgementError(result);
  receiveMessage(queryClient, result);
}
