import type { Violation } from '../messages/errors';
import { getEmailDomain } from './text';

export const roles = ['employee', 'manager', 'hr'] as const;
export type Role = (typeof roles)[number];

/** `member` is any signed-in user; `reviewer` is a manager or an HR manager. */
export type Access = 'public' | 'member' | 'reviewer' | 'hr';

export function hasAccess(role: Role, access: Access): boolean {
  if (access === 'hr') return role === 'hr';
  if (access === 'reviewer') return role !== 'employee';
  return true;
}

export function validateEmailDomain(email: string, domain: string): Violation | null {
  return getEmailDomain(email) === domain ? null : { code: 'email_outside_domain', params: { domain } };
}

export function validatePhone(phone: string): Violation | null {
  const isValid = /^\+?[\d ().-]{6,30}$/.test(phone) && phone.replace(/\D/g, '').length >= 6;
  return isValid ? null : { code: 'phone_invalid' };
}

export const maxEmployeeNumberLength = 40;

/** `not_joined` is the active people who have never signed in. */
export const staffFilters = ['active', 'not_joined', 'left'] as const;
export type StaffFilter = (typeof staffFilters)[number];

export function validateInvitation(user: { active: boolean; joined: boolean }): Violation | null {
  if (!user.active) return { code: 'person_inactive' };
  return user.joined ? { code: 'person_already_joined' } : null;
}
