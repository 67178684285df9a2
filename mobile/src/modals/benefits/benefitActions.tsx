import type { Benefit } from '@parvis/core/api/benefits';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { BenefitFields } from '../../components/benefits/BenefitFields';
import { toBenefitChanges, toBenefitValues } from '../../components/benefits/benefitValues';
import { useFormatters } from '../../lib/formatters';
import { useBenefitCommands } from '../../services/benefits';
import { FormModal } from '../../templates/FormModal';

function EditBenefitModal({ benefit, onClose }: { benefit: Benefit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { updateBenefit } = useBenefitCommands();
  const form = useForm({ defaultValues: toBenefitValues(benefit, useFormatters().language) });
  return (
    <FormModal
      title={t('Edit for {{name}}', { name: benefit.owner.name })}
      form={form}
      submitLabel={t('Save')}
      onSubmit={(values) => updateBenefit(benefit.id, toBenefitChanges(values, benefit))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <BenefitFields />
      </FormProvider>
    </FormModal>
  );
}

/** Returns HR's Edit and Withdraw actions for a benefit, and the modal that Edit opens. */
export function useBenefitActions(onWithdrawn?: () => void): {
  listBenefitActions: (benefit: Benefit) => Actions;
  editModal: ReactNode;
} {
  const { t } = useTranslation();
  const { withdrawBenefit } = useBenefitCommands();
  const [benefitToEdit, setBenefitToEdit] = useState<Benefit | null>(null);
  return {
    listBenefitActions: (benefit) => [
      { label: t('Edit'), variant: 'secondary', run: () => setBenefitToEdit(benefit) },
      {
        label: t('Withdraw'),
        variant: 'danger',
        confirmation: {
          title: t('Withdraw this benefit?'),
          message: t('{{name}} will no longer have it. This cannot be undone.', { name: benefit.owner.name }),
        },
        run: () => withdrawBenefit(benefit.id).then(onWithdrawn),
      },
    ],
    editModal: benefitToEdit && (
      <EditBenefitModal benefit={benefitToEdit} onClose={() => setBenefitToEdit(null)} />
    ),
  };
}
