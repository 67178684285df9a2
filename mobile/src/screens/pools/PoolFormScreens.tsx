import type { Person } from '@parvis/core/api/people';
import type { Pool } from '@parvis/core/api/pools';
import { formatAmountInput, parseAmount, validateAmount } from '@parvis/core/rules/amounts';
import { addDays, validatePlainDate } from '@parvis/core/rules/dates';
import { validatePositiveAmount } from '@parvis/core/rules/expenses';
import { limits } from '@parvis/core/rules/limits';
import { validatePaymentInstructions, validatePoolDeadline } from '@parvis/core/rules/pools';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { PersonField } from '../../components/fields/PersonField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { QueryState, UnavailableState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { useCompanyToday, useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { usePool, usePoolCommands } from '../../services/pools';
import { FormPage } from '../../templates/FormPage';

const defaultDurationDays = 14;

type PoolValues = Pick<Pool, 'title' | 'description' | 'deadline' | 'paymentInstructions' | 'hidden'> & {
  goal: string;
  recipient: Person | null;
};

function PoolForm({ pool }: { pool?: Pool }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { language } = useFormatters();
  const { id: userId, company, providers } = useProfile();
  const today = useCompanyToday();
  const { createPool, updatePool } = usePoolCommands();
  const [newId] = useState(createId);
  const form = useForm<PoolValues>({
    defaultValues: {
      title: pool?.title ?? '',
      description: pool?.description ?? '',
      goal: pool ? formatAmountInput(pool.goalCents, pool.currency, language) : '',
      deadline: pool?.deadline ?? addDays(today, defaultDurationDays),
      paymentInstructions: pool?.paymentInstructions ?? '',
      recipient: null,
      hidden: true,
    },
  });
  const titleField = useField(form, 'title', (text) => validateRequiredText(text, limits.nameLength));
  const descriptionField = useField(form, 'description', (text) => validateLength(text, limits.noteLength));
  const goalField = useField(form, 'goal', (text) =>
    validateAmount(text, company.currency, validatePositiveAmount),
  );
  const deadlineField = useField(
    form,
    'deadline',
    (date) => validatePlainDate(date) ?? validatePoolDeadline(date, today),
  );
  const instructionsField = useField(form, 'paymentInstructions', (text) =>
    validatePaymentInstructions(text, providers.paymentProvider),
  );
  const recipientField = useField(form, 'recipient');
  const hiddenField = useField(form, 'hidden');

  async function savePool({ goal, recipient, hidden, ...values }: PoolValues): Promise<void> {
    const fields = { ...values, goalCents: parseAmount(goal, company.currency).cents ?? 0 };
    if (pool) {
      await updatePool(pool.id, fields);
      navigation.popTo('Pool', { id: pool.id });
    } else {
      await createPool({
        ...fields,
        id: newId,
        recipientId: recipient?.id,
        hidden: hidden && recipient !== null,
      });
      navigation.replace('Pool', { id: newId });
    }
  }

  return (
    <FormPage
      isDirty={form.formState.isDirty}
      actions={[{ label: pool ? t('Save') : t('Start the pool'), run: () => submitForm(form, savePool) }]}
    >
      <SectionCard>
        <TextField {...titleField} label={t('What is it for?')} />
        <TextField {...descriptionField} label={t('Tell colleagues more (optional)')} lineCount={3} />
        <AmountField
          {...goalField}
          label={t('Goal')}
          currency={company.currency}
          hint={t('The pool can collect more than its goal.')}
        />
        <DateField {...deadlineField} label={t('Deadline')} />
        {!providers.paymentProvider && (
          <TextField
            {...instructionsField}
            label={t('How to pay you')}
            hint={t('Colleagues read this and pay you directly. You confirm each payment.')}
            lineCount={2}
          />
        )}
      </SectionCard>
      {!pool && (
        <SectionCard>
          <PersonField
            {...recipientField}
            label={t('Who is it for? (optional)')}
            excludedIds={[userId]}
            clearable
          />
          {recipientField.value && (
            <SwitchField
              {...hiddenField}
              label={t('Keep it a surprise')}
              hint={t('{{name}} will not see this pool until you reveal it.', {
                name: recipientField.value.name,
              })}
            />
          )}
        </SectionCard>
      )}
    </FormPage>
  );
}

export function NewPoolScreen(): ReactNode {
  return <PoolForm />;
}

type Props = { id: string };

export function EditPoolScreen({ id }: Props): ReactNode {
  return (
    <QueryState query={usePool(id)}>
      {(pool) => (pool.actions.includes('edit') ? <PoolForm pool={pool} /> : <UnavailableState />)}
    </QueryState>
  );
}
