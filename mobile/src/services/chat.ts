import type { Group, GroupMember, GroupSummary, NewGroup } from '@parvis/core/api/chat';
import type { Topic } from '@parvis/core/api/socket';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../lib/session';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['chat'];

export function useOpenGroups(q: string): ListQuery<GroupSummary> {
  return useApiList('GET /groups/open', { query: { q } }, { topics, keepPrevious: true });
}

export function useGroup(id: string): ItemQuery<Group> {
  return useApiQuery('GET /groups/:id', { params: { id } }, { topics });
}

export function useGroupMembers(id: string): ListQuery<GroupMember> {
  return useApiList('GET /groups/:id/members', { params: { id }, query: {} }, { topics });
}

/** Creates the conversation if it does not exist. */
export function useDirectConversation(userId: string): ItemQuery<Group> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['directConversation', userId],
    queryFn: () => api.call('PUT /direct-messages/:userId', { params: { userId } }),
  });
}

type ChatCommands = {
  createGroup: (group: NewGroup) => Promise<Group>;
  renameGroup: (id: string, name: string) => Promise<unknown>;
  joinGroup: (id: string) => Promise<unknown>;
  leaveGroup: (id: string) => Promise<unknown>;
  closeGroup: (id: string) => Promise<unknown>;
  addMembers: (id: string, memberIds: string[]) => Promise<unknown>;
  removeMember: (id: string, userId: string) => Promise<unknown>;
  deleteMessage: (id: string) => Promise<unknown>;
  reportMessage: (id: string, reason: string) => Promise<unknown>;
};

export function useChatCommands(): ChatCommands {
  const write = useApiWriter(topics);
  return {
    createGroup: (body) => write('POST /groups', { body }),
    renameGroup: (id, name) => write('PATCH /groups/:id', { params: { id }, body: { name } }),
    joinGroup: (id) => write('POST /groups/:id/join', { params: { id } }),
    leaveGroup: (id) => write('POST /groups/:id/leave', { params: { id } }),
    closeGroup: (id) => write('POST /groups/:id/close', { params: { id } }),
    addMembers: (id, memberIds) => write('POST /groups/:id/members', { params: { id }, body: { memberIds } }),
    removeMember: (id, userId) => write('DELETE /groups/:id/members/:userId', { params: { id, userId } }),
    deleteMessage: (id) => write('DELETE /messages/:id', { params: { id } }),
    reportMessage: (id, reason) => write('POST /messages/:id/report', { params: { id }, body: { reason } }),
  };
}
