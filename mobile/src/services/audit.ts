import type { AuditEntry, AuditQuery } from '@parvis/core/api/audit';
import type { Person } from '@parvis/core/api/people';
import type { Topic } from '@parvis/core/api/socket';
import { type ListQuery, useApiList, useApiQuery } from './apiHooks';

// Every area that writes to the log.
const topics: Topic[] = [
  'advances',
  'approvals',
  'benefits',
  'cards',
  'imports',
  'moderation',
  'payouts',
  'people',
  'rates',
  'settings',
];

export function useAuditEntries(query: Omit<AuditQuery, 'limit'>): ListQuery<AuditEntry> {
  return useApiList('GET /audit-entries', { query }, { topics, keepPrevious: true });
}

export function useFilteredPerson(id: string | undefined): Person | null {
  return useApiQuery('GET /users/:id', id ? { params: { id } } : null, { topics: ['people'] }).data ?? null;
}
