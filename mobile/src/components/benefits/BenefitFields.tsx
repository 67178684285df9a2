import { parseAmount, validateOptionalAmount } from '@parvis/core/rules/amounts';
import { validateBenefitBalance } from '@parvis/core/rules/benefits';
import { validatePlainDate } from '@parvis/core/rules/dates';
import { limits } from '@parvis/core/rules/limits';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useField } from '../../lib/forms';
import { AmountField } from '../fields/AmountField';
import { DateField } from '../fields/DateField';
import { SwitchField } from '../fields/SwitchField';
import { TextField } from '../fields/TextField';
import type { BenefitValues } from './benefitValues';

/** Render it inside a `FormProvider` whose values include `BenefitValues`. */
export function BenefitFields(): ReactNode {
  const { t } = useTranslation();
  const { currency } = useProfile().company;
  const form = useFormContext<BenefitValues>();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const titleField = useField(form, 'title', (text) => validateRequiredText(text, limits.nameLength));
  const valueField = useField(form, 'value', (text) => validateOptionalAmount(text, currency));
  const balanceField = useField(
    form,
    'balance',
    (text, values) =>
      validateOptionalAmount(text, currency) ??
      validateBenefitBalance(values.kind, parseAmount(text, currency).cents),
  );
  const hasEndDateField = useField(form, 'hasEndDate');
  const validUntilField = useField(form, 'validUntil', (date, { hasEndDate }) =>
    hasEndDate ? validatePlainDate(date) : null,
  );
  const detailsField = useField(form, 'details', (text) => validateLength(text, limits.noteLength));
  return (
    <>
      <TextField {...titleField} label={t('Title')} />
      <AmountField
        {...balanceField}
        label={kind === 'meal_voucher' ? t('Balance') : t('Balance (optional)')}
        hint={t('What each person has left to spend.')}
        currency={currency}
      />
      <AmountField {...valueField} label={t('Value (optional)')} currency={currency} />
      <SwitchField {...hasEndDateField} label={t('Has an end date')} />
      {hasEndDateField.value && <DateField {...validUntilField} label={t('Valid until')} />}
      <TextField {...detailsField} label={t('Details (optional)')} lineCount={3} />
    </>
  );
}
