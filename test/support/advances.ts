import type { UserClient } from '../../dev/server/httpClient';
import type { Team } from './testServer';

type Parties = Pick<Team, 'employee' | 'manager' | 'hr'>;

export const loanFields = {
  type: 'loan',
  amountCents: 130_00,
  months: 12,
  reason: 'Rental deposit',
} as const;

export function getAdvanceFields(amountCents: number) {
  return { type: 'advance', amountCents, months: 1 };
}

export function setSalary(hr: UserClient, { id }: UserClient, monthlyNetSalaryCents: number | null) {
  return hr.call('PATCH /users/:id', { params: { id }, body: { monthlyNetSalaryCents } });
}

export function submitAdvance(owner: UserClient, overrides = {}) {
  return owner.call('POST /advance-requests', { body: { ...loanFields, ...overrides } });
}

export function getAdvance(viewer: UserClient, { id }: { id: string }) {
  return viewer.call('GET /advance-requests/:id', { params: { id } });
}

export function approveAdvance(reviewer: UserClient, { id, version }: { id: string; version: number }) {
  return reviewer.call('POST /advance-requests/:id/approve', { params: { id }, body: { version } });
}

export function payAdvance(hr: UserClient, { id }: { id: string }) {
  return hr.call('POST /advance-requests/:id/pay', { params: { id } });
}

export function repayInstalment(hr: UserClient, { id }: { id: string }) {
  return hr.call('POST /instalments/:id/repay', { params: { id } });
}

export function deferInstalment(hr: UserClient, { id, dueMonth }: { id: string; dueMonth: string }) {
  return hr.call('POST /instalments/:id/defer', { params: { id }, body: { dueMonth } });
}

export async function createApprovedAdvance({ employee, manager, hr }: Parties, overrides = {}) {
  return approveAdvance(hr, await approveAdvance(manager, await submitAdvance(employee, overrides)));
}

export async function createPaidAdvance(parties: Parties, overrides = {}) {
  return payAdvance(parties.hr, await createApprovedAdvance(parties, overrides));
}
