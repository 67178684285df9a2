import type { Departure } from '@parvis/core/api/leavers';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { IconRow } from '../../components/IconRow';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../lib/formatters';
import { labelByAdvanceType } from '../../config/advances';

type Props = { departure: Departure };

export function MoneyCard({ departure }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { currency } = departure;

  function describeReport({ status, reimbursableCents }: Departure['reports'][number]): string {
    const amount = formatMoney(reimbursableCents, currency);
    return status === 'approved'
      ? t('{{amount}} approved, to pay', { amount })
      : t('{{amount}} to pay if approved', { amount });
  }

  function describeAdvance({
    status,
    amountCents,
    outstandingCents,
    payoutRunId,
  }: Departure['advances'][number]): string {
    if (status === 'paid')
      return t('{{amount}} left to recover', { amount: formatMoney(outstandingCents, currency) });
    if (payoutRunId)
      return t('{{amount}} is being paid out by a payout run', {
        amount: formatMoney(amountCents, currency),
      });
    return t('{{amount}} requested. Leaving withdraws the request', {
      amount: formatMoney(amountCents, currency),
    });
  }

  return (
    <SectionCard title={t('Money owed')}>
      <DetailRow
        label={t('The company owes them')}
        value={formatMoney(departure.owedToPersonCents, currency)}
      />
      <DetailRow
        label={t('They owe the company')}
        value={formatMoney(departure.owedByPersonCents, currency)}
      />
      {departure.reports.map((report) => (
        <IconRow
          key={report.id}
          icon={Receipt}
          title={report.title}
          caption={describeReport(report)}
          onPress={() => navigation.navigate('ExpenseReport', { id: report.id })}
        />
      ))}
      {departure.advances.map((advance) => (
        <IconRow
          key={advance.id}
          icon={HandCoins}
          color="warning"
          title={t(labelByAdvanceType[advance.type])}
          caption={describeAdvance(advance)}
          onPress={() => navigation.navigate('Advance', { id: advance.id })}
        />
      ))}
    </SectionCard>
  );
}
