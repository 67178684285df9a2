import type { AudienceSizes, NewBenefitGrant } from '@parvis/core/api/benefits';
import type { Person } from '@parvis/core/api/people';
import { benefitKinds, type GrantAudience } from '@parvis/core/rules/benefits';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BenefitFields } from '../../components/benefits/BenefitFields';
import { type BenefitValues, toBenefitFields } from '../../components/benefits/benefitValues';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { PersonField } from '../../components/fields/PersonField';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { appearanceByBenefitKind } from '../../config/benefits';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useAudienceSizes, useBenefitCommands } from '../../services/benefits';
import { FormPage } from '../../templates/FormPage';

type GrantValues = BenefitValues & { audience: GrantAudience; user: Person | null; department: string };

const defaultValues: GrantValues = {
  audience: 'person',
  user: null,
  department: '',
  kind: 'meal_voucher',
  title: '',
  value: '',
  balance: '',
  hasEndDate: false,
  validUntil: '',
  details: '',
};

function toNewGrant(values: GrantValues, currency: string): NewBenefitGrant {
  const { audience, user, department, kind } = values;
  const fields = { kind, ...toBenefitFields(values, currency) };
  if (audience === 'person') return { ...fields, audience, userId: user?.id ?? '' };
  return audience === 'department' ? { ...fields, audience, department } : { ...fields, audience };
}

function AudienceFields({
  form,
  sizes,
}: {
  form: UseFormReturn<GrantValues>;
  sizes: AudienceSizes;
}): ReactNode {
  const { t } = useTranslation();
  const audienceField = useField(form, 'audience');
  const userField = useField(form, 'user', (user, { audience }) =>
    audience === 'person' && !user ? { code: 'value_required' } : null,
  );
  const departmentField = useField(form, 'department', (name, { audience }) =>
    audience === 'department' && !name ? { code: 'value_required' } : null,
  );
  const staffCount = {
    person: undefined,
    department: sizes.departments.find(({ name }) => name === departmentField.value)?.staffCount,
    company: sizes.staffCount,
  }[audienceField.value];
  return (
    <SectionCard>
      <ChoiceField<GrantAudience>
        {...audienceField}
        label={t('Grant to')}
        options={[
          { value: 'person', label: t('Person') },
          { value: 'department', label: t('Department') },
          { value: 'company', label: t('Everyone') },
        ]}
      />
      {audienceField.value === 'person' && <PersonField {...userField} label={t('Person')} />}
      {audienceField.value === 'department' && (
        <SelectField
          {...departmentField}
          label={t('Department')}
          options={sizes.departments.map(({ name }) => ({ value: name, label: name }))}
        />
      )}
      {staffCount !== undefined && (
        <Notice
          message={t('{{count}} people will receive it. Anyone who joins later will not.', {
            count: staffCount,
          })}
        />
      )}
    </SectionCard>
  );
}

function GrantForm({ sizes }: { sizes: AudienceSizes }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const showToast = useToast();
  const { currency } = useProfile().company;
  const { createGrant } = useBenefitCommands();
  const [id] = useState(createId);
  const form = useForm({ defaultValues });
  const kindField = useField(form, 'kind');

  async function saveGrant(values: GrantValues): Promise<void> {
    const { recipientCount } = await createGrant({ ...toNewGrant(values, currency), id });
    showToast(t('Granted to {{count}} people', { count: recipientCount }));
    navigation.popTo('Main', { screen: 'StaffBenefits' });
  }

  return (
    <FormPage
      isDirty={form.formState.isDirty}
      actions={[{ label: t('Grant'), run: () => submitForm(form, saveGrant) }]}
    >
      <AudienceFields form={form} sizes={sizes} />
      <SectionCard>
        <SelectField
          {...kindField}
          label={t('Type')}
          options={benefitKinds.map((kind) => ({
            value: kind,
            label: t(appearanceByBenefitKind[kind].label),
          }))}
        />
        <FormProvider {...form}>
          <BenefitFields />
        </FormProvider>
      </SectionCard>
    </FormPage>
  );
}

export function NewGrantScreen(): ReactNode {
  return <QueryState query={useAudienceSizes()}>{(sizes) => <GrantForm sizes={sizes} />}</QueryState>;
}
