import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/formatters';
import { useUnlinkedCharges } from '../../services/insights';
import { type PeriodParams, usePeriod } from './period';
import { RecordCard } from './RecordCard';
import { RecordListPage } from './RecordListPage';

export function UnlinkedChargesScreen(params: PeriodParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPlainDate } = useFormatters();
  const period = usePeriod(params);
  const query = useUnlinkedCharges(period);
  return (
    <RecordListPage
      period={period}
      query={query}
      items={query.data}
      getFigure={({ unlinkedCharges, currency }) => ({
        title: t('{{count}} card charges', { count: unlinkedCharges?.chargeCount ?? 0 }),
        value: formatMoney(unlinkedCharges?.totalCents ?? 0, currency),
      })}
      empty={{ icon: CreditCard, title: t('No card charge is missing its expense') }}
      renderItem={(charge) => (
        <RecordCard
          owner={charge.owner}
          title={charge.merchant}
          dateLabel={formatPlainDate(charge.date)}
          cents={charge.billedCents}
          onPress={() => navigation.navigate('HrCard', { id: charge.cardId })}
        />
      )}
    />
  );
}
