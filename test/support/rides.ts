import { millisecondsPerDay } from '@parvis/core/rules/dates';

export const rideFields = {
  originLabel: 'Vénissieux station',
  originLat: 45.70563,
  originLng: 4.88812,
  destLabel: 'Lyon office',
  destLat: 45.76404,
  destLng: 4.83566,
  departAt: new Date(Date.now() + millisecondsPerDay).toISOString(),
  seats: 2,
};

export function createRide(driver, fields = {}) {
  return driver.call('POST /rides', { body: { ...rideFields, ...fields } });
}

export function getRide(user, { id }) {
  return user.call('GET /rides/:id', { params: { id } });
}

export function requestSeat(user, { id }) {
  return user.call('POST /rides/:id/requests', { params: { id } });
}

export function acceptRequest(driver, { id }, passenger) {
  return driver.call('POST /rides/:id/requests/:userId/accept', { params: { id, userId: passenger.id } });
}

/** A table that is not empty spares a test the import of every town. */
export function insertTown(server, team) {
  return server.runSql(
    team,
    `insert into towns values (1, 'Bron', 45.73, 4.91, 40000, 3) on conflict do nothing`,
  );
}
