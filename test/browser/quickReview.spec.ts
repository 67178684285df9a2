import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { expect } from '@playwright/test';
import { getButton, getDialog, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createSubmittedReport, getReport, listQueueIds, uploadPhoto } from '../support/expenses';
import { startInteractionCounter } from '../support/interactionCounter';

async function submitWithReceipt(owner, amountCents: number) {
  return createSubmittedReport(owner, [
    { amountCents, receiptId: await uploadPhoto(owner, { amountCents }) },
  ]);
}

test('twenty reports are approved within 5 taps', async ({ team, openApp }) => {
  for (let index = 0; index < 20; index += 1) await submitWithReceipt(team.employee, 30_00 + index);
  const page = await openApp(team.manager);
  const counter = await startInteractionCounter(page);
  await getButton(page, 'To review: 20').click();
  await pressAndConfirm(page, 'Approve 20 unflagged');

  await expect(getText(page, 'Nothing is waiting for your decision.')).toBeVisible();
  expect(await listQueueIds(team.hr)).toHaveLength(20);
  expect(await counter.countTaps()).toBeLessThanOrEqual(5);
});

test('flagged reports stay in the queue when the others are approved', async ({ team, openApp }) => {
  for (const amountCents of [30_00, 30_00, 45_00]) await submitWithReceipt(team.employee, amountCents);
  const page = await openApp(team.manager, 'approvals');
  await pressAndConfirm(page, 'Approve 1 unflagged');
  await expect(getText(page, '€45.00')).toBeHidden();
  await expect(getText(page, 'Receipt used twice')).toHaveCount(2);
});

test('a report withdrawn behind the confirmation is named, and the rest are approved', async ({
  team,
  openApp,
}) => {
  const withdrawnReport = await submitWithReceipt(team.employee, 30_00);
  const otherReport = await submitWithReceipt(team.employee, 45_00);
  const page = await openApp(team.manager, 'approvals');
  await getButton(page, 'Approve 2 unflagged').click();
  await team.employee.call('POST /expense-reports/:id/withdraw', { params: { id: withdrawnReport.id } });
  await getButton(getDialog(page), 'Approve 2 unflagged').click();
  await expect(getText(page, '1 report was not approved')).toBeVisible();
  expect(await listQueueIds(team.hr)).toEqual([otherReport.id]);
});

test('each decision opens the next report with its receipt in view', async ({ team, openApp }) => {
  for (const amountCents of [30_00, 45_00]) await submitWithReceipt(team.employee, amountCents);
  const page = await openApp(team.manager, 'approvals');
  await getButton(page, 'Review each').click();
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Report 2 of 2')).toBeVisible();
  await expect(page.getByAltText('Receipt, page 1')).toBeInViewport();

  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('Wrong receipt');
  await getButton(getDialog(page), 'Reject').click();
  await expect(getText(page, 'Review finished')).toBeVisible();
});

test('HR sees the longest wait and takes the manager’s step', async ({ server, team, openApp }) => {
  server.clock.advanceTime(-5.5 * millisecondsPerDay);
  const report = await createSubmittedReport(team.employee);
  server.clock.resetTime();
  const page = await openApp(team.hr, 'approvals');
  await getText(page, 'A report has waited 5 days for Max Keller').click();
  await expect(getText(page, 'Waiting 5 days')).toBeVisible();
  await getButton(page, 'Review each').click();
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Review finished')).toBeVisible();
  expect((await getReport(team.hr, report)).history.at(-1).kind).toBe('manager_approved_by_hr');
});
