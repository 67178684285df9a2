import { Image } from 'expo-image';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiImage } from '../../../components/ApiImage';
import { VoiceNote } from '../../../components/chat/VoiceNote';
import { Row } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../context/PreferencesContext';
import { useFormatters } from '../../../lib/formatters';
import type { LocalMessage } from '../../../services/chatMessages';
import { radius, space } from '../../../theme';
import { describeMessage } from '../messageText';
import { LinkedText } from '../../../components/LinkedText';

function MessagePhoto({ message: { mediaUrl, entry } }: { message: LocalMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.photo}>
      <Icon icon={ImageIcon} color="mutedText" size={32} />
      {entry?.file && (
        <Image
          source={entry.file.uri}
          accessibilityLabel={t('Photo')}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {mediaUrl !== null && (
        <ApiImage url={mediaUrl} size="medium" label={t('Photo')} offline style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

type Props = { message: LocalMessage; isOwn: boolean; showsName: boolean; onPress: () => void };

export function MessageBubble({ message, isOwn, showsName, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const styles = useStyles();
  const bubbleStyle = [styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble];
  const secondaryColor = isOwn ? 'onPrimary' : 'mutedText';

  const name = showsName && (
    <Text variant="captionStrong" color="primaryText" numberOfLines={1}>
      {message.sender.name}
    </Text>
  );
  if (message.deletedBy)
    return (
      <View style={styles.bubble}>
        {name}
        <Text color="mutedText" style={styles.deletedText}>
          {describeMessage(message, t)}
        </Text>
      </View>
    );

  const bodyAndTime = (
    <View style={styles.bodyAndTime}>
      {message.body !== '' && <LinkedText text={message.body} color={isOwn ? 'onPrimary' : 'text'} />}
      <Text variant="caption" color={secondaryColor} style={styles.time}>
        {formatInstant(message.sentAt, 'HH:mm')}
      </Text>
    </View>
  );
  if (message.kind === 'audio')
    return (
      <View testID="message" style={bubbleStyle}>
        {name}
        <Row gap="none" style={styles.voiceNote}>
          <VoiceNote
            mediaUrl={message.mediaUrl}
            durationSec={message.durationSec ?? 1}
            color={isOwn ? 'onPrimary' : 'primaryText'}
          />
          <IconButton icon={Ellipsis} color={secondaryColor} label={t('Message options')} onPress={onPress} />
        </Row>
        {bodyAndTime}
      </View>
    );
  return (
    <Touchable
      testID="message"
      accessibilityHint={t('Message options')}
      onPress={onPress}
      onLongPress={onPress}
      style={bubbleStyle}
    >
      {name}
      {message.kind === 'image' && <MessagePhoto message={message} />}
      {bodyAndTime}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bubble: {
      justifyContent: 'center',
      gap: 2,
      maxWidth: '80%',
      paddingHorizontal: 12,
      paddingVertical: space.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.lg,
    },
    ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
    otherBubble: { backgroundColor: colors.surface },
    deletedText: { fontStyle: 'italic' },
    bodyAndTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
    time: { marginStart: 'auto' },
    // The buttons' 44 point targets overlap the bubble's padding.
    voiceNote: { marginHorizontal: -12, marginVertical: -space.xs },
    photo: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      minWidth: 220,
      height: 200,
      marginVertical: space.xs,
      borderRadius: radius.md,
      backgroundColor: colors.track,
    },
  }),
);
