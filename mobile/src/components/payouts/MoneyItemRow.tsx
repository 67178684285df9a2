import type { MoneyItem } from '@parvis/core/api/myMoney';
import type { PayoutItemKind } from '@parvis/core/rules/payouts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TranslationKey } from '../../i18n';
import { Checkbox } from '../Checkbox';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const labelByKind: Record<PayoutItemKind, TranslationKey> = {
  expense_report: 'Expense report',
  advance: 'Salary advance',
  loan: 'Loan',
  advance_instalment: 'Advance repayment',
  loan_instalment: 'Loan instalment',
};

type Props = {
  item: MoneyItem;
  amount: string;
  caption?: string;
  warning?: string;
  selection?: { value: boolean; onChange: (value: boolean) => void; disabled: boolean };
};

/** Opens the item's report, loan or advance. */
export function MoneyItemRow({ item, amount, caption, warning, selection }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = item.title ?? t(labelByKind[item.kind]);
  const color = selection?.value === false ? 'mutedText' : 'text';
  return (
    <Row gap="none">
      {selection && <Checkbox {...selection} label={t('Include {{title}}', { title })} />}
      <Touchable
        style={styles.target}
        onPress={() =>
          navigation.navigate(item.kind === 'expense_report' ? 'ExpenseReport' : 'Advance', {
            id: item.requestId,
          })
        }
      >
        <Row gap="md" wrap>
          <Column gap="none" reflow>
            <Text variant="label" color={color} numberOfLines={2}>
              {title}
            </Text>
            {caption !== undefined && (
              <Text variant="caption" color="mutedText">
                {caption}
              </Text>
            )}
            {warning !== undefined && (
              <Text variant="caption" color="warningText">
                {warning}
              </Text>
            )}
          </Column>
          <Text variant="strong" color={color}>
            {amount}
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({ target: { flex: 1, justifyContent: 'center' } });
