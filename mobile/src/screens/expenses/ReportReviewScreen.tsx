import type { ExpenseReport } from '@parvis/core/api/expenses';
import type { QueueName } from '@parvis/core/rules/approvals';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '../../charts/ProgressTrack';
import { ApprovalNotices } from '../../components/approvals/ApprovalNotices';
import { ApprovalStatusPill } from '../../components/approvals/ApprovalStatusPill';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { LineSummary } from '../../components/expenses/LineCard';
import { Column, Row } from '../../components/Flex';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { getVisibleData, QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useDecisionActions } from '../../modals/approvals/decisionActions';
import { useReport, useReportCommands, useReportQueue } from '../../services/expenses';
import { ScrollPage } from '../../templates/ScrollPage';
import { getReceiptValue } from './form/lineValues';
import { ReceiptLayout } from './form/ReceiptLayout';

type StepProps = { queue: QueueName; progress: ReactNode; onNext: () => void };

function ReportStep({ report, queue, progress, onNext }: StepProps & { report: ExpenseReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { approveReport, rejectReport } = useReportCommands();
  const [selectedLineId, setSelectedLineId] = useState<string | null>(null);
  const { decisionActions, rejectModal } = useDecisionActions(report, {
    approve: (id, version) => approveReport(id, version).then(onNext),
    reject: (id, version, reason) => rejectReport(id, version, reason).then(onNext),
  });
  const flaggedFirstLines = [...report.lines].sort(
    (first, second) => second.flags.length - first.flags.length,
  );
  const selectedLine =
    flaggedFirstLines.find(({ id }) => id === selectedLineId) ??
    flaggedFirstLines.find(({ receiptUrl }) => receiptUrl);

  return (
    <ReceiptLayout receipt={selectedLine ? getReceiptValue(selectedLine) : null}>
      <ScrollPage
        actions={[
          { label: t('Skip'), variant: 'secondary', worksOffline: true, run: onNext },
          ...decisionActions.map((action) => action && { ...action, icon: undefined }),
        ]}
      >
        {progress}
        <Row wrap>
          <Avatar person={report.owner} />
          <Column gap="none" reflow>
            <Text role="heading" aria-level={2} variant="strong">
              {report.title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {report.owner.name} · {t('{{count}} expenses', { count: report.lineCount })}
            </Text>
          </Column>
          <Text variant="amount">{formatMoney(report.totalCents, report.currency)}</Text>
        </Row>
        {report.status !== 'submitted' && (
          <Row>
            <ApprovalStatusPill request={report} />
          </Row>
        )}
        {queue === 'with_managers' && report.pendingParty === 'manager' && (
          <Notice
            message={t('You are deciding for {{name}}. The timeline will say so.', {
              name: report.managerName,
            })}
          />
        )}
        <ApprovalNotices request={report} />
        <Column gap="sm">
          {flaggedFirstLines.map((line) => (
            <ListCard
              key={line.id}
              edgeTone={line === selectedLine ? 'primary' : undefined}
              onPress={line.receiptUrl ? () => setSelectedLineId(line.id) : undefined}
            >
              <LineSummary line={line} />
              {line.note !== '' && <Text color="secondaryText">{line.note}</Text>}
            </ListCard>
          ))}
        </Column>
        {rejectModal}
      </ScrollPage>
    </ReceiptLayout>
  );
}

function ReviewStep({ id, ...stepProps }: StepProps & { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useReport(id);
  const report = getVisibleData(query);
  if (report) return <ReportStep {...stepProps} report={report} />;
  return (
    <ScrollPage
      actions={[
        query.isError && {
          label: t('Skip'),
          variant: 'secondary',
          worksOffline: true,
          run: stepProps.onNext,
        },
      ]}
    >
      {stepProps.progress}
      <QueryState query={query}>{() => null}</QueryState>
    </ScrollPage>
  );
}

function ReviewSequence({ queue, initialIds }: { queue: QueueName; initialIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  // The sequence is fixed, so a change to the queue never swaps the report under the reviewer's finger.
  const [reportIds] = useState(initialIds);
  const [index, setIndex] = useState(0);
  const id = reportIds[index];
  if (id === undefined)
    return (
      <EmptyState
        icon={ClipboardCheck}
        title={t('Review finished')}
        action={{
          label: t('Back to the queue'),
          onPress: () => navigation.popTo('Main', { screen: 'Approvals', params: { queue } }),
        }}
      />
    );

  const position = t('Report {{position}} of {{total}}', { position: index + 1, total: reportIds.length });
  const progress = (
    <Row gap="md">
      <Text aria-live="polite" variant="captionStrong" color="secondaryText">
        {position}
      </Text>
      <Column grow>
        <ProgressTrack label={position} fraction={(index + 1) / reportIds.length} />
      </Column>
    </Row>
  );
  return <ReviewStep key={id} id={id} queue={queue} progress={progress} onNext={() => setIndex(index + 1)} />;
}

export function ReportReviewScreen({ queue = 'to_review' }: { queue?: QueueName }): ReactNode {
  return (
    <QueryState query={useReportQueue(queue)}>
      {(reports) => <ReviewSequence queue={queue} initialIds={reports.map(({ id }) => id)} />}
    </QueryState>
  );
}
