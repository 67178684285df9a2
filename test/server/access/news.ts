import { uploadPhoto } from '../../support/expenses';
import { createComment, createPost, postFields } from '../../support/news';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createDraftCase({ hr }: Team, overrides = {}) {
  return {
    scope: 'privateRecord',
    caller: hr,
    params: { id: (await createPost(hr, { status: 'draft', ...overrides })).id },
  };
}

async function createPublishedCase({ hr, employee }: Team, body?: object) {
  return {
    scope: 'sharedRecord',
    caller: employee,
    params: { id: (await createPost(hr, { type: 'product' })).id },
    body,
  };
}

export const newsCases: AccessCases = {
  'GET /posts': async ({ hr, employee }) => ({
    scope: 'sharedList',
    caller: employee,
    marker: (await createPost(hr)).id,
  }),
  'POST /posts': async ({ hr }) => ({
    scope: 'privateRecord',
    caller: hr,
    body: { ...postFields, imageId: await uploadPhoto(hr) },
  }),
  'GET /posts/:id': (team) => createDraftCase(team),
  'PATCH /posts/:id': async (team) => ({ ...(await createDraftCase(team)), body: { title: 'Edited' } }),
  'DELETE /posts/:id': (team) => createDraftCase(team),
  'POST /posts/:id/publish': (team) => createDraftCase(team),
  'POST /posts/:id/archive': async (team) => ({ ...(await createPublishedCase(team)), caller: team.hr }),
  'GET /posts/:id/image': async (team) => createDraftCase(team, { imageId: await uploadPhoto(team.hr) }),
  'PUT /posts/:id/reaction': (team) => createPublishedCase(team, { kind: 'like' }),
  'DELETE /posts/:id/reaction': (team) => createPublishedCase(team),
  'PUT /posts/:id/opinion': (team) => createPublishedCase(team, { rating: 4 }),
  'GET /posts/:id/opinions': async (team) => ({ ...(await createPublishedCase(team)), caller: team.hr }),
  'GET /posts/:id/comments': (team) => createDraftCase(team),
  'POST /posts/:id/comments': (team) => createPublishedCase(team, { text: 'Good news' }),
  'DELETE /posts/:id/comments/:commentId': async ({ hr, employee }) => {
    const { id, postId } = await createComment(employee, await createPost(hr));
    return { scope: 'ownedRecord', caller: employee, params: { id: postId, commentId: id } };
  },
};
