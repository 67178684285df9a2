import type { rideEndpoints } from '@parvis/core/api/rides';
import type { Routes } from '../../platform/http/routeTypes';
import { getMapSettings, listTowns } from './map';
import { decideRequest, requestSeat, withdrawRequest } from './requests';
import { getRide, listOwnRides, listUpcomingRides } from './rideQueries';
import { cancelRide, createRide, updateRide } from './rides';

export const rideRoutes: Routes<typeof rideEndpoints> = {
  'GET /rides': (context, { query }) => listUpcomingRides(context, query),
  'GET /rides/mine': (context, { query }) => listOwnRides(context, query),
  'POST /rides': (context, { body }) => createRide(context, body),
  'GET /rides/:id': (context, { params }) => getRide(context, params.id),
  'PATCH /rides/:id': (context, { params, body }) => updateRide(context, params.id, body),
  'POST /rides/:id/cancel': async (context, { params }) => {
    await cancelRide(context, params.id, context.actor.id);
    return getRide(context, params.id);
  },
  'POST /rides/:id/requests': (context, { params }) => requestSeat(context, params.id),
  'DELETE /rides/:id/requests/mine': (context, { params }) =>
    withdrawRequest(context, params.id, context.actor.id),
  'POST /rides/:id/requests/:userId/accept': (context, { params }) =>
    decideRequest(context, params.id, params.userId, 'accept'),
  'POST /rides/:id/requests/:userId/decline': (context, { params }) =>
    decideRequest(context, params.id, params.userId, 'decline'),
  'GET /map': getMapSettings,
  'GET /map/towns': { withScope: async (scope, { query }) => ({ towns: await listTowns(scope, query) }) },
};
