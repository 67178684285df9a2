import type { AdvanceEligibility } from '@parvis/core/api/advances';
import {
  type AdvanceTerms,
  type AdvanceType,
  advanceTypes,
  maxLoanMonths,
  validateAdvanceAmount,
  validateAdvanceMonths,
} from '@parvis/core/rules/advances';
import { parseAmount, validateAmount } from '@parvis/core/rules/amounts';
import { limits } from '@parvis/core/rules/limits';
import { validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RepaymentPlan } from '../../components/advances/RepaymentPlan';
import { EmptyState } from '../../components/EmptyState';
import { AmountField } from '../../components/fields/AmountField';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { labelByAdvanceType } from '../../config/advances';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useAdvanceCommands, useAdvanceEligibility } from '../../services/advances';
import { FormPage } from '../../templates/FormPage';

type AdvanceValues = { type: AdvanceType; amount: string; months: string; reason: string };

const defaultValues: AdvanceValues = { type: 'advance', amount: '', months: '12', reason: '' };

/** An amount that cannot be parsed becomes 0, which no rule accepts. */
function parseTerms({ type, amount, months }: Omit<AdvanceValues, 'reason'>, currency: string): AdvanceTerms {
  return {
    type,
    amountCents: parseAmount(amount, currency).cents ?? 0,
    months: type === 'advance' ? 1 : Number(months),
  };
}

function LimitNotice({
  type,
  eligibility,
}: {
  type: AdvanceType;
  eligibility: AdvanceEligibility;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatViolation } = useFormatters();
  const limitCents = type === 'loan' ? eligibility.loanCeilingCents : eligibility.advanceLimitCents;
  if (limitCents === null)
    return <Notice tone="warning" message={formatViolation({ code: 'advance_salary_not_set' })} />;
  return (
    <Notice
      title={t('You can ask for up to {{amount}}', { amount: formatMoney(limitCents, eligibility.currency) })}
      message={
        type === 'loan'
          ? t('Interest-free, over 1 to {{maxLoanMonths}} months.', { maxLoanMonths })
          : t('50 % of your monthly net salary, less any advance that you still owe.')
      }
    />
  );
}

function AdvanceForm({ id, eligibility }: { id: string; eligibility: AdvanceEligibility }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { managerName } = useProfile();
  const { submitAdvance } = useAdvanceCommands();
  const { currency } = eligibility;
  const form = useForm({ defaultValues, mode: 'onChange' });
  const typeField = useField(form, 'type');
  const amountField = useField(
    form,
    'amount',
    (text, values) =>
      validateAmount(text, currency) ?? validateAdvanceAmount(parseTerms(values, currency), eligibility),
  );
  const monthsField = useField(form, 'months', (_text, values) =>
    validateAdvanceMonths(values.type, parseTerms(values, currency).months),
  );
  const reasonField = useField(form, 'reason', (text) => validateRequiredText(text, limits.noteLength));
  const terms = parseTerms(
    { type: typeField.value, amount: amountField.value, months: monthsField.value },
    currency,
  );
  const areTermsValid =
    !validateAdvanceMonths(terms.type, terms.months) && !validateAdvanceAmount(terms, eligibility);

  function handleTypeChange(type: AdvanceType): void {
    typeField.onChange(type);
    // Each type has its own limit.
    if (amountField.value !== '') void form.trigger('amount');
  }

  async function saveAdvance(values: AdvanceValues): Promise<void> {
    await submitAdvance({ ...parseTerms(values, currency), id, reason: values.reason });
    navigation.replace('Advance', { id });
  }

  return (
    <FormPage
      isDirty={amountField.value !== '' || reasonField.value !== ''}
      actions={[{ label: t('Submit'), run: () => submitForm(form, saveAdvance) }]}
    >
      <SectionCard>
        <ChoiceField
          {...typeField}
          label={t('Type')}
          options={advanceTypes.map((type) => ({ value: type, label: t(labelByAdvanceType[type]) }))}
          onChange={handleTypeChange}
        />
        <LimitNotice type={terms.type} eligibility={eligibility} />
        <AmountField {...amountField} label={t('Amount')} currency={currency} />
        {terms.type === 'loan' && (
          <TextField {...monthsField} label={t('Repayment months')} inputMode="numeric" maxLength={2} />
        )}
      </SectionCard>
      {areTermsValid && <RepaymentPlan request={{ ...terms, currency }} />}
      <SectionCard>
        <TextField {...reasonField} label={t('Reason')} lineCount={3} />
        <Notice
          tone="neutral"
          icon={Eye}
          message={
            managerName
              ? t('{{name}} and HR will read this request. It shows neither your salary nor your limit.', {
                  name: managerName,
                })
              : t('HR will read this request.')
          }
        />
      </SectionCard>
    </FormPage>
  );
}

function OpenRequestState({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      icon={HandCoins}
      title={t('You already have an open request')}
      message={t('You can make another once it is paid out, rejected or withdrawn.')}
      action={{ label: t('See my request'), onPress: () => navigation.replace('Advance', { id: requestId }) }}
    />
  );
}

export function NewAdvanceScreen(): ReactNode {
  const [id] = useState(createId);
  const query = useAdvanceEligibility();
  const openRequestId = query.data?.openRequestId;
  // The form's own request is already open just before it navigates away.
  if (openRequestId && openRequestId !== id) return <OpenRequestState requestId={openRequestId} />;
  return (
    <QueryState query={query}>
      {(eligibility) => <AdvanceForm id={id} eligibility={eligibility} />}
    </QueryState>
  );
}
