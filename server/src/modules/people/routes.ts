import type { peopleEndpoints } from '@parvis/core/api/people';
import type { Routes } from '../../platform/http/routeTypes';
import { downloadFile } from '../files/downloads';
import { getUser, getUserRow, listUsers, toStaffMember } from './directory';
import { countUninvitedUsers, inviteUninvitedUsers, inviteUser } from './invitations';
import { getProfile, updateProfile } from './profile';
import { listStaff } from './staff';
import { createUser, updateUser } from './users';

export const peopleRoutes: Routes<typeof peopleEndpoints> = {
  'GET /me': (context) => getProfile(context, context.actor.id),
  'PATCH /me': (context, { body }) => updateProfile(context, body),
  'GET /users': (context, { query }) => listUsers(context, query),
  'POST /users': (context, { body }) => createUser(context, body),
  'GET /users/:id': (context, { params }) => getUser(context, params.id),
  'PATCH /users/:id': (context, { params, body }) => updateUser(context, params.id, body),
  'POST /users/:id/invite': (context, { params }) => inviteUser(context, params.id),
  'GET /staff': (context, { query }) => listStaff(context, query),
  'GET /staff/:id': async (context, { params }) => toStaffMember(await getUserRow(context, params.id)),
  'GET /invitations/uninvited': (context) => countUninvitedUsers(context),
  'POST /invitations': (context) => inviteUninvitedUsers(context),
  'GET /users/:id/photo': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, async (context) => (await getUserRow(context, params.id)).photoId),
  },
};
