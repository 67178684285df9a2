import type { PayoutRun } from '@parvis/core/api/payouts';
import { formatMessage } from '@parvis/core/messages/format';
import { payoutFileNames } from '@parvis/core/messages/payoutFiles';
import { hasPayrollAmounts } from '@parvis/core/rules/payouts';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/formatters';
import { useFileDownloader } from '../../services/files';
import { type Action, ActionBar } from '../ActionBar';
import type { Confirmation } from '../ConfirmDialog';
import { Column } from '../Flex';
import type { IconType } from '../Icon';
import { IconRow } from '../IconRow';
import { SectionCard } from '../SectionCard';

type FileRowProps = {
  icon: IconType;
  title: string;
  purpose: string;
  downloadedAt?: string | null;
  actions: Action[];
};

function FileRow({ icon, title, purpose, downloadedAt, actions }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const caption = downloadedAt
    ? t('Downloaded on {{date}}', { date: formatDateTime(downloadedAt) })
    : purpose;
  return (
    <Column role="group" aria-label={title} gap="sm">
      <IconRow icon={icon} color={downloadedAt ? 'successText' : undefined} title={title} caption={caption} />
      <ActionBar compact actions={actions} />
    </Column>
  );
}

type Props = { run: PayoutRun };

export function RunFilesCard({ run }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const downloadFile = useFileDownloader();

  function createDownloadAction(kind: keyof typeof payoutFileNames, format: string, label: string): Action {
    const name = formatMessage(payoutFileNames[kind], language, { number: String(run.number) });
    const query = kind === 'sepa' ? '' : `?format=${format}`;
    return {
      label,
      icon: Download,
      variant: 'secondary',
      run: () => downloadFile(`/payout-runs/${run.id}/${kind}${query}`, `${name}.${format}`),
    };
  }

  function createSheetActions(kind: 'payroll' | 'journal'): Action[] {
    return [createDownloadAction(kind, 'xlsx', 'XLSX'), createDownloadAction(kind, 'csv', 'CSV')];
  }

  function getBankFileConfirmation(): Confirmation | undefined {
    if (!run.bankFileDownloadedAt) return undefined;
    return {
      title: t('Download the bank file again?'),
      message: t('If the bank executes it twice, everyone is paid twice.'),
    };
  }

  return (
    <SectionCard title={t('Files')}>
      {run.transferCents > 0 && (
        <FileRow
          icon={Landmark}
          title={t('Bank file')}
          purpose={t('SEPA transfers, to upload to your bank')}
          downloadedAt={run.bankFileDownloadedAt}
          actions={[
            {
              ...createDownloadAction('sepa', 'xml', t('Download')),
              confirmation: getBankFileConfirmation(),
            },
          ]}
        />
      )}
      {hasPayrollAmounts(run) && (
        <FileRow
          icon={FileSpreadsheet}
          title={t('Payroll sheet')}
          purpose={t('What to add to or deduct from each pay')}
          downloadedAt={run.payrollSheetDownloadedAt}
          actions={createSheetActions('payroll')}
        />
      )}
      <FileRow
        icon={BookOpenText}
        title={t('Accounting journal')}
        purpose={t('Expenses, card refunds and payments')}
        actions={createSheetActions('journal')}
      />
    </SectionCard>
  );
}
