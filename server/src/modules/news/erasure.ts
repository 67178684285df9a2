import { sql } from 'kysely';
import type { Context } from '../../platform/context';

/** Deletes the reactions, opinions and comments of `userId`, and subtracts them from each post's counts. */
export async function erasePostResponses({ db }: Context, userId: string): Promise<void> {
  await sql`
    with deleted as (delete from post_reactions where user_id = ${userId} returning post_id, kind)
    update posts
    set reaction_counts = reaction_counts || jsonb_build_object(kind, (reaction_counts ->> kind)::integer - 1)
    from deleted where posts.id = post_id`.execute(db);
  await sql`
    with deleted as (delete from post_opinions where user_id = ${userId} returning post_id, rating)
    update posts set rating_counts[rating] = rating_counts[rating] - 1
    from deleted where posts.id = post_id`.execute(db);
  await sql`
    with deleted as (delete from post_comments where user_id = ${userId} returning post_id)
    update posts set comment_count = comment_count - deleted_count
    from (select post_id, count(*) as deleted_count from deleted group by post_id) as totals
    where posts.id = post_id`.execute(db);
}
