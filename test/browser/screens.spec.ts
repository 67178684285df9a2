import { expect, type Page } from '@playwright/test';
import { seedDemo } from '../../dev/server/demo/seed';
import { listOverflowingText, listSeriousViolations } from '../support/accessibility';
import { collectBrowserErrors } from '../support/browserErrors';
import {
  createAppPage,
  phoneViewport,
  desktopViewport,
  getText,
  setTextScale,
} from '../support/browserPages';
import { test as browserTest } from '../support/browserTest';
import { listScreenPaths } from '../support/screenPaths';
import { resolveVisit } from '../support/screenVisits';

const test = browserTest.extend({
  demo: [
    async ({ server }, provide) => provide(await seedDemo(server)),
    { scope: 'worker', timeout: 180_000 },
  ],
  // These tests only read, so a viewer's page serves them all and keeps its compiled scripts.
  getViewerPage: [
    async ({ browser, server }, provide) => {
      const entryByViewer = new Map();
      await provide(async (viewer) => {
        if (!entryByViewer.has(viewer)) {
          // French, because its texts are the longer ones.
          const entry = {
            page: await createAppPage(browser, server.url, viewer, { locale: 'fr-FR' }),
            errors: [],
          };
          collectBrowserErrors(entry.page, server.url, entry.errors);
          entryByViewer.set(viewer, entry);
        }
        return entryByViewer.get(viewer);
      });
      for (const { page } of entryByViewer.values()) await page.context().close();
    },
    { scope: 'worker' },
  ],
});

async function waitForContent(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Chargement' })).toHaveCount(0);
}

for (const screen of await listScreenPaths()) {
  test(`/${screen.path} loads, is accessible and fits a phone, large text and a desktop`, async ({
    demo,
    getViewerPage,
  }) => {
    const { url, viewer } = await resolveVisit(demo, screen);
    const { page, errors } = await getViewerPage(viewer);
    await page.setViewportSize(phoneViewport);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.goto(`/app/${url}`);
    await waitForContent(page);
    await expect(getText(page, /^(N’est plus disponible|Chargement impossible)$/)).toHaveCount(0);
    expect.soft(await listOverflowingText(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page)).toEqual([]);
    await saveScreenshot(page, `phone ${screen.path}`);

    await setTextScale(page, 2);
    expect.soft(await listOverflowingText(page)).toEqual([]);
    await saveScreenshot(page, `large-text ${screen.path}`);
    await setTextScale(page, 1);

    await page.setViewportSize(desktopViewport);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('button', { name: 'Passer au thème clair' })).toBeVisible();
    expect.soft(await listOverflowingText(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page, ['color-contrast', 'nested-interactive'])).toEqual([]);
    await saveScreenshot(page, `desktop ${screen.path}`);
    expect(errors).toEqual([]);
  });
}

async function saveScreenshot(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await page.screenshot({ path: `${directory}/${name.replace(/\W+/g, '-')}.png` });
}
