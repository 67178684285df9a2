import { z } from 'zod';
import {
  attendeeStatuses,
  eventActions,
  eventLimits,
  eventStages,
  eventStatuses,
  registrationStatuses,
} from '../rules/events';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
} from './schemas';

const eventFieldsSchema = z.object({
  title: nameSchema,
  description: createTextSchema(eventLimits.descriptionLength).optional(),
  startAt: instantSchema,
  endAt: instantSchema,
  place: createRequiredTextSchema(eventLimits.placeLength),
  capacity: z.int().meta({ minimum: 1, maximum: eventLimits.capacity }),
});

const newEventSchema = eventFieldsSchema.extend({ id: idSchema.optional() });
export type NewEvent = z.output<typeof newEventSchema>;

const eventChangesSchema = eventFieldsSchema.partial();
export type EventChanges = z.output<typeof eventChangesSchema>;

const waitlistPositionSchema = z.int().nullable().describe('1 for the next person to be promoted');

export const eventSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  startAt: z.iso.datetime(),
  endAt: z.iso.datetime(),
  place: z.string(),
  capacity: z.int(),
  seatsLeft: z.int(),
  status: z.enum(eventStatuses),
  registrationStatus: z.enum(registrationStatuses).nullable().describe('The caller’s registration'),
  waitlistPosition: waitlistPositionSchema,
});
export type EventSummary = z.output<typeof eventSummarySchema>;

const eventDetailSchema = eventSummarySchema.extend({
  description: z.string(),
  registeredCount: z.int(),
  waitlistedCount: z.int(),
  actions: z.array(z.enum(eventActions)),
});
export type EventDetail = z.output<typeof eventDetailSchema>;

const registrationSchema = z.object({
  eventId: idSchema,
  userId: idSchema,
  status: z.enum(registrationStatuses),
  waitlistPosition: waitlistPositionSchema,
  createdAt: z.iso.datetime(),
});
export type Registration = z.output<typeof registrationSchema>;

const attendeeSchema = personSchema.extend({ department: z.string() });
export type Attendee = z.output<typeof attendeeSchema>;

export const eventEndpoints = {
  'GET /events': {
    summary: 'List upcoming events, soonest first, or past ones, latest first',
    access: 'member',
    query: pageQuerySchema.extend({ stage: z.enum(eventStages).default('upcoming') }),
    response: createPageSchema(eventSummarySchema),
  },
  'POST /events': {
    summary: 'Create an event and notify the company',
    access: 'hr',
    body: newEventSchema,
    response: eventDetailSchema,
  },
  'GET /events/:id': { summary: 'Get an event', access: 'member', response: eventDetailSchema },
  'PATCH /events/:id': {
    summary: 'Change an event. A higher capacity promotes from the waitlist',
    access: 'hr',
    body: eventChangesSchema,
    response: eventDetailSchema,
  },
  'POST /events/:id/cancel': {
    summary: 'Cancel an event and notify everyone registered or waitlisted',
    access: 'hr',
    response: eventDetailSchema,
  },
  'GET /events/:id/calendar': {
    summary: 'Download an event as an iCalendar file',
    access: 'member',
    response: 'file',
  },
  'GET /events/:id/attendees': {
    summary: 'List who is registered or waitlisted, in order of registration',
    access: 'hr',
    query: pageQuerySchema.extend({ status: z.enum(attendeeStatuses).default('registered') }),
    response: createPageSchema(attendeeSchema),
  },
  'POST /events/:id/registration': {
    summary: 'Register the caller, on the waitlist when the event is full',
    access: 'member',
    response: registrationSchema,
  },
  'GET /events/:id/registration': {
    summary: 'Get the caller’s registration',
    access: 'member',
    response: registrationSchema,
  },
  'DELETE /events/:id/registration': {
    summary: 'Cancel the caller’s registration and promote the first waitlisted person',
    access: 'member',
    response: registrationSchema,
  },
} as const satisfies Endpoints;
