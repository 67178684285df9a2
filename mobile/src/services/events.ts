import type {
  Attendee,
  EventChanges,
  EventDetail,
  EventSummary,
  NewEvent,
  Registration,
} from '@parvis/core/api/events';
import type { Topic } from '@parvis/core/api/socket';
import type { AttendeeStatus, EventStage } from '@parvis/core/rules/events';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['events'];

// The server reports other people's registrations only when few seats are left.
const seatRefetchIntervalMs = 30_000;

export function useEvents(stage: EventStage): ListQuery<EventSummary> {
  return useApiList('GET /events', { query: { stage } }, { topics });
}

export function useEvent(id: string): ItemQuery<EventDetail> {
  return useApiQuery(
    'GET /events/:id',
    { params: { id } },
    { topics, refetchInterval: seatRefetchIntervalMs },
  );
}

export function useAttendees(id: string, status: AttendeeStatus): ListQuery<Attendee> {
  return useApiList('GET /events/:id/attendees', { params: { id }, query: { status } }, { topics });
}

type EventCommands = {
  createEvent: (event: NewEvent) => Promise<unknown>;
  updateEvent: (id: string, changes: EventChanges) => Promise<unknown>;
  cancelEvent: (id: string) => Promise<unknown>;
  registerForEvent: (id: string) => Promise<Registration>;
  cancelRegistration: (id: string) => Promise<unknown>;
};

export function useEventCommands(): EventCommands {
  const write = useApiWriter(topics);
  return {
    createEvent: (body) => write('POST /events', { body }),
    updateEvent: (id, body) => write('PATCH /events/:id', { params: { id }, body }),
    cancelEvent: (id) => write('POST /events/:id/cancel', { params: { id } }),
    registerForEvent: (id) => write('POST /events/:id/registration', { params: { id } }),
    cancelRegistration: (id) => write('DELETE /events/:id/registration', { params: { id } }),
  };
}
