import type { UserClient } from '../../dev/server/httpClient';

export const mealVoucherFields = { kind: 'meal_voucher', title: 'Lunch card', balanceCents: 120_00 } as const;

export function grantBenefit(hr: UserClient, overrides = {}) {
  return hr.call('POST /benefit-grants', {
    body: { audience: 'company', ...mealVoucherFields, ...overrides },
  });
}

export async function listOwnBenefits(holder: UserClient) {
  return (await holder.call('GET /benefits')).items;
}

/** Grants a benefit to `holder` alone and returns it. */
export async function createBenefit(hr: UserClient, holder: UserClient, overrides = {}) {
  await grantBenefit(hr, { audience: 'person', userId: holder.id, ...overrides });
  return (await listOwnBenefits(holder))[0];
}
