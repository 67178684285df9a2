import type { ApprovalStatus } from '@parvis/core/rules/approvals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../../i18n';
import type { Tone } from '../../theme';
import { Pill } from '../Pill';

const appearanceByStatus: Record<ApprovalStatus, { label: TranslationKey; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'warning' },
  manager_approved: { label: 'Approved by manager', tone: 'primary' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  reimbursed: { label: 'Reimbursed', tone: 'success' },
  paid: { label: 'Paid out', tone: 'success' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

type Props = {
  request: { status: ApprovalStatus; reimbursableCents?: number; outstandingCents?: number | null };
};

export function ApprovalStatusPill({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const { label, tone } = appearanceByStatus[request.status];
  if (request.status === 'paid' && request.outstandingCents === 0) return <Pill label={t('Fully repaid')} />;
  const isSettled = request.status === 'reimbursed' && request.reimbursableCents === 0;
  return <Pill label={isSettled ? t('Settled') : t(label)} tone={tone} />;
}
