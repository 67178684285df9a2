import type { Deal, DealChanges, NewDeal } from '@parvis/core/api/deals';
import { useDebouncedValue } from '../lib/debounce';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

export function useDeals(search: string, mine: boolean): ListQuery<Deal> {
  const query = { q: useDebouncedValue(search.trim()), mine: String(mine) };
  return useApiList('GET /deals', { query }, { topics: ['deals'], keepPrevious: true });
}

export function useDeal(id: string): ItemQuery<Deal> {
  return useApiQuery('GET /deals/:id', { params: { id } }, { topics: ['deals'] });
}

type DealCommands = {
  createDeal: (deal: NewDeal) => Promise<unknown>;
  updateDeal: (id: string, changes: DealChanges) => Promise<unknown>;
  deleteDeal: (id: string) => Promise<unknown>;
  reportDeal: (id: string) => Promise<unknown>;
  restoreDeal: (id: string) => Promise<unknown>;
};

export function useDealCommands(): DealCommands {
  const write = useApiWriter(['deals', 'moderation']);
  return {
    createDeal: (body) => write('POST /deals', { body }),
    updateDeal: (id, body) => write('PATCH /deals/:id', { params: { id }, body }),
    deleteDeal: (id) => write('DELETE /deals/:id', { params: { id } }),
    reportDeal: (id) => write('POST /deals/:id/report', { params: { id } }),
    restoreDeal: (id) => write('POST /deals/:id/restore', { params: { id } }),
  };
}
