import type { Rate } from '@parvis/core/api/rates';
import type { CrossRate } from '@parvis/core/rules/money';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

export function useReferenceRate(
  query: { currency: string; date: string } | null,
): ItemQuery<{ referenceRate: CrossRate | null }> {
  return useApiQuery('GET /rates/reference', query && { query }, { topics: ['rates'] });
}

/** Without a `currency`, lists the latest rate of each currency. */
export function useRates(currency: string | undefined): ListQuery<Rate> {
  return useApiList('GET /rates', { query: { currency } }, { topics: ['rates'] });
}

type RateCommands = {
  saveRate: (rate: Rate) => Promise<unknown>;
  deleteRate: (rate: Rate) => Promise<unknown>;
};

export function useRateCommands(): RateCommands {
  const write = useApiWriter(['rates']);
  return {
    saveRate: (rate) => write('PUT /rates', { body: { rates: [rate] } }),
    deleteRate: ({ currency, date }) =>
      write('DELETE /rates/:currency/:date', { params: { currency, date } }),
  };
}
