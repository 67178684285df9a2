import { z } from 'zod';
import { maxLatitude, maxZoom, minZoom } from '../rules/geo';
import { maxRideSeats, rideActions, rideDecisions, rideRequestStatuses, rideStatuses } from '../rules/rides';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  searchSchema,
} from './schemas';

const latitudeSchema = z.number().min(-maxLatitude).max(maxLatitude);
const longitudeSchema = z.number().min(-180).max(180);
const pointSchema = z.object({ lat: z.number(), lng: z.number() });

const rideFieldsSchema = z.object({
  originLabel: nameSchema,
  originLat: latitudeSchema,
  originLng: longitudeSchema,
  destLabel: nameSchema,
  destLat: latitudeSchema,
  destLng: longitudeSchema,
  departAt: instantSchema,
  seats: z.int().min(1).max(maxRideSeats),
  note: noteSchema.optional(),
});

const newRideSchema = rideFieldsSchema.extend({ id: idSchema.optional() });
export type NewRide = z.output<typeof newRideSchema>;

const rideChangesSchema = rideFieldsSchema.partial();
export type RideChanges = z.output<typeof rideChangesSchema>;

const rideSummarySchema = z.object({
  id: idSchema,
  driverId: idSchema,
  driver: personSchema,
  originLabel: z.string(),
  originLat: z.number(),
  originLng: z.number(),
  destLabel: z.string(),
  destLat: z.number(),
  destLng: z.number(),
  approximate: z.boolean().describe('The ends are rounded to 0.01° unless the caller drives or has a seat'),
  departAt: z.iso.datetime(),
  departed: z.boolean(),
  seats: z.int(),
  seatsLeft: z.int(),
  note: z.string(),
  status: z.enum(rideStatuses),
  requestStatus: z.enum(rideRequestStatuses).nullable().describe('The status of the caller’s request'),
  pendingCount: z.int().describe('Requests that wait for the caller’s answer'),
  actions: z.array(z.enum(rideActions)),
});
export type RideSummary = z.output<typeof rideSummarySchema>;

const requestSchema = z.object({
  rideId: idSchema,
  userId: idSchema,
  passenger: personSchema,
  status: z.enum(rideRequestStatuses),
  actions: z.array(z.enum(rideDecisions)),
});
export type RideRequest = z.output<typeof requestSchema>;

const rideSchema = rideSummarySchema.extend({
  requests: z
    .array(requestSchema)
    .describe('Accepted and pending ones for the driver; accepted ones for a passenger'),
});
export type Ride = z.output<typeof rideSchema>;

const rideQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  lat: z.coerce.number<number>().min(-90).max(90).optional(),
  lng: z.coerce.number<number>().min(-180).max(180).optional(),
});
export type RideQuery = z.output<typeof rideQuerySchema>;

const mapSettingsSchema = z.object({
  tiles: z.object({ urlTemplate: z.string(), attribution: z.string() }).nullable(),
  center: pointSchema.nullable().describe('The rounded origin of the company’s latest ride'),
});
export type MapSettings = z.output<typeof mapSettingsSchema>;

const tileIndexSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** maxZoom);
const tileSchema = z.object({
  zoom: z.coerce.number<number>().int().min(minZoom).max(maxZoom),
  x: tileIndexSchema,
  y: tileIndexSchema,
});
export type MapTile = z.output<typeof tileSchema>;

const townSchema = pointSchema.extend({ id: z.int(), name: z.string(), population: z.int() });
export type Town = z.output<typeof townSchema>;

export const rideEndpoints = {
  'GET /rides': {
    summary: 'List upcoming rides, soonest first, by label or with an end near lat and lng',
    access: 'member',
    query: rideQuerySchema,
    response: createPageSchema(rideSummarySchema),
  },
  'GET /rides/mine': {
    summary: 'List the rides that the caller offered or asked to join, latest first',
    access: 'member',
    query: pageQuerySchema.extend({ q: searchSchema }),
    response: createPageSchema(rideSummarySchema),
  },
  'POST /rides': { summary: 'Offer a ride', access: 'member', body: newRideSchema, response: rideSchema },
  'GET /rides/:id': { summary: 'Get a ride', access: 'member', response: rideSchema },
  'PATCH /rides/:id': {
    summary: 'Change the caller’s ride and tell its passengers',
    access: 'member',
    body: rideChangesSchema,
    response: rideSchema,
  },
  'POST /rides/:id/cancel': { summary: 'Cancel the caller’s ride', access: 'member', response: rideSchema },
  'POST /rides/:id/requests': { summary: 'Request a seat', access: 'member', response: requestSchema },
  'DELETE /rides/:id/requests/mine': { summary: 'Cancel the caller’s request or seat', access: 'member' },
  'POST /rides/:id/requests/:userId/accept': {
    summary: 'Accept a request',
    access: 'member',
    response: requestSchema,
  },
  'POST /rides/:id/requests/:userId/decline': {
    summary: 'Decline a request, or remove a passenger',
    access: 'member',
    response: requestSchema,
  },
  'GET /map': {
    summary: 'Get the map’s tile address and default centre',
    access: 'member',
    response: mapSettingsSchema,
  },
  'GET /map/towns': {
    summary:
      'List the towns within two tiles of a Web Mercator tile, largest first. Data from GeoNames, CC BY 4.0',
    access: 'member',
    query: tileSchema,
    response: z.object({ towns: z.array(townSchema) }),
  },
} as const satisfies Endpoints;
