import { z } from 'zod';
import { maxRating, postActions, postLimits, postStatuses, postTypes, reactionKinds } from '../rules/news';
import type { Endpoints } from './endpoint';
import { imageQuerySchema } from './files';
import { personSchema } from './people';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from './schemas';

const postFieldsSchema = z.object({
  type: z.enum(postTypes),
  title: createRequiredTextSchema(postLimits.titleLength),
  body: createRequiredTextSchema(postLimits.bodyLength),
  imageId: idSchema.nullish(),
});

const newPostSchema = postFieldsSchema.extend({
  id: idSchema.optional(),
  status: z.enum(['draft', 'published']).default('draft'),
});
export type NewPost = z.output<typeof newPostSchema>;

const postChangesSchema = postFieldsSchema.partial();
export type PostChanges = z.output<typeof postChangesSchema>;

const postSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  authorId: idSchema,
  author: personSchema,
  type: z.enum(postTypes),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  status: z.enum(postStatuses),
  publishedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
  reactionCounts: z.object({ like: z.int(), love: z.int(), idea: z.int() }),
  myReaction: z.enum(reactionKinds).nullable(),
  commentCount: z.int(),
  opinionCount: z.int(),
  averageRating: z.number().nullable(),
  ratingCounts: z
    .array(z.int())
    .nullable()
    .describe('For HR: the number of opinions of each rating, from 1 to 5'),
  myOpinion: z.object({ rating: z.int(), comment: z.string().nullable() }).nullable(),
  actions: z.array(z.enum(postActions)),
});
export type Post = z.output<typeof postSchema>;
export const postPageSchema = createPageSchema(postSchema);

const postQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  status: z.enum(postStatuses).default('published').describe('Only HR lists drafts and archived posts'),
});
export type PostQuery = z.output<typeof postQuerySchema>;

const newCommentSchema = z.object({
  id: idSchema.optional(),
  text: createRequiredTextSchema(postLimits.commentLength),
});
export type NewComment = z.output<typeof newCommentSchema>;

const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  userId: idSchema,
  author: personSchema,
  text: z.string(),
  createdAt: z.iso.datetime(),
  actions: z.array(z.enum(['delete'])),
});
export type PostComment = z.output<typeof commentSchema>;

const opinionFieldsSchema = z.object({
  rating: z.int().min(1).max(maxRating),
  comment: createTextSchema(postLimits.commentLength).nullish(),
});
export type OpinionFields = z.output<typeof opinionFieldsSchema>;

const opinionSchema = z.object({
  id: idSchema,
  postId: idSchema,
  userId: idSchema,
  author: personSchema,
  rating: z.int(),
  comment: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Opinion = z.output<typeof opinionSchema>;

export const newsEndpoints = {
  'GET /posts': {
    summary: 'List or search posts, newest first',
    access: 'member',
    query: postQuerySchema,
    response: postPageSchema,
  },
  'POST /posts': {
    summary: 'Draft or publish a post',
    access: 'hr',
    body: newPostSchema,
    response: postSchema,
  },
  'GET /posts/:id': { summary: 'Get a post', access: 'member', response: postSchema },
  'PATCH /posts/:id': {
    summary: 'Change a post; its position in the feed stays',
    access: 'hr',
    body: postChangesSchema,
    response: postSchema,
  },
  'DELETE /posts/:id': { summary: 'Delete a draft post', access: 'hr' },
  'POST /posts/:id/publish': {
    summary: 'Publish a draft, or restore an archived post',
    access: 'hr',
    response: postSchema,
  },
  'POST /posts/:id/archive': { summary: 'Remove a post from the feed', access: 'hr', response: postSchema },
  'GET /posts/:id/image': {
    summary: 'Download a post’s image',
    access: 'member',
    query: imageQuerySchema,
    response: 'file',
  },
  'PUT /posts/:id/reaction': {
    summary: 'Set the caller’s one reaction',
    access: 'member',
    body: z.object({ kind: z.enum(reactionKinds) }),
    response: postSchema,
  },
  'DELETE /posts/:id/reaction': {
    summary: 'Remove the caller’s reaction',
    access: 'member',
    response: postSchema,
  },
  'PUT /posts/:id/opinion': {
    summary: 'Set the caller’s one opinion on a product or a publication',
    access: 'member',
    body: opinionFieldsSchema,
    response: postSchema,
  },
  'GET /posts/:id/opinions': {
    summary: 'List a post’s opinions, last changed first',
    access: 'hr',
    query: pageQuerySchema,
    response: createPageSchema(opinionSchema),
  },
  'GET /posts/:id/comments': {
    summary: 'List a post’s comments, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post',
    access: 'member',
    body: newCommentSchema,
    response: commentSchema,
  },
  'DELETE /posts/:id/comments/:commentId': {
    summary: 'Delete a comment, as its author or as HR',
    access: 'member',
  },
} as const satisfies Endpoints;
