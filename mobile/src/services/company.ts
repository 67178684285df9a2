import type {
  CompanyPage,
  CompanyPageChanges,
  CompanyPageSummary,
  NewCompanyPage,
  NewOrgUnit,
  OrgUnit,
  OrgUnitChanges,
} from '@parvis/core/api/company';
import type { Topic } from '@parvis/core/api/socket';
import { useDebouncedValue } from '../lib/debounce';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['company'];

export function useUnitSearch(search: string): ListQuery<OrgUnit> {
  const q = useDebouncedValue(search.trim());
  return useApiList('GET /org-units', { query: { q } }, { topics, keepPrevious: true });
}

export function useCompanyPages(): ListQuery<CompanyPageSummary> {
  return useApiList('GET /pages', { query: {} }, { topics });
}

export function useCompanyPage(id: string): ItemQuery<CompanyPage> {
  return useApiQuery('GET /pages/:id', { params: { id } }, { topics });
}

type CompanyCommands = {
  createUnit: (unit: NewOrgUnit) => Promise<unknown>;
  updateUnit: (id: string, changes: OrgUnitChanges) => Promise<unknown>;
  deleteUnit: (id: string) => Promise<unknown>;
  createPage: (page: NewCompanyPage) => Promise<unknown>;
  updatePage: (id: string, changes: CompanyPageChanges) => Promise<unknown>;
  deletePage: (id: string) => Promise<unknown>;
};

export function useCompanyCommands(): CompanyCommands {
  const write = useApiWriter(topics);
  return {
    createUnit: (body) => write('POST /org-units', { body }),
    updateUnit: (id, body) => write('PATCH /org-units/:id', { params: { id }, body }),
    deleteUnit: (id) => write('DELETE /org-units/:id', { params: { id } }),
    createPage: (body) => write('POST /pages', { body }),
    updatePage: (id, body) => write('PATCH /pages/:id', { params: { id }, body }),
    deletePage: (id) => write('DELETE /pages/:id', { params: { id } }),
  };
}
