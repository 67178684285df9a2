import type { Group } from '@parvis/core/api/chat';
import type { Person } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeopleField } from '../../components/fields/PersonField';
import { useField } from '../../lib/forms';
import { useChatCommands } from '../../services/chat';
import { FormModal } from '../../templates/FormModal';

type Props = { group: Group; onClose: () => void };

export function AddMembersModal({ group, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { addMembers } = useChatCommands();
  const form = useForm<{ members: Person[] }>({ defaultValues: { members: [] } });
  const membersField = useField(form, 'members', (members) =>
    members.length === 0 ? { code: 'value_required' } : null,
  );
  return (
    <FormModal
      title={t('Add members')}
      form={form}
      submitLabel={t('Add to the group')}
      onSubmit={({ members }) =>
        addMembers(
          group.id,
          members.map(({ id }) => id),
        )
      }
      onClose={onClose}
    >
      <PeopleField
        {...membersField}
        label={t('New members')}
        hint={t('They can read the group’s earlier messages.')}
        excludedIds={group.memberIds}
      />
    </FormModal>
  );
}
