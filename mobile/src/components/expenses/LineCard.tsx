import { validateLineSubmission } from '@parvis/core/rules/expenses';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { appearanceByCategory, labelByLineFlag } from '../../config/expenses';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { getUnsentReceipt, hasReceipt, type LocalLine } from '../../services/expenseLines';
import { FailedEntryActions } from '../FailedEntryActions';
import { Column, Row } from '../Flex';
import { IconWell } from '../Icon';
import { ListCard } from '../ListCard';
import { LocalStatePill } from '../LocalStatePill';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { ReceiptThumbnail, thumbnailSize } from './ReceiptThumbnail';

export function LinePills({ line }: { line: LocalLine }): ReactNode {
  const { t } = useTranslation();
  const isUnchecked = line.editable && line.readFields.length > 0;
  if (!line.entry && !isUnchecked && line.paidWith === 'own' && line.flags.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {line.entry && <LocalStatePill state={line.entry.state} />}
      {isUnchecked && <Pill label={t('From the receipt')} />}
      {line.paidWith === 'card' && <Pill label={t('Company card')} tone="primary" />}
      {line.paidWith === 'card' && line.matchingCharge && (
        <Pill label={t('Card payment to link')} tone="warning" />
      )}
      {line.flags.map((flag) => (
        <Pill key={flag} label={t(labelByLineFlag[flag])} tone="warning" />
      ))}
    </Row>
  );
}

export function LineSummary({ line }: { line: LocalLine }): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatMoney, formatNumber, formatPlainDate } = useFormatters();
  const category = appearanceByCategory[line.category];
  return (
    <>
      <Row>
        {hasReceipt(line) ? (
          <ReceiptThumbnail url={line.receiptUrl} file={getUnsentReceipt(line)} />
        ) : (
          <IconWell icon={line.trip ? Car : category.icon} size={thumbnailSize} />
        )}
        <Column gap="xs" grow>
          <Row align="flex-start" wrap>
            <Text variant="strong" numberOfLines={2} reflow>
              {line.merchant}
            </Text>
            <Text variant="title">{formatMoney(line.amountCents, line.currency)}</Text>
          </Row>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="caption" color="mutedText">
              {formatPlainDate(line.date)} ·{' '}
              {line.trip ? `${formatNumber(Number(line.trip.distanceKm))} km` : t(category.label)}
            </Text>
            {line.currency !== company.currency && line.convertedCents !== null && (
              <Text variant="caption" color="mutedText">
                {formatMoney(line.convertedCents, company.currency)}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      <LinePills line={line} />
    </>
  );
}

type Props = { line: LocalLine; leading?: ReactNode; footer?: ReactNode };

export function LineCard({ line, leading, footer }: Props): ReactNode {
  const navigation = useNavigation();
  const { company } = useProfile();
  const { formatViolation } = useFormatters();
  const violation = line.editable
    ? validateLineSubmission({ ...line, hasReceipt: hasReceipt(line) }, company)
    : null;

  function openLine(): void {
    navigation.navigate('ExpenseLine', { id: line.id, ...(line.reportId && { reportId: line.reportId }) });
  }

  return (
    <ListCard
      onPress={openLine}
      leading={leading}
      footer={
        line.entry?.state === 'failed' ? <FailedEntryActions entry={line.entry} onEdit={openLine} /> : footer
      }
      edgeTone={violation ? 'danger' : undefined}
    >
      <LineSummary line={line} />
      {violation && (
        <Text variant="captionStrong" color="dangerText">
          {formatViolation(violation)}
        </Text>
      )}
    </ListCard>
  );
}
