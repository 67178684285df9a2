import type { Group } from '@parvis/core/api/chat';
import { validateGroupName } from '@parvis/core/rules/chat';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { useField } from '../../lib/forms';
import { useChatCommands } from '../../services/chat';
import { FormModal } from '../../templates/FormModal';

type Props = { group: Group; onClose: () => void };

export function RenameGroupModal({ group, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { renameGroup } = useChatCommands();
  const form = useForm({ defaultValues: { name: group.name } });
  const nameField = useField(form, 'name', validateGroupName);
  return (
    <FormModal
      title={t('Rename the group')}
      form={form}
      submitLabel={t('Save')}
      onSubmit={({ name }) => renameGroup(group.id, name)}
      onClose={onClose}
    >
      <TextField {...nameField} label={t('Group name')} autoFocus />
    </FormModal>
  );
}
