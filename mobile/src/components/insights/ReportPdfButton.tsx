import type { ExpenseReportSummary } from '@parvis/core/api/expenses';
import { getReportPdfName } from '@parvis/core/rules/reportPdf';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskRunner } from '../../lib/taskRunner';
import { useFileDownloader } from '../../services/files';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function ReportPdfButton({ report }: { report: ExpenseReportSummary }): ReactNode {
  const { t } = useTranslation();
  const downloadFile = useFileDownloader();
  const { runTask, runningTaskName, error } = useTaskRunner();

  function handlePress(): void {
    runTask('download', () => downloadFile(`/expense-reports/${report.id}/pdf`, getReportPdfName(report)));
  }

  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        variant="secondary"
        icon={FileDown}
        label={t('Download as PDF')}
        busy={runningTaskName !== null}
        onPress={handlePress}
      />
    </>
  );
}
