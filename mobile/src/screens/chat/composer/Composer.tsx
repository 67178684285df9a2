import { chatLimits, validateMessageBody } from '@parvis/core/rules/chat';
import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressTrack } from '../../../charts/ProgressTrack';
import { Column, Row } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePlayback } from '../../../context/PlaybackContext';
import { createStyleHook, useColors } from '../../../context/PreferencesContext';
import { useBottomInset } from '../../../layout/bottomInset';
import { formatDuration } from '../../../lib/audio';
import { pickPhotos } from '../../../lib/filePickers';
import { createViolationError, RequestError } from '../../../lib/requestError';
import { useTaskRunner } from '../../../lib/taskRunner';
import { useVoiceRecorder, type VoiceRecorder } from '../../../lib/voiceRecorder';
import { useMessageSender } from '../../../services/chatMessages';
import { pageStyles } from '../../../templates/PageFooter';
import { radius, sizes, space, typography } from '../../../theme';
import { createDraft, useDraft } from './draft';
import { MessageInput } from './MessageInput';

function RecordingProgress({
  status,
  durationSec,
}: Pick<VoiceRecorder, 'status' | 'durationSec'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = status === 'recording' ? 'danger' : 'mutedText';
  return (
    <Row grow style={[styles.field, styles.recording]}>
      <Icon icon={Mic} color={color} size={18} />
      <Text role="timer" variant="strong">
        {formatDuration(durationSec)}
      </Text>
      <Column grow>
        <ProgressTrack
          label={t('Voice note')}
          fraction={durationSec / chatLimits.voiceNoteSeconds}
          color={color}
        />
      </Column>
      <Text variant="caption" color="mutedText">
        {formatDuration(chatLimits.voiceNoteSeconds)}
      </Text>
    </Row>
  );
}

type Props = { groupId: string };

export function Composer({ groupId }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const paddingBottom = useBottomInset();
  const sendMessage = useMessageSender(groupId);
  const recorder = useVoiceRecorder(useIsFocused());
  const { setIsRecording } = usePlayback();
  const { runTask, error } = useTaskRunner();
  const [draft, setDraft] = useDraft(groupId);
  const hasContent = draft.text.trim() !== '' || draft.photo !== null;
  const hasRecording = recorder.status !== 'idle';

  useEffect(() => setIsRecording(recorder.status === 'recording'), [recorder.status, setIsRecording]);

  async function sendDraft(): Promise<void> {
    if (!hasContent) return;
    const kind = draft.photo ? 'image' : 'text';
    const violation = validateMessageBody(draft.text, kind);
    if (violation) throw createViolationError(violation);
    // Cleared first, so that what is typed while the outbox writes goes into the next message.
    setDraft(createDraft());
    try {
      await sendMessage(draft.id, { kind, body: draft.text.trim(), durationSec: null }, draft.photo);
    } catch (storageError) {
      setDraft(draft);
      throw storageError;
    }
  }

  async function attachPhoto(): Promise<void> {
    const [photo] = await pickPhotos();
    if (photo) setDraft((current) => ({ ...current, photo }));
  }

  async function startRecording(): Promise<void> {
    if (await recorder.startRecording()) return;
    throw new RequestError(
      'rejected',
      t('Microphone access is off. Allow it in your settings to send voice notes.'),
    );
  }

  async function sendRecording(): Promise<void> {
    const { file, durationSec } = await recorder.finishRecording();
    await sendMessage(file.id, { kind: 'audio', body: '', durationSec }, file);
  }

  function handleSend(): void {
    runTask('send', hasRecording ? sendRecording : sendDraft);
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      <Column gap="sm" style={[pageStyles.column, styles.content]}>
        {error && <Notice tone="danger" message={error.message} />}
        {draft.photo && (
          <Row gap="none" align="flex-start">
            <Image
              source={draft.photo.uri}
              accessibilityLabel={t('Photo')}
              cachePolicy="none"
              style={styles.photo}
            />
            <IconButton
              icon={X}
              label={t('Remove the attached photo')}
              onPress={() => setDraft({ ...draft, photo: null })}
            />
          </Row>
        )}
        <Row gap="xs" align="flex-end">
          {hasRecording ? (
            <>
              <IconButton
                icon={Trash}
                color="dangerText"
                label={t('Discard the recording')}
                onPress={() => runTask('cancel', recorder.cancelRecording)}
              />
              <RecordingProgress status={recorder.status} durationSec={recorder.durationSec} />
            </>
          ) : (
            <>
              <IconButton
                icon={ImagePlus}
                label={t('Attach a photo')}
                onPress={() => runTask('attach', attachPhoto)}
              />
              <Row gap="none" align="flex-end" grow style={styles.field}>
                <MessageInput
                  aria-label={t('Message')}
                  placeholder={t('Message')}
                  placeholderTextColor={colors.mutedText}
                  value={draft.text}
                  onChangeText={(text) => setDraft((current) => ({ ...current, text }))}
                  onSend={handleSend}
                  style={styles.input}
                />
                {recorder.isAvailable && !hasContent && (
                  <IconButton
                    icon={Mic}
                    label={t('Record a voice note')}
                    onPress={() => runTask('record', startRecording)}
                  />
                )}
              </Row>
            </>
          )}
          <Touchable
            aria-label={t('Send')}
            disabled={!hasContent && !hasRecording}
            onPress={handleSend}
            style={styles.sendButton}
          >
            <Icon icon={SendHorizontal} color="onPrimary" />
          </Touchable>
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    composer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    content: { padding: space.sm },
    field: { marginEnd: space.xs, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.background },
    recording: { minHeight: sizes.touchTarget, paddingHorizontal: space.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      maxHeight: 132,
      paddingHorizontal: space.md,
      paddingVertical: 11,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
      fontSize: typography.paragraph.fontSize,
      lineHeight: typography.title.lineHeight,
    },
    photo: { width: 72, height: 72, marginStart: space.sm, borderRadius: radius.md },
    sendButton: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
  }),
);
