import type { Group, GroupMember } from '@parvis/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { RowMenu } from '../../components/RowMenu';
import { SectionTitle } from '../../components/SectionCard';
import { useProfile } from '../../context/ProfileContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { AddMembersModal } from '../../modals/chat/AddMembersModal';
import { RenameGroupModal } from '../../modals/chat/RenameGroupModal';
import { useChatCommands, useGroup, useGroupMembers } from '../../services/chat';
import { DetailHead } from '../../templates/DetailHead';
import { ListPage } from '../../templates/ListPage';
import { CompactCard } from '../../components/CompactCard';

function MemberCard({ group, member }: { group: Group; member: GroupMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeMember } = useChatCommands();
  const isSelf = useProfile().id === member.id;
  const actions: Actions = [
    member.active && {
      label: t('Direct message'),
      run: () => navigation.navigate('DirectMessage', { userId: member.id }),
    },
    group.actions.includes('manage') && {
      label: t('Remove from the group'),
      variant: 'danger',
      confirmation: {
        title: t('Remove {{name}} from the group?', { name: member.name }),
        message: t('They will no longer receive its messages.'),
      },
      run: () => removeMember(group.id, member.id),
    },
  ];
  const trailing = (
    <>
      {member.id === group.adminId && <Pill label={t('Admin')} tone="primary" />}
      {!isSelf && <RowMenu title={member.name} actions={actions} />}
    </>
  );
  return (
    <CompactCard>
      <PersonRow
        person={member}
        caption={member.active ? member.department : t('No longer in the company')}
        trailing={trailing}
      />
    </CompactCard>
  );
}

function GroupHead({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  if (group.closed)
    return <DetailHead title={group.name} status={<Pill label={t('Closed by HR')} tone="warning" />} />;
  return group.kind === 'open' ? (
    <DetailHead
      title={group.name}
      caption={t('Anyone in the company can join. HR can read and moderate it.')}
      status={<Pill label={t('Open group')} tone="primary" />}
    />
  ) : (
    <DetailHead
      title={group.name}
      caption={t('Only people added by the admin can read it. HR sees only reported messages.')}
      status={<Pill label={t('Private group')} />}
    />
  );
}

function GroupDetails({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { leaveGroup, closeGroup } = useChatCommands();
  const members = useGroupMembers(group.id);
  const [modal, setModal] = useState<'rename' | 'addMembers' | null>(null);
  useHeaderAction(
    group.actions.includes('manage')
      ? { icon: Pencil, label: t('Rename the group'), onPress: () => setModal('rename') }
      : null,
  );

  async function handleLeave(): Promise<void> {
    await leaveGroup(group.id);
    navigation.popTo('Main', { screen: 'Community', params: { screen: 'Groups' } });
  }

  const actions: Actions = [
    group.actions.includes('leave') && {
      label: t('Leave the group'),
      variant: 'danger',
      confirmation: {
        title: t('Leave this group?'),
        message: t('You will no longer be able to read its messages. Yours stay in the group.'),
      },
      run: handleLeave,
    },
    group.actions.includes('close') && {
      label: t('Close the group'),
      variant: 'danger',
      confirmation: {
        title: t('Close this group?'),
        message: t('Its members can still read it, but nobody can write or join. This cannot be undone.'),
      },
      run: () => closeGroup(group.id),
    },
  ];
  const header = (
    <>
      <GroupHead group={group} />
      <SectionTitle
        title={t('{{count}} members', { count: group.memberCount })}
        link={
          group.actions.includes('add_members')
            ? { label: t('Add members'), onPress: () => setModal('addMembers') }
            : undefined
        }
      />
    </>
  );
  return (
    <>
      <ListPage
        query={members}
        items={members.data}
        header={header}
        renderItem={(member) => <MemberCard group={group} member={member} />}
        empty={null}
        actions={actions}
      />
      {modal === 'rename' && <RenameGroupModal group={group} onClose={() => setModal(null)} />}
      {modal === 'addMembers' && <AddMembersModal group={group} onClose={() => setModal(null)} />}
    </>
  );
}

type Props = { id: string };

export function GroupDetailsScreen({ id }: Props): ReactNode {
  return <QueryState query={useGroup(id)}>{(group) => <GroupDetails group={group} />}</QueryState>;
}
