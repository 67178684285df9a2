import { expect, type Page } from '@playwright/test';
import { createPaidAdvance, getAdvanceFields, setSalary } from '../support/advances';
import { getButton, getDialog, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createApprovedReport, getReport } from '../support/expenses';
import { downloadRunFile } from '../support/payoutFiles';
import { createConfirmedRun, createPayoutTeam, createRun, ibans } from '../support/payouts';

async function downloadFile(page: Page, fileTitle: string, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page.getByRole('group', { name: fileTitle }), buttonName).click(),
  ]);
  return download.suggestedFilename();
}

test('closing twenty reports from Home, with all three files, takes 7 taps', async ({ server, openApp }) => {
  const team = await createPayoutTeam(server);
  const reports = await Promise.all(
    Array.from({ length: 20 }, (_value, index) =>
      createApprovedReport(index % 2 ? team : team.colleagueTeam),
    ),
  );
  const page = await openApp(team.hr);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await getButton(page, 'To pay: 20').click();
  await getButton(page, 'Create run').click();
  expect(await downloadFile(page, 'Bank file', 'Download')).toBe('run-1-transfers.xml');
  expect(await downloadFile(page, 'Payroll sheet', 'XLSX')).toBe('run-1-payroll.xlsx');
  expect(await downloadFile(page, 'Accounting journal', 'CSV')).toBe('run-1-journal.csv');
  await pressAndConfirm(page, 'Confirm run');
  await expect(getText(page, 'Confirmed')).toBeVisible();

  for (const report of reports) expect((await getReport(team.hr, report)).status).toBe('reimbursed');
  expect(await page.evaluate(() => window.tapCount)).toBe(7);
});

test('HR leaves a report out and closes the pay month', async ({ server, openApp }) => {
  const team = await createPayoutTeam(server);
  await setSalary(team.hr, team.employee, 2000_00);
  await createPaidAdvance(team, getAdvanceFields(400_00));
  await createApprovedReport(team);
  const page = await openApp(team.hr, 'hr/payouts');

  await page.getByRole('checkbox', { name: /^Include Expenses/ }).click();
  await page.getByRole('radio').last().click();
  await getButton(page, 'Create run').click();

  await expect(getButton(page, 'Confirm run')).toBeVisible();
  expect((await team.hr.call('GET /payout-runs')).items).toMatchObject([
    { transferCents: 0, deductionCents: 400_00 },
  ]);
});

test('a run whose bank file was downloaded is cancelled only with a declaration', async ({
  server,
  openApp,
}) => {
  const team = await createPayoutTeam(server);
  await createApprovedReport(team);
  const run = await createRun(team.hr);
  await downloadRunFile(team.hr, run, 'sepa');
  const page = await openApp(team.hr, `payout-runs/${run.id}`);

  await pressAndConfirm(page, 'Cancel run');
  await expect(getText(page, 'This is required')).toBeVisible();
  await getDialog(page).getByRole('checkbox').click();
  await getButton(getDialog(page), 'Cancel run').click();
  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('HR sets the company’s IBAN and an account number', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'hr/payouts');
  await getButton(page, 'Payout settings').click();
  await getField(page, 'Company IBAN').fill(ibans.company);
  await getField(page, 'Meals').fill('4650');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Settings saved')).toBeVisible();
  expect(await team.hr.call('GET /payout-settings')).toMatchObject({
    iban: ibans.company,
    accounts: { meal: '4650' },
  });
});

test('an employee saves bank details after mistyping the code', async ({ server, team, openApp }) => {
  const page = await openApp(team.employee, 'money');
  await getButton(page, 'Add bank details').click();
  await getField(page, 'IBAN').fill(ibans.french);
  const [code] = await Promise.all([
    server.inbox.waitForCode(team.employee.email),
    getButton(page, 'E-mail me a code').click(),
  ]);

  await getField(page, 'Code').fill('1');
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Code')).toHaveAttribute('aria-invalid', 'true');
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'FR76 •••• 0189')).toBeVisible();
});

test('what an employee is owed drops to zero when HR confirms the run', async ({ team, openApp }) => {
  await createApprovedReport(team);
  const page = await openApp(team.employee, 'money');
  const owedAmount = page.getByRole('group', { name: 'Owed to you' });
  await expect(owedAmount).toContainText('€10.00');
  await createConfirmedRun(team.hr);
  await expect(owedAmount).toContainText('€0.00');
});
