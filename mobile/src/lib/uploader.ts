import type { StoredFile } from '@parvis/core/api/files';
import type { ApiClient } from './apiClient';
import type { LocalFile } from './localFile';

export type Uploader = (file: LocalFile) => Promise<StoredFile>;

/** Uploads each file once, although both a form's preview and the outbox ask for it. */
export function createUploader(api: ApiClient): Uploader {
  const uploadsByFileId = new Map<string, Promise<StoredFile>>();
  return (file) => {
    const upload =
      uploadsByFileId.get(file.id) ?? api.call('POST /files', { query: { id: file.id }, body: file });
    uploadsByFileId.set(file.id, upload);
    upload.catch(() => uploadsByFileId.delete(file.id));
    return upload;
  };
}
