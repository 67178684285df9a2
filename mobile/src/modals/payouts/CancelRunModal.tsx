import type { PayoutRun } from '@parvis/core/api/payouts';
import { mayBeExecuted } from '@parvis/core/rules/payouts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useField } from '../../lib/forms';
import { usePayoutCommands } from '../../services/payouts';
import { FormModal } from '../../templates/FormModal';

type Props = { run: PayoutRun; onClose: () => void };

export function CancelRunModal({ run, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { cancelRun } = usePayoutCommands();
  const needsDeclaration = mayBeExecuted(run);
  const form = useForm({ defaultValues: { notExecuted: false } });
  const { value, onChange, error } = useField(form, 'notExecuted', (isDeclared) =>
    needsDeclaration && !isDeclared ? { code: 'value_required' } : null,
  );
  const declaration = t('Neither the bank nor payroll has executed this run, and neither will');
  return (
    <FormModal
      title={t('Cancel this run?')}
      form={form}
      submitLabel={t('Cancel run')}
      submitVariant="danger"
      onSubmit={(values) => cancelRun(run.id, values)}
      onClose={onClose}
    >
      <Text color="secondaryText">
        {t('Its items go back to the next run, and its files must not be used.')}
      </Text>
      {needsDeclaration && (
        <>
          <Notice
            tone="warning"
            message={t(
              'Its bank file or payroll sheet was downloaded. If it was executed, people would be paid twice.',
            )}
          />
          <FieldFrame
            label={t('Your declaration')}
            error={error}
            hint={t('Kept in the audit log with your name.')}
          >
            <Checkbox label={declaration} value={value} onChange={onChange}>
              <Text grow>{declaration}</Text>
            </Checkbox>
          </FieldFrame>
        </>
      )}
    </FormModal>
  );
}
