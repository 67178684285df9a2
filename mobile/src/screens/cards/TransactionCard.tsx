import type { CardTransaction } from '@parvis/core/api/cards';
import { billedStatuses } from '@parvis/core/rules/cards';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Flex';
import { IconWell } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { appearanceByTransactionStatus, labelByDeclineReason } from '../../config/cards';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useLinkedLineId } from '../../services/expenseLines';

type Props = { transaction: CardTransaction };

function TransactionIcon({ transaction: { kind, status } }: Props): ReactNode {
  if (status === 'declined') return <IconWell icon={Ban} color="dangerText" />;
  if (status === 'reversed') return <IconWell icon={Undo2} color="mutedText" />;
  return kind === 'refund' ? <IconWell icon={Undo2} color="successText" /> : <IconWell icon={Store} />;
}

export function TransactionCard({ transaction }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useProfile();
  const { formatMoney, formatPlainDate } = useFormatters();
  const { id, status, currency, declineReason } = transaction;
  const hasLine = useLinkedLineId(transaction) !== null;
  const needsExpense = transaction.needsExpense && !hasLine;
  const isRefund = transaction.kind === 'refund';
  const { label, tone } = appearanceByTransactionStatus[status];
  const amount = formatMoney(transaction.amountCents, currency);
  return (
    <ListCard
      onPress={() => navigation.navigate('CardTransaction', { id })}
      edgeTone={needsExpense ? 'warning' : undefined}
    >
      <Row wrap>
        <TransactionIcon transaction={transaction} />
        <Column gap="xs" reflow>
          <Text variant="strong" numberOfLines={2}>
            {transaction.merchant}
          </Text>
          <Text variant="caption" color="mutedText">
            {formatPlainDate(transaction.date)}
          </Text>
        </Column>
        <View style={styles.amounts}>
          <Text
            variant="title"
            color={isRefund ? 'successText' : 'text'}
            style={!billedStatuses.includes(status) && styles.unbilledAmount}
          >
            {isRefund ? `+${amount}` : amount}
          </Text>
          {currency !== company.currency && (
            <Text variant="caption" color="mutedText">
              {formatMoney(transaction.billedCents, company.currency)}
            </Text>
          )}
        </View>
      </Row>
      <Row wrap>
        {needsExpense && <Pill label={t('Needs an expense')} tone="warning" />}
        {hasLine && <Pill label={t('Expense created')} tone="success" />}
        {isRefund && <Pill label={t('Refund')} />}
        {status !== 'settled' && <Pill label={t(label)} tone={tone} />}
        {declineReason !== null && (
          <Text variant="caption" color="secondaryText">
            {t(labelByDeclineReason[declineReason])}
          </Text>
        )}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', maxWidth: '50%' },
  unbilledAmount: { textDecorationLine: 'line-through' },
});
