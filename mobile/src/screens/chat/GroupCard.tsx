import type { GroupSummary } from '@parvis/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Column, Row } from '../../components/Flex';
import { IconWell } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { describeMessage } from './messageText';

type Props = { group: GroupSummary };

function GroupCard({
  group,
  caption,
  trailing,
}: Props & { caption: string; trailing: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard onPress={() => navigation.navigate('Group', { id: group.id })}>
      <Row gap="md">
        {group.peer && <Avatar person={group.peer} size={44} />}
        {group.kind === 'open' && <IconWell icon={Hash} />}
        {group.kind === 'private' && <IconWell icon={Lock} color="violet" />}
        <Row grow align="flex-start">
          <Column gap="xs" grow>
            <Text variant="strong" numberOfLines={1}>
              {group.name}
            </Text>
            <Text color="mutedText" numberOfLines={1}>
              {caption}
            </Text>
          </Column>
          <Column gap="sm" align="flex-end">
            {trailing}
          </Column>
        </Row>
      </Row>
    </ListCard>
  );
}

export function OwnGroupCard({ group }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const profile = useProfile();
  const { lastMessage, lastActivityAt, unreadCount } = group;

  function getPreview(): string {
    if (group.closed) return t('Closed by HR');
    if (!lastMessage) return t('No messages yet');
    const text = describeMessage(lastMessage, t);
    if (lastMessage.deletedBy) return text;
    if (lastMessage.userId === profile.id) return t('You: {{text}}', { text });
    return group.peer ? text : t('{{name}}: {{text}}', { name: lastMessage.sender.name.split(' ')[0], text });
  }

  const activity = (
    <>
      <Text variant="caption" color="mutedText">
        {isYesterday(lastActivityAt)
          ? t('Yesterday')
          : formatInstant(lastActivityAt, isToday(lastActivityAt) ? 'HH:mm' : 'd MMM')}
      </Text>
      {unreadCount > 0 && (
        <View role="img" aria-label={t('{{count}} unread messages', { count: unreadCount })}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </>
  );
  return <GroupCard group={group} caption={getPreview()} trailing={activity} />;
}

export function OpenGroupCard({ group }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupCard
      group={group}
      caption={t('{{count}} members', { count: group.memberCount })}
      trailing={!group.actions.includes('join') && <Pill label={t('Member')} tone="success" />}
    />
  );
}
