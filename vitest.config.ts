import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,server,project}/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    setupFiles: 'test/support/seedProperties.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
