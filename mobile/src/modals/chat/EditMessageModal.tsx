import { validateMessageBody } from '@parvis/core/rules/chat';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { useField } from '../../lib/forms';
import type { OutboxEntry } from '../../lib/outboxStore';
import { useSession } from '../../lib/session';
import type { MessagePayload } from '../../services/chatSender';
import { FormModal } from '../../templates/FormModal';

type Props = { entry: OutboxEntry<MessagePayload>; onClose: () => void };

/** Edits a failed outbox entry and queues it again. */
export function EditMessageModal({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { payload } = entry;
  const form = useForm({ defaultValues: { body: payload.body } });
  const bodyField = useField(form, 'body', (body) => validateMessageBody(body, payload.kind));
  return (
    <FormModal
      title={t('Message not sent')}
      form={form}
      submitLabel={t('Send')}
      onSubmit={({ body }) => outbox.enqueueEntry({ ...entry, payload: { ...payload, body } })}
      onClose={onClose}
    >
      <TextField {...bodyField} label={t('Message')} lineCount={4} autoFocus />
    </FormModal>
  );
}
