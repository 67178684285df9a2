import type { User, UserDetail } from '@parvis/core/api/people';
import { useDebouncedValue } from '../lib/debounce';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery } from './apiHooks';

export function useDirectorySearch(search: string): ListQuery<User> {
  const q = useDebouncedValue(search.trim());
  return useApiList('GET /users', { query: { q } }, { topics: ['people'], keepPrevious: true });
}

export function useIsOnlyUser(shouldCheck: boolean): boolean {
  const input = shouldCheck ? { query: { limit: 2 } } : null;
  return useApiQuery('GET /users', input, { topics: ['people'] }).data?.items.length === 1;
}

export function useUser(id: string): ItemQuery<UserDetail> {
  return useApiQuery('GET /users/:id', { params: { id } }, { topics: ['people'] });
}
