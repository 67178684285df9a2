import type { MoneySection, MyMoney, OwnPayout } from '@parvis/core/api/myMoney';
import { hasPayrollAmounts } from '@parvis/core/rules/payouts';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Column, Row } from '../../components/Flex';
import { type IconType, IconWell } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { MoneyItemRow } from '../../components/payouts/MoneyItemRow';
import { PayoutTotalRows } from '../../components/payouts/PayoutTotalRows';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { SectionCard, SectionTitle } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useMyMoney, useOwnPayouts } from '../../services/payouts';
import { ListPage } from '../../templates/ListPage';
import type { ColorName } from '../../theme';
import { BankDetailsCard } from './BankDetailsCard';

type AmountCardProps = {
  icon: IconType;
  color: ColorName;
  title: string;
  section: MoneySection;
  currency: string;
  children?: ReactNode;
};

function AmountCard({ icon, color, title, section, currency, children }: AmountCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <SectionCard>
      <Row role="group" aria-label={title} gap="md">
        <IconWell icon={icon} color={color} />
        <Column gap="none" grow>
          <Text role="heading" aria-level={2} variant="label" color="mutedText">
            {title}
          </Text>
          <Text variant="greeting">{formatMoney(section.totalCents, currency)}</Text>
        </Column>
      </Row>
      {section.items.length > 0 && (
        <Column gap="none">
          {section.items.map((item) => (
            <MoneyItemRow key={item.id} item={item} amount={formatMoney(item.amountCents, currency)} />
          ))}
        </Column>
      )}
      {children}
    </SectionCard>
  );
}

function OwnPayoutCard({ payout, currency }: { payout: OwnPayout; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPlainDate, formatMonth } = useFormatters();
  const { status, executionDate, transferCents, maskedIban, payMonth } = payout;
  return (
    <ListCard>
      <Row justify="space-between" wrap>
        <Text variant="strong">{formatPlainDate(executionDate)}</Text>
        {status === 'open' ? (
          <Pill tone="primary" label={t('In preparation')} />
        ) : (
          <Pill tone="success" label={t('Confirmed')} />
        )}
      </Row>
      <PayoutTotalRows totals={payout} currency={currency} />
      {transferCents > 0 && maskedIban !== null && <DetailRow label={t('Paid to')} value={maskedIban} />}
      {hasPayrollAmounts(payout) && payMonth !== null && (
        <DetailRow label={t('Pay month')} value={formatMonth(payMonth)} />
      )}
    </ListCard>
  );
}

function MoneyOverview({ money, onRefresh }: { money: MyMoney; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const payoutsQuery = useOwnPayouts();
  const { currency, nextDeduction, outstandingCents } = money;
  return (
    <ListPage
      query={payoutsQuery}
      items={payoutsQuery.data}
      onRefresh={() => Promise.all([onRefresh(), payoutsQuery.refetch()])}
      header={
        <>
          <AmountCard
            icon={Wallet}
            color="success"
            title={t('Owed to you')}
            section={money.owed}
            currency={currency}
          />
          <AmountCard
            icon={Hourglass}
            color="violet"
            title={t('Under review')}
            section={money.underReview}
            currency={currency}
          />
          <AmountCard
            icon={CalendarMinus}
            color="warning"
            title={t('Deducted from your next pay')}
            section={nextDeduction}
            currency={currency}
          >
            {outstandingCents > 0 && (
              <Column gap="sm">
                <DetailRow label={t('Pay month')} value={formatMonth(nextDeduction.payMonth)} />
                <DetailRow label={t('Total left to repay')} value={formatMoney(outstandingCents, currency)} />
              </Column>
            )}
          </AmountCard>
          <BankDetailsCard money={money} />
          {Boolean(payoutsQuery.data?.length) && <SectionTitle title={t('Payments')} />}
        </>
      }
      renderItem={(payout) => <OwnPayoutCard payout={payout} currency={currency} />}
      empty={null}
    />
  );
}

export function MyMoneyScreen(): ReactNode {
  const query = useMyMoney();
  return (
    <QueryState query={query}>
      {(money) => <MoneyOverview money={money} onRefresh={query.refetch} />}
    </QueryState>
  );
}
