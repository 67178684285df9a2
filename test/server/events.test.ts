import { randomUUID } from 'node:crypto';
import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { listUpcomingEvents } from '@parvis/server/modules/events/queries';
import { cancelUpcomingRegistrations } from '@parvis/server/modules/events/registrations';
import { createCompanyScope, createUserScope } from '@parvis/server/platform/scopes';
import { describe, expect, test } from 'vitest';
import { createEvent, registerForEvent } from '../support/events';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

function getEvent(user, { id }) {
  return user.call('GET /events/:id', { params: { id } });
}

function updateEvent(hr, { id }, body) {
  return hr.call('PATCH /events/:id', { params: { id }, body });
}

function cancelEvent(hr, { id }) {
  return hr.call('POST /events/:id/cancel', { params: { id } });
}

function getRegistration(user, { id }) {
  return user.call('GET /events/:id/registration', { params: { id } });
}

function cancelRegistration(user, { id }) {
  return user.call('DELETE /events/:id/registration', { params: { id } });
}

async function listAttendeeIds(hr, { id }, status) {
  const { items } = await hr.call('GET /events/:id/attendees', {
    params: { id },
    query: { status, limit: 100 },
  });
  return items.map((attendee) => attendee.id);
}

async function countNotifications(user, kind) {
  return (await user.call('GET /notifications')).items.filter((item) => item.kind === kind).length;
}

function createEventInYear(hr, year) {
  return createEvent(hr, {
    title: String(year),
    startAt: `${year}-03-29T18:00:00+02:00`,
    endAt: `${year}-03-29T20:00:00+02:00`,
  });
}

describe('registration', () => {
  test('fifty people racing for ten seats give ten registered and forty waitlisted in order', async () => {
    const { hr, addUser } = await server.seedTeam();
    const users = await Promise.all(Array.from({ length: 50 }, (_value, index) => addUser(`User ${index}`)));
    const event = await createEvent(hr, { capacity: 10 });
    const registrations = await Promise.all(users.map((user) => registerForEvent(user, event)));

    const waitlistedIds = await listAttendeeIds(hr, event, 'waitlisted');
    const positions = waitlistedIds.map(
      (id) => registrations.find(({ userId }) => userId === id).waitlistPosition,
    );
    expect(await listAttendeeIds(hr, event, 'registered')).toHaveLength(10);
    expect(positions).toEqual(Array.from({ length: 40 }, (_value, index) => index + 1));
    expect(await getEvent(hr, event)).toMatchObject({ status: 'full', seatsLeft: 0, waitlistedCount: 40 });
  });

  test('of two people racing for one seat, one is waitlisted', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const event = await createEvent(hr);
    const registrations = await Promise.all(
      [employee, colleague].map((user) => registerForEvent(user, event)),
    );
    expect(registrations.map(({ status }) => status).sort()).toEqual(['registered', 'waitlisted']);
  });

  test('registering twice takes one seat', async () => {
    const { hr, employee } = await server.seedTeam();
    const event = await createEvent(hr, { capacity: 3 }, [employee, employee]);
    expect((await getEvent(employee, event)).seatsLeft).toBe(2);
  });

  test('a past event refuses registrations', async () => {
    const { hr, employee } = await server.seedTeam();
    const event = await createEvent(hr);
    server.clock.advanceTime(2 * millisecondsPerDay);
    await expect(registerForEvent(employee, event)).rejects.toMatchObject({
      status: 422,
      code: 'event_past',
    });
  });

  test('a cancelled event refuses registrations', async () => {
    const { hr, employee } = await server.seedTeam();
    const event = await cancelEvent(hr, await createEvent(hr));
    await expect(registerForEvent(employee, event)).rejects.toMatchObject({ code: 'event_cancelled' });
  });
});

describe('waitlist', () => {
  test('a cancellation promotes and notifies only the first waitlisted person', async () => {
    const { hr, employee, colleague, manager } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee, colleague, manager]);
    await Promise.all([cancelRegistration(employee, event), cancelRegistration(employee, event)]);
    expect(await listAttendeeIds(hr, event, 'registered')).toEqual([colleague.id]);
    expect(await countNotifications(colleague, 'event_promoted')).toBe(1);
    expect(await countNotifications(manager, 'event_promoted')).toBe(0);
  });

  test('leaving the waitlist promotes nobody', async () => {
    const { hr, employee, colleague, manager } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee, colleague, manager]);
    await cancelRegistration(colleague, event);
    expect(await getRegistration(manager, event)).toMatchObject({
      status: 'waitlisted',
      waitlistPosition: 1,
    });
  });

  test('joining again starts at the end', async () => {
    const { hr, employee, colleague, manager } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee, colleague, manager]);
    await cancelRegistration(colleague, event);
    expect((await registerForEvent(colleague, event)).waitlistPosition).toBe(2);
  });

  test('raising the capacity from 1 to 3 promotes the first two of three', async () => {
    const { hr, employee, colleague, manager, otherManager } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee, colleague, manager, otherManager]);
    await updateEvent(hr, event, { capacity: 3 });
    expect(await listAttendeeIds(hr, event, 'registered')).toEqual([employee.id, colleague.id, manager.id]);
  });

  test('promotion skips a deactivated user', async () => {
    const { hr, employee, colleague, manager } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee, colleague, manager]);
    await hr.call('POST /users/:id/deactivate', { params: { id: colleague.id } });
    await cancelRegistration(employee, event);
    expect(await listAttendeeIds(hr, event, 'registered')).toEqual([manager.id]);
  });

  test('cancelUpcomingRegistrations passes a leaver’s seat on', async () => {
    const { companyId, hr, employee, colleague } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee, colleague]);
    await createCompanyScope(server.services, companyId).transact((context) =>
      cancelUpcomingRegistrations(context, employee.id),
    );
    expect(await listAttendeeIds(hr, event, 'registered')).toEqual([colleague.id]);
  });
});

