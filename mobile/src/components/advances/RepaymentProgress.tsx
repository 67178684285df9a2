import type { AdvanceRequestSummary } from '@parvis/core/api/advances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '../../charts/ProgressTrack';
import { useFormatters } from '../../lib/formatters';
import { DetailRow } from '../DetailRow';
import { Column } from '../Flex';

type Props = { request: AdvanceRequestSummary };

export function RepaymentProgress({
  request: { amountCents, outstandingCents, currency },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (outstandingCents === null) return null;
  return (
    <Column gap="sm">
      <DetailRow label={t('Still owed')} value={formatMoney(outstandingCents, currency)} />
      <ProgressTrack label={t('Repayment')} fraction={1 - outstandingCents / amountCents} color="success" />
    </Column>
  );
}
