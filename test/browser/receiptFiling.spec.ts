import { addDays, getPlainDate } from '@parvis/core/rules/dates';
import { bytesPerMegabyte, limits } from '@parvis/core/rules/limits';
import { expect } from '@playwright/test';
import { drawInvoicePdf, drawReceiptPhoto } from '../../dev/server/demo/receipts';
import { chooseFiles, createApiSwitch, getButton, getField, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { issueCard } from '../support/cards';
import { drawBlankPhoto, fillLine, toPdfFile, toPhotoFile } from '../support/expensePages';
import { createSubmittedReport, listLines, setRate } from '../support/expenses';
import { startInteractionCounter } from '../support/interactionCounter';

const today = getPlainDate(new Date(), 'Europe/Paris');
const date = addDays(today, -2);
const lunch = { merchant: 'Brasserie du Canal', amountCents: 73_70, currency: 'EUR', date };
const fuel = { merchant: 'Station des Monts', amountCents: 68_40, currency: 'EUR', date };
const readingTimeout = { timeout: 90_000 };

async function drawPhotoFiles(receipts) {
  return (await Promise.all(receipts.map((receipt) => drawReceiptPhoto(receipt)))).map(toPhotoFile);
}

async function drawPdfFiles(receipts) {
  return (await Promise.all(receipts.map((receipt) => drawInvoicePdf(receipt)))).map(toPdfFile);
}

async function chargeLunch(server, team) {
  const card = await issueCard(server, team);
  await card.reportEvent('settlement', 'purchase-1', lunch.amountCents, { at: new Date() });
}

test('five receipts, two of them foreign, are submitted within 15 taps and 2 typed fields', async ({
  team,
  openApp,
}) => {
  await setRate(team.hr, 'GBP', '0.8', date);
  await setRate(team.hr, 'CHF', '0.9', date);
  const receipts = [
    { ...lunch, category: 'Meal' },
    { ...fuel, category: 'Fuel' },
    { merchant: 'Papeterie Bellecour', amountCents: 41_90, currency: 'EUR', date },
    { merchant: 'Camden Cabs', amountCents: 54_00, currency: 'GBP', date, category: 'Travel' },
    { merchant: 'Gasthaus Alpenblick', amountCents: 135_00, currency: 'CHF', date, category: 'Lodging' },
  ];
  const page = await openApp(team.employee);
  const counter = await startInteractionCounter(page);

  await getButton(page, 'New expense').click();
  await chooseFiles(page, 'Gallery', await drawPhotoFiles(receipts));
  await expect(getButton(page, 'Submit €401.50')).toBeVisible(readingTimeout);
  // The company knows none of these merchants yet, so each category is chosen by hand.
  for (const { merchant, category } of receipts.filter((receipt) => receipt.category)) {
    await getButton(page, new RegExp(merchant)).click();
    await page.getByRole('radio', { name: category }).click();
    await getButton(page, 'Save').click();
  }
  await getButton(page, 'Submit €401.50').click();

  await expect(getText(page, 'Submitted')).toBeVisible();
  await expect(getText(page, '5 expenses')).toBeVisible();
  expect(await counter.countTaps()).toBeLessThanOrEqual(15);
  expect(await counter.countTypedFields()).toBeLessThanOrEqual(2);
});

test('a reading fills and marks only what was not typed', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  const heldRoute = new Promise((resolve) => page.route('**/reading', resolve, { times: 1 }));
  await chooseFiles(page, 'PDF', await drawPdfFiles([lunch]));
  await getField(page, 'Merchant').fill('Team lunch');
  await (await heldRoute).continue();

  await expect(getField(page, 'Amount')).toHaveValue('73.70', readingTimeout);
  await expect(getField(page, 'Date')).toHaveValue(date);
  await expect(getField(page, 'Merchant')).toHaveValue('Team lunch');
  await expect(getText(page, 'From the receipt')).toHaveCount(3);
});

test('the category follows what the company chose for the merchant', async ({ team, openApp }) => {
  await createSubmittedReport(team.colleague, [{ merchant: 'Brasserie', category: 'meal' }]);
  const page = await openApp(team.employee, 'expenses/new');
  await fillLine(page, 'brasserie', '12');
  await expect(page.getByRole('radio', { name: 'Meal' })).toBeChecked();
});

