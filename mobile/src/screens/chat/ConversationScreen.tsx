import type { GroupSummary } from '@parvis/core/api/chat';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { getVisibleData, QueryState } from '../../components/QueryState';
import { PlaybackProvider } from '../../context/PlaybackContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { useChatCommands, useDirectConversation, useGroup } from '../../services/chat';
import { useLocalMessages, useMessages, useReadMarker } from '../../services/chatMessages';
import { useOwnGroups } from '../../services/chatPrefetch';
import { PageFooter, pageStyles } from '../../templates/PageFooter';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';

type GroupProps = { group: GroupSummary };

function History({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useMessages(group.id);
  const storedMessages = getVisibleData(query);
  const messages = useLocalMessages(group.id, storedMessages);
  useReadMarker(group.id, isFocused && storedMessages ? (storedMessages[0]?.sequence ?? 0) : null);

  const placeholder = (
    <QueryState query={query}>
      {() => (
        <EmptyState
          icon={MessagesSquare}
          title={t('No messages yet')}
          message={group.actions.includes('send') ? t('Say hello to get things started.') : undefined}
        />
      )}
    </QueryState>
  );
  if (messages.length === 0) return placeholder;
  return (
    <>
      {!storedMessages && placeholder}
      <MessageList group={group} messages={messages} />
    </>
  );
}

function ConversationFooter({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { formatViolation } = useFormatters();
  const { joinGroup } = useChatCommands();
  if (group.actions.includes('send')) return <Composer groupId={group.id} />;
  if (group.actions.includes('join'))
    return <PageFooter actions={[{ label: t('Join the group'), run: () => joinGroup(group.id) }]} />;
  return (
    <>
      <View style={pageStyles.column}>
        <Notice
          tone="warning"
          message={formatViolation({ code: group.closed ? 'group_closed' : 'group_peer_deactivated' })}
        />
      </View>
      <PageFooter actions={[]} />
    </>
  );
}

function Conversation({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title: group.name }), [navigation, group.name]);
  useHeaderAction(
    group.peer
      ? null
      : {
          icon: UsersRound,
          label: t('Group details'),
          onPress: () => navigation.navigate('GroupDetails', { id: group.id }),
        },
  );

  return (
    <PlaybackProvider>
      <Column gap="none" justify="center" grow>
        {group.actions.includes('read') ? (
          <History group={group} />
        ) : (
          <EmptyState
            icon={Hash}
            title={t('{{count}} members', { count: group.memberCount })}
            message={t('Join this group to read and write its messages.')}
          />
        )}
      </Column>
      <ConversationFooter group={group} />
    </PlaybackProvider>
  );
}

export function ConversationScreen({ id }: { id: string }): ReactNode {
  const query = useGroup(id);
  // The list's copy is kept on the device and follows live messages.
  const listedGroup = useOwnGroups().data?.find((group) => group.id === id);
  return (
    <QueryState query={{ ...query, data: listedGroup ?? query.data }}>
      {(group) => <Conversation group={group} />}
    </QueryState>
  );
}

export function DirectMessageScreen({ userId }: { userId: string }): ReactNode {
  const query = useDirectConversation(userId);
  const listedGroup = useOwnGroups().data?.find(({ peer }) => peer?.id === userId);
  return (
    <QueryState query={{ ...query, data: listedGroup ?? query.data }}>
      {({ id }) => <ConversationScreen key={id} id={id} />}
    </QueryState>
  );
}
