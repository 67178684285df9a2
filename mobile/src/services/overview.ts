import type { Home } from '@parvis/core/api/overview';
import { type ItemQuery, useApiQuery } from './apiHooks';

export function useHome(): ItemQuery<Home> {
  return useApiQuery('GET /home', {}, { topics: ['expenses', 'approvals'], offline: true });
}
