import { chatLimits } from '@parvis/core/rules/chat';
import { createId } from './ids';
import type { LocalFile } from './localFile';
import { createViolationError } from './requestError';
import { encodeWav } from './wav';

const sampleRate = 16_000;

/** In a browser, expo-audio's own check would show the permission prompt. */
export async function isMicrophoneDenied(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: 'microphone' })).state === 'denied';
  } catch {
    // Some browsers cannot query this permission.
    return false;
  }
}

/** Converts to WAV, because Chromium records only Opus in WebM, which iOS does not play. */
export async function prepareRecording(uri: string): Promise<LocalFile> {
  const recordedBytes = await (await fetch(uri)).arrayBuffer();
  const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(recordedBytes).catch(() => {
    throw createViolationError({ code: 'audio_empty' });
  });
  const samples = audio.getChannelData(0).subarray(0, chatLimits.voiceNoteSeconds * sampleRate);
  const wav = new Blob([encodeWav(samples, sampleRate)], { type: 'audio/wav' });
  return { id: createId(), uri: URL.createObjectURL(wav), name: 'voice-note.wav', contentType: wav.type };
}
