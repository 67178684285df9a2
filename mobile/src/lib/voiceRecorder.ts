import { chatLimits } from '@parvis/core/rules/chat';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { setAudioMode } from './audio';
import type { LocalFile } from './localFile';
import { isMicrophoneDenied, prepareRecording } from './microphone';
import { createViolationError } from './requestError';

// `LOW_QUALITY` records AMR on Android, which other platforms do not play.
const recordingOptions = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const pollIntervalMs = 100;
const minDurationMs = 700;
// Leaves the recorder time to stop within the limit.
const maxDurationMs = chatLimits.voiceNoteSeconds * 1000 - 400;
const permissionKey = ['isMicrophoneDenied'];

type VoiceRecording = { file: LocalFile; durationSec: number };

export type VoiceRecorder = {
  /** False while the permission is being read, and once it is denied. */
  isAvailable: boolean;
  /** `stopped` holds a recording that reached the limit, until it is finished or cancelled. */
  status: 'idle' | 'recording' | 'stopped';
  durationSec: number;
  /** Resolves to false when the permission is denied. */
  startRecording: () => Promise<boolean>;
  finishRecording: () => Promise<VoiceRecording>;
  cancelRecording: () => Promise<void>;
};

/** Recording stops at the time limit, and when `isEnabled` becomes false. */
export function useVoiceRecorder(isEnabled: boolean): VoiceRecorder {
  const queryClient = useQueryClient();
  const recorder = useAudioRecorder(recordingOptions);
  const [status, setStatus] = useState<VoiceRecorder['status']>('idle');
  const [durationMs, setDurationMs] = useState(0);
  // Null while the microphone is in use.
  const stopResult = useRef<Promise<void> | null>(Promise.resolve());
  // Read again when the app returns to the foreground, possibly from the system's settings.
  const { data: isDenied } = useQuery({
    queryKey: permissionKey,
    queryFn: isMicrophoneDenied,
    networkMode: 'always',
    staleTime: 0,
  });
  const durationSec = Math.min(Math.round(durationMs / 1000), chatLimits.voiceNoteSeconds);

  async function startRecording(): Promise<boolean> {
    const { granted } = await requestRecordingPermissionsAsync();
    queryClient.setQueryData(permissionKey, !granted);
    if (!granted) return false;
    await setAudioMode('recording');
    await recorder.prepareToRecordAsync();
    recorder.record();
    stopResult.current = null;
    setDurationMs(0);
    setStatus('recording');
    return true;
  }

  function stopRecorder(): Promise<void> {
    stopResult.current ??= recorder.stop().then(() => setAudioMode('playback'));
    return stopResult.current;
  }

  function cancelRecording(): Promise<void> {
    setStatus('idle');
    return stopRecorder();
  }

  async function finishRecording(): Promise<VoiceRecording> {
    setStatus('idle');
    await stopRecorder();
    if (!recorder.uri || durationMs < minDurationMs) throw createViolationError({ code: 'audio_empty' });
    return { file: await prepareRecording(recorder.uri), durationSec };
  }

  const handlePoll = useEffectEvent(() => {
    const { durationMillis } = recorder.getStatus();
    setDurationMs(durationMillis);
    if (isEnabled && durationMillis < maxDurationMs) return;
    setStatus('stopped');
    void stopRecorder();
  });
  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setInterval(() => handlePoll(), pollIntervalMs);
    return () => clearInterval(timer);
  }, [status]);

  // A layout effect is cleaned up before `useAudioRecorder` releases the native recorder.
  const handleUnmount = useEffectEvent(() => void stopRecorder());
  useLayoutEffect(() => () => handleUnmount(), []);

  return {
    isAvailable: isDenied === false,
    status,
    durationSec,
    startRecording,
    finishRecording,
    cancelRecording,
  };
}
