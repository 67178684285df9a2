import { addDays, getPlainDate } from '@parvis/core/rules/dates';

export const poolFields = {
  title: 'Leaving gift',
  goalCents: 100_00,
  deadline: addDays(getPlainDate(new Date(), 'Europe/Paris'), 7),
  paymentInstructions: 'Cash at my desk',
};

export function createPool(owner, fields = {}) {
  return owner.call('POST /pools', { body: { ...poolFields, ...fields } });
}

export function getPool(user, { id }) {
  return user.call('GET /pools/:id', { params: { id } });
}

export function createContribution(user, { id }, fields = {}) {
  return user.call('POST /pools/:id/contributions', {
    params: { id },
    body: { amountCents: 20_00, ...fields },
  });
}
