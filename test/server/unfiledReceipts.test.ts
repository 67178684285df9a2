import { receiptFilingJob } from '@parvis/server/modules/expenses/filing';
import { maxPendingReadingsPerUser } from '@parvis/server/modules/receipts/readings';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import { expect, test } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import {
  createLine,
  createSubmittedReport,
  createUnfiledReceipt,
  lineFields,
  listLines,
  setRate,
  updateLine,
} from '../support/expenses';
import { uploadBlankPhoto } from '../support/receipts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
await server.services.jobQueue.stop();

/** Adds a receipt of `team.employee`, and stores a reading for it without running the worker. */
async function addReadReceipt(team, overrides = {}) {
  const receiptId = await uploadBlankPhoto(team.employee);
  const { id } = await createUnfiledReceipt(team.employee, receiptId);
  const { status, merchant, amountCents, currency, date, vatCents } = {
    status: 'done',
    vatCents: null,
    ...lineFields,
    ...overrides,
  };
  await server.runSql(
    team,
    `update receipt_readings set (status, merchant, amount_cents, currency, date, vat_cents) = ($2, $3, $4, $5, $6, $7)
     where file_id = $1`,
    [receiptId, status, merchant, amountCents, currency, date, vatCents],
  );
  return { id, receiptId };
}

/** Runs the job twice at once, as two nodes would. */
async function fileReceipts({ companyId }) {
  const scope = createCompanyScope(server.services, companyId);
  await Promise.all([receiptFilingJob.run(scope), receiptFilingJob.run(scope)]);
}

async function listUnfiledReceipts(owner) {
  return (await owner.call('GET /unfiled-receipts', { query: { limit: 100 } })).items;
}

test('a complete reading replaces its receipt with a converted draft line', async () => {
  const team = await server.seedTeam();
  await setRate(team.hr, 'GBP', '0.87058');
  const { id } = await addReadReceipt(team, { currency: 'GBP' });
  await fileReceipts(team);
  expect(await listLines(team.employee)).toMatchObject([
    { id, merchant: 'Café Central', convertedCents: 11_49, receiptPageCount: 1, editable: true },
  ]);
  expect(await listUnfiledReceipts(team.employee)).toEqual([]);
});

test('the line says what was read until its owner saves it', async () => {
  const team = await server.seedTeam();
  await addReadReceipt(team, { currency: null });
  await fileReceipts(team);
  const [line] = await listLines(team.employee);
  expect(line.readFields).toEqual(['merchant', 'amountCents', 'date']);
  expect((await updateLine(team.employee, line, {})).readFields).toEqual([]);
});

test('the line takes its merchant’s category', async () => {
  const team = await server.seedTeam();
  await createSubmittedReport(team.colleague, [{ category: 'lodging' }]);
  await addReadReceipt(team);
  await fileReceipts(team);
  expect(await listLines(team.employee)).toMatchObject([{ category: 'lodging' }]);
});

test('the line is offered the card charge that matches it', async () => {
  const team = await createTeamWithCard(server);
  const { id } = await team.card.makeCharge(10_00);
  await addReadReceipt(team);
  await fileReceipts(team);
  expect(await listLines(team.employee)).toMatchObject([{ matchingCharge: { id } }]);
});

test.each([
  { amountCents: null },
  { date: null },
  { merchant: null },
  { amountCents: 10_000_01 },
  { date: '2100-01-01' },
  { status: 'failed', amountCents: null },
])('a reading with %j leaves the receipt for its owner to complete', async (overrides) => {
  const team = await server.seedTeam();
  const { id } = await addReadReceipt(team, overrides);
  await fileReceipts(team);
  expect(await listUnfiledReceipts(team.employee)).toMatchObject([{ id, status: 'incomplete' }]);
});

test('a reading does not overwrite the line that the owner entered meanwhile', async () => {
  const team = await server.seedTeam();
  const receipt = await addReadReceipt(team);
  await createLine(team.employee, { ...receipt, amountCents: 7_00 });
  await fileReceipts(team);
  expect(await listLines(team.employee)).toMatchObject([{ amountCents: 7_00 }]);
});

test('a create that is repeated after filing adds nothing', async () => {
  const team = await server.seedTeam();
  const { id, receiptId } = await addReadReceipt(team);
  await fileReceipts(team);
  await createUnfiledReceipt(team.employee, receiptId, id);
  expect(await listUnfiledReceipts(team.employee)).toEqual([]);
});

test('a colleague cannot take an unfiled receipt’s id', async () => {
  const team = await server.seedTeam();
  const { id } = await addReadReceipt(team);
  await expect(createLine(team.colleague, { id })).rejects.toMatchObject({ status: 409 });
});

test('a receipt beyond the reading queue’s limit is kept', async () => {
  const team = await server.seedTeam();
  for (let index = 0; index <= maxPendingReadingsPerUser; index += 1)
    await createUnfiledReceipt(team.employee, await uploadBlankPhoto(team.employee, 8, 8));
  await fileReceipts(team);
  expect((await listUnfiledReceipts(team.employee)).at(-1).status).toBe('incomplete');
});
