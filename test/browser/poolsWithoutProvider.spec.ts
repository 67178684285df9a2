import { expect } from '@playwright/test';
import { getButton, getDialog, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createPool, poolFields } from '../support/pools';

test.use({ serverOptions: { providers: { paymentProvider: undefined } } });

test('a contribution counts once the organiser confirms it', async ({ team, openApp }) => {
  const path = `pools/${(await createPool(team.employee)).id}`;
  const page = await openApp(team.colleague, path);
  await getButton(page, 'Contribute').click();
  await expect(getText(getDialog(page), poolFields.paymentInstructions)).toBeVisible();
  await getField(page, 'Amount').fill('20');
  await getButton(getDialog(page), 'Contribute').click();
  await expect(getButton(page, 'Cancel contribution')).toBeVisible();
  await expect(getText(page, '0% of the goal')).toBeVisible();

  await pressAndConfirm(await openApp(team.employee, path), 'Money received');
  await expect(getText(page, '20% of the goal')).toBeVisible();
});
