import type { Violation } from '../messages/errors';
import type { Role } from './people';

export const dealStatuses = ['active', 'hidden', 'expired'] as const;
export type DealStatus = (typeof dealStatuses)[number];

export const dealActions = ['edit', 'delete', 'report', 'restore'] as const;
export type DealAction = (typeof dealActions)[number];

export const maxDealDescriptionLength = 2000;
export const reportsToHideDeal = 3;

type DealState = {
  authorId: string;
  expiresAt: string;
  /** Reports that HR has not reviewed yet. */
  reports: number;
  /** Whether the viewer has ever reported the deal. */
  reportedByMe: boolean;
};

export function getDealStatus({ reports, expiresAt }: DealState, today: string): DealStatus {
  if (reports >= reportsToHideDeal) return 'hidden';
  return expiresAt < today ? 'expired' : 'active';
}

export function listDealActions(deal: DealState, viewer: { id: string; role: Role }): DealAction[] {
  const isAuthor = viewer.id === deal.authorId;
  const isHidden = deal.reports >= reportsToHideDeal;
  const actions: DealAction[] = [];
  if (isAuthor && !isHidden) actions.push('edit');
  if (isAuthor || viewer.role === 'hr') actions.push('delete');
  if (!isAuthor && !isHidden && !deal.reportedByMe) actions.push('report');
  if (viewer.role === 'hr' && deal.reports > 0) actions.push('restore');
  return actions;
}

export function validateDealExpiry(expiresAt: string, today: string): Violation | null {
  return expiresAt < today ? { code: 'deal_expiry_in_past' } : null;
}
