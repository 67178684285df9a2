import { expect } from '@playwright/test';
import { getButton, getDialog, getField, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createRide, insertTown, requestSeat, rideFields } from '../support/rides';

const parisFields = {
  originLabel: 'Versailles',
  originLat: 48.8,
  originLng: 2.13,
  destLabel: 'Paris',
  destLat: 48.85,
  destLng: 2.35,
};

test.beforeEach(({ server, team }) => insertTown(server, team));

async function openRide(page) {
  await getText(page, 'Community').click();
  await page.getByRole('tab', { name: 'Carpool' }).click();
  await getText(page, rideFields.originLabel).click();
  return page;
}

async function pickPoint(page, label: string, position: { x: number; y: number }) {
  await getButton(page, `${label}: Choose`).click();
  await getField(getDialog(page), 'Map').click({ position });
  await getButton(page, 'Use this point').click();
}

test('acceptance 10: a ride of 2 seats is full after two acceptances', async ({ team, signIn }) => {
  const ride = await createRide(team.employee, { seats: 2 });
  const passengerPage = await openRide(await signIn(team.colleague));
  await getButton(passengerPage, 'Request a seat').click();
  await requestSeat(team.manager, ride);

  const driverPage = await openRide(await signIn(team.employee));
  await expect(getButton(driverPage, 'Accept')).toHaveCount(2);
  await getButton(driverPage, 'Accept').first().click();
  await expect(getButton(driverPage, 'Accept')).toHaveCount(1);
  await getButton(driverPage, 'Accept').click();
  await expect(getText(driverPage, 'Full')).toBeVisible();
  await expect(getText(passengerPage, 'Your seat is confirmed.')).toBeVisible();

  const thirdUserPage = await openRide(await signIn(team.hr));
  await expect(getText(thirdUserPage, '2 / 2')).toBeVisible();
  await expect(getText(thirdUserPage, 'Full')).toBeVisible();
  await expect(getButton(thirdUserPage, 'Request a seat')).toBeHidden();
  await expect(requestSeat(team.hr, ride)).rejects.toMatchObject({ code: 'ride_full' });
});

test('a ride is offered with points picked on the map', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'community/carpool');
  await getButton(page, 'Offer a ride').click();
  await getField(page, 'Leaving from').fill('North-west');
  await pickPoint(page, 'Meeting point', { x: 60, y: 100 });
  await getField(page, 'Going to').fill('South-east');
  await pickPoint(page, 'Drop-off point', { x: 220, y: 280 });
  await getButton(page, 'Offer the ride').click();
  await expect(getText(page, '0 / 3')).toBeVisible();

  const [ride] = (await team.employee.call('GET /rides/mine')).items;
  expect(ride.originLat).toBeGreaterThan(ride.destLat);
  expect(ride.originLng).toBeLessThan(ride.destLng);
});

test('a ride is offered again in the other direction', async ({ team, openApp }) => {
  const page = await openApp(team.employee, `rides/${(await createRide(team.employee)).id}`);
  await getButton(page, 'Offer again').click();
  await getButton(page, 'Swap the direction').click();
  await getButton(page, 'Offer the ride').click();
  await expect(getText(page, '0 / 2')).toBeVisible();
  const [ride] = (await team.employee.call('GET /rides/mine')).items;
  expect(ride).toMatchObject({
    originLabel: rideFields.destLabel,
    originLat: rideFields.destLat,
    destLat: rideFields.originLat,
  });
});

test('with location granted, the list starts with nearby rides', async ({ team, openApp }) => {
  await Promise.all([createRide(team.employee), createRide(team.employee, parisFields)]);
  const page = await openApp(team.colleague, 'community/carpool', {
    permissions: ['geolocation'],
    geolocation: { latitude: 45.75, longitude: 4.85 },
  });
  await expect(getText(page, 'Emma Laurent · 6 km away')).toBeVisible();
  await expect(getText(page, 'Versailles')).toBeHidden();
  await expect(getText(page, 'Bron')).toBeInViewport();
});

test('with location refused, a typed address filters the list and centres the map', async ({
  team,
  openApp,
}) => {
  await Promise.all([createRide(team.employee), createRide(team.employee, parisFields)]);
  const page = await openApp(team.colleague, 'community/carpool');
  await expect(getText(page, 'Bron')).toBeInViewport();
  await getField(page, 'Type a town or address').fill('versailles');
  await expect(getText(page, rideFields.originLabel)).toBeHidden();
  await expect(getText(page, 'Bron')).not.toBeInViewport();
  await expect(getButton(page, 'Versailles → Paris')).toBeInViewport();
});

test('markup in a label stays text on the map', async ({ team, openApp }) => {
  const originLabel = '"><img id="injected">';
  await createRide(team.employee, { originLabel });
  const page = await openApp(team.colleague, 'community/carpool');
  await getButton(page, `${originLabel} → ${rideFields.destLabel}`).click();
  await expect(getButton(page, 'Request a seat')).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});
