import { expect } from '@playwright/test';
import { drawLampPicture } from '../../dev/server/demo/postImages';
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
import { createEvent } from '../support/events';
import { createLine } from '../support/expenses';
import { archivePost, createNumberedPosts, createPost, postFields } from '../support/news';
import { createOpenSurvey } from '../support/surveys';

function getPostCards(page) {
  return getButton(page, /^Hanna Reyes/);
}

function getReaction(page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

async function pullDown(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 180, y: 100 }] });
  for (const y of [150, 220, 300])
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 180, y }] });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Reloads with a socket that never connects, so that only the user's action can refetch. */
async function reloadWithoutSocket(page) {
  await page.routeWebSocket(/socket\.io/, () => {});
  await Promise.all([page.waitForResponse(/\/home/), page.reload()]);
}

test('acceptance 2: a new company has no news, and HR sees Publish', async ({ team, signIn }) => {
  const employeePage = await signIn(team.employee);
  await expect(getText(employeePage, 'No news yet')).toBeVisible();
  await expect(getButton(employeePage, 'Publish')).toBeHidden();

  const hrPage = await signIn(team.hr);
  await expect(getText(hrPage, 'No news yet')).toBeVisible();
  await expect(getButton(hrPage, 'Publish')).toBeVisible();
});

test('acceptance 3: a published post comes first after a refresh', async ({ team, signIn }) => {
  await createPost(team.hr);
  const employeePage = await signIn(team.employee);
  const hrPage = await signIn(team.hr);
  await getButton(hrPage, 'Publish').click();
  await getField(hrPage, 'Title').fill('Summer party');
  await getField(hrPage, 'Text').fill('Everyone is invited.');
  const buffer = await drawLampPicture(1, { wall: 'navy', floor: 'black', shade: 'gold' });
  await chooseFiles(hrPage, 'Add a photo', { name: 'lamp.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(hrPage, 'Remove photo')).toBeVisible();
  await getButton(hrPage, 'Publish').click();
  await expect(getText(hrPage, 'Post published')).toBeVisible();

  const imageResponse = employeePage.waitForResponse(/\/image\?.*size=medium/);
  await getButton(employeePage, 'Refresh').click();
  await expect(getPostCards(employeePage)).toHaveText([/Summer party/, /New canteen/]);
  expect((await imageResponse).status()).toBe(200);
});

test('acceptance 4: like, then love, counts as one reaction of kind love', async ({ team, signIn }) => {
  await createPost(team.hr);
  const page = await signIn(team.employee);
  await getPostCards(page).click();
  await getReaction(page, 'Like: 0').click();
  await expect(getReaction(page, 'Like: 1')).toBeChecked();
  await getReaction(page, 'Love: 0').click();
  await expect(getReaction(page, 'Love: 1')).toBeChecked();
  await expect(getReaction(page, 'Like: 0')).not.toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getPostCards(page)).toHaveAccessibleName(/Monday\. Love: 1$/);
});

test('Home shows posts, events and surveys without requesting their lists', async ({ team, openApp }) => {
  const records = [await createPost(team.hr), await createEvent(team.hr), await createOpenSurvey(team.hr)];
  const page = await openApp(team.employee);
  for (const { title } of records) await expect(getText(page, title)).toBeVisible();
  const paths = (await page.requests()).map((request) => new URL(request.url()).pathname);
  expect(paths.filter((path) => /^\/(posts|events|surveys)/.test(path))).toEqual([]);
});

test('HR saves a draft, then edits and publishes it', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'hr/posts');
  await getButton(page, 'New post').click();
  await getField(page, 'Title').fill('Sumer party');
  await getField(page, 'Text').fill('Everyone is invited.');
  await getButton(page, 'Save as draft').click();
  await getButton(page, 'Edit post').click();
  await getField(page, 'Title').fill('Summer party');
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Archive')).toBeVisible();
  expect((await team.employee.call('GET /posts')).items).toMatchObject([{ title: 'Summer party' }]);
});

test('a live publication offers to show the new post', async ({ team, server, openApp }) => {
  const page = await openApp(team.employee);
  await expect(getText(page, 'No news yet')).toBeVisible();
  // This live change shows that the socket has connected.
  await createLine(team.employee);
  await expect(getButton(page, 'My drafts: 1')).toBeVisible();
  await createPost(team.hr);
  await server.runJobs(team);
  await getButton(page, 'Show new posts').click();
  await expect(getText(page, postFields.title)).toBeVisible();
});

test('pulling Home down refreshes the feed', async ({ team, openApp }) => {
  const page = await openApp(team.employee, '', { hasTouch: true });
  await reloadWithoutSocket(page);
  await expect(getText(page, 'No news yet')).toBeVisible();
  await createPost(team.hr);
  await pullDown(page);
  await expect(getText(page, postFields.title)).toBeVisible();
});

test('scrolling Home loads the oldest post', async ({ team, openApp }) => {
  await createNumberedPosts(team.hr, 35);
  const page = await openApp(team.employee);
  await getText(page, 'Post 35').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getText(page, 'Post 1').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a post in the cached feed opens after an offline start', async ({ team, openApp }) => {
  await createPost(team.hr);
  const page = await openApp(team.employee);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('parvis.cache') ?? ''))
    .toContain(postFields.title);
  const apiSwitch = await createApiSwitch(page);
  apiSwitch.isReachable = false;
  await page.reload();
  await getPostCards(page).click();
  await expect(page.getByRole('heading', { name: postFields.title })).toBeVisible();
});

test('an employee adds a comment and deletes it', async ({ team, openApp }) => {
  const page = await openApp(team.employee, `posts/${(await createPost(team.hr)).id}`);
  await getField(page, 'Add a comment').fill('At last');
  await getButton(page, 'Send the comment').click();
  await expect(getText(page, '1 comment')).toBeVisible();
  await getButton(page, /^Actions for/).click();
  await pressAndConfirm(page, 'Delete');
  await expect(getText(page, 'No comments yet')).toBeVisible();
});

test('an employee’s opinion reaches HR', async ({ team, openApp }) => {
  const { id } = await createPost(team.hr, { type: 'product' });
  const page = await openApp(team.employee, `posts/${id}`);
  await getButton(page, 'Give your opinion').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getField(page, 'Comment (optional)').fill('A little heavy');
  await getButton(getDialog(page), 'Save').click();
  await expect(getText(page, '1 opinion')).toBeVisible();

  const hrPage = await openApp(team.hr, `posts/${id}`);
  await expect(hrPage.getByRole('img', { name: '4 stars: 1' })).toBeVisible();
  await getButton(hrPage, 'Read them').click();
  await expect(getText(hrPage, 'A little heavy')).toBeVisible();
});

test('the notification of an archived post says that it is gone, and Back works', async ({
  team,
  server,
  openApp,
}) => {
  await createNumberedPosts(team.hr, 2);
  await archivePost(team.hr, await createPost(team.hr));
  await server.runJobs(team);
  const page = await openApp(team.employee, 'notifications');
  await getButton(page, /New post: New canteen/).click();
  await expect(getText(page, 'No longer available')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^New post: /)).toHaveCount(3);
});
