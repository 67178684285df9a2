import { millisecondsPerHour, millisecondsPerMinute } from '@parvis/core/rules/dates';
import { describe, expect, test } from 'vitest';
import { acceptRequest, createRide, getRide, requestSeat, rideFields } from '../support/rides';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const { employee: driver, colleague: passenger, manager, otherManager, hr } = await server.seedTeam();

async function createRideWithPassengers(passengers, fields = {}) {
  const ride = await createRide(driver, fields);
  for (const user of passengers) {
    await requestSeat(user, ride);
    await acceptRequest(driver, ride, user);
  }
  return ride;
}

async function listNotificationKinds(user, ride) {
  const { items } = await user.call('GET /notifications');
  return items.filter(({ targetId }) => targetId === ride.id).map(({ kind }) => kind);
}

async function listRideIds(user, query) {
  return (await user.call('GET /rides', { query: { ...query, limit: 100 } })).items.map(({ id }) => id);
}

describe('seats', () => {
  test('a full ride rejects a request', async () => {
    const ride = await createRideWithPassengers([passenger, manager]);
    await expect(requestSeat(hr, ride)).rejects.toMatchObject({ status: 422, code: 'ride_full' });
  });

  test('concurrent acceptances never exceed the seats', async () => {
    const ride = await createRide(driver);
    const users = [passenger, manager, otherManager, hr];
    await Promise.all(users.map((user) => requestSeat(user, ride)));
    await Promise.allSettled([...users, ...users].map((user) => acceptRequest(driver, ride, user)));
    const { requests, status } = await getRide(driver, ride);
    expect(requests.map((request) => request.status)).toEqual(['accepted', 'accepted', 'pending', 'pending']);
    expect(status).toBe('full');
  });

  test('a driver cannot request a seat on their own ride', async () => {
    await expect(requestSeat(driver, await createRide(driver))).rejects.toMatchObject({ code: 'ride_own' });
  });

  test('a repeated request notifies the driver once', async () => {
    const ride = await createRide(driver);
    await Promise.all([requestSeat(passenger, ride), requestSeat(passenger, ride)]);
    expect(await listNotificationKinds(driver, ride)).toEqual(['ride_seat_requested']);
  });

  test('a passenger’s cancellation reopens a full ride', async () => {
    const ride = await createRideWithPassengers([passenger, manager]);
    await passenger.call('DELETE /rides/:id/requests/mine', { params: ride });
    expect(await getRide(hr, ride)).toMatchObject({ status: 'open', seatsLeft: 1, actions: ['request'] });
  });

  test('a passenger who cancelled can request again', async () => {
    const ride = await createRideWithPassengers([passenger]);
    await passenger.call('DELETE /rides/:id/requests/mine', { params: ride });
    expect((await requestSeat(passenger, ride)).status).toBe('pending');
  });

  test('a declined passenger cannot request again', async () => {
    const ride = await createRideWithPassengers([passenger]);
    await driver.call('POST /rides/:id/requests/:userId/decline', {
      params: { id: ride.id, userId: passenger.id },
    });
    await expect(requestSeat(passenger, ride)).rejects.toMatchObject({ code: 'ride_request_declined' });
  });

  test('seats cannot be lowered below the accepted count', async () => {
    const ride = await createRideWithPassengers([passenger, manager]);
    await expect(driver.call('PATCH /rides/:id', { params: ride, body: { seats: 1 } })).rejects.toMatchObject(
      { code: 'ride_seats_below_accepted' },
    );
  });
});

describe('time', () => {
  test('a ride rejects requests once it has left', async () => {
    const ride = await createRide(driver);
    server.clock.setTime(ride.departAt);
    await expect(requestSeat(passenger, ride)).rejects.toMatchObject({ code: 'ride_departed' });
  });

  test('a ride is done 12 hours after it leaves', async () => {
    const ride = await createRide(driver);
    server.clock.setTime(ride.departAt);
    server.clock.advanceTime(12 * millisecondsPerHour - millisecondsPerMinute);
    expect((await getRide(driver, ride)).status).toBe('open');
    server.clock.advanceTime(millisecondsPerMinute);
    expect((await getRide(driver, ride)).status).toBe('done');
  });

  test('a departure in the past is rejected', async () => {
    await expect(createRide(driver, { departAt: '2020-01-01T08:00:00Z' })).rejects.toMatchObject({
      code: 'ride_departure_in_past',
    });
  });
});

describe('notifications', () => {
  test('a change notifies passengers', async () => {
    const ride = await createRideWithPassengers([passenger]);
    await driver.call('PATCH /rides/:id', { params: ride, body: { originLabel: 'Town hall' } });
    expect(await listNotificationKinds(passenger, ride)).toContain('ride_changed');
  });

  test('saving the same values notifies nobody', async () => {
    const ride = await createRideWithPassengers([passenger]);
    await driver.call('PATCH /rides/:id', { params: ride, body: rideFields });
    expect(await listNotificationKinds(passenger, ride)).toEqual(['ride_request_accepted']);
  });

  test('a cancellation notifies passengers', async () => {
    const ride = await createRideWithPassengers([passenger]);
    await driver.call('POST /rides/:id/cancel', { params: ride });
    expect(await listNotificationKinds(passenger, ride)).toContain('ride_cancelled');
  });
});

describe('coordinates', () => {
  test('the ends are rounded until the seat is accepted', async () => {
    const ride = await createRide(driver);
    await requestSeat(passenger, ride);
    expect(await getRide(passenger, ride)).toMatchObject({
      originLat: 45.71,
      originLng: 4.89,
      destLat: 45.76,
      destLng: 4.84,
    });
    await acceptRequest(driver, ride, passenger);
    expect(await getRide(passenger, ride)).toMatchObject(rideFields);
  });

  test('the distance filter cannot separate two origins that round to the same point', async () => {
    await createRide(driver, { originLat: 9.9951, originLng: 10 });
    await createRide(driver, { originLat: 10.0049, originLng: 10 });
    const matchCounts = new Set();
    for (let lat = 10.34; lat < 10.38; lat += 0.002)
      matchCounts.add((await listRideIds(hr, { lat, lng: 10 })).length);
    expect([...matchCounts]).toEqual([2, 0]);
  });

  test('an address matches labels whatever its accents, order and punctuation', async () => {
    const ride = await createRide(driver, { originLabel: 'Saint Étienne Châteaucreux' });
    expect(await listRideIds(hr, { q: 'chateaucreux, Saint-Etienne' })).toEqual([ride.id]);
  });
});

test('the first requests for towns import them once', { timeout: 120_000 }, async () => {
  const query = { zoom: 10, x: 525, y: 365 };
  const [first, second] = await Promise.all(
    [driver, hr].map((user) => user.call('GET /map/towns', { query })),
  );
  expect(first.towns[0].name).toBe('Lyon');
  expect(second.towns).toHaveLength(first.towns.length);
});
