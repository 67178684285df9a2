import type { chatEndpoints } from '@parvis/core/api/chat';
import type { Routes } from '../../platform/http/routeTypes';
import { downloadFile } from '../files/downloads';
import { deleteMessage } from './deletion';
import { beginGroupAction } from './groupAccess';
import { getGroup, listMembers, listOpenGroups, listOwnGroups } from './groupQueries';
import { createGroup, openDirectConversation, renameGroup } from './groups';
import { addMembers, joinGroup, removeMember } from './members';
import { listMessages } from './messageQueries';
import { closeGroup } from './moderation';
import { getVisibleMediaId, reportMessage } from './reports';
import { markGroupRead } from './unread';

export const chatRoutes: Routes<typeof chatEndpoints> = {
  'GET /groups': (context, { query }) => listOwnGroups(context, query),
  'GET /groups/open': (context, { query }) => listOpenGroups(context, query),
  'GET /groups/:id': (context, { params }) => getGroup(context, params.id),
  'POST /groups': async (context, { body }) => getGroup(context, await createGroup(context, body)),
  'PUT /direct-messages/:userId': async (context, { params }) =>
    getGroup(context, await openDirectConversation(context, params.userId)),
  'PATCH /groups/:id': async (context, { params, body }) => {
    await renameGroup(context, params.id, body.name);
    return getGroup(context, params.id);
  },
  'POST /groups/:id/close': (context, { params }) => closeGroup(context, params.id),

  'GET /groups/:id/members': (context, { params, query }) => listMembers(context, params.id, query),
  'POST /groups/:id/members': async (context, { params, body }) => {
    const group = await beginGroupAction(context, params.id, 'add_members');
    await addMembers(context, group, body.memberIds);
    return getGroup(context, params.id);
  },
  'DELETE /groups/:id/members/:userId': (context, { params }) =>
    removeMember(context, params.id, params.userId),
  'POST /groups/:id/join': async (context, { params }) => {
    await joinGroup(context, params.id);
    return getGroup(context, params.id);
  },
  'POST /groups/:id/leave': (context, { params }) => removeMember(context, params.id, context.actor.id),

  'GET /groups/:id/messages': (context, { params, query }) => listMessages(context, params.id, query),
  'POST /groups/:id/read': (context, { params, body }) => markGroupRead(context, params.id, body.sequence),
  'DELETE /messages/:id': (context, { params }) => deleteMessage(context, params.id),
  'POST /messages/:id/report': (context, { params, body }) => reportMessage(context, params.id, body.reason),
  'GET /messages/:id/media': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, (context) => getVisibleMediaId(context, params.id)),
  },
};
