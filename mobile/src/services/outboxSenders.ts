import type { OutboxEntry } from '../lib/outboxStore';
import type { Session } from '../lib/session';
import { messageEntryKind, sendMessageEntry } from './chatSender';
import { lineEntryKind, sendLineEntry } from './expenseLines';

type Sender = (session: Session, entry: OutboxEntry<never>) => Promise<void>;

const senderByKind: Record<string, Sender> = {
  [lineEntryKind]: sendLineEntry,
  [messageEntryKind]: sendMessageEntry,
};

/** Uploads the entry's file first, so an entry counts as sent only once its file has arrived too. */
export async function sendOutboxEntry(session: Session, entry: OutboxEntry): Promise<void> {
  const sendEntry = senderByKind[entry.kind];
  if (!sendEntry) throw new Error(`no sender for outbox entry kind "${entry.kind}"`);
  if (entry.file) await session.uploadFile(entry.file);
  await sendEntry(session, entry as OutboxEntry<never>);
}
