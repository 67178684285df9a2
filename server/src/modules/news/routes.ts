import type { newsEndpoints } from '@parvis/core/api/news';
import type { Routes } from '../../platform/http/routeTypes';
import { downloadFile } from '../files/downloads';
import { createComment, deleteComment, listComments } from './comments';
import { listOpinions, setOpinion } from './opinions';
import { getPost, getPostRow, listPosts } from './postQueries';
import { archivePost, createPost, deletePost, publishPost, updatePost } from './posts';
import { setReaction } from './reactions';

export const newsRoutes: Routes<typeof newsEndpoints> = {
  'GET /posts': (context, { query }) => listPosts(context, query),
  'POST /posts': (context, { body }) => createPost(context, body),
  'GET /posts/:id': (context, { params }) => getPost(context, params.id),
  'PATCH /posts/:id': (context, { params, body }) => updatePost(context, params.id, body),
  'DELETE /posts/:id': (context, { params }) => deletePost(context, params.id),
  'POST /posts/:id/publish': (context, { params }) => publishPost(context, params.id),
  'POST /posts/:id/archive': (context, { params }) => archivePost(context, params.id),
  'GET /posts/:id/image': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, async (context) => (await getPostRow(context, params.id)).imageId),
  },

  'PUT /posts/:id/reaction': (context, { params, body }) => setReaction(context, params.id, body.kind),
  'DELETE /posts/:id/reaction': (context, { params }) => setReaction(context, params.id, null),
  'PUT /posts/:id/opinion': (context, { params, body }) => setOpinion(context, params.id, body),
  'GET /posts/:id/opinions': (context, { params, query }) => listOpinions(context, params.id, query),
  'GET /posts/:id/comments': (context, { params, query }) => listComments(context, params.id, query),
  'POST /posts/:id/comments': (context, { params, body }) => createComment(context, params.id, body),
  'DELETE /posts/:id/comments/:commentId': (context, { params }) =>
    deleteComment(context, params.id, params.commentId),
};
