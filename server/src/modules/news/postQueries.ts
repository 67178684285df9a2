import type { Post, PostQuery } from '@parvis/core/api/news';
import type { Page } from '@parvis/core/api/schemas';
import {
  acceptsOpinions,
  listPostActions,
  type PostAction,
  summarizeRatings,
  validatePostAction,
} from '@parvis/core/rules/news';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { UserContext } from '../../platform/context';
import { containsWords } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { ApiError, assertValid, createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { getFileUrl } from '../files/downloads';
import { toPerson } from '../people/directory';

const postColumns = [
  'posts.id',
  'authorId',
  'type',
  'title',
  'body',
  'imageId',
  'status',
  'publishedAt',
  'updatedAt',
  'reactionCounts',
  'ratingCounts',
  'commentCount',
] as const;

type PostRow = Omit<Selectable<Tables['posts']>, 'sequence' | 'searchText' | 'sortedAt'>;
type DetailedPostRow = PostRow &
  Pick<Post, 'myReaction' | 'myOpinion'> & { authorName: string; authorPhotoId: string | null };

function selectVisiblePosts({ db, actor }: UserContext): SelectQueryBuilder<Tables, 'posts', PostRow> {
  const query = db.selectFrom('posts').select(postColumns);
  return actor.role === 'hr' ? query : query.where('status', '=', 'published');
}

function selectDetailedPosts(context: UserContext): SelectQueryBuilder<Tables, 'posts', DetailedPostRow> {
  const userId = context.actor.id;
  return selectVisiblePosts(context).select((eb) => [
    sql<string>`(select name from users where users.id = author_id)`.as('authorName'),
    sql<string | null>`(select photo_id from users where users.id = author_id)`.as('authorPhotoId'),
    eb
      .selectFrom('postReactions')
      .select('kind')
      .whereRef('postId', '=', 'posts.id')
      .where('userId', '=', userId)
      .as('myReaction'),
    jsonObjectFrom(
      eb
        .selectFrom('postOpinions')
        .select(['rating', 'comment'])
        .whereRef('postId', '=', 'posts.id')
        .where('userId', '=', userId),
    ).as('myOpinion'),
  ]);
}

function toPost({ actor, company }: UserContext, row: DetailedPostRow): Post {
  const { id, authorId, type, title, body, status, publishedAt, updatedAt } = row;
  // A post whose type changed to `news` keeps its opinions but does not report them.
  const ratingCounts = acceptsOpinions(type) ? row.ratingCounts : null;
  return {
    id,
    companyId: company.id,
    authorId,
    author: toPerson(authorId, row.authorName, row.authorPhotoId),
    type,
    title,
    body,
    imageUrl: getFileUrl(`/posts/${id}/image`, row.imageId),
    status,
    publishedAt,
    updatedAt,
    reactionCounts: row.reactionCounts,
    myReaction: row.myReaction,
    commentCount: row.commentCount,
    ...summarizeRatings(ratingCounts ?? []),
    ratingCounts: actor.role === 'hr' ? ratingCounts : null,
    myOpinion: row.myOpinion,
    actions: listPostActions(actor.role, row),
  };
}

export function getPostRow(context: UserContext, id: string): Promise<PostRow> {
  return selectVisiblePosts(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

/** Every write to a post, its counts or its child rows takes this lock first. */
export function lockPost(context: UserContext, id: string): Promise<PostRow> {
  return selectVisiblePosts(context)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function lockPostForAction(
  context: UserContext,
  id: string,
  action: PostAction,
): Promise<PostRow> {
  const post = await lockPost(context, id);
  assertValid(validatePostAction(context.actor.role, post, action));
  return post;
}

export async function getPost(context: UserContext, id: string): Promise<Post> {
  const row = await selectDetailedPosts(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toPost(context, row);
}

export async function listPosts(
  context: UserContext,
  { status, q = '', ...pageQuery }: PostQuery,
): Promise<Page<Post>> {
  if (status !== 'published' && context.actor.role !== 'hr') throw new ApiError('forbidden');
  const query = selectDetailedPosts(context)
    .where('status', '=', status)
    .$if(q !== '', (builder) => builder.where(containsWords('searchText', q)));
  const page = await fetchPage(query, pageQuery, { columns: ['sortedAt', 'sequence'], direction: 'desc' });
  return mapPage(page, (row) => toPost(context, row));
}
