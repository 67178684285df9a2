import type { Browser, BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { UserClient } from '../../dev/server/httpClient';

export const phoneViewport = { width: 360, height: 740 };
export const desktopViewport = { width: 1280, height: 800 };

/** Not `storageState`, which opens a page of its own. The marker keeps a reload from undoing a sign-out. */
async function storeSession(context: BrowserContext, user: UserClient) {
  const items = {
    'parvis.token': user.token,
    'parvis.profile': JSON.stringify(await user.call('GET /me')),
  };
  await context.addInitScript(`
    if (location.host && !sessionStorage.wasSignedIn) {
      sessionStorage.wasSignedIn = true;
      Object.assign(localStorage, ${JSON.stringify(items)});
    }`);
}

/** Opens a page in a browser context of its own, already signed in when `user` is given. */
export async function createAppPage(
  browser: Browser,
  baseURL: string,
  user: UserClient | null,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    baseURL,
    viewport: phoneViewport,
    // A service worker would hide requests from `page.route`.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    ...options,
  });
  if (user) await storeSession(context, user);
  return context.newPage();
}

// Earlier screens stay in the document, hidden, so these match only what is visible.

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getDialog(page: Page) {
  return page.getByRole('dialog').last();
}

/** Presses a button, then the button of the same name in the confirmation that it opens. */
export async function pressAndConfirm(page: Page, name: string) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog', { name: /\?$/ }), name).click();
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Changes the font size in the browser's settings. */
export async function setTextScale(page: Page, scale: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Makes the API and the socket unreachable while the app's own files still load. Call it before `goto`. */
export async function createApiSwitch(page: Page) {
  const apiSwitch = { isReachable: true };
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (apiSwitch.isReachable ? route.fallback() : route.abort()),
  );
  await page.routeWebSocket(/socket\.io/, (socket) =>
    apiSwitch.isReachable ? socket.connectToServer() : socket.close(),
  );
  return apiSwitch;
}
