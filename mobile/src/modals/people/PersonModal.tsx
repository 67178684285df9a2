import type { NewUser, Person, StaffMember } from '@parvis/core/api/people';
import { formatAmountInput, parseAmount, validateOptionalAmount } from '@parvis/core/rules/amounts';
import type { Language } from '@parvis/core/rules/language';
import { limits } from '@parvis/core/rules/limits';
import {
  maxEmployeeNumberLength,
  type Role,
  roles,
  validateEmailDomain,
  validatePhone,
} from '@parvis/core/rules/people';
import { normalizeEmail, validateEmail, validateLength, validateRequiredText } from '@parvis/core/rules/text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { PersonField } from '../../components/fields/PersonField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { labelByRole } from '../../config/people';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { pickChangedFields } from '../../lib/changedFields';
import { useFormatters } from '../../lib/formatters';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { usePeopleCommands } from '../../services/people';
import { FormModal } from '../../templates/FormModal';

type PersonValues = {
  name: string;
  email: string;
  role: Role;
  department: string;
  manager: Person | null;
  employeeNumber: string;
  phone: string;
  monthlyNetSalary: string;
};

const emptyValues: PersonValues = {
  name: '',
  email: '',
  role: 'employee',
  department: '',
  manager: null,
  employeeNumber: '',
  phone: '',
  monthlyNetSalary: '',
};

function toFormValues(person: StaffMember, currency: string, language: Language): PersonValues {
  const {
    name,
    email,
    role,
    department,
    managerId,
    managerName,
    monthlyNetSalaryCents: salaryCents,
  } = person;
  return {
    name,
    email,
    role,
    department,
    manager: managerId && managerName ? { id: managerId, name: managerName, photoUrl: null } : null,
    employeeNumber: person.employeeNumber ?? '',
    phone: person.phone ?? '',
    monthlyNetSalary: salaryCents === null ? '' : formatAmountInput(salaryCents, currency, language),
  };
}

function toUserFields({ manager, monthlyNetSalary, ...values }: PersonValues, currency: string): NewUser {
  return {
    ...values,
    managerId: manager?.id ?? null,
    employeeNumber: values.employeeNumber.trim() || null,
    phone: values.phone.trim() || null,
    monthlyNetSalaryCents: parseAmount(monthlyNetSalary, currency).cents,
  };
}

/** Adds a person, or edits `person`. */
type Props = { person?: StaffMember; onClose: () => void };

export function PersonModal({ person, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const profile = useProfile();
  const showToast = useToast();
  const { createUser, updateUser, inviteUser } = usePeopleCommands();
  const { currency, domain } = profile.company;
  const [id] = useState(() => person?.id ?? createId());
  const [initialValues] = useState(() => (person ? toFormValues(person, currency, language) : emptyValues));
  const [shouldInvite, setShouldInvite] = useState(true);

  const form = useForm({ defaultValues: initialValues });
  const nameField = useField(form, 'name', (text) => validateRequiredText(text, limits.nameLength));
  const emailField = useField(
    form,
    'email',
    (text) => validateEmail(text) ?? validateEmailDomain(normalizeEmail(text), domain),
  );
  const roleField = useField(form, 'role');
  const departmentField = useField(form, 'department', (text) => validateLength(text, limits.nameLength));
  const managerField = useField(form, 'manager');
  const numberField = useField(form, 'employeeNumber', (text) =>
    validateLength(text, maxEmployeeNumberLength),
  );
  const phoneField = useField(form, 'phone', (text) => (text.trim() ? validatePhone(text.trim()) : null));
  const salaryField = useField(form, 'monthlyNetSalary', (text) => validateOptionalAmount(text, currency));

  async function handleSubmit(values: PersonValues): Promise<void> {
    const fields = toUserFields(values, currency);
    if (person) {
      await updateUser(id, pickChangedFields(toUserFields(initialValues, currency), fields));
      return;
    }
    await createUser({ ...fields, id });
    if (shouldInvite) await inviteUser(id);
    showToast(t('{{name}} was added', { name: fields.name.trim() }));
  }

  return (
    <FormModal
      title={person ? t('Edit person') : t('Add a person')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {id === profile.id && (
        <Notice
          message={t('A change to your own salary or manager is logged, and flagged on your next request.')}
        />
      )}
      <TextField {...nameField} label={t('Full name')} autoCapitalize="words" autoComplete="off" />
      <TextField
        {...emailField}
        label={t('Work e-mail')}
        hint={t('Ends in @{{domain}}', { domain })}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <ChoiceField
        {...roleField}
        label={t('Role')}
        hint={
          roleField.value === 'hr' ? t('HR managers see every salary and can change any setting.') : undefined
        }
        options={roles.map((role) => ({ value: role, label: t(labelByRole[role]) }))}
      />
      <PersonField {...managerField} label={t('Reports to (optional)')} excludedIds={[id]} clearable />
      <TextField {...departmentField} label={t('Department (optional)')} />
      <TextField
        {...numberField}
        label={t('Employee number (optional)')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField {...phoneField} label={t('Phone (optional)')} inputMode="tel" autoComplete="off" />
      <AmountField
        {...salaryField}
        label={t('Monthly net salary (optional)')}
        currency={currency}
        hint={t('Sets the limit of salary advances. Only this person and HR see it.')}
      />
      {!person && (
        <SwitchField label={t('Invite by e-mail')} value={shouldInvite} onChange={setShouldInvite} />
      )}
    </FormModal>
  );
}
