import { getRecordingPermissionsAsync } from 'expo-audio';
import { createId } from './ids';
import type { LocalFile } from './localFile';

/** Ignores `status`, which Android also reports as `denied` once an "Only this time" grant has expired. */
export async function isMicrophoneDenied(): Promise<boolean> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  return !granted && !canAskAgain;
}

/** Returns the recording at `uri` in a format that every platform plays. */
export function prepareRecording(uri: string): Promise<LocalFile> {
  return Promise.resolve({ id: createId(), uri, name: 'voice-note.m4a', contentType: 'audio/mp4' });
}
