import type { PayoutSettings } from '@parvis/core/api/payouts';
import { accountNames } from '@parvis/core/messages/payoutFiles';
import { formatIban, validateIban } from '@parvis/core/rules/bankDetails';
import { expenseCategories } from '@parvis/core/rules/expenses';
import {
  type AccountNumbers,
  balanceSheetAccounts,
  type JournalAccount,
  validateAccountNumber,
} from '@parvis/core/rules/journal';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { IbanField } from '../../components/payouts/IbanField';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { pickChangedFields } from '../../lib/changedFields';
import { useFormatters } from '../../lib/formatters';
import { submitForm, useField } from '../../lib/forms';
import { usePayoutCommands, usePayoutSettings } from '../../services/payouts';
import { FormPage } from '../../templates/FormPage';

type SettingsValues = AccountNumbers & { iban: string };

function AccountField({
  form,
  account,
}: {
  form: UseFormReturn<SettingsValues>;
  account: JournalAccount;
}): ReactNode {
  const { language } = useFormatters();
  const field = useField(form, account, validateAccountNumber);
  return (
    <TextField
      {...field}
      label={accountNames[account][language]}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

function SettingsForm({ settings }: { settings: PayoutSettings }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { saveCompanyIban, saveAccountNumbers } = usePayoutCommands();
  const savedValues: SettingsValues = { ...settings.accounts, iban: formatIban(settings.iban ?? '') };
  // Fields that were not edited follow another HR manager's changes.
  const form = useForm({ values: savedValues, resetOptions: { keepDirtyValues: true } });
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  const ibanField = useField(form, 'iban', (text) => (text.trim() ? validateIban(text) : null));

  async function saveSettings(values: SettingsValues): Promise<void> {
    const { iban, ...accounts } = pickChangedFields(savedValues, values);
    if (iban !== undefined) await saveCompanyIban(iban.trim() || null);
    await saveAccountNumbers(accounts);
    form.reset(values, { keepDirtyValues: false });
    showToast(t('Settings saved'));
  }

  return (
    <FormPage
      isDirty={isDirty}
      actions={[{ label: t('Save'), disabled: !isDirty, run: () => submitForm(form, saveSettings) }]}
    >
      <SectionCard title={t('Bank details')}>
        <IbanField
          {...ibanField}
          label={t('Company IBAN')}
          hint={t('Transfers are paid from this account, if it is in euros and in the EEA.')}
        />
      </SectionCard>
      <SectionCard title={t('Expense accounts')}>
        <Text color="mutedText">
          {t('The journal of each new run uses these numbers. Existing runs keep theirs.')}
        </Text>
        {expenseCategories.map((account) => (
          <AccountField key={account} form={form} account={account} />
        ))}
      </SectionCard>
      <SectionCard title={t('Other accounts')}>
        {balanceSheetAccounts.map((account) => (
          <AccountField key={account} form={form} account={account} />
        ))}
      </SectionCard>
    </FormPage>
  );
}

export function PayoutSettingsScreen(): ReactNode {
  return (
    <QueryState query={usePayoutSettings()}>{(settings) => <SettingsForm settings={settings} />}</QueryState>
  );
}
