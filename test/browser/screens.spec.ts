import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { seedDemo } from '../../dev/server/demo/seed';
import { desktopViewport, getText } from '../support/browserPages';
import { test as browserTest } from '../support/browserTest';
import { listScreenPaths } from '../support/screenPaths';

const test = browserTest.extend({
  demo: [
    async ({ server }, provide) => provide(await seedDemo(server)),
    { scope: 'worker', timeout: 180_000 },
  ],
});

/** For each path prefix, selects a demo record and, unless HR may open it, a user who may. */
const recordQueryByPrefix = {
  'advance-requests': `select id, user_id from approvals where status = 'paid'`,
  benefits: 'select id, user_id from benefits',
  'card-transactions':
    'select card_transactions.id, user_id from card_transactions join cards on cards.id = card_id',
  deals: 'select id from deals where photo_id is not null',
  'direct-messages':
    'select recipient_id as id, created_by as user_id from groups where recipient_id is not null',
  events: 'select id from events order by start_at desc',
  'expense-lines': 'select id, user_id from expense_lines where report_id is null',
  'expense-reports': `select id from approvals where subject_type = 'expense_report' and status = 'manager_approved'`,
  groups: 'select id, created_by as user_id from groups order by last_sequence desc',
  'hr/cards': 'select id from cards',
  'hr/imports': `select 'people' as id`,
  'hr/people': `select id from users where role = 'manager'`,
  pages: 'select id from company_pages',
  'payout-runs': 'select id from payout_runs',
  people: `select id from users where role = 'manager'`,
  pools: 'select id, owner_id as user_id from pools order by deadline desc',
  posts: `select id from posts where type = 'product' and status = 'published'`,
  rides: 'select id, driver_id as user_id from rides order by depart_at desc',
  'unfiled-receipts': `with receipt as (
    insert into unfiled_receipts (id, user_id, receipt_id, status)
    select gen_random_uuid(), user_id, receipt_id, 'incomplete' from expense_lines where receipt_id is not null limit 1
    returning id, user_id) select * from receipt`,
  surveys: `select id from surveys where status = 'open' order by closes_at desc`,
};

async function resolveVisit({ server, people }, { path, access }) {
  const [prefix, parameter] = path.split('/:');
  if (!parameter) return { url: path, viewer: access ? people.hr : people.employee };
  const [{ id, userId }] = await server.runSql(people.hr, `${recordQueryByPrefix[prefix]} limit 1`);
  return {
    url: path.replace(/:\w+/, id),
    viewer: Object.values(people).find((person) => person.id === userId) ?? people.hr,
  };
}

async function waitForContent(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Chargement' })).toHaveCount(0);
}

async function listSeriousViolations(page: Page, rules?: string[]) {
  const builder = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: rules });
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 2).map(({ html, failureSummary }) => `${id}: ${html.slice(-120)} ${failureSummary}`),
    );
}

/** Lists the text that ends beyond the window, outside any container that scrolls or pans sideways. */
function listOverflowingText(page: Page) {
  return page.evaluate(() => {
    function isInSidewaysScroller(element) {
      if (!element) return false;
      const isScroller =
        getComputedStyle(element).overflowX === 'auto' || element.matches('.leaflet-container');
      return isScroller || isInSidewaysScroller(element.parentElement);
    }
    return [...document.querySelectorAll('div[dir], h1, h2, input')]
      .filter(
        (element) => element.getBoundingClientRect().right > innerWidth + 1 && !isInSidewaysScroller(element),
      )
      .map((element) => element.textContent);
  });
}

for (const screen of await listScreenPaths()) {
  // French, because its texts are the longer ones.
  test(`/${screen.path} loads, is accessible and fits a phone and a desktop`, async ({ demo, openApp }) => {
    const { url, viewer } = await resolveVisit(demo, screen);
    const page = await openApp(viewer, url, { locale: 'fr-FR' });
    await waitForContent(page);
    await expect(getText(page, /^(N’est plus disponible|Chargement impossible)$/)).toHaveCount(0);
    expect.soft(await listOverflowingText(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page)).toEqual([]);
    await saveScreenshot(page, `phone ${screen.path}`);

    await page.setViewportSize(desktopViewport);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('button', { name: 'Passer au thème clair' })).toBeVisible();
    expect.soft(await listOverflowingText(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page, ['color-contrast', 'nested-interactive'])).toEqual([]);
    await saveScreenshot(page, `desktop ${screen.path}`);
  });
}

async function saveScreenshot(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await page.screenshot({ path: `${directory}/${name.replace(/\W+/g, '-')}.png` });
}
