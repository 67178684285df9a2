import { validateLineSubmission } from '@parvis/core/rules/expenses';
import { sumCents } from '@parvis/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, setMembership } from '../../components/Checkbox';
import { LineCard } from '../../components/expenses/LineCard';
import { ReportCard } from '../../components/expenses/ReportCard';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Column } from '../../components/Flex';
import { NextPageState } from '../../components/NextPageState';
import { SectionCard, SectionTitle } from '../../components/SectionCard';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { createId } from '../../lib/ids';
import { createViolationError } from '../../lib/requestError';
import { ReportModal } from '../../modals/expenses/ReportModal';
import {
  hasReceipt,
  isUnsent,
  type LocalLine,
  useLineCommands,
  useLocalLines,
  useUnreportedLines,
} from '../../services/expenseLines';
import { useOwnReports, useReportCommands } from '../../services/expenses';
import { useLocalReceipts, useReceiptCommands, useUnfiledReceipts } from '../../services/receiptFiling';
import { ListPage } from '../../templates/ListPage';
import { ReceiptPicker } from './form/ReceiptPicker';
import { InlineChargeOffer } from './LinkOffer';
import { UnfiledReceiptList } from './UnfiledReceiptList';

type Props = { tabs: ReactNode };

export function DraftList({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useProfile();
  const { formatMoney } = useFormatters();
  const { createReport, submitReport } = useReportCommands();
  const { linkLine } = useLineCommands();
  const { addReceipts } = useReceiptCommands();
  const receiptQuery = useUnfiledReceipts();
  const reportQuery = useOwnReports('drafts');
  const lineQuery = useUnreportedLines();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const [newReportId, setNewReportId] = useState<string | null>(null);

  // A failed change is listed here whatever its report, so it cannot go unnoticed.
  const lines = useLocalLines(
    lineQuery.data ?? [],
    lineQuery.dataUpdatedAt,
    ({ state, payload }) => state === 'failed' || !payload.fields.reportId,
  );
  const receipts = useLocalReceipts(receiptQuery).filter(({ id }) => !lines.some((line) => line.id === id));
  const reports = reportQuery.data ?? [];
  const sentLines = lines.filter((line) => !isUnsent(line));
  const checkedLines = sentLines.filter(({ id }) => !uncheckedIds.includes(id));
  const lineIds = checkedLines.map(({ id }) => id);
  const isTotalKnown = checkedLines.every(({ convertedCents }) => convertedCents !== null);
  const total = formatMoney(sumCents(checkedLines.map((line) => line.convertedCents ?? 0)), company.currency);

  async function submitCheckedLines(): Promise<void> {
    const violation = checkedLines
      .map((line) => validateLineSubmission({ ...line, hasReceipt: hasReceipt(line) }, company))
      .find(Boolean);
    if (violation) throw createViolationError(violation);
    const { id } = await createReport({ id: createId(), lineIds });
    await submitReport(id).finally(() => navigation.navigate('ExpenseReport', { id }));
  }

  function renderLine(line: LocalLine): ReactElement {
    const checkbox = (
      <Checkbox
        label={t('Include {{merchant}}', { merchant: line.merchant })}
        value={lineIds.includes(line.id)}
        disabled={isUnsent(line)}
        onChange={(isChecked) => setUncheckedIds(setMembership(uncheckedIds, line.id, !isChecked))}
      />
    );
    const charge = line.matchingCharge;
    const chargeOffer = charge && (
      <InlineChargeOffer charge={charge} onLink={() => linkLine(line.id, charge.id)} />
    );
    return <LineCard line={line} leading={checkbox} footer={chargeOffer} />;
  }

  const header = (
    <>
      {tabs}
      <SectionCard>
        <FieldFrame
          label={t('Add receipts')}
          hint={t('Choose several at once. Parvis fills in the expenses.')}
        >
          <ReceiptPicker multiple keepCameraOpen onPick={addReceipts} />
        </FieldFrame>
      </SectionCard>
      <UnfiledReceiptList
        receipts={receipts}
        filedCount={lines.filter(({ readFields }) => readFields.length > 0).length}
      />
      {reports.length > 0 && (
        <Column gap="sm">
          {reports.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
          <NextPageState query={reportQuery} />
        </Column>
      )}
      {lines.length > 0 && <SectionTitle title={t('Not in a report yet')} />}
    </>
  );
  const partialSubmission = {
    title: t('Submit what is ready?'),
    message: t('{{count}} receipts are not ready and will stay in your drafts.', { count: receipts.length }),
  };
  const emptyState = {
    icon: ReceiptText,
    title: t('No drafts'),
    message: t('Add an expense as soon as you pay, even offline.'),
  };

  return (
    <>
      <ListPage
        query={lineQuery}
        items={lines}
        header={header}
        renderItem={renderLine}
        empty={reports.length + receipts.length === 0 ? emptyState : null}
        onRefresh={() => Promise.all([lineQuery.refetch(), reportQuery.refetch(), receiptQuery.refetch()])}
        addButton={{ label: t('New expense'), onPress: () => navigation.navigate('NewExpense') }}
        actions={[
          lineIds.length > 0 && {
            label: t('Create report'),
            variant: 'secondary',
            run: () => setNewReportId(createId()),
          },
          lineIds.length > 0 && {
            label: isTotalKnown ? t('Submit {{total}}', { total }) : t('Submit'),
            confirmation: receipts.length > 0 ? partialSubmission : undefined,
            run: submitCheckedLines,
          },
        ]}
      />
      {newReportId !== null && (
        <ReportModal
          title={t('New report')}
          initialValues={{ title: '', lineIds }}
          lines={sentLines}
          onSave={async (values) =>
            navigation.navigate('ExpenseReport', {
              id: (await createReport({ ...values, id: newReportId })).id,
            })
          }
          onClose={() => setNewReportId(null)}
        />
      )}
    </>
  );
}
