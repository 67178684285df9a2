import { limits } from '@parvis/core/rules/limits';
import { validateLength } from '@parvis/core/rules/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { useToast } from '../../context/ToastContext';
import { useField } from '../../lib/forms';
import { useChatCommands } from '../../services/chat';
import { FormModal } from '../../templates/FormModal';

type Props = { messageId: string; onClose: () => void };

export function ReportMessageModal({ messageId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { reportMessage } = useChatCommands();
  const form = useForm({ defaultValues: { reason: '' } });
  const reasonField = useField(form, 'reason', (reason) => validateLength(reason, limits.noteLength));

  async function handleSubmit({ reason }: { reason: string }): Promise<void> {
    await reportMessage(messageId, reason);
    showToast(t('The message was reported to HR'));
  }

  return (
    <FormModal
      title={t('Report this message')}
      form={form}
      submitLabel={t('Send to HR')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Notice message={t('HR receives this message and your report. The group is not told.')} />
      <TextField {...reasonField} label={t('What is wrong with this message? (optional)')} lineCount={3} />
    </FormModal>
  );
}
