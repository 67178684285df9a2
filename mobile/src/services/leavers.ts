import type { Deactivation, Departure } from '@parvis/core/api/leavers';
import type { Topic } from '@parvis/core/api/socket';
import { type ItemQuery, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['people', 'approvals', 'advances', 'cards', 'rides', 'pools', 'events'];

export function useDeparture(id: string): ItemQuery<Departure> {
  return useApiQuery('GET /users/:id/departure', { params: { id } }, { topics });
}

type LeaverCommands = {
  deactivateUser: (deactivation: Deactivation) => Promise<unknown>;
  reactivateUser: () => Promise<unknown>;
  eraseUser: () => Promise<unknown>;
};

export function useLeaverCommands(id: string): LeaverCommands {
  const write = useApiWriter(topics);
  const params = { id };
  return {
    deactivateUser: (body) => write('POST /users/:id/deactivate', { params, body }),
    reactivateUser: () => write('POST /users/:id/reactivate', { params }),
    eraseUser: () => write('POST /users/:id/erase', { params }),
  };
}
