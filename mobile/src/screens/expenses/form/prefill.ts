import type { Violation } from '@parvis/core/messages/errors';
import { defaultCategory } from '@parvis/core/rules/expenses';
import { useEffect } from 'react';
import type { FieldPathValue, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCompanyToday, useProfile } from '../../../context/ProfileContext';
import { useFormatters } from '../../../lib/formatters';
import { type FieldProps, useField } from '../../../lib/forms';
import { isRejection } from '../../../lib/requestError';
import { useFileUpload } from '../../../services/files';
import { useMerchantCategory, useReceiptReading } from '../../../services/receiptFiling';
import {
  createEmptyValues,
  getReceiptFile,
  getReceiptId,
  type LineValues,
  type PrefillName,
} from './lineValues';
import { applyReading, readValueNames } from './readValues';

type LineFormHandle = UseFormReturn<LineValues>;

export type ReadingState = 'none' | 'offline' | 'reading' | 'read' | 'unreadable';

/** Like `useField`, but shows where a prefilled value came from, and records that the user has set it. */
export function usePrefilledField<Name extends PrefillName>(
  form: LineFormHandle,
  name: Name,
  validate?: (value: FieldPathValue<LineValues, Name>, values: LineValues) => Violation | null,
): Omit<FieldProps<FieldPathValue<LineValues, Name>>, 'label'> {
  const { t } = useTranslation();
  const field = useField(form, name, validate);
  const sources = useField(form, 'sourceByField');
  const hintBySource = {
    receipt: t('From the receipt'),
    history: t('As last time at this merchant'),
    user: undefined,
  };
  return {
    ...field,
    hint: hintBySource[sources.value[name] ?? 'user'],
    onChange(value) {
      sources.onChange({ ...form.getValues('sourceByField'), [name]: 'user' });
      field.onChange(value);
    },
  };
}

/** Uploads and reads a newly attached receipt in the background. A file that the server refuses is detached. */
export function useReceiptPrefill(
  { getValues, setValue, setError, clearErrors }: LineFormHandle,
  { receipt }: LineValues,
): ReadingState {
  const { currency } = useProfile().company;
  const { language } = useFormatters();
  const today = useCompanyToday();
  const file = getReceiptFile(receipt);
  const upload = useFileUpload(file);
  const readingQuery = useReceiptReading(file ? upload.data?.id : getReceiptId(receipt));
  const reading = readingQuery.data?.status === 'pending' ? undefined : readingQuery.data;
  const refusalMessage = isRejection(upload.error) ? upload.error?.message : undefined;

  useEffect(() => {
    if (refusalMessage === undefined) return;
    setValue('receipt', null, { shouldDirty: true });
    setError('receipt', { message: refusalMessage });
  }, [refusalMessage, setValue, setError]);

  useEffect(() => {
    if (!reading) return;
    const values = applyReading(getValues(), reading, createEmptyValues(currency, today), language);
    for (const name of readValueNames) {
      if (values[name] === getValues(name)) continue;
      setValue(name, values[name]);
      clearErrors(name);
    }
    setValue('sourceByField', values.sourceByField);
  }, [reading, currency, today, language, getValues, setValue, clearErrors]);

  if (!getReceiptId(receipt)) return 'none';
  if (reading)
    return (reading.amountCents ?? reading.merchant ?? reading.date) === null ? 'unreadable' : 'read';
  if (upload.isPaused || readingQuery.isPaused) return 'offline';
  return upload.isError || readingQuery.isError ? 'unreadable' : 'reading';
}

/** Follows the merchant until the user chooses a category. */
export function useCategoryPrefill(
  { getValues, setValue }: LineFormHandle,
  { merchant, sourceByField }: LineValues,
): void {
  const category = useMerchantCategory(sourceByField.category === 'user' ? '' : merchant).data?.category;
  useEffect(() => {
    const sources = getValues('sourceByField');
    if (category === undefined || sources.category === 'user') return;
    setValue('category', category ?? defaultCategory);
    setValue('sourceByField', { ...sources, category: category ? 'history' : undefined });
  }, [category, getValues, setValue]);
}
