import type { Card } from '@parvis/core/api/cards';
import { parseAmount, validateAmount } from '@parvis/core/rules/amounts';
import { validatePositiveAmount } from '@parvis/core/rules/expenses';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { AmountField } from '../../components/fields/AmountField';
import { PersonRow } from '../../components/PersonRow';
import { formatCardNumber } from '../../config/cards';
import { useFormatters } from '../../lib/formatters';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useCardCommands } from '../../services/cards';
import { FormModal } from '../../templates/FormModal';

type Props = { card: Card; onClose: () => void };

export function TopUpModal({ card, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { topUpCard } = useCardCommands();
  const { currency, balanceCents } = card;
  const [topUpId] = useState(createId);
  const form = useForm({ defaultValues: { amount: '' } });
  const amount = useField(form, 'amount', (text) => validateAmount(text, currency, validatePositiveAmount));
  return (
    <FormModal
      title={t('Top up the card')}
      form={form}
      submitLabel={t('Top up')}
      onSubmit={(values) =>
        topUpCard(card.id, { id: topUpId, amountCents: parseAmount(values.amount, currency).cents ?? 0 })
      }
      onClose={onClose}
    >
      <PersonRow person={card.holder} caption={formatCardNumber(card.last4)} />
      {balanceCents !== null && (
        <DetailRow label={t('Balance')} value={formatMoney(balanceCents, currency)} />
      )}
      <AmountField {...amount} label={t('Amount to add')} currency={currency} />
    </FormModal>
  );
}
