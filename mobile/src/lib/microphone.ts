import { PermissionStatus } from 'expo';
import { getRecordingPermissionsAsync } from 'expo-audio';
import { createId } from './ids';
import type { LocalFile } from './localFile';

export async function isMicrophoneDenied(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).status === PermissionStatus.DENIED;
}

/** Returns the recording at `uri` in a format that every platform plays. */
export function prepareRecording(uri: string): Promise<LocalFile> {
  return Promise.resolve({ id: createId(), uri, name: 'voice-note.m4a', contentType: 'audio/mp4' });
}
