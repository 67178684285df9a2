import { createGroup, sendMessage } from '../../support/chat';
import { uploadPhoto } from '../../support/expenses';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createGroupCase({ employee, manager }: Team, body?: object) {
  const { id } = await createGroup(employee, [manager]);
  return { scope: 'privateRecord', caller: employee, params: { id, userId: manager.id }, body };
}

async function createOpenGroupCase({ employee, hr }: Team) {
  const { id } = await createGroup(employee, [], { kind: 'open' });
  return { scope: 'sharedRecord', caller: hr, params: { id } };
}

async function createMessageCase({ employee, manager }: Team) {
  const group = await createGroup(employee, [manager]);
  const { id } = await sendMessage(employee, group, { kind: 'image', mediaId: await uploadPhoto(employee) });
  return { scope: 'privateRecord', caller: employee, params: { id } };
}

export const chatCases: AccessCases = {
  'GET /groups': async ({ employee }) => ({
    scope: 'privateList',
    caller: employee,
    marker: (await createGroup(employee, [], { kind: 'open' })).id,
  }),
  'GET /groups/open': async ({ employee, manager }) => ({
    scope: 'sharedList',
    caller: manager,
    marker: (await createGroup(employee, [], { kind: 'open' })).id,
  }),
  'POST /groups': ({ employee, manager }) => ({
    scope: 'sharedRecord',
    caller: employee,
    body: { name: 'Lunch club', memberIds: [manager.id] },
  }),
  'PUT /direct-messages/:userId': ({ employee, manager }) => ({
    scope: 'sharedRecord',
    caller: employee,
    params: { userId: manager.id },
  }),
  'GET /groups/:id': (team) => createGroupCase(team),
  'PATCH /groups/:id': (team) => createGroupCase(team, { name: 'Renamed' }),
  'POST /groups/:id/join': createOpenGroupCase,
  'POST /groups/:id/leave': (team) => createGroupCase(team),
  'POST /groups/:id/close': createOpenGroupCase,
  'GET /groups/:id/members': (team) => createGroupCase(team),
  'POST /groups/:id/members': (team) => createGroupCase(team, { memberIds: [team.hr.id] }),
  'DELETE /groups/:id/members/:userId': (team) => createGroupCase(team),
  'GET /groups/:id/messages': (team) => createGroupCase(team),
  'POST /groups/:id/read': (team) => createGroupCase(team, { sequence: 1 }),
  'DELETE /messages/:id': createMessageCase,
  'POST /messages/:id/report': async (team) => ({
    ...(await createMessageCase(team)),
    caller: team.manager,
    body: {},
  }),
  'GET /messages/:id/media': createMessageCase,
};
