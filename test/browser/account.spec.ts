import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { drawReceiptPhoto } from '../../dev/server/demo/receipts';
import { registerCompany } from '../../dev/server/localServer';
import { describeSampleCompany } from '../../dev/server/sampleCompany';
import { chooseFiles, desktopViewport, getButton, getText, setTextScale } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createSubmittedReport, lineFields } from '../support/expenses';

test('a notification arrives live, opens its target, and browser Back returns', async ({ team, openApp }) => {
  const page = await openApp(team.manager);
  await expect(getButton(page, 'Notifications, 0 unread')).toBeVisible();
  const report = await createSubmittedReport(team.employee);
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, /waiting for your review/).click();
  await expect(page).toHaveURL(`/app/expense-reports/${report.id}`);
  await page.goBack();
  await expect(getButton(page, 'Notifications, 0 unread')).toBeVisible();
  await expect(page).toHaveURL('/app/notifications');
});

test('a link to a missing record says so, and Back leads Home', async ({ team, openApp }) => {
  const page = await openApp(team.employee, `expense-reports/${randomUUID()}`);
  await expect(getText(page, 'No longer available')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Hello, Emma Laurent')).toBeVisible();
});

test('the sidebar hides the review queue from an employee', async ({ team, openApp }) => {
  const page = await openApp(team.employee, '', { viewport: desktopViewport });
  await expect(page.getByRole('link', { name: 'Expenses' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Approvals' })).toHaveCount(0);
});

test('the chosen language survives a reload and reaches the server', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'profile');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(async () => (await team.employee.call('GET /me')).language).toBe('fr');
  await page.reload();
  await expect(getButton(page, 'Se déconnecter')).toBeVisible();
});

test('a profile photo can be added', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'profile');
  await chooseFiles(page, 'Add a photo', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawReceiptPhoto(lineFields),
  });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
});

test('text follows the browser’s font size', async ({ team, openApp }) => {
  const page = await openApp(team.employee);
  await setTextScale(page, 2);
  await expect(getText(page, 'New expense')).toHaveCSS('font-size', '28px');
});

test('Home leads the first HR manager to add people', async ({ server, openApp }) => {
  const hr = await registerCompany(server, describeSampleCompany('alone.example'));
  const page = await openApp(hr);
  await getButton(page, /Start by adding your people/).click();
  await expect(getButton(page, 'Add a person')).toBeVisible();
});
