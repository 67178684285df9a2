import { expect } from '@playwright/test';
import { drawInvoicePdf, drawReceiptPhoto } from '../../dev/server/demo/receipts';
import {
  chooseFiles,
  getButton,
  getDialog,
  getField,
  getText,
  pressAndConfirm,
} from '../support/browserPages';
import { test } from '../support/browserTest';
import { fillLine } from '../support/expensePages';
import {
  createLine,
  createSubmittedReport,
  lineFields,
  rejectReport,
  setRate,
  uploadPhoto,
} from '../support/expenses';

async function openFirstReview(page) {
  await getButton(page, 'To review: 1').click();
  await getButton(page, /Emma Laurent/).click();
}

test('acceptance 6: a line of 40 € without a receipt cannot be submitted', async ({ team, signIn }) => {
  const page = await signIn(team.employee);
  await getButton(page, 'New expense').click();
  await fillLine(page, 'Brasserie', '40');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Receipt required').first()).toBeVisible();
  expect((await team.employee.call('GET /expense-reports')).items).toEqual([]);
});

test('acceptance 7: each approval shows on both devices', async ({ team, signIn }) => {
  const employeePage = await signIn(team.employee);
  await getButton(employeePage, 'New expense').click();
  await chooseFiles(employeePage, 'Gallery', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawReceiptPhoto(lineFields),
  });
  await fillLine(employeePage, 'Brasserie', '40');
  await getButton(employeePage, 'Submit').click();
  await expect(getText(employeePage, 'Submitted')).toBeVisible();

  const managerPage = await signIn(team.manager);
  await openFirstReview(managerPage);
  await getButton(managerPage, 'Approve').click();
  await expect(getText(managerPage, 'Approved by manager')).toBeVisible();
  await expect(getText(employeePage, 'Approved by manager')).toBeVisible();

  const hrPage = await signIn(team.hr);
  await openFirstReview(hrPage);
  await getButton(hrPage, 'Approve').click();
  await expect(getText(hrPage, 'Approved')).toBeVisible();
  await expect(getText(employeePage, 'Approved')).toBeVisible();

  await pressAndConfirm(hrPage, 'Mark reimbursed');
  await expect(getText(employeePage, 'Reimbursed')).toBeVisible();
});

test('acceptance 8: a rejection needs a reason and returns the report to drafts', async ({
  team,
  signIn,
}) => {
  await createSubmittedReport(team.employee);
  const employeePage = await signIn(team.employee);
  await employeePage.getByRole('tab', { name: 'Expenses' }).click();
  const managerPage = await signIn(team.manager);
  await openFirstReview(managerPage);

  await getButton(managerPage, 'Reject').click();
  await getButton(getDialog(managerPage), 'Reject').click();
  await expect(getText(managerPage, 'A reason is required')).toBeVisible();
  await getField(managerPage, 'Reason').fill('Add the guests');
  await getButton(getDialog(managerPage), 'Reject').click();

  await expect(getText(employeePage, 'Reason: Add the guests')).toBeVisible();
});

test('drafts are grouped into a titled report with a converted total', async ({ team, openApp }) => {
  await setRate(team.hr, 'GBP', '0.87058');
  for (const merchant of ['A', 'B', 'C']) await createLine(team.employee, { merchant, currency: 'GBP' });
  const page = await openApp(team.employee, 'expenses');
  await expect(getButton(page, 'Submit €34.47')).toBeVisible();
  await getButton(page, 'Create report').click();
  await getField(page, 'Title (optional)').fill('London');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'London' })).toBeVisible();
  await expect(getText(page, '€34.47')).toBeVisible();
  await expect(getText(page, '€11.49')).toHaveCount(3);
});

test('a rejected report is corrected and submitted again', async ({ team, openApp }) => {
  const report = await rejectReport(team.manager, await createSubmittedReport(team.employee));
  const page = await openApp(team.employee, `expense-reports/${report.id}`);
  await getButton(page, /Café Central/).click();
  await getField(page, 'Amount').fill('1,23');
  await getButton(page, 'Save').click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Submitted')).toBeVisible();
  expect((await team.manager.call('GET /expense-reports/queue')).items).toMatchObject([{ totalCents: 123 }]);
});

test('a foreign amount shows its conversion while typing', async ({ team, openApp }) => {
  await setRate(team.hr, 'JPY', '186.75');
  const page = await openApp(team.employee, 'expenses/new');
  await fillLine(page, 'Ramen', '1500');
  await getField(page, 'Date').fill(lineFields.date);
  await getButton(page, 'Currency: EUR').click();
  await getField(page, 'Search').fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await expect(getText(page, 'Counts as €8.03')).toBeVisible();
});

test('a date keeps its day west of UTC', async ({ team, openApp }) => {
  await createLine(team.employee, { date: '2025-10-17' });
  const page = await openApp(team.employee, 'expenses', { timezoneId: 'America/New_York' });
  await expect(getText(page, '17 Oct 2025 · Meal')).toBeVisible();
});

test('a reviewer sees every page of a PDF', async ({ team, openApp }) => {
  const receiptId = await team.employee.uploadFile(await drawInvoicePdf(lineFields, 2));
  await createSubmittedReport(team.employee, [{ receiptId }]);
  const page = await openApp(team.manager);
  await openFirstReview(page);
  await getButton(page, /Café Central/).click();
  const secondPage = page.getByAltText('Receipt, page 2');
  await secondPage.scrollIntoViewIfNeeded();
  await expect(secondPage).toHaveJSProperty('naturalHeight', 2000);
});

test('leaving a form with unsaved input asks first', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  await fillLine(page, 'Brasserie', '12');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Merchant')).toHaveValue('Brasserie');
});

test('closing the tab with unsaved input asks first', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  await getField(page, 'Merchant').pressSequentially('Brasserie');
  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  expect(dialog.type()).toBe('beforeunload');
  await dialog.accept();
});

test('a tap on a receipt enlarges it', async ({ team, openApp }) => {
  const { lines } = await createSubmittedReport(team.employee, [
    { receiptId: await uploadPhoto(team.employee) },
  ]);
  const page = await openApp(team.manager, `expense-lines/${lines[0].id}`);
  await getButton(page, 'Zoom in').click();
  const { width } = await page.getByAltText('Receipt, page 1').boundingBox();
  expect(width).toBeGreaterThan(1.5 * page.viewportSize().width);
});

test('the camera takes several receipts in a row', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses', { permissions: ['camera'] });
  await getButton(page, 'Camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.context().setOffline(true);
  await getButton(page, 'Take the photo').click();
  await expect(getText(page, '1 receipt added')).toBeVisible();
  await getButton(page, 'Take the photo').click();
  await expect(getText(page, '2 receipts added')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Pending')).toHaveCount(2);
});
