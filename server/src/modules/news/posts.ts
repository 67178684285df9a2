import { randomUUID } from 'node:crypto';
import type { NewPost, Post, PostChanges } from '@parvis/core/api/news';
import { foldText } from '@parvis/core/rules/text';
import type { Updateable } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';
import { assertAttachable } from '../files/uploads';
import { notifyCompany } from '../notifications/broadcasts';
import { listHrUserIds } from '../people/directory';
import { getPost, lockPostForAction } from './postQueries';

function buildSearchText({ title, body }: Pick<Post, 'title' | 'body'>): string {
  return foldText(`${title} ${body}`);
}

/** The audience is HR only: a company-wide event would make every device refetch its feed at once. */
async function publishChangeToHr(context: Context): Promise<void> {
  publishChange(context, await listHrUserIds(context), ['news']);
}

async function savePost(
  context: UserContext,
  id: string,
  values: Updateable<Tables['posts']>,
): Promise<Post> {
  await context.db
    .updateTable('posts')
    .set({ ...values, updatedAt: context.now })
    .where('id', '=', id)
    .execute();
  await publishChangeToHr(context);
  return getPost(context, id);
}

/** An archived post keeps its `publishedAt`, and nobody is notified a second time. */
export async function publishPost(context: UserContext, id: string): Promise<Post> {
  const { title, publishedAt } = await lockPostForAction(context, id, 'publish');
  if (publishedAt === null) {
    await notifyCompany(
      context,
      { kind: 'post_published', params: { title }, targetType: 'post', targetId: id },
      context.actor.id,
    );
  }
  return savePost(context, id, { status: 'published', publishedAt: publishedAt ?? context.now });
}

export async function createPost(
  context: UserContext,
  { id = randomUUID(), status, ...fields }: NewPost,
): Promise<Post> {
  const { db, actor, now } = context;
  if (await isRepeatedCreate(context, 'posts', 'authorId', id)) return getPost(context, id);
  if (fields.imageId) await assertAttachable(context, fields.imageId, ['image']);
  await db
    .insertInto('posts')
    .values({
      ...fields,
      id,
      authorId: actor.id,
      searchText: buildSearchText(fields),
      status: 'draft',
      updatedAt: now,
    })
    .execute();
  if (status === 'published') return publishPost(context, id);
  await publishChangeToHr(context);
  return getPost(context, id);
}

export async function updatePost(context: UserContext, id: string, changes: PostChanges): Promise<Post> {
  const post = await lockPostForAction(context, id, 'edit');
  if (changes.imageId && changes.imageId !== post.imageId)
    await assertAttachable(context, changes.imageId, ['image']);
  return savePost(context, id, { ...changes, searchText: buildSearchText({ ...post, ...changes }) });
}

export async function archivePost(context: UserContext, id: string): Promise<Post> {
  await lockPostForAction(context, id, 'archive');
  return savePost(context, id, { status: 'archived' });
}

export async function deletePost(context: UserContext, id: string): Promise<void> {
  await lockPostForAction(context, id, 'delete');
  await context.db.deleteFrom('posts').where('id', '=', id).execute();
  await publishChangeToHr(context);
}
