import type { GroupSummary } from '@parvis/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import type { EmptyStateProps } from '../../components/EmptyState';
import { PersonDialog } from '../../components/fields/PersonField';
import { SearchBox } from '../../components/fields/SearchBox';
import { IconRow } from '../../components/IconRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useProfile } from '../../context/ProfileContext';
import { useDebouncedValue } from '../../lib/debounce';
import { NewGroupModal } from '../../modals/chat/NewGroupModal';
import { useOpenGroups } from '../../services/chat';
import { useOwnGroups } from '../../services/chatPrefetch';
import { ListPage } from '../../templates/ListPage';
import { FailedMessages } from './FailedMessages';
import { OpenGroupCard, OwnGroupCard } from './GroupCard';

type GroupFilter = 'own' | 'open';

/** The server sorts the same way, but live messages change the order afterwards. */
function sortByActivity(groups: GroupSummary[]): GroupSummary[] {
  return [...groups].sort(
    (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
  );
}

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const [filter, setFilter] = useState<GroupFilter>('own');
  const [search, setSearch] = useState('');
  const [dialog, setDialog] = useState<'choice' | 'group' | 'direct' | null>(null);
  const debouncedSearch = useDebouncedValue(search.trim());
  const isOwn = filter === 'own';
  const ownGroups = useOwnGroups(isOwn ? debouncedSearch : '');
  const openGroups = useOpenGroups(isOwn ? '' : debouncedSearch);

  function handleFilterChange(value: GroupFilter): void {
    setFilter(value);
    // Only a group's members are told when it changes.
    if (value === 'open') void openGroups.refetch();
  }

  function getEmptyState(): EmptyStateProps {
    if (debouncedSearch !== '') return { icon: SearchX, title: t('Nothing matches your search') };
    if (isOwn)
      return {
        icon: MessagesSquare,
        title: t('No conversations yet'),
        message: t('Join a group, create one, or write to a colleague.'),
        action: { label: t('Find a group'), onPress: () => handleFilterChange('open') },
      };
    return {
      icon: UsersRound,
      title: t('No open groups yet'),
      message: t('Create the first one for your colleagues to join.'),
      action: { label: t('New group'), onPress: () => setDialog('group') },
    };
  }

  const header = (
    <>
      <SegmentedControl<GroupFilter>
        value={filter}
        options={[
          { value: 'own', label: t('My conversations') },
          { value: 'open', label: t('Open groups') },
        ]}
        onChange={handleFilterChange}
      />
      <SearchBox label={t('Search')} value={search} onChange={setSearch} />
      {isOwn && <FailedMessages />}
    </>
  );
  return (
    <>
      <ListPage
        query={isOwn ? ownGroups : openGroups}
        items={isOwn ? sortByActivity(ownGroups.data ?? []) : openGroups.data}
        header={header}
        renderItem={(group) => (isOwn ? <OwnGroupCard group={group} /> : <OpenGroupCard group={group} />)}
        empty={getEmptyState()}
        addButton={{ label: t('New conversation'), onPress: () => setDialog('choice') }}
      />
      {dialog === 'choice' && (
        <Dialog title={t('New conversation')} onClose={() => setDialog(null)}>
          <IconRow
            icon={UsersRound}
            title={t('New group')}
            caption={t('For a team, a project or a hobby')}
            onPress={() => setDialog('group')}
          />
          <IconRow
            icon={MessageCircle}
            color="violet"
            title={t('Direct message')}
            caption={t('Just you and one colleague')}
            onPress={() => setDialog('direct')}
          />
        </Dialog>
      )}
      {dialog === 'group' && (
        <NewGroupModal
          onCreated={(id) => navigation.navigate('Group', { id })}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'direct' && (
        <PersonDialog
          title={t('Direct message')}
          excludedIds={[profile.id]}
          onPick={({ id }) => navigation.navigate('DirectMessage', { userId: id })}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
