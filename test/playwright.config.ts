import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './support/chromium';

// A test's page closes before V8's optimizing compilers would pay for themselves.
const launchOptions = {
  ...chromiumLaunchOptions,
  args: [...chromiumLaunchOptions.args, '--js-flags=--no-maglev --no-turbofan'],
};

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './support/templateDatabase.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
