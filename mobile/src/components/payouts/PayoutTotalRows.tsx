import type { PayoutTotals } from '@parvis/core/rules/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/formatters';
import { DetailRow } from '../DetailRow';

type Props = { totals: PayoutTotals; currency: string };

/** One row for each total that is not zero. */
export function PayoutTotalRows({ totals, currency }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const rows = [
    { label: t('By bank transfer'), cents: totals.transferCents },
    { label: t('Added to pay'), cents: totals.payrollCents },
    { label: t('Deducted from pay'), cents: -totals.deductionCents },
  ];
  return rows
    .filter(({ cents }) => cents !== 0)
    .map(({ label, cents }) => <DetailRow key={label} label={label} value={formatMoney(cents, currency)} />);
}
