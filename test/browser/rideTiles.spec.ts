import { expect } from '@playwright/test';
import { createAppPage, getText } from '../support/browserPages';
import { test } from '../support/browserTest';

const mapTiles = { urlTemplate: 'https://tiles.example/{z}/{x}/{y}.png', attribution: '© Example Maps' };

test.use({ serverOptions: { settings: { mapTiles } } });

test('the map loads and credits the operator’s tiles', async ({ browser, server, team }) => {
  const page = await createAppPage(browser, server.url, team.employee);
  const tileUrls: string[] = [];
  await page.route('https://tiles.example/**', (route) => {
    tileUrls.push(route.request().url());
    return route.fulfill({ status: 204 });
  });
  await page.goto('/app/community/carpool');
  await expect(getText(page, mapTiles.attribution)).toBeVisible();
  await expect.poll(() => tileUrls).toContain('https://tiles.example/4/8/5.png');
  await page.context().close();
});
