import type { NewUser, StaffMember, UserChanges } from '@parvis/core/api/people';
import type { Topic } from '@parvis/core/api/socket';
import type { StaffFilter } from '@parvis/core/rules/people';
import { useDebouncedValue } from '../lib/debounce';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['people'];

export function useStaff(search: string, filter: StaffFilter): ListQuery<StaffMember> {
  const q = useDebouncedValue(search.trim());
  return useApiList('GET /staff', { query: { q, filter } }, { topics, keepPrevious: true });
}

export function useStaffMember(id: string): ItemQuery<StaffMember> {
  return useApiQuery('GET /staff/:id', { params: { id } }, { topics });
}

export function useDirectReports(managerId: string): ListQuery<StaffMember> {
  return useApiList('GET /staff', { query: { managerId } }, { topics });
}

export function useUninvitedCount(): number {
  return useApiQuery('GET /invitations/uninvited', {}, { topics }).data?.count ?? 0;
}

type PeopleCommands = {
  createUser: (user: NewUser) => Promise<unknown>;
  updateUser: (id: string, changes: UserChanges) => Promise<unknown>;
  inviteUser: (id: string) => Promise<unknown>;
  inviteEveryone: () => Promise<{ count: number }>;
};

export function usePeopleCommands(): PeopleCommands {
  const write = useApiWriter(topics);
  return {
    createUser: (body) => write('POST /users', { body }),
    updateUser: (id, body) => write('PATCH /users/:id', { params: { id }, body }),
    inviteUser: (id) => write('POST /users/:id/invite', { params: { id } }),
    inviteEveryone: () => write('POST /invitations', {}),
  };
}
