import type { Context } from '../../platform/context';
import { dismissNotifications } from '../notifications/delivery';

export async function eraseDeals(context: Context, userId: string): Promise<void> {
  const deals = await context.db
    .deleteFrom('deals')
    .where('authorId', '=', userId)
    .returning(['id', 'reports'])
    .execute();
  for (const { id } of deals.filter(({ reports }) => reports > 0))
    await dismissNotifications(context, id, ['deal_to_moderate']);
}
