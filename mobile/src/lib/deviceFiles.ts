import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile, LocalFile } from './localFile';

// The system may purge the cache directory, but never the document directory.
const outboxDirectory = new Directory(Paths.document, 'outbox');
const downloadDirectory = new Directory(Paths.cache, 'downloads');

/** Keeps a copy of `file` until `deleteRetainedFile`. */
export async function retainFile(file: LocalFile): Promise<void> {
  outboxDirectory.create({ idempotent: true });
  const destination = new File(outboxDirectory, file.id);
  if (!destination.exists) await new File(file.uri).copy(destination);
}

/** The URI is rebuilt each time because iOS moves the app's directories on an update. */
export function getRetainedFileUri(fileId: string): Promise<string> {
  return Promise.resolve(new File(outboxDirectory, fileId).uri);
}

export function deleteRetainedFile(fileId: string): Promise<void> {
  const file = new File(outboxDirectory, fileId);
  if (file.exists) file.delete();
  return Promise.resolve();
}

export function toFormPart({ id, uri, contentType }: LocalFile): Promise<Blob> {
  // React Native's FormData streams a file from this descriptor, which the DOM types do not know.
  return Promise.resolve({ uri, name: id, type: contentType } as unknown as Blob);
}

/** Returns the URI of a copy that lasts until sign-out at most. */
export function cacheDownload({ name, bytes }: DownloadedFile): string {
  downloadDirectory.create({ idempotent: true });
  const file = new File(downloadDirectory, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export async function saveDownload(file: DownloadedFile): Promise<void> {
  await shareAsync(cacheDownload(file), { mimeType: file.contentType.split(';')[0] });
}

/** Empties the whole cache directory, where the pickers, the camera and the recorder also leave copies. */
export async function clearCachedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps entries of its own there, which the app may not be allowed to delete.
    }
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
