import type { Card } from '@parvis/core/api/cards';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { useCardCommands } from '../../services/cards';
import { CardModal } from './CardModal';
import { TopUpModal } from './TopUpModal';

/** HR's actions on a card. The caller renders `modal`. */
export function useCardActions(): { listActions: (card: Card) => Actions; modal: ReactNode } {
  const { t } = useTranslation();
  const { freezeCard, unfreezeCard } = useCardCommands();
  const [cardToEdit, setCardToEdit] = useState<Card | null>(null);
  const [cardToTopUp, setCardToTopUp] = useState<Card | null>(null);

  function listActions(card: Card): Actions {
    const { id, actions } = card;
    return [
      actions.includes('top_up') && { label: t('Top up'), run: () => setCardToTopUp(card) },
      actions.includes('edit') && { label: t('Edit'), variant: 'secondary', run: () => setCardToEdit(card) },
      actions.includes('unfreeze') && {
        label: t('Unfreeze'),
        variant: 'secondary',
        run: () => unfreezeCard(id),
      },
      actions.includes('freeze') && {
        // On a card that its holder froze, this stops the holder from unfreezing it.
        label: card.status === 'frozen' ? t('Keep frozen') : t('Freeze'),
        variant: 'danger',
        confirmation: {
          title: t('Freeze the card of {{name}}?', { name: card.holder.name }),
          message: t('Its payments will be declined until HR unfreezes it.'),
        },
        run: () => freezeCard(id),
      },
    ];
  }

  const modal = (
    <>
      {cardToEdit && <CardModal card={cardToEdit} onClose={() => setCardToEdit(null)} />}
      {cardToTopUp && <TopUpModal card={cardToTopUp} onClose={() => setCardToTopUp(null)} />}
    </>
  );
  return { listActions, modal };
}
