import type { Card, CardTransaction } from '@parvis/core/api/cards';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { SectionTitle } from '../../components/SectionCard';
import type { ListQuery } from '../../services/apiHooks';
import { ListPage } from '../../templates/ListPage';
import { CardOverview } from './CardOverview';
import { TransactionCard } from './TransactionCard';

type Props = {
  card: Card;
  transactionQuery: ListQuery<CardTransaction>;
  onRefreshCard: () => Promise<unknown>;
  actions?: Actions;
};

export function CardPage({ card, transactionQuery, onRefreshCard, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const emptyMessage =
    card.balanceCents === null
      ? t('Payments appear here once HR imports a statement.')
      : t('Payments appear here as they happen.');
  return (
    <ListPage
      query={transactionQuery}
      items={transactionQuery.data}
      header={
        <>
          <CardOverview card={card} />
          <SectionTitle title={t('Transactions')} />
        </>
      }
      renderItem={(transaction) => <TransactionCard transaction={transaction} />}
      empty={{ icon: Store, title: t('No transactions yet'), message: emptyMessage }}
      actions={actions}
      onRefresh={() => Promise.all([onRefreshCard(), transactionQuery.refetch()])}
    />
  );
}
