import { defineConfig } from 'vitest/config';

// These call `vi.mock`. The others share their modules, since loading the server takes longer than a file's tests.
const isolatedFiles = ['test/server/{chatDelivery,smtp}.test.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        name: 'shared',
        include: ['test/{core,server,project}/**/*.test.ts'],
        exclude: isolatedFiles,
        isolate: false,
      },
      { name: 'isolated', include: isolatedFiles },
    ].map((project) => ({
      test: {
        ...project,
        setupFiles: 'test/support/seedProperties.ts',
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 15_000 } },
      },
    })),
    globalSetup: 'test/support/templateDatabase.ts',
    // A test mostly waits for PostgreSQL, so the default of one worker fewer than the cores leaves one idle.
    maxWorkers: '100%',
  },
});
