import { createRide, insertTown, requestSeat, rideFields } from '../../support/rides';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createDriverCase({ employee, manager }: Team) {
  const ride = await createRide(employee);
  await requestSeat(manager, ride);
  return { scope: 'ownedRecord', caller: employee, params: { id: ride.id, userId: manager.id } };
}

async function createPassengerCase(team: Team, scope: string) {
  return { ...(await createDriverCase(team)), scope, caller: team.manager };
}

async function createListCase({ employee }: Team, scope: string) {
  return { scope, caller: employee, marker: (await createRide(employee)).id };
}

export const rideCases: AccessCases = {
  'GET /rides': (team) => createListCase(team, 'sharedList'),
  'GET /rides/mine': (team) => createListCase(team, 'privateList'),
  'POST /rides': ({ employee }) => ({ scope: 'noRecord', caller: employee, body: rideFields }),
  'GET /rides/:id': (team) => createPassengerCase(team, 'sharedRecord'),
  'PATCH /rides/:id': async (team) => ({ ...(await createDriverCase(team)), body: { seats: 3 } }),
  'POST /rides/:id/cancel': createDriverCase,
  'POST /rides/:id/requests': (team) => createPassengerCase(team, 'sharedRecord'),
  'DELETE /rides/:id/requests/mine': (team) => createPassengerCase(team, 'privateRecord'),
  'POST /rides/:id/requests/:userId/accept': createDriverCase,
  'POST /rides/:id/requests/:userId/decline': createDriverCase,
  'GET /map': async (team) => ({ ...(await createListCase(team, 'sharedList')), marker: '45.71' }),
  'GET /map/towns': async (team, server) => {
    await insertTown(server, team);
    return { scope: 'noRecord', caller: team.employee, query: { zoom: 3, x: 4, y: 2 } };
  },
};
