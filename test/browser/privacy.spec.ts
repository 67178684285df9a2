import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { setSalary } from '../support/advances';
import { getButton, getDialog, getField, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { deactivateUser } from '../support/leavers';

test('an employee downloads their data from Profile', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'profile');
  const download = page.waitForEvent('download');
  await getButton(page, 'Download my data').click();
  const entries = unzipSync(await readFile(await (await download).path()));
  expect(strFromU8(entries['index.html'])).toContain('Emma Laurent');
});

test('HR filters the audit log by kind, person and date', async ({ team, openApp }) => {
  await setSalary(team.hr, team.employee, 2000_00);
  await setSalary(team.hr, team.colleague, 3000_00);
  const page = await openApp(team.hr, 'hr/audit');
  await getButton(page, /^Kind of entry/).click();
  await getText(getDialog(page), 'Salaries').click();
  await expect(getText(page, 'Manager changed')).toHaveCount(0);
  await getButton(page, /^Person:/).click();
  await getButton(getDialog(page), /Emma Laurent/).click();
  await expect(getText(page, /^Monthly net salary/)).toHaveText(['Monthly net salary: Not set → €2,000.00']);
  await getField(page, 'Last day').fill('2020-01-01');
  await expect(getText(page, 'No entry matches these filters')).toBeVisible();
});

test('a leaver’s record opens the audit log filtered on them', async ({ team, openApp }) => {
  await deactivateUser(team.hr, team.employee);
  const page = await openApp(team.hr, `hr/people/${team.employee.id}`);
  await getButton(page, /Changes and decisions/).click();
  await expect(getButton(page, 'Person: Emma Laurent')).toBeVisible();
  await expect(getText(page, 'Departure recorded')).toBeVisible();
});
