import type { Violation } from '../messages/errors';
import { limits } from './limits';
import type { Role } from './people';
import { validateLength, validateRequiredText } from './text';

export const chatLimits = { messageLength: 4000, voiceNoteSeconds: 60, groupMembers: 5000 } as const;

export const groupKinds = ['open', 'private', 'direct'] as const;
export type GroupKind = (typeof groupKinds)[number];

export const messageKinds = ['text', 'image', 'audio'] as const;
export type MessageKind = (typeof messageKinds)[number];

export const messageDeleters = ['author', 'hr'] as const;
export type MessageDeleter = (typeof messageDeleters)[number];

export const groupActions = ['read', 'send', 'join', 'leave', 'add_members', 'manage', 'close'] as const;
export type GroupAction = (typeof groupActions)[number];

export type MessageAction = 'delete' | 'remove' | 'report';

type Viewer = { id: string; role: Role };

/** `isPeerActive` is null unless the group is a direct conversation. */
type GroupState = {
  kind: GroupKind;
  closed: boolean;
  isMember: boolean;
  adminId?: string | null;
  isPeerActive: boolean | null;
};

export function validateGroupAction(
  action: GroupAction,
  group: GroupState,
  viewer: Viewer,
): Violation | null {
  const { isMember } = group;
  const isOpen = group.kind === 'open';
  const isAdmin = group.kind !== 'direct' && group.adminId === viewer.id;
  const isModerator = isOpen && viewer.role === 'hr';
  const isPermittedByAction: Record<GroupAction, boolean> = {
    read: isMember || isModerator,
    send: isMember,
    join: isOpen && !isMember,
    leave: isMember && group.kind !== 'direct',
    add_members: isAdmin || (isOpen && isMember),
    manage: isAdmin || isModerator,
    close: isModerator,
  };
  if (!isPermittedByAction[action]) return { code: 'forbidden' };
  if (action === 'read' || action === 'leave') return null;
  if (group.closed) return { code: 'group_closed' };
  return group.isPeerActive === false ? { code: 'group_peer_deactivated' } : null;
}

export function listGroupActions(group: GroupState, viewer: Viewer): GroupAction[] {
  return groupActions.filter((action) => validateGroupAction(action, group, viewer) === null);
}

/** `viewer` must be able to read the message's group. */
export function listMessageActions(
  message: { userId: string; deletedBy: MessageDeleter | null },
  groupKind: GroupKind,
  viewer: Viewer,
): MessageAction[] {
  if (message.deletedBy) return [];
  if (message.userId === viewer.id) return ['delete'];
  return viewer.role === 'hr' && groupKind === 'open' ? ['remove', 'report'] : ['report'];
}

export function validateGroupName(name: string): Violation | null {
  return validateRequiredText(name, limits.nameLength);
}

export function validateMessageBody(body: string, kind: MessageKind): Violation | null {
  return kind === 'text'
    ? validateRequiredText(body, chatLimits.messageLength)
    : validateLength(body, chatLimits.messageLength);
}

export function validateMemberCount(memberCount: number): Violation | null {
  return memberCount > chatLimits.groupMembers
    ? { code: 'group_full', params: { memberCount: chatLimits.groupMembers } }
    : null;
}
