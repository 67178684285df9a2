import { createStore, del, get, set } from 'idb-keyval';
import type { DownloadedFile, LocalFile } from './localFile';

const fileStore = createStore('parvis', 'outbox-files');

export async function toFormPart({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function retainFile(file: LocalFile): Promise<void> {
  await set(file.id, await toFormPart(file), fileStore);
}

export async function getRetainedFileUri(fileId: string): Promise<string> {
  return URL.createObjectURL((await get<Blob>(fileId, fileStore)) ?? new Blob());
}

export function deleteRetainedFile(fileId: string): Promise<void> {
  return del(fileId, fileStore);
}

export function cacheDownload({ bytes, contentType }: DownloadedFile): string {
  return URL.createObjectURL(new Blob([bytes], { type: contentType }));
}

export function saveDownload(file: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = cacheDownload(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A page cannot clear the HTTP cache. Its entries vary by token, so no later session can read them. */
export function clearCachedFiles(): Promise<void> {
  return Promise.resolve();
}
