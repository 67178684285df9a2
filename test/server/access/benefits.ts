import { createBenefit, grantBenefit, mealVoucherFields } from '../../support/benefits';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createBenefitCase({ hr, employee }: Team) {
  return { scope: 'privateRecord', caller: hr, params: { id: (await createBenefit(hr, employee)).id } };
}

export const benefitCases: AccessCases = {
  'GET /benefits': async ({ hr, employee }) => ({
    scope: 'privateList',
    caller: employee,
    marker: (await createBenefit(hr, employee)).id,
  }),
  'GET /benefits/all': async ({ hr, employee }) => ({
    scope: 'privateList',
    caller: hr,
    marker: (await createBenefit(hr, employee)).id,
  }),
  'GET /benefits/:id': async (team) => ({ ...(await createBenefitCase(team)), caller: team.employee }),
  'PATCH /benefits/:id': async (team) => ({
    ...(await createBenefitCase(team)),
    body: { balanceCents: 5_00 },
  }),
  'DELETE /benefits/:id': createBenefitCase,

  'GET /benefit-grants': async ({ hr }) => ({
    scope: 'privateList',
    caller: hr,
    marker: (await grantBenefit(hr)).id,
  }),
  'GET /benefit-grants/audiences': async ({ hr, addUser }) => {
    await addUser('Gaia Rossi', { department: 'Glassworks' });
    return { scope: 'privateList', caller: hr, marker: 'Glassworks' };
  },
  'POST /benefit-grants': ({ hr, employee }) => ({
    scope: 'privateRecord',
    caller: hr,
    body: { ...mealVoucherFields, audience: 'person', userId: employee.id },
  }),
  'POST /benefit-grants/:id/withdraw': async ({ hr }) => ({
    scope: 'privateRecord',
    caller: hr,
    params: { id: (await grantBenefit(hr)).id },
  }),
};
