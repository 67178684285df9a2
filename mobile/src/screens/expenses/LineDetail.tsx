import type { ExpenseLine } from '@parvis/core/api/expenses';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { LinePills } from '../../components/expenses/LineCard';
import { ReceiptPages } from '../../components/expenses/ReceiptPages';
import { appearanceByCategory, labelByPaymentMethod, labelByRateSource } from '../../config/expenses';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useFileDownloader } from '../../services/files';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { MatchingChargeOffer } from './LinkOffer';

type Props = { line: ExpenseLine };

export function LineDetail({ line }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatMoney, formatNumber, formatPlainDate } = useFormatters();
  const downloadFile = useFileDownloader();
  const { receiptUrl, rateSource, convertedCents, billedCents, trip } = line;
  return (
    <ScrollPage
      actions={[
        receiptUrl !== null && {
          label: t('Download the receipt'),
          icon: Download,
          variant: 'secondary',
          run: () => downloadFile(receiptUrl, `${t('Receipt')} ${line.date}`),
        },
      ]}
    >
      <DetailHead
        title={line.merchant}
        amount={formatMoney(line.amountCents, line.currency)}
        status={<LinePills line={line} />}
      >
        <DetailRow label={t('Date')} value={formatPlainDate(line.date)} />
        {trip && (
          <>
            <DetailRow label={t('From', { context: 'trip' })} value={trip.origin} />
            <DetailRow label={t('To', { context: 'trip' })} value={trip.destination} />
            <DetailRow
              label={t('Mileage')}
              value={`${formatNumber(Number(trip.distanceKm))} km × ${formatNumber(Number(trip.rate))} ${line.currency}`}
            />
          </>
        )}
        <DetailRow label={t('Category')} value={t(appearanceByCategory[line.category].label)} />
        <DetailRow label={t('Paid with')} value={t(labelByPaymentMethod[line.paidWith])} />
        {rateSource !== null && convertedCents !== null && (
          <>
            <DetailRow label={t('Converted amount')} value={formatMoney(convertedCents, company.currency)} />
            <DetailRow
              label={t(labelByRateSource[rateSource])}
              value={`1 ${company.currency} = ${formatNumber(Number(line.rate))} ${line.currency}`}
            />
          </>
        )}
        {billedCents !== null && billedCents !== convertedCents && (
          <DetailRow label={t('Billed to the card')} value={formatMoney(billedCents, company.currency)} />
        )}
        {line.vatCents !== null && (
          <DetailRow label={t('VAT')} value={formatMoney(line.vatCents, line.currency)} />
        )}
        {line.note !== '' && <DetailRow label={t('Note')} value={line.note} />}
        {receiptUrl === null && !trip && <DetailRow label={t('Receipt')} value={t('None')} />}
      </DetailHead>
      <MatchingChargeOffer line={line} />
      {receiptUrl !== null && <ReceiptPages source={{ url: receiptUrl, pageCount: line.receiptPageCount }} />}
    </ScrollPage>
  );
}
