import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { withdrawRequest } from './requests';
import { cancelRide } from './rides';

type UpcomingRide = { id: string; destLabel: string; departAt: string; isDriver: boolean };

/** Lists the rides that `userId` drives, has a seat on or waits for a seat on. */
export async function listUpcomingRides({ db, now }: Context, userId: string): Promise<UpcomingRide[]> {
  const { rows } = await sql<UpcomingRide>`
    select id, dest_label, depart_at, driver_id = ${userId} as is_driver from rides
    where depart_at > ${now} and not cancelled and id = any(array(
      select id from rides where driver_id = ${userId}
      union all select ride_id from ride_requests where user_id = ${userId} and status in ('pending', 'accepted')))
    order by depart_at, id`.execute(db);
  return rows;
}

/** Cancels the rides that `userId` offers and frees their seats on the others. */
export async function leaveUpcomingRides(context: Context, userId: string): Promise<void> {
  const rideIds = (await listUpcomingRides(context, userId)).map(({ id }) => id);
  await context.db
    .selectFrom('rides')
    .select('id')
    .where(isAnyOf('id', rideIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  // Read again under the locks, since a driver may have cancelled or declined meanwhile.
  for (const { id, isDriver } of await listUpcomingRides(context, userId)) {
    if (isDriver) await cancelRide(context, id, userId);
    else await withdrawRequest(context, id, userId);
  }
}
