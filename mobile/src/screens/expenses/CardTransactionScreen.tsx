import type { CardTransaction } from '@parvis/core/api/cards';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { useProfile } from '../../context/ProfileContext';
import { createId } from '../../lib/ids';
import { useCardTransaction, useOwnTransactions } from '../../services/cards';
import { useLinkedLineId } from '../../services/expenseLines';
import { CardTransactionDetail } from './CardTransactionDetail';
import { LineForm } from './form/LineForm';
import { LineScreen } from './LineScreen';

/** Shows the holder the transaction's line, or the form that creates it. Otherwise shows its detail. */
function TransactionContent({ transaction }: { transaction: CardTransaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHolder = useProfile().id === transaction.userId;
  const lineId = useLinkedLineId(transaction);
  const [newLineId] = useState(createId);
  // The form stays mounted once it has saved the line, since it may still be submitting it.
  const isCreating = isHolder && (lineId === null ? transaction.needsExpense : lineId === newLineId);
  const title = isCreating ? t('Create expense') : t('Card payment');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (isCreating) return <LineForm id={newLineId} transaction={transaction} />;
  return isHolder && lineId !== null ? (
    <LineScreen id={lineId} />
  ) : (
    <CardTransactionDetail transaction={transaction} />
  );
}

export function CardTransactionScreen({ id }: { id: string }): ReactNode {
  // The list is cached, so the transaction also opens offline.
  const listedTransaction = useOwnTransactions().data?.find((transaction) => transaction.id === id);
  const query = useCardTransaction(id);
  return (
    <QueryState query={{ ...query, data: listedTransaction ?? query.data }}>
      {(transaction) => <TransactionContent key={id} transaction={transaction} />}
    </QueryState>
  );
}
