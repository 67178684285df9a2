import type { CardTransaction } from '@parvis/core/api/cards';
import type { Violation } from '@parvis/core/messages/errors';
import { validatePlainDate } from '@parvis/core/rules/dates';
import { convertLine, validateLineSubmission } from '@parvis/core/rules/expenses';
import type { CrossRate } from '@parvis/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { useCompanyToday, useProfile } from '../../../context/ProfileContext';
import { useToast } from '../../../context/ToastContext';
import { useFormatters } from '../../../lib/formatters';
import { submitForm, useField } from '../../../lib/forms';
import { useIsWide } from '../../../lib/layout';
import { createViolationError } from '../../../lib/requestError';
import { isUnsent, type LocalLine, useLineCommands } from '../../../services/expenseLines';
import { useReferenceRate } from '../../../services/rates';
import { FormPage } from '../../../templates/FormPage';
import { MatchingChargeOffer, MatchingLineOffer } from '../LinkOffer';
import { LineFields } from './LineFields';
import {
  createEmptyValues,
  getReceiptFile,
  type LineValues,
  toLineFields,
  toLineValues,
  toTransactionValues,
} from './lineValues';
import { ReceiptPane } from './ReceiptPane';
import { ReceiptPicker } from './ReceiptPicker';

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

function useInitialValues(line: LocalLine | undefined, transaction: CardTransaction | undefined): LineValues {
  const { currency } = useProfile().company;
  const { language } = useFormatters();
  const today = useCompanyToday();
  if (line) return toLineValues(line, currency, language);
  return transaction
    ? toTransactionValues(transaction, currency, language)
    : createEmptyValues(currency, today);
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

/** Edits `line`, or else creates a line with `id`, prefilled from `transaction` if one is given. */
type Props = { id: string; line?: LocalLine; transaction?: CardTransaction; reportId?: string };

export function LineForm({ id, line, transaction, reportId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { company } = useProfile();
  const { formatMoney, formatViolation } = useFormatters();
  const showToast = useToast();
  const isWide = useIsWide();
  const { saveLine, deleteLine, submitLine } = useLineCommands();
  const wasSaved = useRef(line !== undefined);

  const initialValues = useInitialValues(line, transaction);
  const form = useForm({ defaultValues: initialValues });
  useChargeSync(form, initialValues);
  const receipt = useField(form, 'receipt');
  const values = useWatch({ control: form.control }) as LineValues;
  const fields = toLineFields(values, company.currency);
  const referenceRate = useLineRate(values, line);
  const conversion = convertLine({ ...fields, referenceRate }, company.currency);

  async function enqueueLine(): Promise<void> {
    const isNew = !line || (isUnsent(line) && line.entry?.payload.isNew === true);
    await saveLine(
      id,
      { fields: { ...fields, reportId }, isNew, isEdited: wasSaved.current, referenceRate },
      getReceiptFile(values.receipt),
    );
    wasSaved.current = true;
  }

  async function handleSave(): Promise<void> {
    await enqueueLine();
    showToast(t('Expense saved'));
    if (line || transaction || reportId) navigation.goBack();
    else navigation.popTo('Main', { screen: 'Expenses', params: { stage: 'drafts' } });
  }

  async function handleSubmit(): Promise<void> {
    const violation = validateLineSubmission({ ...conversion, hasReceipt: values.receipt !== null }, company);
    if (violation) throw createViolationError(violation, fieldBySubmissionError[violation.code]);
    await enqueueLine();
    navigation.replace('ExpenseReport', { id: await submitLine(id) });
  }

  const receiptHint = t('Needed to submit more than {{amount}}.', {
    amount: formatMoney(company.receiptThresholdCents, company.currency),
  });
  return (
    <View style={[styles.screen, isWide && styles.sideBySide]}>
      {receipt.value && <ReceiptPane receipt={receipt.value} onRemove={() => receipt.onChange(null)} />}
      <FormPage
        isDirty={form.formState.isDirty}
        actions={[
          line !== undefined && {
            label: t('Delete'),
            variant: 'danger',
            worksOffline: isUnsent(line) && line.entry?.payload.isNew,
            confirmation: { title: t('Delete this expense?'), message: t('This cannot be undone.') },
            run: () => deleteLine(line).then(() => navigation.goBack()),
          },
          {
            label: t('Save'),
            variant: reportId ? 'primary' : 'secondary',
            worksOffline: true,
            run: () => submitForm(form, handleSave),
          },
          !reportId && { label: t('Submit'), run: () => submitForm(form, handleSubmit) },
        ]}
      >
        {line?.flags.includes('charge_reversed') && (
          <Notice tone="danger" message={formatViolation({ code: 'line_charge_reversed' })} />
        )}
        {line?.flags.includes('matches_card_charge') && (
          <Notice
            tone="warning"
            message={t(
              'Your company card paid the same amount around this date. Your reviewers will see this too.',
            )}
          />
        )}
        {line && <MatchingChargeOffer line={line} />}
        {transaction && <MatchingLineOffer transaction={transaction} />}
        {!receipt.value && (
          <SectionCard>
            <FieldFrame label={t('Receipt')} error={receipt.error} hint={receiptHint}>
              <ReceiptPicker onPick={([file]) => file && receipt.onChange({ file })} />
            </FieldFrame>
          </SectionCard>
        )}
        <LineFields form={form} conversion={conversion} />
      </FormPage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
