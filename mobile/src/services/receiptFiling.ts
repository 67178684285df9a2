import type { ReceiptReading } from '@parvis/core/api/receipts';
import type { UnfiledReceipt } from '@parvis/core/api/unfiledReceipts';
import type { ExpenseCategory } from '@parvis/core/rules/expenses';
import { limits } from '@parvis/core/rules/limits';
import { validateRequiredText } from '@parvis/core/rules/text';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../lib/debounce';
import { createId } from '../lib/ids';
import type { LocalFile } from '../lib/localFile';
import type { OutboxEntry } from '../lib/outboxStore';
import { toRequestError } from '../lib/requestError';
import { useSession } from '../lib/session';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';
import {
  hasLineFields,
  isAheadOfServer,
  lineEntryKind,
  type LinePayload,
  type ReceiptPayload,
} from './expenseLines';
import { useOutboxEntries } from './outbox';

// The socket announces the end of a reading, so polling only covers a lost event.
const readingPollIntervalMs = 3000;

/** Starts reading the uploaded file `id`, and follows the reading until it ends. */
export function useReceiptReading(id: string | undefined): ItemQuery<ReceiptReading> {
  const { api, queryClient } = useSession();
  const queryKey = ['receipt-reading', id];

  function fetchReading(params: { id: string }): Promise<ReceiptReading> {
    const isStarted = queryClient.getQueryData(queryKey) !== undefined;
    return api.call(isStarted ? 'GET /files/:id/reading' : 'POST /files/:id/reading', { params });
  }

  return useQuery({
    queryKey,
    queryFn: id ? () => fetchReading({ id }) : skipToken,
    meta: { topics: ['expenses'] },
    refetchInterval: ({ state }) => state.data?.status === 'pending' && readingPollIntervalMs,
  });
}

export function useMerchantCategory(typedMerchant: string): ItemQuery<{ category: ExpenseCategory | null }> {
  const merchant = useDebouncedValue(typedMerchant.trim());
  const isValid = validateRequiredText(merchant, limits.nameLength) === null;
  return useApiQuery('GET /expense-lines/category', isValid ? { query: { merchant } } : null, {
    topics: ['expenses'],
  });
}

/** A receipt with no line yet. It has an `entry` until the server lists it. */
export type LocalReceipt = UnfiledReceipt & { entry?: OutboxEntry };

export function useUnfiledReceipts(): ListQuery<UnfiledReceipt> {
  return useApiList(
    'GET /unfiled-receipts',
    { query: { limit: limits.pageSize } },
    { topics: ['expenses'], offline: true },
  );
}

/** Applies the outbox to the server's list: adds queued receipts, and omits those whose line is queued. */
export function useLocalReceipts({ data = [], dataUpdatedAt }: ListQuery<UnfiledReceipt>): LocalReceipt[] {
  const entries = useOutboxEntries<LinePayload | ReceiptPayload>(lineEntryKind).filter((entry) =>
    isAheadOfServer(entry, dataUpdatedAt),
  );
  const queuedReceipts = entries.flatMap((entry): LocalReceipt[] => {
    const { id, payload } = entry;
    if (hasLineFields(payload)) return [];
    const { receiptId } = payload;
    return [
      {
        id,
        entry,
        receiptId,
        receiptUrl: `/files/${receiptId}`,
        receiptPageCount: 1,
        status: 'reading',
        merchant: null,
      },
    ];
  });
  return [...data.filter(({ id }) => !entries.some((entry) => entry.id === id)), ...queuedReceipts];
}

type ReceiptCommands = {
  /** Resolves once every file is stored on the device. */
  addReceipts: (files: LocalFile[]) => Promise<void>;
  deleteReceipt: (id: string) => Promise<void>;
};

export function useReceiptCommands(): ReceiptCommands {
  const { outbox } = useSession();
  const write = useApiWriter(['expenses']);

  async function deleteFromServer(id: string): Promise<void> {
    try {
      await write('DELETE /unfiled-receipts/:id', { params: { id } });
    } catch (error) {
      const wasFiledMeanwhile = toRequestError(error).body?.code === 'not_found';
      if (!wasFiledMeanwhile) throw error;
      await write('DELETE /expense-lines/:id', { params: { id } });
    }
  }

  return {
    async addReceipts(files) {
      for (const file of files) {
        const payload: ReceiptPayload = { receiptId: file.id };
        await outbox.enqueueEntry({ id: createId(), kind: lineEntryKind, payload, file });
      }
    },
    async deleteReceipt(id) {
      const state = outbox.findEntry(id)?.state ?? 'sent';
      if (state === 'sent') await deleteFromServer(id);
      await outbox.discardEntry(id);
    },
  };
}
