import type { StoredFile } from '@parvis/core/api/files';
import { skipToken, useQuery } from '@tanstack/react-query';
import { saveDownload } from '../lib/deviceFiles';
import type { LocalFile } from '../lib/localFile';
import { useSession } from '../lib/session';
import type { ItemQuery } from './apiHooks';

/** Uploads `file` in the background as soon as there is a connection. */
export function useFileUpload(file: LocalFile | null): ItemQuery<StoredFile> {
  const { uploadFile } = useSession();
  return useQuery({
    queryKey: ['upload', file?.id],
    queryFn: file ? () => uploadFile(file) : skipToken,
    staleTime: Infinity,
  });
}

/** Returns a function that saves the file at `path`. A `name` without an extension takes it from the content type. */
export function useFileDownloader(): (path: string, name: string) => Promise<void> {
  const { api } = useSession();
  return async (path, name) => {
    const file = await api.download(path);
    const fullName = /\.\w{3,4}$/.test(name) ? name : `${name}.${file.contentType.split('/')[1] ?? ''}`;
    await saveDownload({ ...file, name: fullName });
  };
}
