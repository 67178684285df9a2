import type { Violation } from '../messages/errors';
import { isErased } from './privacy';

export const leaverActions = ['deactivate', 'reactivate', 'erase'] as const;
export type LeaverAction = (typeof leaverActions)[number];

/** `unmanaged` means that there is no issuer, so only the bank can block the card. */
export const leaverCardStates = ['active', 'freeze_pending', 'frozen', 'unmanaged'] as const;
export type LeaverCardState = (typeof leaverCardStates)[number];

type Account = { email: string; active: boolean };
type Balances = { openRequestCount: number; owedByPersonCents: number };

export function validateNotErased(account: Account): Violation | null {
  return isErased(account) ? { code: 'privacy_person_erased' } : null;
}

/** Paying or recovering money needs the person's name and bank details, so it comes first. */
export function validateErasure(account: Account, balances: Balances): Violation | null {
  if (account.active) return { code: 'privacy_person_active' };
  const isSettled = balances.openRequestCount === 0 && balances.owedByPersonCents === 0;
  return isSettled ? null : { code: 'privacy_money_owed' };
}

export function listLeaverActions(account: Account, balances: Balances): LeaverAction[] {
  if (isErased(account)) return [];
  if (account.active) return ['deactivate'];
  return validateErasure(account, balances) ? ['reactivate'] : ['reactivate', 'erase'];
}
