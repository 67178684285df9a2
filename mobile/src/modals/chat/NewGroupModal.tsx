import type { NewGroup } from '@parvis/core/api/chat';
import type { Person } from '@parvis/core/api/people';
import { validateGroupName } from '@parvis/core/rules/chat';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { PeopleField } from '../../components/fields/PersonField';
import { TextField } from '../../components/fields/TextField';
import { useProfile } from '../../context/ProfileContext';
import { useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useChatCommands } from '../../services/chat';
import { FormModal } from '../../templates/FormModal';

type Values = Pick<NewGroup, 'name' | 'kind'> & { members: Person[] };
type Props = { onCreated: (id: string) => void; onClose: () => void };

export function NewGroupModal({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { createGroup } = useChatCommands();
  const [id] = useState(createId);
  const form = useForm<Values>({ defaultValues: { name: '', kind: 'open', members: [] } });
  const nameField = useField(form, 'name', validateGroupName);
  const kindField = useField(form, 'kind');
  const membersField = useField(form, 'members');

  async function handleSubmit({ name, kind, members }: Values): Promise<void> {
    await createGroup({ id, name, kind, memberIds: members.map((member) => member.id) });
    onCreated(id);
  }

  return (
    <FormModal
      title={t('New group')}
      form={form}
      submitLabel={t('Create the group')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField {...nameField} label={t('Group name')} autoFocus />
      <ChoiceField
        {...kindField}
        label={t('Who can join')}
        options={[
          { value: 'open', label: t('Open group'), icon: Hash },
          { value: 'private', label: t('Private group'), icon: Lock },
        ]}
        hint={
          kindField.value === 'open'
            ? t('Anyone in the company can join. HR can read and moderate it.')
            : t('Only people added by the admin can read it. HR sees only reported messages.')
        }
      />
      <PeopleField {...membersField} label={t('Members (optional)')} excludedIds={[profile.id]} />
    </FormModal>
  );
}
