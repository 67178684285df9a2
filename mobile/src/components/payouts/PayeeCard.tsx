import type { Payee, PayoutItem } from '@parvis/core/api/payouts';
import { isInstalment, type PayoutMethod } from '@parvis/core/rules/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../../i18n';
import { useFormatters } from '../../lib/formatters';
import { setMembership } from '../Checkbox';
import { ListCard } from '../ListCard';
import { PersonRow } from '../PersonRow';
import { MoneyItemRow } from './MoneyItemRow';
import { FlagPills } from './PayeeFlags';

const labelByMethod: Record<PayoutMethod, TranslationKey> = {
  transfer: 'By bank transfer',
  payroll: 'Added to pay',
  deduction: 'Deducted from pay',
  none: 'Paid by card, nothing to repay',
  manual: 'To settle by hand',
};

type Props = {
  payee: Payee;
  currency: string;
  /** Gives each item a checkbox, for a run that is not created yet. */
  exclusion?: { value: string[]; onChange: (excludedIds: string[]) => void };
};

export function PayeeCard({ payee, currency, exclusion }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const { maskedIban, holderName } = payee;
  const account = holderName === payee.name ? [maskedIban] : [maskedIban, holderName];

  function renderItem(item: PayoutItem): ReactNode {
    const { id, kind, method, dueMonth, amountCents } = item;
    const methodLabel = t(labelByMethod[method]);
    return (
      <MoneyItemRow
        key={id}
        item={item}
        amount={formatMoney(isInstalment(kind) ? -amountCents : amountCents, currency)}
        caption={dueMonth ? `${methodLabel} · ${formatMonth(dueMonth)}` : methodLabel}
        warning={item.matchesCardCharge ? t('Matches a card payment') : undefined}
        selection={
          exclusion && {
            value: method !== 'manual' && !exclusion.value.includes(id),
            disabled: method === 'manual' || method === 'deduction',
            onChange: (isIncluded) => exclusion.onChange(setMembership(exclusion.value, id, !isIncluded)),
          }
        }
      />
    );
  }

  return (
    <ListCard>
      <PersonRow person={payee} caption={maskedIban ? account.join(' · ') : undefined} />
      <FlagPills flags={payee.flags} />
      {payee.items.map(renderItem)}
    </ListCard>
  );
}