describe('organising', () => {
  test('a repeated create notifies the company once', async () => {
    const team = await server.seedTeam();
    const id = randomUUID();
    await createEvent(team.hr, { id });
    await createEvent(team.hr, { id });
    await server.runJobs(team);
    expect(await countNotifications(team.employee, 'event_published')).toBe(1);
  });

  test.each([
    ['event_capacity_invalid', { capacity: 0 }],
    ['event_capacity_invalid', { capacity: 2 ** 40 }],
    ['event_ends_before_start', { startAt: '2099-01-02T10:00:00Z', endAt: '2099-01-02T10:30:00+01:00' }],
    ['event_ends_in_past', { startAt: '2020-01-01T10:00:00Z', endAt: '2020-01-01T11:00:00Z' }],
  ])('%s refuses %o', async (code, fields) => {
    const { hr } = await server.seedTeam();
    await expect(createEvent(hr, fields)).rejects.toMatchObject({ status: 422, code });
  });

  test('the capacity cannot drop below the registered count', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const event = await createEvent(hr, { capacity: 2 }, [employee, colleague]);
    await expect(updateEvent(hr, event, { capacity: 1 })).rejects.toMatchObject({
      code: 'event_capacity_too_low',
    });
  });

  test('a change of place notifies the attendees', async () => {
    const { hr, employee } = await server.seedTeam();
    await updateEvent(hr, await createEvent(hr, {}, [employee]), { place: 'Roof terrace' });
    expect(await countNotifications(employee, 'event_changed')).toBe(1);
  });

  test('saving the same time and place notifies nobody', async () => {
    const { hr, employee } = await server.seedTeam();
    const event = await createEvent(hr, {}, [employee]);
    await updateEvent(hr, event, { title: 'Renamed', startAt: event.startAt, place: event.place });
    expect(await countNotifications(employee, 'event_changed')).toBe(0);
  });

  test('cancelling notifies the registered and the waitlisted', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    await cancelEvent(hr, await createEvent(hr, {}, [employee, colleague]));
    expect(await countNotifications(employee, 'event_cancelled')).toBe(1);
    expect(await countNotifications(colleague, 'event_cancelled')).toBe(1);
  });
});

describe('reading', () => {
  test('an event moves to the past list after endAt', async () => {
    const { hr, employee } = await server.seedTeam();
    await createEvent(hr);
    server.clock.advanceTime(2 * millisecondsPerDay);
    expect((await employee.call('GET /events')).items).toEqual([]);
    expect((await employee.call('GET /events', { query: { stage: 'past' } })).items).toMatchObject([
      { status: 'past' },
    ]);
  });

  test('the caller’s own list holds only their active registrations', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const { id } = await createEvent(hr, {}, [employee]);
    await cancelRegistration(employee, await createEvent(hr, {}, [employee, colleague]));
    expect((await employee.call('GET /events', { query: { stage: 'mine' } })).items).toMatchObject([{ id }]);
  });

  test('listUpcomingEvents returns the next three that are not cancelled', async () => {
    const { hr, employee } = await server.seedTeam();
    for (const year of [2094, 2092, 2093, 2091]) await createEventInYear(hr, year);
    await cancelEvent(hr, await createEventInYear(hr, 2090));
    const events = await createUserScope(server.services, employee.token, 'en').transact(listUpcomingEvents);
    expect(events.map(({ title }) => title)).toEqual(['2091', '2092', '2093']);
  });

  test('the calendar file holds the latest revision, in UTC', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await updateEvent(hr, await createEventInYear(hr, 2090), { place: 'Quai Perrache, Lyon' });
    const file = await employee.call('GET /events/:id/calendar', { params: { id } });
    expect(file.toString().split('\r\n')).toEqual(
      expect.arrayContaining(['DTSTART:20900329T160000Z', 'LOCATION:Quai Perrache\\, Lyon', 'SEQUENCE:1']),
    );
  });
});
