import type {
  AudienceSizes,
  Benefit,
  BenefitChanges,
  BenefitFilter,
  BenefitGrant,
  NewBenefitGrant,
} from '@parvis/core/api/benefits';
import type { Topic } from '@parvis/core/api/socket';
import { limits } from '@parvis/core/rules/limits';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['benefits'];

export function useOwnBenefits(): ListQuery<Benefit> {
  return useApiList('GET /benefits', { query: { limit: limits.pageSize } }, { topics, offline: true });
}

/** Keeps the user's benefits on the device, even if they never open them while online. */
export function useBenefitPrefetch(): void {
  useOwnBenefits();
}

type BenefitQuery = Pick<ItemQuery<Benefit>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

/** Reads the user's own benefit from their stored list, so it opens offline. `id` may be its grant's id. */
export function useBenefit(id: string): BenefitQuery {
  const ownBenefits = useOwnBenefits();
  const ownBenefit = ownBenefits.data?.find((benefit) => benefit.id === id || benefit.grantId === id);
  const query = useApiQuery('GET /benefits/:id', ownBenefit ? null : { params: { id } }, { topics });
  return ownBenefit ? { ...ownBenefits, data: ownBenefit } : query;
}

export function useAllBenefits(filter: BenefitFilter): ListQuery<Benefit> {
  return useApiList('GET /benefits/all', { query: filter }, { topics, keepPrevious: true });
}

export function useBenefitGrants(): ListQuery<BenefitGrant> {
  return useApiList('GET /benefit-grants', { query: {} }, { topics });
}

export function useAudienceSizes(): ItemQuery<AudienceSizes> {
  return useApiQuery('GET /benefit-grants/audiences', {}, { topics: ['people'] });
}

type BenefitCommands = {
  createGrant: (grant: NewBenefitGrant) => Promise<BenefitGrant>;
  withdrawGrant: (id: string) => Promise<unknown>;
  updateBenefit: (id: string, changes: BenefitChanges) => Promise<unknown>;
  withdrawBenefit: (id: string) => Promise<unknown>;
};

export function useBenefitCommands(): BenefitCommands {
  const write = useApiWriter(topics);
  return {
    createGrant: (body) => write('POST /benefit-grants', { body }),
    withdrawGrant: (id) => write('POST /benefit-grants/:id/withdraw', { params: { id } }),
    updateBenefit: (id, body) => write('PATCH /benefits/:id', { params: { id }, body }),
    withdrawBenefit: (id) => write('DELETE /benefits/:id', { params: { id } }),
  };
}
