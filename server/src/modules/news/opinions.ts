import type { Opinion, OpinionFields, Post } from '@parvis/core/api/news';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import type { UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { toPerson } from '../people/directory';
import { getPost, getPostRow, lockPostForAction } from './postQueries';

function adjustRatingCount(ratingCounts: number[], rating: number, delta: number): number[] {
  return ratingCounts.map((count, index) => (index + 1 === rating ? count + delta : count));
}

/** Replaces the actor's opinion. */
export async function setOpinion(
  context: UserContext,
  postId: string,
  { rating, comment }: OpinionFields,
): Promise<Post> {
  const { db, actor, now } = context;
  const post = await lockPostForAction(context, postId, 'rate');
  const previousOpinion = await db
    .deleteFrom('postOpinions')
    .where('postId', '=', postId)
    .where('userId', '=', actor.id)
    .returning('rating')
    .executeTakeFirst();
  await db
    .insertInto('postOpinions')
    .values({ postId, userId: actor.id, rating, comment: comment || null, updatedAt: now })
    .execute();

  let ratingCounts = adjustRatingCount(post.ratingCounts, rating, 1);
  if (previousOpinion) ratingCounts = adjustRatingCount(ratingCounts, previousOpinion.rating, -1);
  await db.updateTable('posts').set({ ratingCounts }).where('id', '=', postId).execute();
  return getPost(context, postId);
}

export async function listOpinions(
  context: UserContext,
  postId: string,
  pageQuery: PageQuery,
): Promise<Page<Opinion>> {
  await getPostRow(context, postId);
  const query = context.db
    .selectFrom('postOpinions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['postOpinions.id', 'userId', 'rating', 'comment', 'postOpinions.updatedAt', 'name', 'photoId'])
    .where('postId', '=', postId);
  const page = await fetchPage(query, pageQuery, {
    columns: ['postOpinions.updatedAt', 'postOpinions.id'],
    direction: 'desc',
  });
  return mapPage(page, ({ id, userId, name, photoId, rating, comment, updatedAt }) => ({
    id,
    postId,
    userId,
    author: toPerson(userId, name, photoId),
    rating,
    comment,
    updatedAt,
  }));
}
