import type { PayoutRunSummary } from '@parvis/core/api/payouts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/formatters';
import { Row } from '../Flex';
import { ListCard } from '../ListCard';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { PayoutTotalRows } from './PayoutTotalRows';
import { useUnsentFileWarning } from './unsentFiles';

type Props = { run: PayoutRunSummary };

export function RunStatusPill({ run }: Props): ReactNode {
  const { t } = useTranslation();
  switch (run.status) {
    case 'open':
      return <Pill tone="warning" label={t('To confirm')} />;
    case 'confirmed':
      return <Pill tone="success" label={t('Confirmed')} />;
    case 'cancelled':
      return <Pill label={t('Cancelled')} />;
  }
}

export function RunCard({ run }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPlainDate, formatMonth } = useFormatters();
  const warning = useUnsentFileWarning(run);
  const name = t('Run {{number}}', { number: run.number });
  return (
    <ListCard onPress={() => navigation.navigate('PayoutRun', { id: run.id })}>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="mutedText">
          {formatPlainDate(run.executionDate)} · {t('{{count}} people', { count: run.payeeCount })}
        </Text>
        <RunStatusPill run={run} />
      </Row>
      <Text variant="title">{run.payMonth ? `${name} · ${formatMonth(run.payMonth)}` : name}</Text>
      <PayoutTotalRows totals={run} currency={run.currency} />
      {warning !== null && (
        <Text variant="caption" color="warningText">
          {warning}
        </Text>
      )}
    </ListCard>
  );
}
