import { expect, type Page } from '@playwright/test';
import { drawReceiptPhoto } from '../../dev/server/demo/receipts';
import {
  chooseFiles,
  createApiSwitch,
  getButton,
  getDialog,
  getField,
  getText,
  pressAndConfirm,
} from '../support/browserPages';
import { test } from '../support/browserTest';
import {
  createGroup,
  deleteMessage,
  listMessages,
  removeMember,
  sendMessage,
  sendNumberedMessages,
} from '../support/chat';
import { lineFields } from '../support/expenses';

async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(page.getByTestId('message').filter({ hasText: text })).toBeVisible();
}

async function enableAirplaneMode(page: Page) {
  await expect(getText(page, 'Say hello to get things started.')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
}

test('acceptance 9: a message written in airplane mode is pending, then sent and delivered', async ({
  team,
  signIn,
}) => {
  await createGroup(team.employee, [team.colleague]);
  const [senderPage, receiverPage] = [await signIn(team.employee), await signIn(team.colleague)];
  for (const page of [senderPage, receiverPage]) {
    await page.getByRole('tab', { name: 'Community' }).click();
    await getText(page, 'Lunch club').click();
  }
  await enableAirplaneMode(senderPage);
  await sendText(senderPage, 'See you at noon');
  await expect(getText(senderPage, 'Pending')).toBeVisible();

  await senderPage.context().setOffline(false);
  await expect(getText(senderPage, 'Sent')).toBeVisible();
  await expect(getText(receiverPage, 'See you at noon')).toBeVisible();
});

test('a photo and two texts written offline arrive in that order', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, [team.colleague]);
  const senderPage = await openApp(team.employee, `groups/${group.id}`);
  const receiverPage = await openApp(team.colleague, `groups/${group.id}`);
  await enableAirplaneMode(senderPage);
  await chooseFiles(senderPage, 'Attach a photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawReceiptPhoto(lineFields),
  });
  await expect(getButton(senderPage, 'Remove the attached photo')).toBeVisible();
  for (const text of ['A', 'B', 'C']) await sendText(senderPage, text);

  await senderPage.context().setOffline(false);
  // The list is inverted, so the newest message comes first in the document.
  for (const page of [receiverPage, senderPage])
    await expect(page.getByTestId('message')).toHaveText([/C\d/, /B\d/, /A\d/]);
  await expect(receiverPage.getByTestId('message').last().locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('three quick taps on Send store one message', async ({ team, openApp }) => {
  const page = await openApp(team.employee, `direct-messages/${team.colleague.id}`);
  await getField(page, 'Message').fill('First');
  await getButton(page, 'Send').evaluate((button) => [1, 2, 3].forEach(() => button.click()));
  await expect(getText(page, 'Sent')).toBeVisible();
  await expect(getText(page, 'Pending')).toBeHidden();
  const [conversation] = (await team.colleague.call('GET /groups')).items;
  expect(await listMessages(team.colleague, conversation)).toMatchObject([{ body: 'First' }]);
});

test('a voice note recorded in one browser plays in another', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, [team.colleague]);
  const senderPage = await openApp(team.employee, `groups/${group.id}`, { permissions: ['microphone'] });
  const receiverPage = await openApp(team.colleague, `groups/${group.id}`);
  await getButton(senderPage, 'Record a voice note').click();
  await expect(senderPage.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
  await getButton(senderPage, 'Send').click();

  await getButton(receiverPage, 'Play the voice note').click();
  await expect(getButton(receiverPage, 'Pause the voice note')).toBeVisible();
  await expect(getButton(receiverPage, 'Play the voice note')).toBeVisible();
  await expect(receiverPage.getByRole('alert')).toBeHidden();
});

test('the unread count follows new, deleted and read messages', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, [team.colleague]);
  const page = await openApp(team.colleague, 'community/groups');
  const badge = page.getByLabel(/unread message/);
  await expect(getText(page, 'Lunch club')).toBeVisible();
  const [firstMessage] = await sendNumberedMessages(team.employee, group, 1, 2);
  await expect(badge).toHaveText('2');
  await deleteMessage(team.employee, firstMessage);
  await expect(badge).toHaveText('1');
  await getText(page, 'Lunch club').click();
  await expect(badge).toHaveCount(0);
});

test('a group that was never opened is readable after an offline restart', async ({ team, openApp }) => {
  await sendNumberedMessages(team.employee, await createGroup(team.employee, [team.colleague]), 1, 2);
  const page = await openApp(team.colleague, 'community/groups');
  await page.waitForFunction(() => localStorage.getItem('parvis.cache')?.includes('Message 1'));
  (await createApiSwitch(page)).isReachable = false;
  await page.reload();
  await getText(page, 'Lunch club').click();
  await expect(getText(page, 'Message 1')).toBeVisible();
});

test('scrolling up loads the history back to the first message', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, [team.colleague]);
  await sendNumberedMessages(team.employee, group, 1, 70);
  const page = await openApp(team.colleague, `groups/${group.id}`);
  await getText(page, 'Message 70').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getText(page, 'Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a colleague finds and joins a new open group', async ({ team, openApp }) => {
  const creatorPage = await openApp(team.employee, 'community/groups');
  await getButton(creatorPage, 'New conversation').click();
  await getText(getDialog(creatorPage), 'New group').click();
  await getField(creatorPage, 'Group name').fill('Chess');
  await getButton(creatorPage, 'Create the group').click();
  await sendText(creatorPage, 'Welcome');

  const page = await openApp(team.colleague, 'community/groups');
  await getButton(page, 'Find a group').click();
  await getText(page, 'Chess').click();
  await getButton(page, 'Join the group').click();
  await expect(getText(page, 'Welcome')).toBeVisible();
});

test('an author deletes their message', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, []);
  await sendMessage(team.employee, group);
  const page = await openApp(team.employee, `groups/${group.id}`);
  await page.getByTestId('message').click();
  await pressAndConfirm(page, 'Delete');
  await expect(getText(page, 'Message deleted')).toBeVisible();
});

test('leaving a group returns to the list without it', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, [team.colleague]);
  const page = await openApp(team.colleague, `groups/${group.id}`);
  await getButton(page, 'Group details').click();
  await pressAndConfirm(page, 'Leave the group');
  await expect(getText(page, 'No conversations yet')).toBeVisible();
});

test('a message queued before a removal from the group fails and can be discarded', async ({
  team,
  openApp,
}) => {
  const group = await createGroup(team.employee, [team.colleague]);
  const page = await openApp(team.colleague, 'community/groups');
  await getText(page, 'Lunch club').click();
  await enableAirplaneMode(page);
  await sendText(page, 'Too late');
  await removeMember(team.employee, group, team.colleague);
  await page.context().setOffline(false);
  await expect(getText(page, 'No longer available')).toBeVisible();

  await getButton(page, 'Back').click();
  await pressAndConfirm(page, 'Discard');
  await expect(getText(page, 'Too late')).toBeHidden();
});
