import type { GroupKind, MessageDeleter, MessageKind } from '@parvis/core/rules/chat';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type MessageReportStatus = 'open' | 'dismissed' | 'removed';

export type ChatTables = {
  groups: {
    id: Generated<string>;
    kind: GroupKind;
    name: string;
    searchText: string;
    createdBy: string;
    recipientId: string | null;
    directKey: string | null;
    closed: Generated<boolean>;
    memberCount: Generated<number>;
    lastSequence: Generated<number>;
    revision: Generated<number>;
    lastMessageId: string | null;
    lastActivityAt: Instant;
  };
  groupMembers: { groupId: string; userId: string; joinOrder: Generated<number>; readSequence: number };
  messages: {
    id: Generated<string>;
    groupId: string;
    userId: string;
    sequence: number;
    revision: number;
    kind: MessageKind;
    body: string;
    mediaId: string | null;
    durationSec: number | null;
    deletedBy: MessageDeleter | null;
    sentAt: Instant;
  };
  messageReports: {
    messageId: string;
    userId: string;
    reason: string;
    status: Generated<MessageReportStatus>;
    createdAt: Instant;
  };
};
