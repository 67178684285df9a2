import type { AdvanceRequest, Instalment } from '@parvis/core/api/advances';
import { getDeferredMonth } from '@parvis/core/rules/advances';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompanyToday } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useAdvanceCommands } from '../../services/advances';
import { sizes } from '../../theme';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { RowMenu } from '../RowMenu';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';
import { RepaymentProgress } from './RepaymentProgress';

type InstalmentProps = { request: AdvanceRequest; instalment: Instalment };

function InstalmentMenu({
  request,
  instalment: { id, dueMonth, amountCents, actions },
}: InstalmentProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const { repayInstalment, deferInstalment } = useAdvanceCommands();
  const deferredMonth = getDeferredMonth(request.instalments.at(-1)?.dueMonth ?? dueMonth, useCompanyToday());
  const amount = formatMoney(amountCents, request.currency);
  return (
    <RowMenu
      title={formatMonth(dueMonth)}
      actions={[
        actions.includes('repay') && {
          label: t('Mark repaid'),
          icon: CircleCheck,
          confirmation: {
            title: t('Mark this instalment repaid?'),
            message: t('Confirm that {{name}} has repaid {{amount}}. This cannot be undone.', {
              name: request.owner.name,
              amount,
            }),
          },
          run: () => repayInstalment(id),
        },
        actions.includes('defer') && {
          label: t('Defer'),
          icon: CalendarClock,
          confirmation: {
            title: t('Defer this instalment?'),
            message: t('It moves to {{month}}. The amount owed stays the same.', {
              month: formatMonth(deferredMonth),
            }),
          },
          run: () => deferInstalment(id, dueMonth),
        },
      ]}
    />
  );
}

function InstalmentRow({ request, instalment }: InstalmentProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatMonth } = useFormatters();
  const { dueMonth, originalDueMonth, recoveredAt } = instalment;
  const hasMenuColumn = request.instalments.some(({ actions }) => actions.length > 0);
  return (
    <Row role="listitem" style={styles.row}>
      <Icon icon={recoveredAt ? CircleCheck : Circle} color={recoveredAt ? 'successText' : 'mutedText'} />
      <Column gap="none" grow>
        <Text variant="label" style={styles.month}>
          {formatMonth(dueMonth)}
        </Text>
        {dueMonth !== originalDueMonth && (
          <Text variant="caption" color="warningText">
            {t('Deferred from {{month}}', { month: formatMonth(originalDueMonth) })}
          </Text>
        )}
        {instalment.payoutRunId !== null && (
          <Text variant="caption" color="primaryText">
            {t('Being deducted from pay')}
          </Text>
        )}
        {recoveredAt !== null && (
          <Text variant="caption" color="mutedText">
            {t('Repaid on {{date}}', { date: formatDate(recoveredAt) })}
          </Text>
        )}
      </Column>
      <Text variant="strong" color={recoveredAt ? 'mutedText' : 'text'}>
        {formatMoney(instalment.amountCents, request.currency)}
      </Text>
      {hasMenuColumn && (
        <View style={styles.menuColumn}>
          <InstalmentMenu request={request} instalment={instalment} />
        </View>
      )}
    </Row>
  );
}

type Props = { request: AdvanceRequest };

export function ScheduleCard({ request }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('Repayment schedule')}>
      <RepaymentProgress request={request} />
      <Column role="list" gap="xs">
        {request.instalments.map((instalment) => (
          <InstalmentRow key={instalment.id} request={request} instalment={instalment} />
        ))}
      </Column>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  month: { textTransform: 'capitalize' },
  menuColumn: { width: sizes.touchTarget },
});
