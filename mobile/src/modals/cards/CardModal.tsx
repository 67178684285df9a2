import type { Card } from '@parvis/core/api/cards';
import type { Person } from '@parvis/core/api/people';
import { parseAmount, validateOptionalAmount } from '@parvis/core/rules/amounts';
import { validateLast4 } from '@parvis/core/rules/cards';
import { validatePhone } from '@parvis/core/rules/people';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { PersonField } from '../../components/fields/PersonField';
import { TextField } from '../../components/fields/TextField';
import { PersonRow } from '../../components/PersonRow';
import { useProfile } from '../../context/ProfileContext';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useCardCommands } from '../../services/cards';
import { FormModal } from '../../templates/FormModal';

type CardValues = { user: Person | null; last4: string; supportPhone: string; balance: string };

/** Adds a card, or edits `card`. */
type Props = { card?: Card; onClose: () => void };

export function CardModal({ card, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { company, providers } = useProfile();
  const { createCard, updateCard } = useCardCommands();
  const [newCardId] = useState(createId);
  const form = useForm<CardValues>({
    defaultValues: {
      user: card?.holder ?? null,
      last4: card?.last4 ?? '',
      supportPhone: card?.supportPhone ?? '',
      balance: '',
    },
  });
  const user = useField(form, 'user', (person) => (person ? null : { code: 'value_required' }));
  const last4 = useField(form, 'last4', (text) => validateLast4(text.trim()));
  const supportPhone = useField(form, 'supportPhone', (text) =>
    text.trim() === '' ? null : validatePhone(text.trim()),
  );
  const balance = useField(form, 'balance', (text) => validateOptionalAmount(text, company.currency));

  async function handleSubmit(values: CardValues): Promise<void> {
    const fields = { last4: values.last4.trim(), supportPhone: values.supportPhone.trim() || null };
    const balanceCents = parseAmount(values.balance, company.currency).cents ?? undefined;
    if (card) await updateCard(card.id, fields);
    else if (values.user)
      await createCard({ ...fields, id: newCardId, userId: values.user.id, balanceCents });
  }

  return (
    <FormModal
      title={card ? t('Edit the card') : t('Add a card')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {card ? <PersonRow person={card.holder} /> : <PersonField {...user} label={t('Cardholder')} />}
      <TextField
        {...last4}
        label={t('Last four digits')}
        hint={t('The full number is never stored.')}
        inputMode="numeric"
        autoComplete="off"
      />
      {providers.cardIssuer ? (
        !card && (
          <AmountField {...balance} label={t('Starting balance (optional)')} currency={company.currency} />
        )
      ) : (
        <TextField
          {...supportPhone}
          label={t('Bank’s phone number (optional)')}
          hint={t('The holder calls it if the card is lost.')}
          inputMode="tel"
          autoComplete="off"
        />
      )}
    </FormModal>
  );
}
