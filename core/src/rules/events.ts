import type { Violation } from '../messages/errors';
import type { Role } from './people';

export const eventStatuses = ['open', 'full', 'cancelled', 'past'] as const;
export type EventStatus = (typeof eventStatuses)[number];

export const registrationStatuses = ['registered', 'waitlisted', 'cancelled'] as const;
export type RegistrationStatus = (typeof registrationStatuses)[number];

export const attendeeStatuses = ['registered', 'waitlisted'] as const;
export type AttendeeStatus = (typeof attendeeStatuses)[number];

export const eventStages = ['upcoming', 'mine', 'past'] as const;
export type EventStage = (typeof eventStages)[number];

export const eventActions = ['register', 'unregister', 'edit', 'cancel', 'list_attendees'] as const;
export type EventAction = (typeof eventActions)[number];

export const eventLimits = { capacity: 100_000, placeLength: 200, descriptionLength: 4000 } as const;

type EventState = { cancelled: boolean; endAt: string; capacity: number; registeredCount: number };

export function getEventStatus(event: EventState, now: Date): EventStatus {
  if (event.cancelled) return 'cancelled';
  if (new Date(event.endAt) <= now) return 'past';
  return event.registeredCount < event.capacity ? 'open' : 'full';
}

/** Guards every change to an event and to its registrations. */
export function validateEventActive(status: EventStatus): Violation | null {
  if (status === 'cancelled') return { code: 'event_cancelled' };
  return status === 'past' ? { code: 'event_past' } : null;
}

export function validateEventEnd(startAt: string, endAt: string, now: Date): Violation | null {
  if (new Date(endAt) <= new Date(startAt)) return { code: 'event_ends_before_start' };
  return new Date(endAt) <= now ? { code: 'event_ends_in_past' } : null;
}

export function validateEventCapacity(capacity: number, registeredCount: number): Violation | null {
  if (!Number.isInteger(capacity) || capacity < 1 || capacity > eventLimits.capacity)
    return { code: 'event_capacity_invalid', params: { maxCapacity: eventLimits.capacity } };
  return capacity < registeredCount ? { code: 'event_capacity_too_low', params: { registeredCount } } : null;
}

export function isActiveRegistration(status: RegistrationStatus | null): status is AttendeeStatus {
  return status === 'registered' || status === 'waitlisted';
}

export function listEventActions(
  status: EventStatus,
  registrationStatus: RegistrationStatus | null,
  role: Role,
): EventAction[] {
  const isActive = validateEventActive(status) === null;
  const isAllowed: Record<EventAction, boolean> = {
    register: isActive && !isActiveRegistration(registrationStatus),
    unregister: isActive && isActiveRegistration(registrationStatus),
    edit: isActive && role === 'hr',
    cancel: isActive && role === 'hr',
    list_attendees: role === 'hr',
  };
  return eventActions.filter((action) => isAllowed[action]);
}
