import { z } from 'zod';
import { chatLimits, groupActions, groupKinds, messageDeleters, messageKinds } from '../rules/chat';
import type { Endpoints } from './endpoint';
import { fileQuerySchema } from './files';
import { personSchema } from './people';
import {
  createPageSchema,
  createTextSchema,
  type ErrorBody,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  searchSchema,
} from './schemas';

const revisionSchema = z.int().describe('Rises by one each time a message of the group is sent or deleted');

const messageSchema = z.object({
  id: idSchema,
  clientId: idSchema.describe('Equal to id'),
  groupId: idSchema,
  userId: idSchema,
  sender: personSchema,
  sequence: z.int().describe('The position in the group, from 1 and without gaps'),
  revision: revisionSchema,
  kind: z.enum(messageKinds),
  body: z.string(),
  mediaUrl: z.string().nullable(),
  durationSec: z.int().nullable(),
  deletedBy: z.enum(messageDeleters).nullable(),
  sentAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

export const newMessageSchema = z.object({
  clientId: idSchema,
  groupId: idSchema,
  kind: z.enum(messageKinds),
  body: createTextSchema(chatLimits.messageLength).default(''),
  mediaId: idSchema.nullish(),
});
export type NewMessage = z.output<typeof newMessageSchema>;

const counterQuerySchema = z.coerce.number<number>().pipe(z.int32().min(0)).optional();
const messageQuerySchema = pageQuerySchema.extend({
  beforeSequence: counterQuerySchema,
  afterRevision: counterQuerySchema.describe(
    'Lists only what was sent or deleted since, oldest change first',
  ),
});
export type MessageQuery = z.output<typeof messageQuerySchema>;

const messagePageSchema = createPageSchema(messageSchema).extend({ revision: revisionSchema });
export type MessagePage = z.output<typeof messagePageSchema>;

const groupSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(groupKinds),
  name: z.string(),
  peer: personSchema.nullable().describe('The other member of a direct conversation'),
  createdBy: idSchema,
  adminId: idSchema.nullable().describe('The active member who joined first'),
  closed: z.boolean(),
  memberCount: z.int(),
  revision: revisionSchema,
  readSequence: z.int().nullable().describe('Null unless the caller is a member'),
  unreadCount: z.int().describe('Up to 100'),
  lastMessage: messageSchema.nullable(),
  lastActivityAt: instantSchema,
  actions: z.array(z.enum(groupActions)),
});
export type GroupSummary = z.output<typeof groupSummarySchema>;

const groupSchema = groupSummarySchema.extend({ memberIds: z.array(idSchema) });
export type Group = z.output<typeof groupSchema>;

const memberIdsSchema = z.array(idSchema).max(chatLimits.groupMembers);
const newGroupSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  kind: z.enum(['open', 'private']).default('private'),
  memberIds: memberIdsSchema.default([]),
});
export type NewGroup = z.output<typeof newGroupSchema>;

const memberSchema = personSchema.extend({ department: z.string(), active: z.boolean() });
export type GroupMember = z.output<typeof memberSchema>;

const groupQuerySchema = pageQuerySchema.extend({ q: searchSchema });
export type GroupQuery = z.output<typeof groupQuerySchema>;

export const chatEndpoints = {
  'GET /groups': {
    summary: 'List the caller’s groups and direct conversations, last active first',
    access: 'member',
    query: groupQuerySchema,
    response: createPageSchema(groupSummarySchema),
  },
  'GET /groups/open': {
    summary: 'List the company’s open groups by name',
    access: 'member',
    query: groupQuerySchema,
    response: createPageSchema(groupSummarySchema),
  },
  'POST /groups': {
    summary: 'Create a group',
    access: 'member',
    body: newGroupSchema,
    response: groupSchema,
  },
  'PUT /direct-messages/:userId': {
    summary: 'Get or create the caller’s direct conversation with a colleague',
    access: 'member',
    response: groupSchema,
  },
  'GET /groups/:id': { summary: 'Get a group', access: 'member', response: groupSchema },
  'PATCH /groups/:id': {
    summary: 'Rename a group',
    access: 'member',
    body: z.object({ name: nameSchema }),
    response: groupSchema,
  },
  'POST /groups/:id/join': { summary: 'Join an open group', access: 'member', response: groupSchema },
  'POST /groups/:id/leave': { summary: 'Leave a group', access: 'member' },
  'POST /groups/:id/close': {
    summary: 'Close an open group, or a private one with a reported message',
    access: 'hr',
  },
  'GET /groups/:id/members': {
    summary: 'List a group’s members in the order in which they joined',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(memberSchema),
  },
  'POST /groups/:id/members': {
    summary: 'Add members to a group',
    access: 'member',
    body: z.object({ memberIds: memberIdsSchema }),
    response: groupSchema,
  },
  'DELETE /groups/:id/members/:userId': { summary: 'Remove a member from a group', access: 'member' },
  'GET /groups/:id/messages': {
    summary: 'List a group’s messages, newest first',
    access: 'member',
    query: messageQuerySchema,
    response: messagePageSchema,
  },
  'POST /groups/:id/read': {
    summary: 'Mark a group’s messages read, up to a sequence number',
    access: 'member',
    body: z.object({ sequence: z.int32().min(0) }),
  },
  'DELETE /messages/:id': {
    summary: 'Delete the caller’s message or, as HR, a message of an open group',
    access: 'member',
  },
  'POST /messages/:id/report': {
    summary: 'Report a message to HR',
    access: 'member',
    body: z.object({ reason: noteSchema.default('') }),
  },
  'GET /messages/:id/media': {
    summary: 'Download a message’s photo or voice note',
    access: 'member',
    query: fileQuerySchema,
    response: 'file',
  },
} as const satisfies Endpoints;

export type ReadMarker = { groupId: string; sequence: number };
export type SendResult = Message | ErrorBody;
export type JoinResult = { groupId: string; revision: number };

export type ChatServerEvents = {
  'message:new': (message: Message) => void;
  'message:deleted': (message: Message) => void;
  /** Sent to the reader's own devices. */
  'group:read': (marker: ReadMarker) => void;
};

export type ChatClientEvents = {
  /** Checks membership and returns the revision, from which a client detects a missed event. */
  join: (groupId: string, acknowledge: (result: JoinResult | ErrorBody) => void) => void;
  'message:send': (message: NewMessage, acknowledge: (result: SendResult) => void) => void;
};
