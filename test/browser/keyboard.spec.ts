import { expect, type Locator, type Page } from '@playwright/test';
import { desktopViewport, getButton, getDialog, getField, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createSubmittedReport } from '../support/expenses';

const maxTabCount = 60;

async function tabTo(page: Page, target: Locator) {
  for (let tabCount = 0; tabCount < maxTabCount; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function pressByKeyboard(page: Page, target: Locator) {
  await tabTo(page, target);
  await page.keyboard.press('Enter');
}

async function typeByKeyboard(page: Page, target: Locator, text: string) {
  await tabTo(page, target);
  await page.keyboard.type(text);
}

async function openRejectDialog(team, openApp) {
  const { id } = await createSubmittedReport(team.employee);
  const page = await openApp(team.manager, `expense-reports/${id}`, { viewport: desktopViewport });
  await pressByKeyboard(page, getButton(page, 'Reject'));
  await expect(getDialog(page)).toBeVisible();
  return page;
}

test('an expense is submitted by keyboard alone', async ({ team, openApp }) => {
  const page = await openApp(team.employee, '', { viewport: desktopViewport });
  await pressByKeyboard(page, getButton(page, 'New expense'));
  await typeByKeyboard(page, getField(page, 'Amount'), '12,50');
  await typeByKeyboard(page, getField(page, 'Merchant'), 'Brasserie');
  await pressByKeyboard(page, getButton(page, 'Submit'));
  await expect(getText(page, 'Submitted').first()).toBeVisible();
});

test('a dialog is filled in and confirmed by keyboard alone', async ({ team, openApp }) => {
  const page = await openRejectDialog(team, openApp);
  await typeByKeyboard(page, getDialog(page).getByRole('textbox'), 'Wrong date');
  await pressByKeyboard(page, getButton(getDialog(page), 'Reject'));
  await expect
    .poll(async () => (await team.employee.call('GET /expense-reports')).items)
    .toMatchObject([{ status: 'rejected', rejectReason: 'Wrong date' }]);
});

test('Escape closes a dialog', async ({ team, openApp }) => {
  const page = await openRejectDialog(team, openApp);
  await page.keyboard.press('Escape');
  await expect(getDialog(page)).toBeHidden();
});

test('the space bar toggles a switch', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'profile');
  const alertSwitch = page.getByRole('switch', { name: 'E-mail alerts' });
  await alertSwitch.press('Space');
  await expect(alertSwitch).not.toBeChecked();
});

test('Enter in a field submits its dialog', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'community/deals');
  await getButton(page, 'Post a deal').click();
  await getField(page, 'Title').fill('City bike');
  await page.keyboard.press('Enter');
  await expect(getButton(page, /City bike/)).toBeVisible();
});
