import { validateHolderName, validateIban } from '@parvis/core/rules/bankDetails';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { TextField } from '../../components/fields/TextField';
import { IbanField } from '../../components/payouts/IbanField';
import { useProfile } from '../../context/ProfileContext';
import { useField } from '../../lib/forms';
import { usePayoutCommands } from '../../services/payouts';
import { FormModal } from '../../templates/FormModal';

type Props = { holderName: string | undefined; onClose: () => void };

export function BankDetailsModal({ holderName, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, email } = useProfile();
  const { requestBankCode, saveBankDetails } = usePayoutCommands();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({ defaultValues: { iban: '', holderName: holderName ?? name, code: '' } });
  const ibanField = useField(form, 'iban', validateIban);
  const holderNameField = useField(form, 'holderName', validateHolderName);
  const codeField = useField(form, 'code', (code) => (code.trim() ? null : { code: 'value_required' }));

  async function sendCode(): Promise<void> {
    await requestBankCode();
    setIsCodeSent(true);
  }

  return (
    <FormModal
      title={t('Bank details')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={saveBankDetails}
      onClose={onClose}
    >
      <IbanField {...ibanField} label={t('IBAN')} />
      <TextField
        {...holderNameField}
        label={t('Account holder')}
        hint={t('Exactly as your bank writes it.')}
        autoComplete="name"
      />
      <ActionBar
        actions={[
          {
            label: isCodeSent ? t('E-mail me a new code') : t('E-mail me a code'),
            icon: Mail,
            variant: 'secondary',
            run: sendCode,
          },
        ]}
      />
      <TextField
        {...codeField}
        label={t('Code')}
        hint={
          isCodeSent
            ? t('Sent to {{email}}.', { email })
            : t('A code by e-mail proves that the change comes from you.')
        }
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </FormModal>
  );
}
