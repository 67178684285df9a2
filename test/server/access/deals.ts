import { createDeal, dealFields } from '../../support/deals';
import { uploadPhoto } from '../../support/expenses';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createDealParams({ employee }: Team) {
  return { id: (await createDeal(employee, { photoId: await uploadPhoto(employee) })).id };
}

export const dealCases: AccessCases = {
  'GET /deals': async (team) => ({
    scope: 'sharedList',
    caller: team.manager,
    marker: (await createDealParams(team)).id,
  }),
  'POST /deals': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    body: { ...dealFields, photoId: await uploadPhoto(employee) },
  }),
  'GET /deals/:id': async (team) => ({
    scope: 'sharedRecord',
    caller: team.manager,
    params: await createDealParams(team),
  }),
  'GET /deals/:id/photo': async (team) => ({
    scope: 'sharedRecord',
    caller: team.manager,
    params: await createDealParams(team),
  }),
  'PATCH /deals/:id': async (team) => ({
    scope: 'ownedRecord',
    caller: team.employee,
    params: await createDealParams(team),
    body: { title: 'Edited' },
  }),
  'DELETE /deals/:id': async (team) => ({
    scope: 'ownedRecord',
    caller: team.employee,
    params: await createDealParams(team),
  }),
  'POST /deals/:id/report': async (team) => ({
    scope: 'sharedRecord',
    caller: team.manager,
    params: await createDealParams(team),
  }),
  'POST /deals/:id/restore': async (team) => ({
    scope: 'sharedRecord',
    caller: team.hr,
    params: await createDealParams(team),
  }),
};
