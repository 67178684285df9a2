import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { useProfile } from '../../context/ProfileContext';
import { useOwnCard, useOwnTransactions } from '../../services/cards';
import { ScrollPage } from '../../templates/ScrollPage';
import { CardPage } from './CardPage';

function NoCardState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHr = useProfile().role === 'hr';
  return (
    <EmptyState
      icon={CreditCard}
      title={t('You have no company card')}
      message={t('Once HR gives you one, it appears here with its payments.')}
      action={
        isHr
          ? { label: t('Manage cards'), onPress: () => navigation.navigate('Main', { screen: 'HrCards' }) }
          : undefined
      }
    />
  );
}

export function OwnCardScreen(): ReactNode {
  const cardQuery = useOwnCard();
  const transactionQuery = useOwnTransactions();
  return (
    <QueryState query={cardQuery}>
      {({ card }) =>
        card ? (
          <CardPage card={card} transactionQuery={transactionQuery} onRefreshCard={cardQuery.refetch} />
        ) : (
          <ScrollPage onRefresh={cardQuery.refetch}>
            <NoCardState />
          </ScrollPage>
        )
      }
    </QueryState>
  );
}
