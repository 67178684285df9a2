import { expect } from '@playwright/test';
import { cardSection } from '../../dev/server/panel/cardSection';
import {
  createApiSwitch,
  getButton,
  getDialog,
  getField,
  getText,
  pressAndConfirm,
} from '../support/browserPages';
import { test } from '../support/browserTest';
import { issueCard } from '../support/cards';
import { fillLine } from '../support/expensePages';
import { createLine } from '../support/expenses';

function getFreezeSwitch(page) {
  return page.getByRole('switch', { name: 'Freeze card' });
}

function pollLines(owner) {
  return expect.poll(async () => (await owner.call('GET /expense-lines')).items);
}

test('acceptance 11: a frozen card declines a test charge, and the list shows it', async ({
  server,
  team,
  signIn,
}) => {
  const card = await issueCard(server, team);
  const page = await signIn(team.employee);
  await page.getByRole('tab', { name: 'Card' }).click();
  await getFreezeSwitch(page).click();
  await expect(getText(page, 'This card is frozen')).toBeVisible();

  expect(
    await cardSection.handleSubmit(server, { cardId: card.id, merchant: 'Kiosk', amount: '12.50' }),
  ).toBe('Declined: card frozen.');
  await expect(getButton(page, /Kiosk/)).toContainText('Declined');
  await expect(getText(page, '€500.00')).toBeVisible();
  await getButton(page, /Kiosk/).click();
  await expect(getText(page, 'Nothing was charged, so no expense is needed.')).toBeVisible();
});

test('a payment’s notification opens a prefilled expense that is not repaid', async ({
  server,
  team,
  openApp,
}) => {
  const card = await issueCard(server, team);
  await card.makeCharge(18_50);
  const page = await openApp(team.employee, 'notifications');
  await getButton(page, /You paid €18.50/).click();
  await expect(getText(page, 'Create expense')).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('18.50');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
  expect((await team.employee.call('GET /expense-reports')).items).toMatchObject([
    { totalCents: 18_50, reimbursableCents: 0 },
  ]);
});

test('an open draft follows its settlement', async ({ server, team, openApp }) => {
  const card = await issueCard(server, team);
  const charge = await card.makeCharge(100_00);
  await createLine(team.employee, { cardTransactionId: charge.id });
  const page = await openApp(team.employee, `card-transactions/${charge.id}`);
  await expect(getField(page, 'Amount')).toHaveValue('100.00');
  await card.settleCharge(charge, 80_00);
  await expect(getField(page, 'Amount')).toHaveValue('80.00');
});

test('a hand-entered card line is linked to the charge that arrives later', async ({
  server,
  team,
  openApp,
}) => {
  const card = await issueCard(server, team);
  const page = await openApp(team.employee, 'expenses/new');
  await fillLine(page, 'Brasserie', '12');
  await page.getByRole('radio', { name: 'Company card' }).click();
  await getButton(page, 'Save').click();
  await pollLines(team.employee).toMatchObject([{ paidWith: 'card' }]);

  await card.reportEvent('settlement', 'purchase-1', 12_00, { at: new Date() });
  await getText(page, 'Card payment to link').click();
  await getButton(page, 'Link them').click();
  await expect(getField(page, 'Amount')).not.toBeEditable();
});

test('the card is readable offline, and an expense made there arrives later', async ({
  server,
  team,
  openApp,
}) => {
  const card = await issueCard(server, team);
  const charge = await card.makeCharge(10_00);
  const page = await openApp(team.employee, 'card');
  await page.waitForFunction(() =>
    ['Café Central', '4821'].every((text) => localStorage.getItem('parvis.cache')?.includes(`"${text}"`)),
  );
  const apiSwitch = await createApiSwitch(page);
  apiSwitch.isReachable = false;
  await page.reload();
  await expect(getText(page, '€490.00')).toBeVisible();
  await expect(getFreezeSwitch(page)).toBeDisabled();

  await getButton(page, /Café Central/).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Expense created')).toBeVisible();
  apiSwitch.isReachable = true;
  await page.reload();
  await pollLines(team.employee).toMatchObject([{ cardTransactionId: charge.id }]);
});

test('HR gives out, tops up and freezes a card while its holder watches', async ({ team, openApp }) => {
  const holderPage = await openApp(team.employee, 'card');
  await expect(getText(holderPage, 'You have no company card')).toBeVisible();
  const page = await openApp(team.hr, 'hr/cards');
  await getButton(page, 'Add a card').click();
  await getButton(page, /^Cardholder/).click();
  await getButton(page, /Emma Laurent/).click();
  await getField(page, 'Last four digits').fill('4821');
  await getButton(page, 'Save').click();

  await getText(page, '•••• 4821').click();
  await getButton(page, 'Top up').click();
  await getField(page, 'Amount to add').fill('250');
  await getButton(getDialog(page), 'Top up').click();
  await expect(getText(holderPage, '€250.00')).toBeVisible();

  await pressAndConfirm(page, 'Freeze');
  await expect(getText(holderPage, 'Payments are declined. Only HR can unfreeze it.')).toBeVisible();
  await expect(getFreezeSwitch(holderPage)).toBeDisabled();
});
