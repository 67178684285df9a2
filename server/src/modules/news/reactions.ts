import type { Post } from '@parvis/core/api/news';
import type { ReactionKind } from '@parvis/core/rules/news';
import type { UserContext } from '../../platform/context';
import { getPost, lockPostForAction } from './postQueries';

/** Replaces the actor's reaction. A `kind` of `null` removes it. */
export async function setReaction(
  context: UserContext,
  postId: string,
  kind: ReactionKind | null,
): Promise<Post> {
  const { db, actor } = context;
  const { reactionCounts } = await lockPostForAction(context, postId, 'react');
  const previousReaction = await db
    .deleteFrom('postReactions')
    .where('postId', '=', postId)
    .where('userId', '=', actor.id)
    .returning('kind')
    .executeTakeFirst();
  if (previousReaction) reactionCounts[previousReaction.kind] -= 1;
  if (kind) {
    await db.insertInto('postReactions').values({ postId, userId: actor.id, kind }).execute();
    reactionCounts[kind] += 1;
  }
  await db.updateTable('posts').set({ reactionCounts }).where('id', '=', postId).execute();
  return getPost(context, postId);
}
