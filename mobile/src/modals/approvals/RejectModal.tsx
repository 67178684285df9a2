import { validateRejectReason } from '@parvis/core/rules/approvals';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { useField } from '../../lib/forms';
import { FormModal } from '../../templates/FormModal';

type Props = { ownerName: string; onReject: (reason: string) => Promise<unknown>; onClose: () => void };

export function RejectModal({ ownerName, onReject, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const reasonField = useField(form, 'reason', validateRejectReason);
  return (
    <FormModal
      title={t('Reject this request')}
      form={form}
      submitLabel={t('Reject')}
      submitVariant="danger"
      onSubmit={({ reason }) => onReject(reason)}
      onClose={onClose}
    >
      <TextField
        {...reasonField}
        label={t('Reason')}
        hint={t('{{name}} will read this.', { name: ownerName })}
        lineCount={3}
        autoFocus
      />
    </FormModal>
  );
}