test('the form offers a receipt its card charge', async ({ server, team, openApp }) => {
  await chargeLunch(server, team);
  const page = await openApp(team.employee, 'expenses/new');
  await chooseFiles(page, 'PDF', await drawPdfFiles([lunch]));
  await getButton(page, 'Link them').click(readingTimeout);
  await getButton(page, 'Submit').click();
  await expect(getText(page, '€0.00 to reimburse')).toBeVisible();
});

test('the list offers a receipt its card charge', async ({ server, team, openApp }) => {
  await chargeLunch(server, team);
  const page = await openApp(team.employee, 'expenses');
  await chooseFiles(page, 'PDF', await drawPdfFiles([lunch, fuel]));
  await getButton(page, 'Link them').click(readingTimeout);
  await expect(getButton(page, /Brasserie du Canal/)).toContainText('Company card');
});

test('receipts added offline are filed after a restart', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses');
  const apiSwitch = await createApiSwitch(page);
  apiSwitch.isReachable = false;
  await chooseFiles(page, 'PDF', await drawPdfFiles([lunch, fuel]));
  await expect(getText(page, 'Pending')).toHaveCount(2);
  await page.reload();
  await expect(getText(page, 'Pending')).toHaveCount(2);
  apiSwitch.isReachable = true;
  await expect(getButton(page, 'Submit €142.10')).toBeVisible(readingTimeout);
});

test('a huge and a corrupt file do not affect the rest of a selection', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses');
  await chooseFiles(page, 'PDF', [
    toPdfFile(Buffer.alloc(limits.fileMegabytes * bytesPerMegabyte + 1)),
    toPdfFile(Buffer.from('%PDF-1.7 truncated')),
    ...(await drawPdfFiles([lunch])),
  ]);
  await expect(getText(page, /^1 file was left out.*15 MB/)).toBeVisible();
  await expect(getText(page, 'Failed')).toBeVisible();
  await expect(getButton(page, 'Submit €73.70')).toBeVisible(readingTimeout);
});

test('a corrupt file is detached, and what was typed still saves', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  await fillLine(page, 'Brasserie', '12');
  await chooseFiles(page, 'PDF', toPdfFile(Buffer.from('%PDF-1.7 truncated')));
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(() => listLines(team.employee)).toMatchObject([{ amountCents: 12_00, receiptUrl: null }]);
});

test('a blank photo is completed by hand and stays the receipt', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses');
  await chooseFiles(page, 'Gallery', toPhotoFile(await drawBlankPhoto()));
  await getText(page, 'To complete').click(readingTimeout);
  await fillLine(page, 'Brasserie', '40');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('a failed reading costs only the prefill', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  const json = {
    status: 'failed',
    amountCents: null,
    currency: null,
    date: null,
    merchant: null,
    vatCents: null,
  };
  await page.route('**/reading', (route) => route.fulfill({ json }));
  await chooseFiles(page, 'Gallery', await drawPhotoFiles([lunch]));
  await expect(getText(page, 'Nothing was read. Enter the details.')).toBeVisible();
  await fillLine(page, 'Brasserie', '40');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('the employee sees a duplicate before it is submitted', async ({ team, openApp }) => {
  await createSubmittedReport(team.colleague, [{ merchant: 'Brasserie', date: today }]);
  const page = await openApp(team.employee, 'expenses/new');
  await fillLine(page, 'Brasserie', '10');
  await getButton(page, 'Submit').click();
  await expect(getText(page, /^Another expense has the same date/)).toBeVisible();
  await getButton(page, 'Submit anyway').click();
  await expect(getText(page, 'Possible duplicate')).toBeVisible();
});

test('mileage is priced while typing and submitted without a receipt', async ({ team, openApp }) => {
  await team.hr.call('PATCH /company', { body: { mileageRate: '0.529' } });
  const page = await openApp(team.employee, 'expenses/new');
  await page.getByRole('tab', { name: 'Mileage' }).click();
  await getField(page, 'From').fill('Lyon');
  await getField(page, 'To').fill('Grenoble');
  await getField(page, 'Distance in km').fill('112,5');
  await expect(getText(page, 'Counts as €59.51')).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
});
