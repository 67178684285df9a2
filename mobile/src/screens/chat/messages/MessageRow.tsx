import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { FailedEntryActions } from '../../../components/FailedEntryActions';
import { Column, Row } from '../../../components/Flex';
import { appearanceByLocalState } from '../../../components/LocalStatePill';
import { Text } from '../../../components/Text';
import { useColors } from '../../../context/PreferencesContext';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatters } from '../../../lib/formatters';
import type { OutboxEntry } from '../../../lib/outboxStore';
import { EditMessageModal } from '../../../modals/chat/EditMessageModal';
import type { MessagePayload } from '../../../services/chatSender';
import { applyOpacity, type ColorName, space, toneColors } from '../../../theme';
import { MessageBubble } from './MessageBubble';
import type { TimelineItem } from './timeline';

const avatarSize = 32;

function Separator({ label, color = 'mutedText' }: { label: string; color?: ColorName }): ReactNode {
  const lineStyle = [styles.line, { backgroundColor: applyOpacity(useColors()[color], 0.25) }];
  return (
    <Row style={styles.separator}>
      <View style={lineStyle} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

function DaySeparator({ instant }: { instant: string }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  if (isToday(instant)) return <Separator label={t('Today')} />;
  if (isYesterday(instant)) return <Separator label={t('Yesterday')} />;
  return <Separator label={formatInstant(instant, isThisYear(instant) ? 'EEEE d MMMM' : 'd MMMM yyyy')} />;
}

function FailedMessageActions({ entry }: { entry: OutboxEntry<MessagePayload> }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.failure}>
      <FailedEntryActions
        entry={entry}
        onEdit={entry.payload.kind === 'audio' ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <EditMessageModal entry={entry} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

type Props = TimelineItem & { showsSenders: boolean; onSelect: (id: string) => void };

export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  isFirstUnread,
  isFirstOfCluster,
  localState,
  showsSenders,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOwn = useProfile().id === message.userId;
  const hasAvatarColumn = showsSenders && !isOwn;
  const stateAppearance = localState && appearanceByLocalState[localState];
  return (
    <Column gap="xs" style={isFirstOfCluster ? styles.firstRow : styles.row}>
      {isFirstOfDay && <DaySeparator instant={message.sentAt} />}
      {isFirstUnread && <Separator label={t('New messages')} color="primaryText" />}
      <Row align="flex-start" justify={isOwn ? 'flex-end' : 'flex-start'}>
        {hasAvatarColumn && (
          <View style={styles.avatar}>
            {isFirstOfCluster && <Avatar person={message.sender} size={avatarSize} />}
          </View>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          showsName={hasAvatarColumn && isFirstOfCluster}
          onPress={() => onSelect(message.id)}
        />
      </Row>
      {stateAppearance && (
        <Text
          aria-live="polite"
          variant="caption"
          color={toneColors[stateAppearance.tone].text}
          style={styles.state}
        >
          {t(stateAppearance.label)}
        </Text>
      )}
      {message.entry?.state === 'failed' && <FailedMessageActions entry={message.entry} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: space.xs },
  firstRow: { paddingTop: 12 },
  avatar: { width: avatarSize },
  separator: { paddingBottom: space.sm },
  line: { flex: 1, height: 1 },
  state: { alignSelf: 'flex-end' },
  failure: { alignSelf: 'flex-end', width: '100%', maxWidth: 360 },
});
