import type { PayoutItem, PayoutPreview } from '@parvis/core/api/payouts';
import { addDays } from '@parvis/core/rules/dates';
import {
  calculatePayoutTotals,
  type PayoutTotals,
  validateExecutionDate,
  validateTransferTotal,
} from '@parvis/core/rules/payouts';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { Notice } from '../../components/Notice';
import { PayeeCard } from '../../components/payouts/PayeeCard';
import { FlagNotices } from '../../components/payouts/PayeeFlags';
import { PayoutTotalRows } from '../../components/payouts/PayoutTotalRows';
import { RunCard } from '../../components/payouts/RunCard';
import { QueryState } from '../../components/QueryState';
import { useCompanyToday, useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { type FieldProps, submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { usePayoutCommands, usePayoutPreview, usePayoutRuns, usePreviewPayees } from '../../services/payouts';
import { DetailHead } from '../../templates/DetailHead';
import { ListPage } from '../../templates/ListPage';

type RunValues = { id: string; executionDate: string; payMonth: string | null; excludedIds: string[] };

type Selection = PayoutTotals & { itemCount: number };

function createRunValues(today: string): RunValues {
  return { id: createId(), executionDate: addDays(today, 1), payMonth: null, excludedIds: [] };
}

function subtractItems(preview: PayoutPreview, excludedItems: PayoutItem[]): Selection {
  const excluded = calculatePayoutTotals(excludedItems);
  return {
    transferCents: preview.transferCents - excluded.transferCents,
    payrollCents: preview.payrollCents - excluded.payrollCents,
    deductionCents: preview.deductionCents,
    itemCount: preview.itemCount - excludedItems.length,
  };
}

type PayMonthProps = Omit<FieldProps<string | null>, 'label'> & { preview: PayoutPreview };

function PayMonthField({
  preview: { closableMonths, dueInstalmentCount },
  ...field
}: PayMonthProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  if (closableMonths.length === 0 && field.value === null) return null;
  return (
    <ChoiceField
      {...field}
      label={t('Close a pay month')}
      options={[
        { value: null, label: t('Not now') },
        ...closableMonths.map((month) => ({ value: month, label: formatMonth(month) })),
      ]}
      hint={
        dueInstalmentCount > 0
          ? t('{{count}} instalments are due. Only the run that closes the month deducts them.', {
              count: dueInstalmentCount,
            })
          : t('No instalment is due this month.')
      }
    />
  );
}

type Props = { toolbar: ReactNode };

export function NextRunPage({ toolbar }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatViolation } = useFormatters();
  const { createRun } = usePayoutCommands();
  const { currency } = useProfile().company;
  const today = useCompanyToday();

  const form = useForm({ defaultValues: createRunValues(today) });
  const dateField = useField(form, 'executionDate', (date) => validateExecutionDate(date, today));
  const payMonthField = useField(form, 'payMonth');
  const excludedIdsField = useField(form, 'excludedIds');

  const openRunsQuery = usePayoutRuns('open');
  const previewQuery = usePayoutPreview(payMonthField.value ?? undefined);
  const payeesQuery = usePreviewPayees(payMonthField.value ?? undefined);
  const excludedItems = (payeesQuery.data ?? [])
    .flatMap(({ items }) => items)
    .filter(({ id, method }) => method !== 'manual' && excludedIdsField.value.includes(id));
  const isPreviewCurrent = previewQuery.isSuccess && !previewQuery.isPlaceholderData;
  const hasContent =
    payMonthField.value !== null || (previewQuery.data?.itemCount ?? 0) > excludedItems.length;

  async function saveRun(values: RunValues): Promise<void> {
    const { id } = await createRun({ ...values, fingerprint: previewQuery.data?.fingerprint });
    form.reset(createRunValues(today));
    navigation.navigate('PayoutRun', { id });
  }

  function renderSummary(preview: PayoutPreview): ReactNode {
    const selection = subtractItems(preview, excludedItems);
    const violation = validateTransferTotal(selection.transferCents, preview.hasCompanyIban);
    return (
      <>
        <DetailHead
          title={t('To pay')}
          amount={formatMoney(selection.transferCents + selection.payrollCents, currency)}
          caption={t('{{count}} items', { count: selection.itemCount })}
        >
          <PayoutTotalRows totals={selection} currency={currency} />
          <DateField {...dateField} label={t('Execution date')} />
          <PayMonthField {...payMonthField} preview={preview} />
        </DetailHead>
        {violation && <Notice tone="warning" message={formatViolation(violation)} />}
        <FlagNotices flagCounts={preview.flagCounts} />
      </>
    );
  }

  return (
    <ListPage
      query={payeesQuery}
      items={payeesQuery.data}
      onRefresh={() => Promise.all([openRunsQuery.refetch(), previewQuery.refetch(), payeesQuery.refetch()])}
      header={
        <>
          {toolbar}
          {openRunsQuery.data?.map((run) => (
            <RunCard key={run.id} run={run} />
          ))}
          {payeesQuery.data && <QueryState query={previewQuery}>{renderSummary}</QueryState>}
        </>
      }
      renderItem={(payee) => <PayeeCard payee={payee} currency={currency} exclusion={excludedIdsField} />}
      empty={{
        icon: CircleCheck,
        title: t('Nothing to pay'),
        message: t('Reports, loans and advances appear here once they are approved.'),
      }}
      actions={[
        {
          label: t('Create run'),
          disabled: !isPreviewCurrent || !hasContent,
          run: () => submitForm(form, saveRun),
        },
      ]}
    />
  );
}
