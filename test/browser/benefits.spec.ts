import { addDays, getPlainDate } from '@parvis/core/rules/dates';
import { expect } from '@playwright/test';
import { createBenefit, grantBenefit, listOwnBenefits } from '../support/benefits';
import { createApiSwitch, getButton, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';

test('a grant to a department appears on its members’ devices', async ({ team, openApp }) => {
  const employeePage = await openApp(team.employee, 'benefits');
  await expect(getText(employeePage, 'No benefits yet')).toBeVisible();

  const hrPage = await openApp(team.hr, 'hr/benefits');
  await getButton(hrPage, 'Grant a benefit').click();
  await hrPage.getByRole('radio', { name: 'Department' }).click();
  await getButton(hrPage, /^Department/).click();
  await hrPage.getByRole('radio', { name: 'Sales' }).click();
  await getField(hrPage, 'Title').fill('Lunch card');
  await getField(hrPage, 'Balance').fill('180');
  await getButton(hrPage, 'Grant').click();
  await expect(getText(hrPage, 'Emma Laurent')).toBeVisible();
  await expect(getText(employeePage, '€180.00')).toBeVisible();
});

test('HR edits a balance', async ({ team, openApp }) => {
  await createBenefit(team.hr, team.employee);
  const page = await openApp(team.hr, 'hr/benefits');
  await getButton(page, /^Actions for Emma Laurent/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Balance').fill('87,5');
  await getButton(page, 'Save').click();
  await expect(getText(page, '€87.50')).toBeVisible();
});

test('HR withdraws a grant from everyone', async ({ team, openApp }) => {
  await grantBenefit(team.hr);
  const page = await openApp(team.hr, 'hr/benefits');
  await page.getByRole('tab', { name: 'Grants' }).click();
  await getButton(page, 'Actions for Lunch card').click();
  await pressAndConfirm(page, 'Withdraw from everyone');
  await expect(getText(page, 'Withdrawn')).toBeVisible();
  expect(await listOwnBenefits(team.employee)).toEqual([]);
});

test('a benefit opens offline without having been opened before', async ({ team, openApp }) => {
  const validUntil = addDays(getPlainDate(new Date(), 'Europe/Paris'), 10);
  await createBenefit(team.hr, team.employee, { details: 'Up to 25 € a day', validUntil });
  const page = await openApp(team.employee, 'benefits');
  await page.waitForFunction(() => localStorage.getItem('parvis.cache')?.includes('Up to 25'));
  (await createApiSwitch(page)).isReachable = false;
  await page.reload();
  await getButton(page, /^Lunch card.*Expires soon/).click();
  await expect(getText(page, 'Up to 25 € a day')).toBeVisible();
});
