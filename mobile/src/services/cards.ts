import type { Card, CardChanges, CardTopUp, CardTransaction, NewCard } from '@parvis/core/api/cards';
import type { Topic } from '@parvis/core/api/socket';
import { useDebouncedValue } from '../lib/debounce';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const cardTopics: Topic[] = ['cards', 'people'];
const transactionTopics: Topic[] = ['cards', 'expenses'];

export function useOwnCard(): ItemQuery<{ card: Card | null }> {
  return useApiQuery('GET /me/card', {}, { topics: cardTopics, offline: true });
}

export function useOwnTransactions(): ListQuery<CardTransaction> {
  return useApiList('GET /card-transactions', { query: {} }, { topics: transactionTopics, offline: true });
}

/** Keeps the user's card and latest transactions on the device, even if they never open them while online. */
export function useCardPrefetch(): void {
  useOwnCard();
  useOwnTransactions();
}

export function useCardSearch(search: string): ListQuery<Card> {
  const q = useDebouncedValue(search.trim());
  return useApiList('GET /cards', { query: { q } }, { topics: cardTopics, keepPrevious: true });
}

export function useCard(id: string): ItemQuery<Card> {
  return useApiQuery('GET /cards/:id', { params: { id } }, { topics: cardTopics });
}

export function useCardTransactions(cardId: string): ListQuery<CardTransaction> {
  return useApiList(
    'GET /cards/:id/transactions',
    { params: { id: cardId }, query: {} },
    { topics: transactionTopics },
  );
}

export function useCardTransaction(id: string): ItemQuery<CardTransaction> {
  return useApiQuery(
    'GET /card-transactions/:id',
    { params: { id } },
    {
      topics: transactionTopics,
    },
  );
}

type CardCommands = {
  createCard: (card: NewCard) => Promise<unknown>;
  updateCard: (id: string, changes: CardChanges) => Promise<unknown>;
  topUpCard: (id: string, topUp: CardTopUp) => Promise<unknown>;
  freezeCard: (id: string) => Promise<unknown>;
  unfreezeCard: (id: string) => Promise<unknown>;
};

export function useCardCommands(): CardCommands {
  const write = useApiWriter(['cards']);
  return {
    createCard: (body) => write('POST /cards', { body }),
    updateCard: (id, body) => write('PATCH /cards/:id', { params: { id }, body }),
    topUpCard: (id, body) => write('POST /cards/:id/top-up', { params: { id }, body }),
    freezeCard: (id) => write('POST /cards/:id/freeze', { params: { id } }),
    unfreezeCard: (id) => write('POST /cards/:id/unfreeze', { params: { id } }),
  };
}
