import { expect } from '@playwright/test';
import { getButton, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createLine, createSubmittedReport } from '../support/expenses';

async function requestCode(page, email: string) {
  await getField(page, 'Work e-mail').fill(email);
  await getButton(page, 'Send me a code').click();
}

async function signOut(page) {
  await getButton(page, 'My profile').click();
  await pressAndConfirm(page, 'Sign out');
  await expect(getText(page, 'Sign in to Parvis')).toBeVisible();
}

test('acceptance 1: signing in opens Home with the name and role', async ({ team, signIn }) => {
  const page = await signIn(team.manager);
  await expect(getText(page, 'Hello, Max Keller')).toBeVisible();
  await expect(getText(page, 'Manager · Acme')).toBeVisible();
});

test('an unregistered domain is named', async ({ openApp }) => {
  const page = await openApp(null);
  await requestCode(page, 'someone@unknown.example');
  await expect(getText(page, 'Your company is not registered')).toBeVisible();
});

test('a wrong code shows an error', async ({ team, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, `nobody@${team.domain}`);
  await getField(page, 'Code').fill('123456');
  await expect(getText(page, 'This code is wrong or has expired')).toBeVisible();
});

test('a slow server shows progress, then a timeout that can be retried', async ({ team, openApp }) => {
  const page = await openApp(null);
  let isServerSlow = true;
  await page.route('**/auth/code', (route) => (isServerSlow ? undefined : route.fallback()));
  await requestCode(page, team.employee.email);
  await expect(getButton(page, 'Send me a code')).toHaveAttribute('aria-busy', 'true');
  await expect(getText(page, 'The server took too long to answer.')).toBeVisible({ timeout: 40_000 });
  isServerSlow = false;
  await getButton(page, 'Retry').click();
  await expect(getField(page, 'Code')).toBeVisible();
});

test('a link opened while signed out leads to its target after sign-in', async ({
  team,
  openApp,
  signIn,
}) => {
  const report = await createSubmittedReport(team.employee);
  const page = await signIn(team.manager, await openApp(null, `expense-reports/${report.id}`));
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('sign-out clears the token and the cache', async ({ team, openApp }) => {
  const page = await openApp(team.employee);
  await page.waitForFunction(() => localStorage.getItem('parvis.cache'));
  await signOut(page);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a read in flight at sign-out never reaches the next user', async ({ team, openApp, signIn }) => {
  const page = await openApp(team.employee, 'expenses');
  await expect(getText(page, 'No drafts')).toBeVisible();
  const heldReads = [];
  await page.route('**/expense-lines?*', async (route) => {
    if (!route.request().headers().authorization.includes(team.employee.token)) return route.fallback();
    heldReads.push({ route, response: await route.fetch() });
  });
  await createLine(team.employee, { merchant: 'Private clinic' });
  await expect.poll(() => heldReads.length).toBeGreaterThan(0);

  await signOut(page);
  await signIn(team.colleague, page);
  await Promise.all(heldReads.map(({ route, response }) => route.fulfill({ response })));
  await createLine(team.colleague, { merchant: 'Bakery' });
  await page.getByRole('tab', { name: 'Expenses' }).click();

  await page.waitForFunction(() => localStorage.getItem('parvis.cache')?.includes('Bakery'));
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.body.textContent)).not.toContain(
    'Private clinic',
  );
});
