import type { Rate } from '@parvis/core/api/rates';
import { validatePlainDate } from '@parvis/core/rules/dates';
import { validateRate } from '@parvis/core/rules/money';
import { normalizeDecimalInput } from '@parvis/core/rules/settings';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { SelectField } from '../../components/fields/SelectField';
import { useCompanyToday } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useField } from '../../lib/forms';
import { useRateCommands } from '../../services/rates';
import { FormModal } from '../../templates/FormModal';
import { formatRate, useRateCurrencyOptions } from './rateInput';

/** A complete `initialRate` is edited: its currency and date are then fixed. */
type Props = { initialRate: Partial<Rate>; onClose: () => void };

export function RateModal({ initialRate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { language, formatPlainDate } = useFormatters();
  const { saveRate } = useRateCommands();
  const rateCurrencyOptions = useRateCurrencyOptions();
  const today = useCompanyToday();
  const { currency = '', date = today, rate = '' } = initialRate;
  const isNew = rate === '';

  const form = useForm({ defaultValues: { currency, date, rate: formatRate(rate, language) } });
  const currencyField = useField(form, 'currency', (code) => (code ? null : { code: 'value_required' }));
  const dateField = useField(form, 'date', validatePlainDate);
  const rateField = useField(form, 'rate', (text) => validateRate(normalizeDecimalInput(text)));
  return (
    <FormModal
      title={isNew ? t('Add a rate') : t('Edit rate')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={(values) => saveRate({ ...values, rate: normalizeDecimalInput(values.rate) })}
      onClose={onClose}
    >
      {isNew ? (
        <>
          <SelectField {...currencyField} label={t('Currency')} options={rateCurrencyOptions} />
          <DateField {...dateField} label={t('Date')} />
        </>
      ) : (
        <DetailRow label={t('Date')} value={formatPlainDate(date)} />
      )}
      <AmountField
        {...rateField}
        label={t('Value of 1 euro')}
        currency={currencyField.value}
        hint={t('Expenses that are already converted keep their amount.')}
      />
    </FormModal>
  );
}
