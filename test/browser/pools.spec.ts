import { expect } from '@playwright/test';
import { getButton, getDialog, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createPool } from '../support/pools';

test.afterEach(({ server }) => {
  server.fakes.paymentProvider.behavior = 'pay';
});

async function payContribution(page) {
  await getButton(page, 'Contribute').click();
  await getField(page, 'Amount').fill('12,5');
  await getButton(page, 'Pay €12.50').click();
}

test('a contribution to a new pool shows on the organiser’s screen', async ({ team, openApp }) => {
  const ownerPage = await openApp(team.employee, 'community/pools');
  await getButton(ownerPage, 'Start a pool').click();
  await getField(ownerPage, 'What is it for?').fill('Flowers');
  await getField(ownerPage, 'Goal').fill('50');
  await getButton(ownerPage, 'Start the pool').click();
  await expect(getText(ownerPage, 'No contributions')).toBeVisible();

  const contributorPage = await openApp(team.colleague, 'community/pools');
  await getButton(contributorPage, /Flowers/).click();
  await payContribution(contributorPage);
  await expect(getText(ownerPage, '25% of the goal')).toBeVisible();
  await expect(getText(ownerPage, 'Colin Baker')).toBeVisible();
});

test('paying again after a lost response is charged once', async ({ server, team, openApp }) => {
  const pool = await createPool(team.employee);
  const page = await openApp(team.colleague, `pools/${pool.id}`);
  await expect(getText(page, 'No contributions')).toBeVisible();
  await page.route('**/contributions', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await payContribution(page);
  await expect(getText(page, /^The server cannot be reached/)).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Pay €12.50').click();
  await expect(getText(page, 'Thank you for your contribution')).toBeVisible();
  expect(server.fakes.paymentProvider.listPaidCharges(pool.id)).toHaveLength(1);
});

test('a failed payment can be made again from the same form', async ({ server, team, openApp }) => {
  const page = await openApp(team.colleague, `pools/${(await createPool(team.employee)).id}`);
  server.fakes.paymentProvider.behavior = 'fail';
  await payContribution(page);
  await expect(getText(getDialog(page), /^The payment failed/)).toBeVisible();
  server.fakes.paymentProvider.behavior = 'pay';
  await getButton(page, 'Pay €12.50').click();
  await expect(getText(page, '1 contributor')).toBeVisible();
});

test('contributing is blocked offline', async ({ team, openApp }) => {
  const page = await openApp(team.colleague, `pools/${(await createPool(team.employee)).id}`);
  await expect(getButton(page, 'Contribute')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Contribute')).toBeDisabled();
});

test('a pool that its owner closes offers no contribution', async ({ team, openApp }) => {
  const page = await openApp(team.employee, `pools/${(await createPool(team.employee)).id}`);
  await pressAndConfirm(page, 'Close pool');
  await expect(getText(page, 'Pool closed')).toBeVisible();
  await expect(getButton(page, 'Contribute')).toBeHidden();
});
