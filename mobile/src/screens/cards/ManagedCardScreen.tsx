import type { ReactNode } from 'react';
import { QueryState } from '../../components/QueryState';
import { useCardActions } from '../../modals/cards/cardActions';
import { useCard, useCardTransactions } from '../../services/cards';
import { CardPage } from './CardPage';

export function ManagedCardScreen({ id }: { id: string }): ReactNode {
  const cardQuery = useCard(id);
  const transactionQuery = useCardTransactions(id);
  const { listActions, modal } = useCardActions();
  return (
    <>
      <QueryState query={cardQuery}>
        {(card) => (
          <CardPage
            card={card}
            transactionQuery={transactionQuery}
            onRefreshCard={cardQuery.refetch}
            actions={listActions(card)}
          />
        )}
      </QueryState>
      {modal}
    </>
  );
}
