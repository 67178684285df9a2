import type { eventEndpoints } from '@parvis/core/api/events';
import type { Routes } from '../../platform/http/routeTypes';
import { createCalendarFile } from './calendar';
import { cancelEvent, createEvent, updateEvent } from './events';
import { getEvent, getRegistration, listAttendees, listEvents } from './queries';
import { cancelRegistration, registerForEvent } from './registrations';

export const eventRoutes: Routes<typeof eventEndpoints> = {
  'GET /events': (context, { query }) => listEvents(context, query),
  'POST /events': (context, { body }) => createEvent(context, body),
  'GET /events/:id': (context, { params }) => getEvent(context, params.id),
  'PATCH /events/:id': (context, { params, body }) => updateEvent(context, params.id, body),
  'POST /events/:id/cancel': (context, { params }) => cancelEvent(context, params.id),
  'GET /events/:id/calendar': (context, { params }) => createCalendarFile(context, params.id),
  'GET /events/:id/attendees': (context, { params, query }) => listAttendees(context, params.id, query),

  'POST /events/:id/registration': (context, { params }) =>
    registerForEvent(context, params.id, context.actor.id),
  'GET /events/:id/registration': (context, { params }) =>
    getRegistration(context, params.id, context.actor.id),
  'DELETE /events/:id/registration': (context, { params }) =>
    cancelRegistration(context, params.id, context.actor.id),
};
