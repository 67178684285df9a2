import type { Company, CompanyChanges } from '@parvis/core/api/settings';
import { type ItemQuery, useApiQuery, useApiWriter } from './apiHooks';

export function useTimeZones(): ItemQuery<{ timeZones: string[] }> {
  return useApiQuery('GET /time-zones', {}, { topics: [] });
}

export function useCompanyUpdater(): (changes: CompanyChanges) => Promise<Company> {
  const write = useApiWriter(['settings']);
  return (body) => write('PATCH /company', { body });
}
