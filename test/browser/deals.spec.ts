import { expect } from '@playwright/test';
import { drawReceiptPhoto } from '../../dev/server/demo/receipts';
import { chooseFiles, getButton, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createDeal, reportDeal } from '../support/deals';
import { lineFields } from '../support/expenses';
import { createReportedMessage } from '../support/moderation';

test('a deal is posted with a price and a photo', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'community/deals');
  await getButton(page, 'Post a deal').click();
  await getField(page, 'Title').fill('Desk lamp');
  await getField(page, 'Price (optional)').fill('12,5');
  await chooseFiles(page, 'Add a photo', {
    name: 'lamp.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawReceiptPhoto(lineFields),
  });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Post the deal').click();
  await expect(getText(page, '€12.50')).toBeVisible();
  expect((await team.colleague.call('GET /deals')).items).toMatchObject([
    { title: 'Desk lamp', photoUrl: expect.any(String) },
  ]);
});

test('a third report sends a deal to HR, who restores it', async ({ team, openApp }) => {
  const deal = await createDeal(team.employee);
  await reportDeal([team.manager, team.otherManager], deal);
  const hrPage = await openApp(team.hr, 'hr/moderation');
  await pressAndConfirm(await openApp(team.colleague, `deals/${deal.id}`), 'Report this deal');
  await expect(getText(hrPage, 'Hidden for review')).toBeVisible();
  await getButton(hrPage, 'Keep it').click();
  await expect(getText(hrPage, 'Nothing to moderate')).toBeVisible();
  expect((await team.colleague.call('GET /deals')).items).toMatchObject([{ status: 'active' }]);
});

test('HR closes a group from a reported message', async ({ team, openApp }) => {
  const { groupId } = await createReportedMessage(team);
  await pressAndConfirm(await openApp(team.hr, 'hr/moderation'), 'Close the group');
  await expect
    .poll(() => team.employee.call('GET /groups/:id', { params: { id: groupId } }))
    .toMatchObject({ closed: true });
});
