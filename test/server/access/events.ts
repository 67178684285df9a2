import { createEvent, createEventFields } from '../../support/events';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createMemberCase({ hr, employee }: Team) {
  return {
    scope: 'sharedRecord',
    caller: employee,
    params: { id: (await createEvent(hr, {}, [employee])).id },
  };
}

async function createHrCase(team: Team) {
  return { ...(await createMemberCase(team)), caller: team.hr };
}

async function createRegistrationCase(team: Team) {
  return { ...(await createMemberCase(team)), scope: 'privateRecord' };
}

export const eventCases: AccessCases = {
  'GET /events': async ({ hr, employee }) => ({
    scope: 'sharedList',
    caller: employee,
    marker: (await createEvent(hr)).id,
  }),
  'POST /events': ({ hr }) => ({ scope: 'noRecord', caller: hr, body: createEventFields() }),
  'GET /events/:id': createMemberCase,
  'PATCH /events/:id': async (team) => ({ ...(await createHrCase(team)), body: { capacity: 5 } }),
  'POST /events/:id/cancel': createHrCase,
  'GET /events/:id/calendar': createMemberCase,
  'GET /events/:id/attendees': createHrCase,
  'POST /events/:id/registration': createMemberCase,
  'GET /events/:id/registration': createRegistrationCase,
  'DELETE /events/:id/registration': createRegistrationCase,
};
