import { expect } from '@playwright/test';
import { createApiSwitch, getButton, getField, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { fillLine } from '../support/expensePages';
import { createLine, createSubmittedReport, listLines } from '../support/expenses';

async function reloadWithoutApi(page) {
  const apiSwitch = await createApiSwitch(page);
  apiSwitch.isReachable = false;
  await page.reload();
  await expect(getText(page, 'Offline')).toBeVisible();
  return apiSwitch;
}

async function savePendingLine(page, amount = '12') {
  await fillLine(page, 'Brasserie', amount);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Pending')).toBeVisible();
}

test('starting offline keeps the user signed in and shows cached drafts', async ({ team, openApp }) => {
  await createLine(team.employee);
  const page = await openApp(team.employee);
  await page.waitForFunction(() => localStorage.getItem('parvis.cache')?.includes('Café Central'));
  await reloadWithoutApi(page);
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(getText(page, 'Café Central')).toBeVisible();
});

test('a line and its photo saved offline arrive after a restart', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new', { permissions: ['camera'] });
  const apiSwitch = await reloadWithoutApi(page);
  await getButton(page, 'Camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Take the photo').click();
  await expect(getButton(page, 'Remove the receipt')).toBeVisible();
  await savePendingLine(page);

  await page.reload();
  await expect(getText(page, 'Pending')).toBeVisible();
  apiSwitch.isReachable = true;
  await expect(getText(page, 'Sent')).toBeVisible();

  const [line] = await listLines(team.employee);
  expect((await team.employee.fetchPath(line.receiptUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('a create whose reply is lost makes one line', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  await page.route('**/expense-lines', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await savePendingLine(page);
  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listLines(team.employee)).toHaveLength(1);
});

test('a line that the server rejects becomes failed and can be corrected', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  const apiSwitch = await reloadWithoutApi(page);
  await savePendingLine(page, '20');
  await team.hr.call('PATCH /company', { body: { maxLineCents: 15_00 } });
  apiSwitch.isReachable = true;

  await expect(getText(page, 'Failed')).toBeVisible();
  await getButton(page, 'Edit').click();
  await getField(page, 'Amount').fill('14');
  await getButton(page, 'Save').click();
  await expect.poll(() => listLines(team.employee)).toMatchObject([{ amountCents: 14_00 }]);
});

test('an expired session keeps the outbox for the same user', async ({ team, server, openApp, signIn }) => {
  const page = await openApp(team.employee, 'expenses/new');
  const apiSwitch = await reloadWithoutApi(page);
  await savePendingLine(page);
  await team.employee.call('POST /auth/sign-out');
  apiSwitch.isReachable = true;

  await expect(getText(page, /^Your session has ended/)).toBeVisible();
  await signIn(team.employee, page);
  await expect
    .poll(() => server.runSql(team, 'select merchant from expense_lines'))
    .toEqual([{ merchant: 'Brasserie' }]);
});

test('sign-out warns about unsent items', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  await reloadWithoutApi(page);
  await savePendingLine(page);
  await getButton(page, 'My profile').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, '1 item has not been sent and will be lost.')).toBeVisible();
});

test('a review queue is never stored on the device', async ({ team, openApp }) => {
  await createSubmittedReport(team.employee);
  const page = await openApp(team.manager, 'approvals');
  await getButton(page, /Emma Laurent/).click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await createLine(team.manager, { merchant: 'Bakery' });
  await page.waitForFunction(() => localStorage.getItem('parvis.cache')?.includes('Bakery'));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Emma Laurent');
});

test('the web app opens with no network after a first visit', async ({ team, openApp }) => {
  const page = await openApp(team.employee, '', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto('/app/expenses/new');
  await savePendingLine(page);
  await expect(getText(page, 'Offline')).toBeVisible();
});
