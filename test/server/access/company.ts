import { createCompanyPage, createUnit, pageFields } from '../../support/company';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createUnitCase({ hr }: Team) {
  return { scope: 'sharedRecord', caller: hr, params: { id: (await createUnit(hr, 'Sales')).id } };
}

async function createPageCase({ hr }: Team) {
  return { scope: 'sharedRecord', caller: hr, params: { id: (await createCompanyPage(hr)).id } };
}

export const companyCases: AccessCases = {
  'GET /org-units': async ({ hr, employee }) => ({
    scope: 'sharedList',
    caller: employee,
    marker: (await createUnit(hr, 'Sales')).id,
  }),
  'POST /org-units': async ({ hr }) => ({
    scope: 'sharedRecord',
    caller: hr,
    body: { name: 'Export', parentId: (await createUnit(hr, 'Sales')).id },
  }),
  'PATCH /org-units/:id': async (team) => ({ ...(await createUnitCase(team)), body: { name: 'Revenue' } }),
  'DELETE /org-units/:id': createUnitCase,
  'GET /org-units/:id/members': async (team) => ({ ...(await createUnitCase(team)), caller: team.employee }),
  'GET /reporting-lines': ({ manager, employee }) => ({
    scope: 'sharedList',
    caller: employee,
    query: { managerId: manager.id },
    marker: employee.id,
  }),
  'GET /pages': async ({ hr, employee }) => ({
    scope: 'sharedList',
    caller: employee,
    marker: (await createCompanyPage(hr)).id,
  }),
  'POST /pages': ({ hr }) => ({ scope: 'noRecord', caller: hr, body: pageFields }),
  'GET /pages/:id': async (team) => ({ ...(await createPageCase(team)), caller: team.employee }),
  'PATCH /pages/:id': async (team) => ({ ...(await createPageCase(team)), body: { title: 'Edited' } }),
  'DELETE /pages/:id': createPageCase,
};
