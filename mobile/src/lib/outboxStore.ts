import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageKeys } from '../config/storageKeys';
import { deleteRetainedFile, getRetainedFileUri, retainFile } from './deviceFiles';
import type { LocalFile } from './localFile';
import { readJson, writeJson } from './storage';

export type LocalState = 'pending' | 'sent' | 'failed';

export type OutboxEntry<Payload = unknown> = {
  /** The id of the record that the entry creates or changes. */
  id: string;
  kind: string;
  payload: Payload;
  file: LocalFile | null;
  /** Epoch milliseconds, strictly increasing within one outbox. */
  queuedAt: number;
  state: LocalState;
  errorMessage: string | null;
  sentAt?: number;
};

/** Each entry has its own storage key, so two browser tabs never overwrite each other's entries. */
export class OutboxStore {
  private readonly keyPrefix: string;

  constructor(ownerKey: string) {
    this.keyPrefix = `${storageKeys.outboxPrefix}:${ownerKey}:`;
  }

  async readEntry(id: string): Promise<OutboxEntry | null> {
    const entry = await readJson<OutboxEntry>(this.keyPrefix + id);
    if (!entry?.file) return entry;
    return { ...entry, file: { ...entry.file, uri: await getRetainedFileUri(entry.file.id) } };
  }

  async readEntries(): Promise<OutboxEntry[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = await Promise.all(keys.map((key) => this.readEntry(key.slice(this.keyPrefix.length))));
    return entries
      .filter((entry) => entry !== null)
      .sort((first, second) => first.queuedAt - second.queuedAt);
  }

  async writeEntry(entry: OutboxEntry): Promise<void> {
    const previousFile = (await readJson<OutboxEntry>(this.keyPrefix + entry.id))?.file;
    const isSameFile = entry.file?.id === previousFile?.id;
    if (entry.file && !isSameFile) await retainFile(entry.file);
    await writeJson(this.keyPrefix + entry.id, { ...entry, file: entry.file && { ...entry.file, uri: '' } });
    if (previousFile && !isSameFile) await deleteRetainedFile(previousFile.id);
  }

  async deleteEntry({ id, file }: OutboxEntry): Promise<void> {
    await AsyncStorage.removeItem(this.keyPrefix + id);
    if (file) await deleteRetainedFile(file.id);
  }
}
