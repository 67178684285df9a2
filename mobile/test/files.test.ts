import { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { createApiClient } from '../src/lib/apiClient';
import { clearCachedFiles, getRetainedFileUri, retainFile } from '../src/lib/deviceFiles';
import { fakeApi } from './support/fakeApi';

function createPickedFile() {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const file = new File(directory, 'salaries.csv');
  file.write('name,salary');
  return file;
}

test('clearing the cached files deletes the copy that a picker made', async () => {
  const file = createPickedFile();
  await clearCachedFiles();
  expect(file.exists).toBe(false);
});

test('clearing the cached files keeps the files of the outbox', async () => {
  await retainFile({ id: 'file-1', uri: createPickedFile().uri });
  await clearCachedFiles();
  expect(new File(await getRetainedFileUri('file-1')).exists).toBe(true);
});

test('a refused download rejects with the server’s message', async () => {
  const body = { code: 'not_found', message: 'This no longer exists.' };
  const response = {
    status: 404,
    headers: { 'content-type': 'application/json; charset=utf-8' },
    data: Uint8Array.from(Buffer.from(JSON.stringify(body))).buffer,
  };
  fakeApi.responses = {
    'GET /files/file-1': (config) =>
      Promise.reject(new AxiosError('', AxiosError.ERR_BAD_REQUEST, config, null, response)),
  };
  await expect(createApiClient().download('/files/file-1')).rejects.toThrow(body.message);
});
