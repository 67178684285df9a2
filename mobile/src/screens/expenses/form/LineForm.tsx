import type { CardTransaction } from '@parvis/core/api/cards';
import type { Violation } from '@parvis/core/messages/errors';
import { validatePlainDate } from '@parvis/core/rules/dates';
import { convertLine, validateLineSubmission } from '@parvis/core/rules/expenses';
import type { CrossRate } from '@parvis/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { SectionCard } from '../../../components/SectionCard';
import { useCompanyToday, useProfile } from '../../../context/ProfileContext';
import { useToast } from '../../../context/ToastContext';
import { useFormatters } from '../../../lib/formatters';
import { useField } from '../../../lib/forms';
import type { LocalFile } from '../../../lib/localFile';
import { createViolationError } from '../../../lib/requestError';
import type { LocalLine } from '../../../services/expenseLines';
import { useReferenceRate } from '../../../services/rates';
import { type LocalReceipt, useReceiptCommands } from '../../../services/receiptFiling';
import { FormPage } from '../../../templates/FormPage';
import { MatchingChargeOffer, MatchingLineOffer, NewLineChargeOffer } from '../LinkOffer';
import { useLineActions } from './lineActions';
import { LineFields } from './LineFields';
import { LineKindTabs } from './LineKindTabs';
import {
  createEmptyValues,
  getReceiptFile,
  type LineValues,
  toLineFields,
  toLineValues,
  toTransactionValues,
  toUnfiledReceiptValue,
} from './lineValues';
import { LineWarnings } from './LineWarnings';
import { useCategoryPrefill, useReceiptPrefill } from './prefill';
import { ReadingStatus } from './ReadingStatus';
import { ReceiptLayout } from './ReceiptLayout';
import { ReceiptPicker } from './ReceiptPicker';

/** Edits `line`, or else creates a line with `id`, prefilled from `transaction` or `unfiledReceipt`. */
type Props = {
  id: string;
  line?: LocalLine;
  transaction?: CardTransaction;
  unfiledReceipt?: LocalReceipt;
  reportId?: string;
};

const fieldBySubmissionError: Partial<Record<Violation['code'], keyof LineValues>> = {
  receipt_required: 'receipt',
  charged_amount_required: 'charged',
};

/** Returns the rate that the server will apply: the saved one while it still applies, else the company's. */
function useLineRate({ currency, date }: LineValues, line: LocalLine | undefined): CrossRate | null {
  const { company } = useProfile();
  const savedRate = line?.currency === currency && line.date === date ? line.referenceRate : null;
  const needsLookup = !savedRate && currency !== company.currency && !validatePlainDate(date);
  const { data } = useReferenceRate(needsLookup ? { currency, date } : null);
  return savedRate ?? data?.referenceRate ?? null;
}

function useInitialValues({ line, transaction, unfiledReceipt }: Props): LineValues {
  const { currency } = useProfile().company;
  const { language } = useFormatters();
  const today = useCompanyToday();
  if (line) return toLineValues(line, currency, language);
  if (transaction) return toTransactionValues(transaction, currency, language);
  return {
    ...createEmptyValues(currency, today),
    receipt: unfiledReceipt ? toUnfiledReceiptValue(unfiledReceipt) : null,
  };
}

/** Updates the fields that a card transaction sets, when it settles or is linked while the form is open. */
function useChargeSync(
  { resetField }: UseFormReturn<LineValues>,
  { cardTransactionId, amount, currency, charged }: LineValues,
): void {
  useEffect(() => {
    if (cardTransactionId === null) return;
    resetField('cardTransactionId', { defaultValue: cardTransactionId });
    resetField('paidWith', { defaultValue: 'card' });
    resetField('amount', { defaultValue: amount });
    resetField('currency', { defaultValue: currency });
    resetField('charged', { defaultValue: charged });
  }, [resetField, cardTransactionId, amount, currency, charged]);
}

export function LineForm(props: Props): ReactNode {
  const { id, line, transaction, unfiledReceipt, reportId } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { company } = useProfile();
  const { formatMoney, language } = useFormatters();
  const showToast = useToast();
  const { addReceipts } = useReceiptCommands();

  const initialValues = useInitialValues(props);
  const form = useForm({ defaultValues: initialValues });
  const { isDirty } = form.formState;
  useChargeSync(form, initialValues);
  const receipt = useField(form, 'receipt');
  const values = useWatch({ control: form.control }) as LineValues;
  const readingState = useReceiptPrefill(form, values);
  useCategoryPrefill(form, values);

  const fields = toLineFields(values, company.currency);
  const referenceRate = useLineRate(values, line);
  const conversion = convertLine({ ...fields, referenceRate }, company.currency);
  const origin = transaction ? 'transaction' : unfiledReceipt && 'receipt';
  const isBlankLine = !line && !origin;
  const actions = useLineActions(form, {
    id,
    line,
    origin,
    content: { fields: { ...fields, reportId }, referenceRate },
    file: getReceiptFile(values.receipt),
    assertSubmittable() {
      const violation = validateLineSubmission(
        { ...conversion, hasReceipt: values.receipt !== null },
        company,
      );
      if (violation) throw createViolationError(violation, fieldBySubmissionError[violation.code]);
    },
  });

  /** Several files become a list in Drafts. A form that holds typed input keeps the first one. */
  async function handlePick([firstFile, ...otherFiles]: LocalFile[]): Promise<void> {
    if (!firstFile) return;
    if (otherFiles.length > 0 && !isDirty) {
      await addReceipts([firstFile, ...otherFiles]);
      return navigation.popTo('Main', { screen: 'Expenses', params: { stage: 'drafts' } });
    }
    receipt.onChange({ file: firstFile });
    await addReceipts(otherFiles);
    if (otherFiles.length > 0)
      showToast(t('{{count}} more receipts are in your drafts', { count: otherFiles.length }));
  }

  function linkCharge(charge: CardTransaction): void {
    form.setValue('cardTransactionId', charge.id);
    form.setValue('paidWith', 'card');
    form.setValue('charged', toTransactionValues(charge, company.currency, language).charged);
  }

  const receiptHint = t('Needed to submit more than {{amount}}.', {
    amount: formatMoney(company.receiptThresholdCents, company.currency),
  });
  return (
    <ReceiptLayout receipt={receipt.value} onRemove={() => receipt.onChange(null)}>
      <FormPage isDirty={isDirty} actions={actions}>
        {isBlankLine && !receipt.value && <LineKindTabs screenName="NewExpense" reportId={reportId} />}
        <ReadingStatus state={readingState} />
        {line && <LineWarnings flags={line.flags} />}
        {line && <MatchingChargeOffer line={line} />}
        {transaction && <MatchingLineOffer transaction={transaction} />}
        {!receipt.value && (
          <SectionCard>
            <FieldFrame label={t('Receipt')} error={receipt.error} hint={receiptHint}>
              <ReceiptPicker multiple={isBlankLine && !reportId} onPick={handlePick} />
            </FieldFrame>
          </SectionCard>
        )}
        <LineFields
          form={form}
          conversion={conversion}
          chargeOffer={
            !line && !values.cardTransactionId && <NewLineChargeOffer line={fields} onLink={linkCharge} />
          }
        />
      </FormPage>
    </ReceiptLayout>
  );
}
