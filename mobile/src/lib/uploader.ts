import type { StoredFile } from '@parvis/core/api/files';
import { millisecondsPerHour } from '@parvis/core/rules/dates';
import type { ApiClient } from './apiClient';
import type { LocalFile } from './localFile';

export type Uploader = (file: LocalFile) => Promise<StoredFile>;

/** Uploads each file once, although both a form's preview and the outbox ask for it. */
export function createUploader(api: ApiClient): Uploader {
  const uploadsByFileId = new Map<string, { result: Promise<StoredFile>; startTime: number }>();
  return (file) => {
    const previousUpload = uploadsByFileId.get(file.id);
    // The server deletes a file that stays unattached for a day, so an old upload is repeated.
    if (previousUpload && Date.now() - previousUpload.startTime < millisecondsPerHour)
      return previousUpload.result;
    const result = api.call('POST /files', { query: { id: file.id }, body: file });
    uploadsByFileId.set(file.id, { result, startTime: Date.now() });
    result.catch(() => uploadsByFileId.delete(file.id));
    return result;
  };
}
