import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { deleteTargetNotifications } from '../notifications/erasure';

export async function eraseRides(context: Context, userId: string): Promise<void> {
  const { db } = context;
  await sql`
    with deleted as (delete from ride_requests where user_id = ${userId} returning ride_id, status)
    update rides set accepted_count = accepted_count - 1
    where id in (select ride_id from deleted where status = 'accepted')`.execute(db);

  await db
    .deleteFrom('rideRequests')
    .where('rideId', 'in', db.selectFrom('rides').select('id').where('driverId', '=', userId))
    .execute();
  const rides = await db.deleteFrom('rides').where('driverId', '=', userId).returning('id').execute();
  // They name the destination, which may be the driver's home.
  await deleteTargetNotifications(
    context,
    rides.map(({ id }) => id),
  );
}
