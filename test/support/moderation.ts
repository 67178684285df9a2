import { randomUUID } from 'node:crypto';
import { openTestSocket, type Team } from './testServer';

/** Sends two messages in a private group that HR is not in, and reports the second. */
export async function createReportedMessage({ employee, manager }: Team) {
  const { id: groupId } = await employee.call('POST /groups', {
    body: { name: 'Sales floor', memberIds: [manager.id] },
  });
  const socket = await openTestSocket(employee);
  const sendText = (body) =>
    socket.emitWithAck('message:send', { clientId: randomUUID(), groupId, kind: 'text', body });
  await sendText('A private remark');
  const message = await sendText('A rude remark');
  socket.disconnect();
  await manager.call('POST /messages/:id/report', {
    params: { id: message.id },
    body: { reason: 'Insulting' },
  });
  return message;
}
