import type { ModerationItem } from '@parvis/core/api/moderation';
import { type ListQuery, useApiList, useApiWriter } from './apiHooks';

export function useModerationQueue(): ListQuery<ModerationItem> {
  return useApiList('GET /moderation', { query: {} }, { topics: ['moderation'] });
}

type ModerationCommands = Record<'keepItem' | 'removeItem', (item: ModerationItem) => Promise<unknown>>;

export function useModerationCommands(): ModerationCommands {
  const write = useApiWriter(['moderation', 'deals']);
  return {
    keepItem: ({ id, type }) =>
      write(type === 'deal' ? 'POST /deals/:id/restore' : 'POST /moderation/messages/:id/dismiss', {
        params: { id },
      }),
    removeItem: ({ id, type }) =>
      write(type === 'deal' ? 'DELETE /deals/:id' : 'POST /moderation/messages/:id/remove', {
        params: { id },
      }),
  };
}
