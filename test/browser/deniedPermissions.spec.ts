import { expect } from '@playwright/test';
import { getButton, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createGroup } from '../support/chat';
import { chromiumLaunchOptions } from '../support/chromium';

const args = [...chromiumLaunchOptions.args, '--use-fake-ui-for-media-stream=deny'];
test.use({ launchOptions: { ...chromiumLaunchOptions, args } });

// Each worker that takes one of these tests has to start afresh.
test.describe.configure({ mode: 'default' });

test('the gallery stays available when the camera is denied', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'expenses/new');
  await getButton(page, 'Camera').click();
  await expect(getText(page, /^Camera access is off/)).toBeVisible();
  await expect(getButton(page, 'Gallery')).toBeEnabled();
});

test('the voice note button is hidden when the microphone is denied', async ({ team, openApp }) => {
  const group = await createGroup(team.employee, [team.colleague]);
  const page = await openApp(team.employee, `groups/${group.id}`);
  await getButton(page, 'Record a voice note').click();
  await expect(getText(page, /^Microphone access is off/)).toBeVisible();
  await expect(getButton(page, 'Record a voice note')).toBeHidden();
});
