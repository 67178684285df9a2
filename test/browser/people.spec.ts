import { expect } from '@playwright/test';
import {
  chooseFiles,
  desktopViewport,
  getButton,
  getDialog,
  getField,
  getText,
  pressAndConfirm,
} from '../support/browserPages';
import { test } from '../support/browserTest';

function createCsvFile(lines: string[]) {
  return { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

test('HR adds a person and opens their record', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'hr/people', { viewport: desktopViewport });
  await getButton(page, 'Add a person').click();
  await getField(page, 'Full name').fill('Pia Berg');
  await getField(page, 'Work e-mail').fill(`pia@${team.domain}`);
  await getField(page, 'Monthly net salary (optional)').fill('2 100,5');
  await getButton(getDialog(page), 'Save').click();
  await getText(page, 'Pia Berg').click();
  await expect(getText(page, '€2,100.50')).toBeVisible();
});

test('HR imports people and invites them all', async ({ team, openApp, server }) => {
  const page = await openApp(team.hr, 'hr/imports/people');
  await chooseFiles(
    page,
    'Choose a file',
    createCsvFile(['Name,Email', `Pia Berg,pia@${team.domain}`, `Tom Weber,tom@${team.domain}`]),
  );
  await getButton(page, 'Import').click();
  await getButton(page, 'Go to People').click();
  await pressAndConfirm(page, 'Send invitations');
  await expect.poll(() => server.inbox.messages.filter(({ to }) => to.endsWith(team.domain)).length).toBe(2);
});

test('HR maps a column that was not recognized', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'hr/imports/people');
  await chooseFiles(page, 'Choose a file', createCsvFile(['Kto,Email', `Pia Berg,pia@${team.domain}`]));
  await expect(getText(page, 'A new person needs a name')).toBeVisible();
  await getText(page, 'Edit').click();
  await getButton(page, /^Full name/).click();
  await getText(getDialog(page), 'Kto').click();
  await expect(getButton(page, 'Import')).toBeEnabled();
});

test('HR answers a statement’s questions and leaves out the bill payment', async ({
  team,
  openApp,
  server,
}) => {
  await team.hr.call('POST /cards', { body: { userId: team.employee.id, last4: '4242' } });
  const page = await openApp(team.hr, 'hr/imports/card-transactions');
  await chooseFiles(
    page,
    'Choose a file',
    createCsvFile(['Date,Merchant,Amount', '02/03/2025,Hotel,110.00', '04/03/2025,Direct debit,-500.00']),
  );
  await getText(page, 'Day first (31/12)').click();
  await getText(page, 'Spending is positive').click();
  await getButton(page, /^Which card/).click();
  await getText(getDialog(page), 'Emma Laurent').click();
  await getButton(page, 'Leave out row 3').click();
  await getButton(page, 'Import').click();
  await expect(getText(page, 'Import complete')).toBeVisible();
  expect(await server.runSql(team, 'select date, kind, billed_cents from card_transactions')).toEqual([
    { date: '2025-03-02', kind: 'purchase', billedCents: 110_00 },
  ]);
});

test('HR sets the mileage rate', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'hr/settings');
  await getField(page, 'Mileage rate (optional)').fill('0,529');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Settings saved')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  expect((await team.employee.call('GET /me')).company.mileageRate).toBe('0.529');
});

test('HR types an exchange rate', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'hr/settings');
  await page.getByRole('tab', { name: 'Exchange rates' }).click();
  await getButton(page, 'Add a rate').click();
  await getButton(getDialog(page), /^Currency/).click();
  await getField(getDialog(page), 'Search').fill('GBP');
  await getText(getDialog(page), 'GBP').click();
  await getField(page, 'Value of 1 euro').fill('0,87058');
  await getButton(getDialog(page), 'Save').click();
  await expect(getText(page, '0.87058 GBP')).toBeVisible();
});
