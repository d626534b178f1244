import { defineConfig } from 'vitest/config';

/** The server's tests and the sync simulation again, on PostgreSQL and S3, and the tests that need those. */
export default defineConfig({
  test: {
    include: ['apps/server/test/**/*.test.ts', 'packages/sync/test/**/{simulation,restore,formats}*.test.ts'],
    globalSetup: 'apps/server/test/hospital/global-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
