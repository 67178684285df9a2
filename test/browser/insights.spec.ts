import { getPlainDate } from '@parvis/core/rules/dates';
import { shiftMonth } from '@parvis/core/rules/insights';
import { expect } from '@playwright/test';
import { getButton, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { issueCard } from '../support/cards';
import { createApprovedReport, createSubmittedReport } from '../support/expenses';

const today = getPlainDate(new Date(), 'Europe/Paris');

test('a category opens its expenses, and an expense its report', async ({ team, openApp }) => {
  await createSubmittedReport(team.employee, [
    { date: today },
    { date: today, merchant: 'Taxi Bleu', category: 'travel', amountCents: 18_00 },
  ]);
  const page = await openApp(team.hr, 'insights');
  await getButton(page, 'Travel: €18.00').click();
  await expect(getButton(page, /Emma Laurent/)).toHaveText([/Taxi Bleu/]);
  await getButton(page, /Taxi Bleu/).click();
  await expect(getText(page, 'Emma Laurent submitted it')).toBeVisible();
});

test('people with no department have a figure and a list of their own', async ({ team, openApp }) => {
  await createSubmittedReport(team.employee, [{ date: today }]);
  await createSubmittedReport(team.manager, [{ date: today }]);
  const page = await openApp(team.hr, 'insights');
  await getButton(page, 'No department: €10.00').click();
  await expect(page).toHaveURL(/insights\/expenses/);
  await page.reload();
  await expect(getButton(page, /Café Central/)).toHaveText([/Max Keller/]);
});

test('the previous period shows older spending', async ({ team, openApp }) => {
  await createSubmittedReport(team.employee, [{ date: `${shiftMonth(today.slice(0, 7), -7)}-15` }]);
  const page = await openApp(team.manager, 'insights');
  await expect(getText(page, 'No spending in this period')).toBeVisible();
  await getButton(page, 'Previous period').click();
  await expect(getButton(page, 'Spending: €10.00')).toBeVisible();
});

test('a manager opens the reports behind the time to approval', async ({ team, openApp }) => {
  await createApprovedReport(team);
  const page = await openApp(team.manager, 'insights');
  await getButton(page, 'Under a day: 1 expense report').click();
  await expect(getButton(page, /Emma Laurent/)).toContainText('Under 1 h');
});

test('HR opens the card charges that have no expense', async ({ server, team, openApp }) => {
  const card = await issueCard(server, team);
  await card.importStatement([{ date: today, amountCents: -42_00 }]);
  const page = await openApp(team.hr, 'insights');
  await getButton(page, 'Card charges with no expense: €42.00').click();
  await expect(getButton(page, /Café Central/)).toContainText('Emma Laurent');
});
