import { useSession } from '../lib/session';
import { useFileDownloader } from './files';

/** Returns a function that saves each archive of the user's data. */
export function useDataExporter(): () => Promise<void> {
  const { api } = useSession();
  const downloadFile = useFileDownloader();
  return async () => {
    const { partCount } = await api.call('GET /me/export/parts', {});
    for (let part = 1; part <= partCount; part += 1) {
      const suffix = partCount > 1 ? `-${part}-${partCount}` : '';
      await downloadFile(`/me/export?part=${part}`, `parvis-data${suffix}.zip`);
    }
  };
}
