import type { Page } from '@playwright/test';

// Chromium logs each refused or failed request, which tests cause on purpose.
const expectedConsoleError = /Failed to load resource|WebSocket connection/;

/** Adds to `errors` each exception, console error and request to a host other than `serverUrl`. */
export function collectBrowserErrors(page: Page, serverUrl: string, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !expectedConsoleError.test(message.text())) errors.push(message.text());
  });
  page.on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(serverUrl))
      errors.push(`request to ${request.url()}`);
  });
}
