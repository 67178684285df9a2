import type { CardTransaction } from '@parvis/core/api/cards';
import type { ExpenseLine, NewExpenseLine } from '@parvis/core/api/expenses';
import { convertLine } from '@parvis/core/rules/expenses';
import { limits } from '@parvis/core/rules/limits';
import type { CrossRate } from '@parvis/core/rules/money';
import type { LocalFile } from '../lib/localFile';
import type { OutboxEntry } from '../lib/outboxStore';
import { invalidateTopics } from '../lib/queryCache';
import { type Session, useSession } from '../lib/session';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';
import { useOutboxEntries } from './outbox';

export const lineEntryKind = 'expenseLine';

/** Stored in the outbox: a change to this shape needs a new outbox version. */
export type LinePayload = {
  fields: Omit<NewExpenseLine, 'id'>;
  /** The line may not exist on the server yet. */
  isNew: boolean;
  /** `fields` may differ from what the server holds. */
  isEdited: boolean;
  /** These two are only for display until the server answers. */
  referenceRate: CrossRate | null;
  mileageRate?: string;
};

/** The payload of a line of which only the receipt is known. The server reads the rest. */
export type ReceiptPayload = { receiptId: string };

export function hasLineFields(payload: LinePayload | ReceiptPayload): payload is LinePayload {
  return 'fields' in payload;
}

function useLineEntries(): OutboxEntry<LinePayload>[] {
  return useOutboxEntries<LinePayload | ReceiptPayload>(lineEntryKind).filter(
    (entry): entry is OutboxEntry<LinePayload> => hasLineFields(entry.payload),
  );
}

/** Returns whether a list that was fetched at `fetchedAt` may lack the entry's change. */
export function isAheadOfServer({ sentAt }: OutboxEntry, fetchedAt: number): boolean {
  return sentAt === undefined || sentAt > fetchedAt;
}

/** A line as the device sees it: the server's copy, with any unsent change applied. */
export type LocalLine = ExpenseLine & { entry?: OutboxEntry<LinePayload> };

async function sendLineFields(
  api: Session['api'],
  id: string,
  { fields, isNew, isEdited }: LinePayload,
): Promise<void> {
  if (isNew) await api.call('POST /expense-lines', { body: { ...fields, id } });
  if (!isEdited) return;
  // The server ignores a repeated create, so a link and an edit follow as calls of their own.
  const { cardTransactionId } = fields;
  if (isNew && cardTransactionId)
    await api.call('POST /expense-lines/:id/link', { params: { id }, body: { cardTransactionId } });
  await api.call('PATCH /expense-lines/:id', { params: { id }, body: fields });
}

export async function sendLineEntry(
  { api, queryClient }: Session,
  { id, payload }: OutboxEntry<LinePayload | ReceiptPayload>,
): Promise<void> {
  if (hasLineFields(payload)) await sendLineFields(api, id, payload);
  else await api.call('POST /unfiled-receipts', { body: { ...payload, id } });
  void invalidateTopics(queryClient, ['expenses']);
}

const emptyLine = {
  reportId: null,
  receiptUrl: null,
  receiptPageCount: 0,
  note: '',
  paidWith: 'own',
  cardTransactionId: null,
  billedCents: null,
  matchingCharge: null,
  editable: true,
} as const;

function applyLineEntry(
  entry: OutboxEntry<LinePayload>,
  savedLine: ExpenseLine | undefined,
  companyCurrency: string,
): LocalLine {
  const { referenceRate, mileageRate, fields } = entry.payload;
  const amounts = {
    ...fields,
    referenceRate,
    vatCents: fields.vatCents ?? null,
    chargedCents: fields.chargedCents ?? null,
  };
  const removedReceipt = fields.receiptId === null && { receiptUrl: null, receiptPageCount: 0 };
  return {
    ...emptyLine,
    flags: [],
    ...savedLine,
    ...amounts,
    ...convertLine(amounts, companyCurrency),
    ...removedReceipt,
    trip: fields.trip && mileageRate ? { ...fields.trip, rate: mileageRate } : null,
    readFields: [],
    id: entry.id,
    entry,
  };
}

