import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { UserClient } from '../../dev/server/httpClient';
import type { LocalServerOptions } from '../../dev/server/localServer';
import { collectBrowserErrors } from './browserErrors';
import { createAppPage, getButton, getField } from './browserPages';
import { startTestServer, type Team, type TestServer } from './testServer';

type TestFixtures = {
  team: Team;
  /** Opens `/app/<path>` as `user`, or signed out. */
  openApp: (user: UserClient | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Signs in through the form, with the code from the SMTP inbox, on `page` or in a new browser context. */
  signIn: (user: UserClient, page?: Page) => Promise<Page>;
};

type WorkerFixtures = { server: TestServer; serverOptions: LocalServerOptions };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, provide) => {
      const server = await startTestServer(serverOptions);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async team({ server }, provide) {
    await provide(await server.seedTeam());
    server.clock.resetTime();
  },

  async openApp({ browser, server }, provide) {
    const pages: Page[] = [];
    const browserErrors: string[] = [];
    await provide(async (user, path = '', options = {}) => {
      const page = await createAppPage(browser, server.url, user, options);
      pages.push(page);
      collectBrowserErrors(page, server.url, browserErrors);
      await page.goto(`/app/${path}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(browserErrors).toEqual([]);
  },

  async signIn({ openApp, server }, provide) {
    await provide(async (user, existingPage) => {
      const page = existingPage ?? (await openApp(null));
      const code = server.inbox.waitForCode(user.email);
      await getField(page, 'Work e-mail').fill(user.email);
      await getButton(page, 'Send me a code').click();
      await getField(page, 'Code').fill(await code);
      await expect(getField(page, 'Code')).toBeHidden();
      return page;
    });
  },
});
