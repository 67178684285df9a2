import { sql } from 'kysely';
import type { Context } from '../../platform/context';

/** Deletes the uploads of `userId` except receipts and images of posts. Call it once the others are detached. */
export async function eraseFiles({ db }: Context, userId: string): Promise<void> {
  await sql`
    delete from files where user_id = ${userId}
      and not exists (select from expense_lines where receipt_id = files.id)
      and not exists (select from posts where image_id = files.id)`.execute(db);
}
