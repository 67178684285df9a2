import type { peopleEndpoints } from '@parvis/core/api/people';
import type { Routes } from '../../platform/http/routeTypes';
import { downloadFile } from '../files/downloads';
import { getUser, getUserRow, listUsers } from './directory';
import { getProfile, updateProfile } from './profile';
import { createUser, updateUser } from './users';

export const peopleRoutes: Routes<typeof peopleEndpoints> = {
  'GET /me': (context) => getProfile(context, context.actor.id),
  'PATCH /me': (context, { body }) => updateProfile(context, body),
  'GET /users': (context, { query }) => listUsers(context, query),
  'POST /users': (context, { body }) => createUser(context, body),
  'GET /users/:id': (context, { params }) => getUser(context, params.id),
  'PATCH /users/:id': (context, { params, body }) => updateUser(context, params.id, body),
  'GET /users/:id/photo': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, async (context) => (await getUserRow(context, params.id)).photoId),
  },
};
