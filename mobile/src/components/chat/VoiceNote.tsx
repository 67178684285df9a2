import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../context/PlaybackContext';
import { useColors } from '../../context/PreferencesContext';
import { formatDuration, setAudioMode } from '../../lib/audio';
import { cacheDownload } from '../../lib/deviceFiles';
import { useSession } from '../../lib/session';
import { useTaskRunner } from '../../lib/taskRunner';
import { applyOpacity, type ColorName, radius } from '../../theme';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

type AppearanceProps = { durationSec: number; color: ColorName };
type ControlsProps = AppearanceProps & {
  positionSec?: number;
  isPlaying?: boolean;
  disabled?: boolean;
  error?: string;
  onPress: () => void;
};

function Controls({
  durationSec,
  color,
  positionSec,
  isPlaying,
  disabled,
  error,
  onPress,
}: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const fillColor = useColors()[color];
  const percent = Math.min(((positionSec ?? 0) / durationSec) * 100, 100);
  return (
    <View style={styles.controls}>
      <Row>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('Pause the voice note') : t('Play the voice note')}
          color={color}
          disabled={disabled}
          onPress={onPress}
        />
        <View style={[styles.track, { backgroundColor: applyOpacity(fillColor, 0.3) }]}>
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
        </View>
        <Text variant="captionStrong" color={color}>
          {formatDuration(positionSec ?? durationSec)}
        </Text>
      </Row>
      {error !== undefined && (
        <Text role="alert" variant="caption" color={color}>
          {error}
        </Text>
      )}
    </View>
  );
}

/** Mounted only for the voice note in use, so a conversation holds one native player at most. */
function ActiveControls({ uri, ...appearance }: AppearanceProps & { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { setPlayback } = usePlayback();
  const player = useAudioPlayer(uri, { updateInterval: 100 });
  const { playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);

  useEffect(() => {
    player.play();
  }, [player]);
  useEffect(() => {
    if (didJustFinish) setPlayback(null);
  }, [didJustFinish, setPlayback]);
  // A row that scrolls out of the list is unmounted, and must not play again when it returns.
  useEffect(
    () => () => setPlayback((playback) => (playback?.uri === uri ? null : playback)),
    [uri, setPlayback],
  );

  return (
    <Controls
      {...appearance}
      positionSec={currentTime}
      isPlaying={playing}
      error={error ? t('This voice note could not be played') : undefined}
      onPress={() => (playing ? player.pause() : player.play())}
    />
  );
}

/** `mediaUrl` is null until the voice note has been sent. */
type Props = AppearanceProps & { mediaUrl: string | null };

/** Render it inside a `PlaybackProvider`. */
export function VoiceNote({ mediaUrl, ...appearance }: Props): ReactNode {
  const { api } = useSession();
  const { playback, setPlayback, isRecording } = usePlayback();
  const { runTask, runningTaskName, error } = useTaskRunner();

  // Downloaded first, because a browser's player cannot send the token in a header.
  async function startPlayback(): Promise<void> {
    if (!mediaUrl) return;
    const file = await api.download(mediaUrl);
    // iOS chooses the decoder from the extension.
    const name = `${mediaUrl}.${file.contentType.replace('audio/', '')}`;
    await setAudioMode('playback');
    setPlayback({ mediaUrl, uri: cacheDownload({ ...file, name }) });
  }

  if (playback && playback.mediaUrl === mediaUrl)
    return <ActiveControls {...appearance} uri={playback.uri} />;
  return (
    <Controls
      {...appearance}
      disabled={!mediaUrl || isRecording || runningTaskName !== null}
      error={error?.message}
      onPress={() => runTask('play', startPlayback)}
    />
  );
}

const styles = StyleSheet.create({
  controls: { width: 200, maxWidth: '100%' },
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.full },
  fill: { height: 4 },
});
