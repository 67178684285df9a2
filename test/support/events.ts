import { millisecondsPerDay, millisecondsPerHour } from '@parvis/core/rules/dates';
import type { UserClient } from '../../dev/server/httpClient';

export function createEventFields(overrides = {}) {
  const startTime = Date.now() + millisecondsPerDay;
  return {
    title: 'Glass workshop',
    place: 'Studio 2',
    capacity: 1,
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(startTime + millisecondsPerHour).toISOString(),
    ...overrides,
  };
}

export function registerForEvent(user: UserClient, { id }) {
  return user.call('POST /events/:id/registration', { params: { id } });
}

/** Registers `attendees` in order. */
export async function createEvent(hr: UserClient, overrides = {}, attendees: UserClient[] = []) {
  const event = await hr.call('POST /events', { body: createEventFields(overrides) });
  for (const attendee of attendees) await registerForEvent(attendee, event);
  return event;
}
