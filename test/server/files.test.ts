import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawInvoicePdf, drawReceiptPhoto } from '../../dev/server/demo/receipts';
import { createSilentWav } from '../support/audio';
import { lineFields, uploadPhoto } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const { employee } = await server.seedTeam();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function downloadFile(id: string, query = {}) {
  return employee.call('GET /files/:id', { params: { id }, query });
}

function readFixture(name: string) {
  return readFile(new URL(`../fixtures/audio/${name}`, import.meta.url));
}

const sizes = ['thumbnail', 'medium', 'preview', 'original'];

test.each(sizes)('the %s of a JPEG with orientation 6 is upright', async (size) => {
  const id = await employee.uploadFile(
    await createImage(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const { width, height, orientation } = await sharp(await downloadFile(id, { size })).metadata();
  expect({ width, height, orientation }).toEqual({ width: 100, height: 200, orientation: undefined });
});

test.each(sizes)('the %s of a photo has no location', async (size) => {
  const id = await employee.uploadFile(
    await createImage(50, 50)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } })
      .jpeg()
      .toBuffer(),
  );
  expect((await sharp(await downloadFile(id, { size })).metadata()).exif).toBeUndefined();
});

test('a PDF is returned unchanged', async () => {
  const pdf = await drawInvoicePdf(lineFields);
  expect(await downloadFile(await employee.uploadFile(pdf))).toEqual(pdf);
});

test('each page of a PDF renders with its text', async () => {
  const id = await employee.uploadFile(await drawInvoicePdf(lineFields, 2));
  const [firstPage, secondPage] = [await downloadFile(id, { page: 1 }), await downloadFile(id, { page: 2 })];
  expect(secondPage.equals(firstPage)).toBe(false);
  expect((await sharp(secondPage).stats()).channels[0].min).toBeLessThan(50);
});

test.each([
  ['HTML', () => Buffer.from('<script>alert(1)</script>'), 'file_type_unsupported'],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'file_type_unsupported'],
  ['an empty file', () => Buffer.alloc(0), 'file_type_unsupported'],
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'file_is_heic'],
  ['a truncated JPEG', async () => (await drawReceiptPhoto(lineFields)).subarray(0, 4000), 'file_unreadable'],
  ['a damaged PDF', () => Buffer.from('%PDF-1.7\nnot a document'), 'file_unreadable'],
  ['21 pages', () => drawInvoicePdf(lineFields, 21), 'pdf_too_long'],
  ['51 megapixels', () => createImage(10_200, 5000).jpeg().toBuffer(), 'image_too_large'],
  [
    'a 28-byte recording',
    () => Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom', 'latin1'),
    'audio_empty',
  ],
  ['a WAV header without its samples', () => createSilentWav(5).subarray(0, 44), 'audio_empty'],
  ['a recording of 61 s', () => createSilentWav(61), 'audio_too_long'],
  ['a video', () => readFixture('video.mp4'), 'file_type_unsupported'],
  ['more than 15 MB', () => Buffer.alloc(15 * 1024 * 1024 + 1), 'file_too_large'],
])('%s is rejected', async (_name, createBytes, code) => {
  await expect(employee.uploadFile(await createBytes())).rejects.toMatchObject({ code });
});

test.each(['brand-m4a.m4a', 'brand-mp42.m4a'])('%s is stored as audio', async (name) => {
  expect(await employee.call('POST /files', { body: await readFixture(name) })).toMatchObject({
    contentType: 'audio/mp4',
  });
});

test('a recording has no thumbnail', async () => {
  const id = await employee.uploadFile(createSilentWav(60));
  await expect(downloadFile(id, { size: 'thumbnail' })).rejects.toMatchObject({ status: 404 });
});

test('a PDF cannot be a profile photo', async () => {
  const photoId = await employee.uploadFile(await drawInvoicePdf(lineFields));
  await expect(employee.call('PATCH /me', { body: { photoId } })).rejects.toMatchObject({
    code: 'file_kind_mismatch',
  });
});

test('a range request gets those bytes', async () => {
  const response = await employee.fetchPath(`/files/${await uploadPhoto(employee)}`, {
    headers: { range: 'bytes=0-1' },
  });
  expect([response.status, Buffer.from(await response.arrayBuffer()).toString('hex')]).toEqual([206, 'ffd8']);
});
