import type { BatchApprovalResult, QueuedExpenseReport } from '@parvis/core/api/expenses';
import type { QueueName } from '@parvis/core/rules/approvals';
import { isFlaggedReport } from '@parvis/core/rules/expenses';
import { limits } from '@parvis/core/rules/limits';
import { sumCents } from '@parvis/core/rules/money';
import { countDaysSince, reminderDelayDays } from '@parvis/core/rules/reminders';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emptyMessageByQueue, QueueTabs } from '../../components/approvals/QueueTabs';
import { QueuedReportCard } from '../../components/expenses/ReportCard';
import { IconRow } from '../../components/IconRow';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../lib/formatters';
import { useLongestWaitingReport, useReportCommands, useReportQueue } from '../../services/expenses';
import { ListPage } from '../../templates/ListPage';

/** Tells HR of the report that has waited longest for a manager, once it is overdue. */
function LongestWaitCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const report = useLongestWaitingReport();
  const dayCount = report?.submittedAt ? countDaysSince(report.submittedAt, new Date()) : 0;
  if (!report || dayCount < reminderDelayDays) return null;
  return (
    <ListCard edgeTone="warning">
      <IconRow
        icon={Hourglass}
        color="warningText"
        title={t('A report has waited {{dayCount}} days for {{name}}', {
          dayCount,
          name: report.managerName,
        })}
        caption={t('You can take the manager’s step.')}
        onPress={onPress}
      />
    </ListCard>
  );
}

function describeSkippedReports({ skipped }: BatchApprovalResult, reports: QueuedExpenseReport[]): string[] {
  return reports.flatMap(({ id, owner, title }) =>
    skipped.filter((item) => item.id === id).map(({ message }) => `${owner.name} · ${title}\n${message}`),
  );
}

type Props = { queue?: QueueName };

export function ReportQueueScreen({ queue = 'to_review' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company, role } = useProfile();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const { approveReports } = useReportCommands();
  const query = useReportQueue(queue);
  const [skipMessages, setSkipMessages] = useState<string[]>([]);

  const decidableReports =
    queue === 'history' ? [] : (query.data ?? []).filter(({ actions }) => actions.includes('approve'));
  const unflaggedReports = decidableReports
    .filter((report) => !isFlaggedReport(report))
    .slice(0, limits.pageSize);
  const count = unflaggedReports.length;
  const total = formatMoney(sumCents(unflaggedReports.map(({ totalCents }) => totalCents)), company.currency);

  function openQueue(name: QueueName): void {
    setSkipMessages([]);
    navigation.navigate('Main', { screen: 'Approvals', params: { queue: name } });
  }

  function startReview(): void {
    setSkipMessages([]);
    navigation.navigate('ReportReview', { queue });
  }

  async function approveUnflaggedReports(): Promise<void> {
    const result = await approveReports(unflaggedReports);
    setSkipMessages(describeSkippedReports(result, unflaggedReports));
    if (result.approvedIds.length > 0)
      showToast(t('{{count}} reports approved', { count: result.approvedIds.length }));
  }

  const header = (
    <>
      <QueueTabs value={queue} onChange={openQueue} />
      {skipMessages.length > 0 && (
        <Notice
          tone="warning"
          title={t('{{count}} reports were not approved', { count: skipMessages.length })}
          message={skipMessages.join('\n\n')}
        />
      )}
      {role === 'hr' && queue === 'to_review' && (
        <LongestWaitCard onPress={() => openQueue('with_managers')} />
      )}
    </>
  );
  return (
    <ListPage
      query={query}
      items={query.data}
      header={header}
      renderItem={(report) => <QueuedReportCard report={report} />}
      empty={{ icon: ClipboardCheck, title: t('No reports here'), message: t(emptyMessageByQueue[queue]) }}
      actions={[
        decidableReports.length > 0 && { label: t('Review each'), variant: 'secondary', run: startReview },
        queue === 'to_review' &&
          count > 0 && {
            label: t('Approve {{count}} unflagged', { count }),
            confirmation: {
              title: t('Approve {{count}} reports for {{total}}?', { count, total }),
              message: t('Each is recorded as your own decision. Flagged reports stay in the queue.'),
            },
            run: approveUnflaggedReports,
          },
      ]}
    />
  );
}
