import { setAudioModeAsync } from 'expo-audio';

/** While recording is allowed, iOS plays at a low volume. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({ allowsRecording: mode === 'recording', playsInSilentMode: true });
}

export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
