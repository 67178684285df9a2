import type { ExpenseReportSummary, QueuedExpenseReport } from '@parvis/core/api/expenses';
import { countDaysSince, reminderDelayDays } from '@parvis/core/rules/reminders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { labelByApprovalFlag, labelByLineFlag } from '../../config/expenses';
import { useFormatters } from '../../lib/formatters';
import { ApprovalCard } from '../approvals/ApprovalCard';
import { Row } from '../Flex';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { ReceiptThumbnail } from './ReceiptThumbnail';

type Props = { report: ExpenseReportSummary; children?: ReactNode };

export function ReportCard({ report, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  return (
    <ApprovalCard
      request={report}
      title={report.title}
      caption={t('{{count}} expenses', { count: report.lineCount })}
      amount={formatMoney(report.totalCents, report.currency)}
      onPress={() => navigation.navigate('ExpenseReport', { id: report.id })}
    >
      {children}
    </ApprovalCard>
  );
}

export function QueuedReportCard({ report }: { report: QueuedExpenseReport }): ReactNode {
  const { t } = useTranslation();
  const { pendingParty, submittedAt, receiptUrls } = report;
  const dayCount = pendingParty && submittedAt ? countDaysSince(submittedAt, new Date()) : 0;
  const flagLabels = [
    ...report.flags.map((flag) => labelByApprovalFlag[flag]),
    ...report.lineFlags.map((flag) => labelByLineFlag[flag]),
  ];
  return (
    <ReportCard report={report}>
      {flagLabels.length > 0 && (
        <Row gap="xs" wrap>
          {flagLabels.map((label) => (
            <Pill key={label} label={t(label)} tone="warning" />
          ))}
        </Row>
      )}
      {(receiptUrls.length > 0 || dayCount > 0) && (
        <Row align="flex-end" justify="space-between" wrap>
          <Row>
            {receiptUrls.map((url) => (
              <ReceiptThumbnail key={url} url={url} />
            ))}
          </Row>
          {dayCount > 0 && (
            <Text variant="captionStrong" color={dayCount < reminderDelayDays ? 'mutedText' : 'dangerText'}>
              {t('Waiting {{count}} days', { count: dayCount })}
            </Text>
          )}
        </Row>
      )}
    </ReportCard>
  );
}
