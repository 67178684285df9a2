import type { CardMatch, CardTransaction } from '@parvis/core/api/cards';
import type { ExpenseLine } from '@parvis/core/api/expenses';
import { findExactCharge, type Purchase } from '@parvis/core/rules/expenses';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, ActionBar } from '../../components/ActionBar';
import { Column } from '../../components/Flex';
import { IconRow } from '../../components/IconRow';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../lib/formatters';
import { useOwnTransactions } from '../../services/cards';
import { useLineCommands } from '../../services/expenseLines';

type Props = { title: string; match: CardMatch; lineId: string; cardTransactionId: string };

function LinkOffer({ title, match, lineId, cardTransactionId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate } = useFormatters();
  const { linkLine } = useLineCommands();
  const showToast = useToast();

  async function handleLink(): Promise<void> {
    await linkLine(lineId, cardTransactionId);
    showToast(t('Expense linked to the card payment'));
  }

  return (
    <SectionCard title={title}>
      <IconRow
        icon={Link}
        title={match.merchant}
        caption={`${formatPlainDate(match.date)} · ${formatMoney(match.amountCents, match.currency)}`}
      />
      <Text color="secondaryText">
        {t('If it is the same purchase, link them. It then counts as paid by company card.')}
      </Text>
      <ActionBar actions={[{ label: t('Link them'), variant: 'secondary', run: handleLink }]} />
    </SectionCard>
  );
}

type InlineProps = Pick<Action, 'worksOffline'> & { charge: CardMatch; onLink: () => unknown };

/** The short form of the offer, for use inside a card. */
export function InlineChargeOffer({ charge, onLink, worksOffline }: InlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate } = useFormatters();
  return (
    <Column gap="sm">
      <IconRow
        icon={CreditCard}
        title={t('A card payment matches')}
        caption={`${charge.merchant} · ${formatPlainDate(charge.date)} · ${formatMoney(charge.amountCents, charge.currency)}`}
      />
      <ActionBar
        compact
        actions={[{ label: t('Link them'), variant: 'secondary', worksOffline, run: onLink }]}
      />
    </Column>
  );
}

/** Matches a line that the server does not have yet against the transactions on the device. */
export function NewLineChargeOffer({
  line,
  onLink,
}: {
  line: Purchase;
  onLink: (charge: CardTransaction) => void;
}): ReactNode {
  const freeCharges = useOwnTransactions().data?.filter(({ needsExpense }) => needsExpense) ?? [];
  const charge = findExactCharge(line, freeCharges);
  return charge && <InlineChargeOffer worksOffline charge={charge} onLink={() => onLink(charge)} />;
}

export function MatchingChargeOffer({ line: { id, matchingCharge } }: { line: ExpenseLine }): ReactNode {
  const { t } = useTranslation();
  return (
    matchingCharge && (
      <LinkOffer
        title={t('A card payment matches')}
        match={matchingCharge}
        lineId={id}
        cardTransactionId={matchingCharge.id}
      />
    )
  );
}

export function MatchingLineOffer({
  transaction: { id, matchingLine },
}: {
  transaction: CardTransaction;
}): ReactNode {
  const { t } = useTranslation();
  return (
    matchingLine && (
      <LinkOffer
        title={t('One of your expenses matches')}
        match={matchingLine}
        lineId={matchingLine.id}
        cardTransactionId={id}
      />
    )
  );
}
