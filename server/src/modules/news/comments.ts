import { randomUUID } from 'node:crypto';
import type { NewComment, PostComment } from '@parvis/core/api/news';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { canDeleteComment } from '@parvis/core/rules/news';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Actor, Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { ApiError, createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { recordAuditEntries } from '../audit/entries';
import { toPerson } from '../people/directory';
import { getPostRow, lockPost, lockPostForAction } from './postQueries';

type CommentRow = Selectable<Tables['postComments']> & { name: string; photoId: string | null };

function selectComments(
  { db }: Context,
  postId: string,
): SelectQueryBuilder<Tables, 'postComments' | 'users', CommentRow> {
  return db
    .selectFrom('postComments')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('postComments')
    .select(['name', 'photoId'])
    .where('postId', '=', postId);
}

function getCommentRow(context: Context, postId: string, id: string): Promise<CommentRow> {
  return selectComments(context, postId)
    .where('postComments.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

function toComment(actor: Actor, row: CommentRow): PostComment {
  const { id, postId, userId, text, createdAt } = row;
  return {
    id,
    postId,
    userId,
    author: toPerson(userId, row.name, row.photoId),
    text,
    createdAt,
    actions: canDeleteComment(actor, row) ? ['delete'] : [],
  };
}

async function adjustCommentCount({ db }: Context, postId: string, delta: number): Promise<void> {
  await db
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '+', delta) }))
    .where('id', '=', postId)
    .execute();
}

export async function listComments(
  context: UserContext,
  postId: string,
  pageQuery: PageQuery,
): Promise<Page<PostComment>> {
  await getPostRow(context, postId);
  const page = await fetchPage(selectComments(context, postId), pageQuery, {
    columns: ['postComments.sequence'],
    direction: 'desc',
  });
  return mapPage(page, (row) => toComment(context.actor, row));
}

export async function createComment(
  context: UserContext,
  postId: string,
  { id = randomUUID(), text }: NewComment,
): Promise<PostComment> {
  const { db, actor, now } = context;
  await lockPostForAction(context, postId, 'comment');
  if (!(await isRepeatedCreate(context, 'postComments', 'userId', id))) {
    await db
      .insertInto('postComments')
      .values({ id, postId, userId: actor.id, text, createdAt: now })
      .execute();
    await adjustCommentCount(context, postId, 1);
  }
  return toComment(actor, await getCommentRow(context, postId, id));
}

export async function deleteComment(context: UserContext, postId: string, id: string): Promise<void> {
  const { db, actor } = context;
  await lockPost(context, postId);
  const comment = await getCommentRow(context, postId, id);
  if (!canDeleteComment(actor, comment)) throw new ApiError('forbidden');
  await db.deleteFrom('postComments').where('id', '=', id).execute();
  await adjustCommentCount(context, postId, -1);
  if (comment.userId !== actor.id) {
    await recordAuditEntries(context, [
      {
        action: 'content_removed',
        userId: comment.userId,
        details: { targetType: 'post', targetId: postId },
      },
    ]);
  }
}