export function getUnsentReceipt({ entry, receiptUrl }: LocalLine): LocalFile | null {
  return entry && (entry.state !== 'sent' || !receiptUrl) ? entry.file : null;
}

export function hasReceipt(line: LocalLine): boolean {
  return line.receiptUrl !== null || getUnsentReceipt(line) !== null;
}

export function isUnsent({ entry }: LocalLine): boolean {
  return entry !== undefined && entry.state !== 'sent';
}

/**
 * Applies the outbox to `savedLines`, which were fetched at `fetchedAt`, and prepends the lines
 * that are not among them yet and satisfy `belongsInList`.
 */
export function useLocalLines(
  savedLines: ExpenseLine[],
  fetchedAt: number,
  belongsInList: (entry: OutboxEntry<LinePayload>) => boolean,
): LocalLine[] {
  const { currency } = useSession().user.company;
  const entries = useLineEntries();

  const newLines = entries
    .filter(
      (entry) =>
        isAheadOfServer(entry, fetchedAt) &&
        belongsInList(entry) &&
        !savedLines.some(({ id }) => id === entry.id),
    )
    .map((entry) => applyLineEntry(entry, undefined, currency));
  const updatedLines = savedLines.map((line) => {
    const entry = entries.find(({ id }) => id === line.id);
    return entry && isAheadOfServer(entry, fetchedAt)
      ? applyLineEntry(entry, line, currency)
      : { ...line, entry };
  });
  return [...newLines.reverse(), ...updatedLines];
}

export function useUnreportedLines(): ListQuery<ExpenseLine> {
  const query = { unreported: 'true', limit: limits.pageSize };
  return useApiList('GET /expense-lines', { query }, { topics: ['expenses'], offline: true });
}

export function useLine(id: string | null): ItemQuery<ExpenseLine> {
  return useApiQuery('GET /expense-lines/:id', id ? { params: { id } } : null, {
    topics: ['expenses', 'approvals'],
  });
}

/** Returns the id of the transaction's line, even if that line is still in the outbox. */
export function useLinkedLineId({ id, expenseLineId }: CardTransaction): string | null {
  const unsentEntry = useLineEntries().find(
    ({ state, payload }) => state !== 'sent' && payload.fields.cardTransactionId === id,
  );
  return expenseLineId ?? unsentEntry?.id ?? null;
}

type LineCommands = {
  linkLine: (id: string, cardTransactionId: string) => Promise<unknown>;
  saveLine: (id: string, payload: LinePayload, receipt: LocalFile | null) => Promise<void>;
  deleteLine: (line: LocalLine) => Promise<void>;
  /** Sends the line's queued change, and returns the server's copy. */
  fetchSentLine: (id: string) => Promise<ExpenseLine>;
  /** Submits a line that has been sent, and returns the id of the report that wraps it. */
  submitLine: (id: string) => Promise<string>;
};

export function useLineCommands(): LineCommands {
  const { api, outbox } = useSession();
  const write = useApiWriter(['expenses']);
  return {
    saveLine: (id, payload, file) => outbox.enqueueEntry({ id, kind: lineEntryKind, payload, file }),
    linkLine: (id, cardTransactionId) =>
      write('POST /expense-lines/:id/link', { params: { id }, body: { cardTransactionId } }),
    async deleteLine(line) {
      const isOnlyLocal = isUnsent(line) && line.entry?.payload.isNew;
      if (!isOnlyLocal) await write('DELETE /expense-lines/:id', { params: { id: line.id } });
      await outbox.discardEntry(line.id);
    },
    async fetchSentLine(id) {
      await outbox.waitUntilSent(id);
      return api.call('GET /expense-lines/:id', { params: { id } });
    },
    async submitLine(id) {
      return (await write('POST /expense-lines/:id/submit', { params: { id } })).id;
    },
  };
}
