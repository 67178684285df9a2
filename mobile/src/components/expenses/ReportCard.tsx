import type { ExpenseReportSummary } from '@parvis/core/api/expenses';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { ApprovalStatusPill } from '../approvals/ApprovalStatusPill';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Flex';
import { ListCard } from '../ListCard';
import { Text } from '../Text';
import { ReceiptThumbnail } from './ReceiptThumbnail';

type Props = { report: ExpenseReportSummary; receiptUrls?: string[] };

export function ReportCard({ report, receiptUrls = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatInstant } = useFormatters();
  const isOwn = useProfile().id === report.userId;
  const lineCount = t('{{count}} expenses', { count: report.lineCount });
  return (
    <ListCard onPress={() => navigation.navigate('ExpenseReport', { id: report.id })}>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="mutedText">
          {report.submittedAt
            ? `${formatInstant(report.submittedAt, 'd MMM yyyy')} · ${lineCount}`
            : lineCount}
        </Text>
        <ApprovalStatusPill request={report} />
      </Row>
      <Row>
        {!isOwn && <Avatar person={report.owner} />}
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {report.title}
          </Text>
          {!isOwn && (
            <Text variant="caption" color="secondaryText">
              {report.owner.name}
            </Text>
          )}
        </Column>
        <Text variant="amount">{formatMoney(report.totalCents, report.currency)}</Text>
      </Row>
      {report.rejectReason !== null && (
        <Text color="dangerText" numberOfLines={3}>
          {t('Reason: {{reason}}', { reason: report.rejectReason })}
        </Text>
      )}
      {receiptUrls.length > 0 && (
        <Row>
          {receiptUrls.map((url) => (
            <ReceiptThumbnail key={url} url={url} />
          ))}
        </Row>
      )}
    </ListCard>
  );
}
