import { buffer } from 'node:stream/consumers';
import { leaseDurationMs, maxAttemptCount } from '@parvis/server/modules/receipts/jobs';
import { maxPendingReadingsPerUser } from '@parvis/server/modules/receipts/readings';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { drawInvoicePdf, drawReceiptPhoto } from '../../dev/server/demo/receipts';
import type { UserClient } from '../../dev/server/httpClient';
import { getReading, startReading, uploadBlankPhoto } from '../support/receipts';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();

const content = {
  merchant: 'Café Central',
  date: '2025-10-07',
  amountCents: 42_50,
  currency: 'EUR',
  vatCents: 3_86,
};
const emptyFields = { merchant: null, date: null, amountCents: null, currency: null, vatCents: null };

async function waitForReading(owner: UserClient, id: string) {
  await expect
    .poll(async () => (await getReading(owner, id)).status, { timeout: 55_000, interval: 200 })
    .not.toBe('pending');
  return getReading(owner, id);
}

async function readUploadedFile(owner: UserClient, id: string) {
  await startReading(owner, id);
  return waitForReading(owner, id);
}

async function readFile(bytes: Buffer) {
  const { employee } = await server.seedTeam();
  return readUploadedFile(employee, await employee.uploadFile(bytes));
}

/** Inserts the row that a node leaves while it reads a file, and returns the file's id. */
async function insertLeasedReading(owner: UserClient, attemptCount = 1) {
  const id = await uploadBlankPhoto(owner);
  await server.runSql(
    owner,
    'insert into receipt_readings (file_id, user_id, attempt_count, lease_expires_at, created_at) values ($1, $2, $3, $4, now())',
    [id, owner.id, attemptCount, new Date(Date.now() + leaseDurationMs)],
  );
  return id;
}

test.each([
  content,
  { merchant: 'The Copper Kettle', date: '2025-03-04', amountCents: 18_40, currency: 'GBP', vatCents: 3_07 },
  { merchant: 'Harbor Diner', date: '2025-11-12', amountCents: 1234_00, currency: 'USD' },
  { merchant: 'Hôtel des Arcades', date: '2025-01-30', amountCents: 189_00, currency: 'CHF', vatCents: 6_92 },
  { merchant: 'Sakura Ramen', date: '2025-06-08', amountCents: 1500, currency: 'JPY', vatCents: 136 },
])('a photo of a receipt in $currency is read completely', async (receipt) => {
  expect(await readFile(await drawReceiptPhoto(receipt))).toEqual({
    status: 'done',
    vatCents: null,
    ...receipt,
  });
});

test.each([12, 90, 180, 270])('a photo rotated by %i degrees is read', async (degrees) => {
  const photo = await sharp(await drawReceiptPhoto(content))
    .rotate(degrees, { background: '#b9a58c' })
    .toBuffer();
  expect(await readFile(photo)).toMatchObject({ amountCents: content.amountCents, date: content.date });
});

test('a digital PDF is read through to its last page', async () => {
  expect(await readFile(await drawInvoicePdf(content))).toEqual({ status: 'done', ...content });
});

test('a scanned PDF is read from its image', async () => {
  const document = new PDFDocument({ size: 'A4' });
  document.image(await drawReceiptPhoto(content), { width: 300 }).end();
  expect(await readFile(await buffer(document))).toEqual({ status: 'done', ...content });
});

test('a blank photo of 48 megapixels is read as empty', async () => {
  const { employee } = await server.seedTeam();
  expect(await readUploadedFile(employee, await uploadBlankPhoto(employee, 8000, 6000))).toEqual({
    status: 'done',
    ...emptyFields,
  });
});

test('a corrupt file fails its own reading and not the next', async () => {
  const { employee } = await server.seedTeam();
  const corruptId = await uploadBlankPhoto(employee);
  await server.runSql(employee, 'update files set bytes = $1 where id = $2', [
    Buffer.from('corrupt'),
    corruptId,
  ]);
  expect(await readUploadedFile(employee, corruptId)).toEqual({ status: 'failed', ...emptyFields });
  expect(await readUploadedFile(employee, await uploadBlankPhoto(employee))).toMatchObject({
    status: 'done',
  });
});

test('starting a reading does not wait for it', async () => {
  const { employee } = await server.seedTeam();
  expect(await startReading(employee, await uploadBlankPhoto(employee))).toEqual({
    status: 'pending',
    ...emptyFields,
  });
});

test('starting a reading again returns its result', async () => {
  const { employee } = await server.seedTeam();
  const id = await employee.uploadFile(await drawInvoicePdf(content));
  const reading = await readUploadedFile(employee, id);
  expect(await startReading(employee, id)).toEqual(reading);
});

test('a reading that was never started is not found', async () => {
  const { employee } = await server.seedTeam();
  await expect(getReading(employee, await uploadBlankPhoto(employee))).rejects.toMatchObject({ status: 404 });
});

test('the uploader is told to refetch when a reading ends', async () => {
  const { employee } = await server.seedTeam();
  const socket = await openTestSocket(employee);
  onTestFinished(() => void socket.close());
  await startReading(employee, await uploadBlankPhoto(employee));
  await expect.poll(() => socket.events).toContainEqual(['data:changed', ['expenses']]);
});

test('a user with too many pending readings cannot start another', async () => {
  const { employee } = await server.seedTeam();
  for (let count = 0; count < maxPendingReadingsPerUser; count += 1) await insertLeasedReading(employee);
  await expect(startReading(employee, await uploadBlankPhoto(employee))).rejects.toMatchObject({
    status: 422,
    code: 'receipt_too_many_pending',
  });
});

test('a reading that another node has leased is not claimed', async () => {
  const { employee } = await server.seedTeam();
  const id = await insertLeasedReading(employee);
  await server.runJobs(employee);
  expect(await getReading(employee, id)).toMatchObject({ status: 'pending' });
});

test('an expired lease is claimed by one of two concurrent jobs', async () => {
  const { employee } = await server.seedTeam();
  const id = await insertLeasedReading(employee);
  server.clock.advanceTime(leaseDurationMs);
  await Promise.all([server.runJobs(employee), server.runJobs(employee)]);
  await waitForReading(employee, id);
  expect(await server.runSql(employee, 'select status, attempt_count from receipt_readings')).toEqual([
    { status: 'done', attemptCount: 2 },
  ]);
});

test('a reading fails once its last lease expires', async () => {
  const { employee } = await server.seedTeam();
  const id = await insertLeasedReading(employee, maxAttemptCount);
  server.clock.advanceTime(leaseDurationMs);
  await server.runJobs(employee);
  expect(await waitForReading(employee, id)).toMatchObject({ status: 'failed' });
});
