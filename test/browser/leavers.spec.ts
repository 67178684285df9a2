import { expect } from '@playwright/test';
import { getButton, getDialog, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { issueCard } from '../support/cards';
import { createApprovedReport } from '../support/expenses';
import { deactivateUser, getStaffMember } from '../support/leavers';

test('HR confirms a departure from the person’s record, and the money owed stays visible', async ({
  server,
  team,
  openApp,
}) => {
  await createApprovedReport(team, [{ amountCents: 12_50 }]);
  await issueCard(server, team);
  const page = await openApp(team.hr, `hr/people/${team.employee.id}`);
  await getButton(page, /^Leaving the company/).click();
  await expect(getText(page, 'Will be frozen')).toBeVisible();
  await pressAndConfirm(page, 'Confirm departure');
  await expect(getText(page, 'Frozen')).toBeVisible();
  await expect(getText(page, '€12.50 approved, to pay')).toBeVisible();
});

test('HR hands a leaving manager’s team to a new manager', async ({ team, openApp }) => {
  const page = await openApp(team.hr, `hr/people/${team.manager.id}/leave`);
  await getButton(page, /^New manager/).click();
  await getButton(getDialog(page), /Olga Novak/).click();
  await pressAndConfirm(page, 'Confirm departure');
  await expect(getText(page, 'Has left the company')).toBeVisible();
  expect((await getStaffMember(team.hr, team.employee)).managerName).toBe('Olga Novak');
});

test('HR erases a leaver, who can then no longer be reactivated', async ({ team, openApp }) => {
  await deactivateUser(team.hr, team.employee);
  const page = await openApp(team.hr, `hr/people/${team.employee.id}/leave`);
  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await pressAndConfirm(page, 'Erase personal data');
  await expect(getText(page, 'Former employee')).toBeVisible();
  await expect(getButton(page, 'Reactivate')).toBeHidden();
});
