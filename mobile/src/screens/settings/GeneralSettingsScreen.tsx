import type { Company, CompanyChanges } from '@parvis/core/api/settings';
import type { Violation } from '@parvis/core/messages/errors';
import { formatAmountInput, parseAmount, validateAmount } from '@parvis/core/rules/amounts';
import type { Language } from '@parvis/core/rules/language';
import { type CompanyLimits, defaultLimitsInEuroCents, limits } from '@parvis/core/rules/limits';
import {
  normalizeDecimalInput,
  validateContributionRange,
  validateMileageRate,
  validatePositiveLimit,
} from '@parvis/core/rules/settings';
import { validateRequiredText } from '@parvis/core/rules/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { AmountField } from '../../components/fields/AmountField';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { pickChangedFields } from '../../lib/changedFields';
import { useFormatters } from '../../lib/formatters';
import { submitForm, useField } from '../../lib/forms';
import { formatRate } from '../../modals/settings/rateInput';
import { useCompanyUpdater, useTimeZones } from '../../services/settings';
import { FormPage } from '../../templates/FormPage';

type SettingsValues = Record<Exclude<keyof CompanyChanges, 'iban'>, string>;

const limitNames = Object.keys(defaultLimitsInEuroCents) as (keyof CompanyLimits)[];

function toFormValues(company: Company, language: Language): SettingsValues {
  const { name, timeZone, currency, mileageRate } = company;
  const values = { name, timeZone, mileageRate: formatRate(mileageRate ?? '', language) } as SettingsValues;
  for (const limitName of limitNames)
    values[limitName] = formatAmountInput(company[limitName], currency, language);
  return values;
}

function toCompanyFields(values: SettingsValues, currency: string): CompanyChanges {
  const fields: CompanyChanges = {
    name: values.name,
    timeZone: values.timeZone,
    mileageRate: normalizeDecimalInput(values.mileageRate) || null,
  };
  for (const limitName of limitNames)
    fields[limitName] = parseAmount(values[limitName], currency).cents ?? undefined;
  return fields;
}

function SettingsForm({ timeZones }: { timeZones: string[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { company } = useProfile();
  const showToast = useToast();
  const updateCompany = useCompanyUpdater();
  const { currency } = company;

  function validateMaxContribution(text: string, values: SettingsValues): Violation | null {
    const minCents = parseAmount(values.minContributionCents, currency).cents ?? 0;
    return validateAmount(text, currency, (maxCents) => validateContributionRange(minCents, maxCents));
  }

  // Fields that were not edited follow another HR manager's changes.
  const form = useForm({ values: toFormValues(company, language), resetOptions: { keepDirtyValues: true } });
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  const nameField = useField(form, 'name', (text) => validateRequiredText(text, limits.nameLength));
  const timeZoneField = useField(form, 'timeZone');
  const maxLineField = useField(form, 'maxLineCents', (text) =>
    validateAmount(text, currency, validatePositiveLimit),
  );
  const receiptField = useField(form, 'receiptThresholdCents', (text) => validateAmount(text, currency));
  const mileageField = useField(form, 'mileageRate', (text) =>
    text.trim() ? validateMileageRate(normalizeDecimalInput(text)) : null,
  );
  const loanField = useField(form, 'loanCeilingCents', (text) => validateAmount(text, currency));
  const minContributionField = useField(form, 'minContributionCents', (text) =>
    validateAmount(text, currency, validatePositiveLimit),
  );
  const maxContributionField = useField(form, 'maxContributionCents', validateMaxContribution);
  const timeZoneOptions = [...new Set([company.timeZone, ...timeZones])].map((value) => ({
    value,
    label: value.replace(/_/g, ' '),
  }));

  async function saveSettings(values: SettingsValues): Promise<void> {
    const savedCompany = await updateCompany(pickChangedFields(company, toCompanyFields(values, currency)));
    form.reset(toFormValues(savedCompany, language), { keepDirtyValues: false });
    showToast(t('Settings saved'));
  }

  return (
    <FormPage
      isDirty={isDirty}
      actions={[{ label: t('Save'), disabled: !isDirty, run: () => submitForm(form, saveSettings) }]}
    >
      <SectionCard title={t('Company')}>
        <TextField {...nameField} label={t('Company name')} />
        <SelectField
          {...timeZoneField}
          label={t('Time zone')}
          hint={t('Deadlines end at midnight in this time zone.')}
          options={timeZoneOptions}
        />
        <DetailRow label={t('E-mail domain')} value={company.domain} />
        <DetailRow label={t('Currency')} value={currency} />
      </SectionCard>
      <SectionCard title={t('Expenses')}>
        <AmountField {...receiptField} label={t('Receipt required above')} currency={currency} />
        <AmountField {...maxLineField} label={t('Largest expense')} currency={currency} />
        <AmountField
          {...mileageField}
          label={t('Mileage rate (optional)')}
          currency={`${currency}/km`}
          hint={t('What the company repays for each kilometre driven.')}
        />
      </SectionCard>
      <SectionCard title={t('Loans')}>
        <AmountField {...loanField} label={t('Largest loan')} currency={currency} />
      </SectionCard>
      <SectionCard title={t('Pools')}>
        <AmountField {...minContributionField} label={t('Smallest contribution')} currency={currency} />
        <AmountField {...maxContributionField} label={t('Largest contribution')} currency={currency} />
      </SectionCard>
    </FormPage>
  );
}

export function GeneralSettingsScreen(): ReactNode {
  return (
    <QueryState query={useTimeZones()}>
      {({ timeZones }) => <SettingsForm timeZones={timeZones} />}
    </QueryState>
  );
}
