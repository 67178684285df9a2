import type { CrossRate } from '@parvis/core/rules/money';
import { type ItemQuery, useApiQuery } from './apiHooks';

export function useReferenceRate(
  query: { currency: string; date: string } | null,
): ItemQuery<{ referenceRate: CrossRate | null }> {
  return useApiQuery('GET /rates/reference', query && { query }, { topics: ['rates'] });
}
