import { expect } from '@playwright/test';
import { getButton, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createEvent } from '../support/events';

test('acceptance 5: a cancellation promotes and notifies the waitlisted person', async ({ team, signIn }) => {
  const { id } = await createEvent(team.hr, { capacity: 1 }, [team.employee]);
  const secondPage = await signIn(team.colleague);
  await secondPage.goto('/app/events');
  await getButton(secondPage, /Glass workshop.*Studio 2/).click();
  await getButton(secondPage, 'Join the waitlist').click();
  await expect(getText(secondPage, 'Waitlisted')).toBeVisible();
  await expect(getText(secondPage, 'You are number 1 on the waitlist')).toBeVisible();

  const firstPage = await signIn(team.employee);
  await firstPage.goto(`/app/events/${id}`);
  await pressAndConfirm(firstPage, 'Cancel my registration');

  await expect(getText(secondPage, 'Registered')).toBeVisible();
  await secondPage.goto('/app/notifications');
  await expect(getText(secondPage, /you are now registered for “Glass workshop”/)).toBeVisible();
});

test('a summer time entered in winter is unchanged by a second save', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'events');
  await page.clock.setSystemTime('2027-01-15T10:00:00Z');
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Spring party');
  await getField(page, 'Place').fill('Courtyard');
  await getField(page, 'Number of seats').fill('30');
  // The day after the change to summer time in Paris.
  await getField(page, 'Start date').fill('2094-03-29');
  await getField(page, 'Start time').fill('18:00');
  await getButton(page, 'Publish the event').click();
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Mon 29 Mar 2094, 18:00 – 20:00')).toBeVisible();
  expect((await team.hr.call('GET /events')).items).toMatchObject([{ startAt: '2094-03-29T16:00:00.000Z' }]);
});

test('HR sees who is registered and who is waiting', async ({ team, openApp }) => {
  const { id } = await createEvent(team.hr, {}, [team.employee, team.colleague]);
  const page = await openApp(team.hr, `events/${id}`);
  await getButton(page, /Who is coming/).click();
  await expect(getText(page, 'Emma Laurent')).toBeVisible();
  await page.getByRole('tab', { name: '1 on the waitlist' }).click();
  await expect(getText(page, 'Colin Baker')).toBeVisible();
});

test('a cancellation by HR shows on an attendee’s screen', async ({ team, openApp }) => {
  const { id } = await createEvent(team.hr, {}, [team.employee]);
  const employeePage = await openApp(team.employee, `events/${id}`);
  await pressAndConfirm(await openApp(team.hr, `events/${id}`), 'Cancel the event');
  await expect(getText(employeePage, 'This event will not take place.')).toBeVisible();
});

test('Add to calendar downloads an .ics file', async ({ team, openApp }) => {
  const { id } = await createEvent(team.hr);
  const page = await openApp(team.employee, `events/${id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Add to calendar').click(),
  ]);
  expect(download.suggestedFilename()).toBe('event.ics');
});
