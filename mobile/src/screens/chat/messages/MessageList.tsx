import type { GroupSummary } from '@parvis/core/api/chat';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../context/PreferencesContext';
import { useProfile } from '../../../context/ProfileContext';
import { type LocalMessage, useOlderMessages } from '../../../services/chatMessages';
import { pageStyles } from '../../../templates/PageFooter';
import { radius, space } from '../../../theme';
import { MessageDialog } from './MessageDialog';
import { MessageRow } from './MessageRow';
import { buildTimeline, type TimelineItem } from './timeline';

const scrolledUpOffset = 400;

function OlderMessagesState({ request }: { request: ReturnType<typeof useOlderMessages> }): ReactNode {
  const { t } = useTranslation();
  if (request.isPaused)
    return (
      <Text variant="caption" color="mutedText" centered>
        {t('Earlier messages need a connection.')}
      </Text>
    );
  if (request.isPending) return <LoadingState />;
  return <Button variant="link" label={t('Show earlier messages')} onPress={() => request.mutate()} />;
}

/** `messages` is newest first. */
type Props = { group: GroupSummary; messages: LocalMessage[] };

export function MessageList({ group, messages }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useProfile();
  const list = useRef<FlatList<TimelineItem>>(null);
  const olderMessages = useOlderMessages(group.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  // Fixed when the list opens, since opening it marks the group read.
  const [firstUnreadSequence] = useState(group.unreadCount > 0 ? (group.readSequence ?? 0) + 1 : null);

  const hasOlderMessages = (messages.at(-1)?.sequence ?? 1) > 1;
  const selectedMessage = messages.find(({ id, deletedBy }) => id === selectedId && !deletedBy);
  const newestEntryId = messages[0]?.entry?.id;

  useEffect(() => {
    if (newestEntryId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestEntryId]);

  function handleEndReached(): void {
    if (hasOlderMessages && !olderMessages.isPending && !olderMessages.isError) olderMessages.mutate();
  }

  return (
    <View style={pageStyles.page}>
      <FlatList
        ref={list}
        inverted
        data={buildTimeline(messages, profile.id, firstUnreadSequence)}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow {...item} showsSenders={group.kind !== 'direct'} onSelect={setSelectedId} />
        )}
        ListFooterComponent={hasOlderMessages ? <OlderMessagesState request={olderMessages} /> : null}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > scrolledUpOffset)}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 100 }}
        initialNumToRender={15}
        windowSize={11}
        // Android dismisses a row's modal when the keyboard shrinks the list and the row is clipped.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={pageStyles.column}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            icon={ArrowDown}
            label={t('Go to the latest message')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      {selectedMessage && (
        <MessageDialog message={selectedMessage} groupKind={group.kind} onClose={() => setSelectedId(null)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    scrollButton: {
      position: 'absolute',
      end: space.md,
      bottom: space.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  }),
);
