import type { Contribution, NewContribution, NewPool, Pool, PoolChanges } from '@parvis/core/api/pools';
import type { Topic } from '@parvis/core/api/socket';
import type { PoolStatus } from '@parvis/core/rules/pools';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['pools'];

export function usePools(status: PoolStatus): ListQuery<Pool> {
  return useApiList('GET /pools', { query: { status } }, { topics });
}

export function usePool(id: string): ItemQuery<Pool> {
  return useApiQuery('GET /pools/:id', { params: { id } }, { topics });
}

export function useContributions(poolId: string): ListQuery<Contribution> {
  return useApiList('GET /pools/:id/contributions', { params: { id: poolId }, query: {} }, { topics });
}

type PoolCommands = {
  createPool: (pool: NewPool) => Promise<Pool>;
  updatePool: (id: string, changes: PoolChanges) => Promise<unknown>;
  closePool: (id: string) => Promise<unknown>;
  revealPool: (id: string) => Promise<unknown>;
  createContribution: (poolId: string, contribution: NewContribution) => Promise<Contribution>;
  confirmContribution: (id: string) => Promise<unknown>;
  cancelContribution: (id: string) => Promise<unknown>;
};

export function usePoolCommands(): PoolCommands {
  const write = useApiWriter(topics);
  return {
    createPool: (body) => write('POST /pools', { body }),
    updatePool: (id, body) => write('PATCH /pools/:id', { params: { id }, body }),
    closePool: (id) => write('POST /pools/:id/close', { params: { id } }),
    revealPool: (id) => write('POST /pools/:id/reveal', { params: { id } }),
    createContribution: (id, body) => write('POST /pools/:id/contributions', { params: { id }, body }),
    confirmContribution: (id) => write('POST /contributions/:id/confirm', { params: { id } }),
    cancelContribution: (id) => write('POST /contributions/:id/cancel', { params: { id } }),
  };
}
