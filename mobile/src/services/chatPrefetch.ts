import type { GroupSummary } from '@parvis/core/api/chat';
import { useEffect } from 'react';
import { useSession } from '../lib/session';
import { type ListQuery, useApiList } from './apiHooks';
import { readHistory } from './chatCache';
import { getHistoryQueryOptions } from './chatSync';

const maxPrefetchedGroups = 10;

export function useOwnGroups(q = ''): ListQuery<GroupSummary> {
  return useApiList(
    'GET /groups',
    { query: { q } },
    { topics: ['chat'], offline: q === '', keepPrevious: true },
  );
}

/** Keeps the user's groups and their recent messages up to date on the device. */
export function useChatPrefetch(): void {
  const session = useSession();
  const groups = useOwnGroups().data;

  useEffect(() => {
    for (const group of groups?.slice(0, maxPrefetchedGroups) ?? []) {
      const { firstSequence, revision } = readHistory(session.queryClient, group.id);
      if (firstSequence === null || revision < group.revision)
        void session.queryClient.prefetchQuery(getHistoryQueryOptions(session, group.id));
    }
  }, [session, groups]);
}
