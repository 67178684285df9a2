import type { CardTransaction } from '@parvis/core/api/cards';
import { billedStatuses } from '@parvis/core/rules/cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { appearanceByTransactionStatus, labelByDeclineReason } from '../../config/cards';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';

export function CardTransactionDetail({ transaction }: { transaction: CardTransaction }): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatMoney, formatDateTime, formatPlainDate } = useFormatters();
  const { status, currency, declineReason } = transaction;
  const { label, tone } = appearanceByTransactionStatus[status];
  return (
    <ScrollPage>
      <DetailHead
        title={transaction.merchant}
        amount={formatMoney(transaction.amountCents, currency)}
        caption={transaction.kind === 'refund' ? t('Refunded to the card') : undefined}
        status={<Pill label={t(label)} tone={tone} />}
      >
        <DetailRow
          label={t('Date')}
          value={
            transaction.source === 'issuer'
              ? formatDateTime(transaction.at)
              : formatPlainDate(transaction.date)
          }
        />
        {currency !== company.currency && (
          <DetailRow
            label={t('Converted amount')}
            value={formatMoney(transaction.billedCents, company.currency)}
          />
        )}
        {declineReason !== null && (
          <DetailRow label={t('Reason')} value={t(labelByDeclineReason[declineReason])} />
        )}
      </DetailHead>
      {!billedStatuses.includes(status) && (
        <Notice message={t('Nothing was charged, so no expense is needed.')} />
      )}
      {transaction.needsExpense && (
        <Notice tone="warning" message={t('The holder has not created its expense yet.')} />
      )}
    </ScrollPage>
  );
}
