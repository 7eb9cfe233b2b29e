import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // A zone far from Japan's exposes any use of local time.
    env: {TZ: 'Pacific/Honolulu'},
    setupFiles: 'test/support/seedPropertyTests.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {name: 'unit', include: ['test/unit/**/*.test.ts']},
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{server,contract,simulation}/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          // Each test has its own database and server, so workers can keep their loaded modules.
          isolate: false,
        },
      },
    ],
  },
});
