import type { ExpenseReport } from '@parvis/core/api/expenses';
import { getReportPdfName } from '@parvis/core/rules/reportPdf';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalNotices } from '../../components/approvals/ApprovalNotices';
import { ApprovalStatusPill } from '../../components/approvals/ApprovalStatusPill';
import { ApprovalTimeline } from '../../components/approvals/ApprovalTimeline';
import { LineCard } from '../../components/expenses/LineCard';
import { Column } from '../../components/Flex';
import { QueryState } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionCard';
import { useProfile } from '../../context/ProfileContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { useSession } from '../../lib/session';
import { useDecisionActions } from '../../modals/approvals/decisionActions';
import { ReportModal } from '../../modals/expenses/ReportModal';
import { useLocalLines, useUnreportedLines } from '../../services/expenseLines';
import { useReport, useReportCommands } from '../../services/expenses';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { ActionBar } from '../../components/ActionBar';
import { useFileDownloader } from '../../services/files';

function EditReportModal({ report, onClose }: { report: ExpenseReport; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { updateReport } = useReportCommands();
  const lineIds = report.lines.map(({ id }) => id);
  const otherLines = (useUnreportedLines().data ?? []).filter(({ id }) => !lineIds.includes(id));
  return (
    <ReportModal
      title={t('Edit report')}
      initialValues={{ title: report.title, lineIds }}
      lines={[...report.lines, ...otherLines]}
      // An untouched default title is not sent, so it keeps following the dates.
      onSave={(values) =>
        updateReport(report.id, values.title === report.title ? { lineIds: values.lineIds } : values)
      }
      onClose={onClose}
    />
  );
}

type DetailProps = { report: ExpenseReport; fetchedAt: number; onRefresh: () => unknown };

function ReportDetail({ report, fetchedAt, onRefresh }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { formatMoney } = useFormatters();
  const downloadFile = useFileDownloader();
  const commands = useReportCommands();
  const [isEditing, setIsEditing] = useState(false);
  const { id, actions, currency } = report;
  const isOwn = useProfile().id === report.userId;
  const lines = useLocalLines(report.lines, fetchedAt, ({ payload }) => payload.fields.reportId === id);
  const reimbursable = formatMoney(report.reimbursableCents, currency);

  const { decisionActions, rejectModal } = useDecisionActions(report, {
    approve: commands.approveReport,
    reject: commands.rejectReport,
  });
  useHeaderAction(
    actions.includes('edit')
      ? { icon: Pencil, label: t('Edit report'), onPress: () => setIsEditing(true) }
      : null,
  );

  async function submitReport(): Promise<void> {
    for (const line of lines) await outbox.waitUntilSent(line.id);
    await commands.submitReport(id);
  }

  return (
    <ScrollPage
      onRefresh={onRefresh}
      actions={[
        actions.includes('delete') && {
          label: t('Delete'),
          variant: 'danger',
          confirmation: { title: t('Delete this report?'), message: t('Its expenses stay in your drafts.') },
          run: () => commands.deleteReport(id).then(() => navigation.goBack()),
        },
        actions.includes('submit') && { label: t('Submit'), run: submitReport },
        actions.includes('withdraw') && {
          label: t('Withdraw'),
          variant: 'secondary',
          confirmation: { title: t('Withdraw this report?'), message: t('It returns to your drafts.') },
          run: () => commands.withdrawReport(id),
        },
        ...decisionActions,
        actions.includes('pay') && {
          label: report.reimbursableCents > 0 ? t('Mark reimbursed') : t('Mark settled'),
          confirmation: {
            title: t('Close this report?'),
            message: t('Confirm that {{name}} has received {{amount}}. This cannot be undone.', {
              name: report.owner.name,
              amount: reimbursable,
            }),
          },
          run: () => commands.reimburseReport(id),
        },
      ]}
    >
      <DetailHead
        person={isOwn ? undefined : report.owner}
        title={report.title}
        amount={formatMoney(report.totalCents, currency)}
        caption={
          report.reimbursableCents === report.totalCents
            ? undefined
            : t('{{amount}} to reimburse', { amount: reimbursable })
        }
        status={<ApprovalStatusPill request={report} />}
      />
      <ApprovalNotices request={report} />
      <SectionTitle
        title={t('{{count}} expenses', { count: lines.length })}
        link={
          actions.includes('edit')
            ? {
                label: t('Add an expense'),
                onPress: () => navigation.navigate('NewExpense', { reportId: id }),
              }
            : undefined
        }
      />
      <Column gap="sm">
        {lines.map((line) => (
          <LineCard key={line.id} line={line} />
        ))}
      </Column>
      <ApprovalTimeline request={report} />
      <ActionBar
        actions={[
          {
            label: t('Download as PDF'),
            icon: FileDown,
            variant: 'secondary',
            run: () => downloadFile(`/expense-reports/${id}/pdf`, getReportPdfName(report)),
          },
        ]}
      />
      {isEditing && <EditReportModal report={report} onClose={() => setIsEditing(false)} />}
      {rejectModal}
    </ScrollPage>
  );
}

type Props = { id: string };

export function ReportScreen({ id }: Props): ReactNode {
  const query = useReport(id);
  return (
    <QueryState query={query}>
      {(report) => <ReportDetail report={report} fetchedAt={query.dataUpdatedAt} onRefresh={query.refetch} />}
    </QueryState>
  );
}
