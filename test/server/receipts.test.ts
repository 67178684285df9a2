import { expect, test } from 'vitest';
import { drawInvoicePdf, drawReceiptPhoto } from '../../dev/server/demo/receipts';
import type { UserClient } from '../../dev/server/httpClient';
import { getReading, startReading } from '../support/receipts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

const content = {
  merchant: 'Café Central',
  date: '2025-10-07',
  amountCents: 42_50,
  currency: 'EUR',
  vatCents: 3_86,
};

async function waitForReading(owner: UserClient, id: string) {
  await expect
    .poll(async () => (await getReading(owner, id)).status, { timeout: 55_000 })
    .not.toBe('pending');
  return getReading(owner, id);
}

async function readFile(bytes: Buffer) {
  const { employee } = await server.createTeam();
  const id = await employee.uploadFile(bytes);
  await startReading(employee, id);
  return waitForReading(employee, id);
}

test('a photo is read completely', async () => {
  expect(await readFile(await drawReceiptPhoto(content))).toEqual({ status: 'done', ...content });
});

test('a digital PDF is read through to its last page', async () => {
  expect(await readFile(await drawInvoicePdf(content))).toEqual({ status: 'done', ...content });
});
