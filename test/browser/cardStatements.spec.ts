import { expect } from '@playwright/test';
import { getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { issueCard } from '../support/cards';

test.use({ serverOptions: { providers: { cardIssuer: undefined } } });

test('without an issuer, Card shows the month’s spending and the bank’s number', async ({
  server,
  team,
  openApp,
}) => {
  const card = await issueCard(server, team);
  await team.hr.call('PATCH /cards/:id', {
    params: { id: card.id },
    body: { supportPhone: '01 99 00 12 34' },
  });
  await card.importStatement([{ amountCents: -10_00 }, { amountCents: -32_00 }]);
  const page = await openApp(team.employee, 'card');
  await expect(getText(page, '€42.00')).toBeVisible();
  await expect(getText(page, 'From statements, as of 17 Oct 2025')).toBeVisible();
  await expect(getText(page, 'Call the bank on 01 99 00 12 34')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
  await expect(getText(page, 'Balance')).toBeHidden();
});
