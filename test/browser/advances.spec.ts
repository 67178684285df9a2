import { expect } from '@playwright/test';
import { createPaidAdvance, setSalary, submitAdvance } from '../support/advances';
import { getButton, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createLine } from '../support/expenses';

test('acceptance 12: an advance above half the salary shows the limit and is not submitted', async ({
  team,
  signIn,
}) => {
  await setSalary(team.hr, team.employee, 2000_00);
  const page = await signIn(team.employee);
  await page.getByRole('tab', { name: 'Benefits' }).click();
  await getButton(page, /^Loans and advances/).click();
  await getButton(page, 'New request').click();
  await getField(page, 'Amount').fill('1000.01');
  await getField(page, 'Reason').fill('Car repair');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Check the highlighted fields.')).toBeVisible();
  await expect(getText(page, 'Your advance can be €1,000.00 at most')).toBeVisible();
  expect((await team.employee.call('GET /advance-requests')).items).toEqual([]);
});

test('the form offers an advance only once HR sets the salary', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'advance-requests/new');
  await expect(getText(page, /^HR has not set your salary/)).toBeVisible();
  await setSalary(team.hr, team.employee, 2000_00);
  await expect(getText(page, 'You can ask for up to €1,000.00')).toBeVisible();
  await getField(page, 'Amount').fill('1000');
  await getField(page, 'Reason').fill('Car repair');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('a loan goes from the form to its schedule', async ({ team, openApp }) => {
  const employeePage = await openApp(team.employee, 'advance-requests/new');
  await employeePage.getByRole('radio', { name: 'Loan' }).click();
  await getField(employeePage, 'Amount').fill('130');
  await expect(getText(employeePage, '€10.87')).toBeVisible();
  await getField(employeePage, 'Reason').fill('Rental deposit');
  await getButton(employeePage, 'Submit').click();

  const managerPage = await openApp(team.manager, 'loan-requests');
  const hrPage = await openApp(team.hr, 'loan-requests');
  for (const page of [managerPage, hrPage]) {
    await getButton(page, /Emma Laurent/).click();
    await getButton(page, 'Approve').click();
  }
  await pressAndConfirm(hrPage, 'Mark paid');
  await expect(getText(employeePage, 'Repayment schedule')).toBeVisible();
  await expect(getText(employeePage, '€10.83')).toHaveCount(11);
});

test('HR updates a schedule from the menu of each instalment', async ({ team, openApp }) => {
  const { id } = await createPaidAdvance(team);
  const page = await openApp(team.hr, `advance-requests/${id}`);
  await getButton(page, /^Actions for/)
    .first()
    .click();
  await pressAndConfirm(page, 'Mark repaid');
  await expect(getText(page, '€119.17')).toBeVisible();
  await getButton(page, /^Actions for/)
    .first()
    .click();
  await pressAndConfirm(page, 'Defer');
  await expect(getText(page, /^Deferred from/)).toBeVisible();
});

test('requests and the advance limit are never stored on the device', async ({ team, openApp }) => {
  await submitAdvance(team.employee);
  const page = await openApp(team.employee, 'advance-requests');
  await getButton(page, /€130\.00/).click();
  await expect(getText(page, 'Rental deposit')).toBeVisible();
  // A draft is stored, which shows that the cache was written after these screens loaded.
  await createLine(team.employee, { merchant: 'Bakery' });
  await page.waitForFunction(() => localStorage.getItem('parvis.cache')?.includes('Bakery'));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /advance-requests|Rental deposit/,
  );
});
