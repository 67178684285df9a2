import { expect } from '@playwright/test';
import { getButton, getDialog, getField, getText } from '../support/browserPages';
import { test } from '../support/browserTest';
import { createCompanyPage, createUnit } from '../support/company';

test('someone with no reports sees the reporting lines from the top', async ({ team, openApp }) => {
  const page = await openApp(team.employee, 'company');
  await getButton(page, 'Team of Olga Novak').click();
  await getButton(page, /^Colin Baker/).click();
  await expect(getText(page, team.colleague.email)).toBeVisible();
});

test('a large team loads one page at a time', async ({ team, server, openApp }) => {
  await server.runSql(
    team,
    `insert into users (name, email, search_text, manager_id) select 'Person ' || n, n, n, $1 from generate_series(10, 34) as n`,
    [team.manager.id],
  );
  const page = await openApp(team.employee, 'company', { viewport: { width: 360, height: 2400 } });
  await getButton(page, 'Team of Max Keller').click();
  await expect(getButton(page, /^Person/)).toHaveCount(20);
  await getButton(page, 'Show more').click();
  await expect(getButton(page, /^Person/)).toHaveCount(25);
});

test('the directory search ignores case and accents', async ({ team, openApp }) => {
  await team.addUser('Zoé Müller');
  const page = await openApp(team.employee, 'company?section=people');
  await expect(getText(page, 'Max Keller')).toBeVisible();
  await getField(page, 'Name or department').fill('ZOE muller');
  await expect(getText(page, 'Max Keller')).toBeHidden();
  await expect(getText(page, 'Zoé Müller')).toBeVisible();
});

test('HR adds a unit, which holds the people of its department', async ({ team, openApp }) => {
  await createUnit(team.hr, 'Board');
  const page = await openApp(team.hr, 'company');
  await getButton(page, 'New unit').click();
  await getField(page, 'Name').fill('Sales');
  await getButton(page, 'Part of: Top level').click();
  await getButton(getDialog(page), 'Board').click();
  await getButton(page, /^Head of unit/).click();
  await getButton(getDialog(page), /^Max Keller/).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Sales Led by Max Keller/).click();
  await expect(getText(page, 'Emma Laurent')).toBeVisible();
});

test('HR previews a page before saving it', async ({ team, openApp }) => {
  const page = await openApp(team.hr, 'company?section=pages');
  await getButton(page, 'New page').click();
  await getField(page, 'Title').fill('Our plan');
  await getField(page, 'Text').fill('## Goals\n\nGrow.');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Goals' })).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Last edited on/)).toBeVisible();
});

test.describe('Markdown', () => {
  test('shows HTML as text', async ({ team, openApp }) => {
    const body = '<script>window.hasRun = true</script><img src="x" onerror="window.hasRun = true">';
    const page = await openApp(team.employee, `pages/${(await createCompanyPage(team.hr, { body })).id}`);
    await expect(getText(page, body)).toBeVisible();
    expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  });

  test('requests no image', async ({ team, server, openApp }) => {
    // The content security policy allows this origin, so only the renderer can prevent the request.
    const body = `![Sales chart](${server.url}/pixel.png)`;
    const page = await openApp(team.employee, `pages/${(await createCompanyPage(team.hr, { body })).id}`);
    await expect(getText(page, 'Sales chart')).toBeVisible();
    expect((await page.requests()).filter((request) => request.url().includes('pixel'))).toEqual([]);
  });

  test('opens only web and mail links', async ({ team, server, openApp }) => {
    const allowedUrls = [`${server.url}/health`, `mailto:${team.hr.email}`];
    const otherUrls = [
      'javascript:void(0)',
      'JaVaScRiPt:void(0)',
      'data:text/html,x',
      'tel:0',
      'parvis://app',
      '/app/profile',
    ];
    const body = [...allowedUrls, ...otherUrls].map((url) => `[Link](${url})`).join('\n\n');
    const page = await openApp(team.employee, `pages/${(await createCompanyPage(team.hr, { body })).id}`);
    const openedUrls: string[] = [];
    await page.exposeFunction('recordUrl', (url: string) => openedUrls.push(url));
    await page.evaluate(() => {
      window.open = window.recordUrl;
    });

    const links = page.getByRole('link', { name: 'Link' });
    await expect(links).toHaveCount(2);
    for (const link of await links.all()) await link.click();
    await expect.poll(() => openedUrls).toEqual(allowedUrls);
  });
});
