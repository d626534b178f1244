import path from 'node:path';
import { defineConfig } from 'vitest/config';

/** Slow checks run only in `npm run test:release`. */
export const RELEASE_ONLY = process.env.RELEASE ? [] : ['**/*.release.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    include: [
      'packages/*/test/**/*.test.ts',
      'apps/{server,bridge}/test/**/*.test.ts',
      'apps/mobile/test/rules/**/*.test.ts',
    ],
    exclude: ['apps/server/test/hospital/**', ...RELEASE_ONLY],
    globalSetup: 'apps/server/test/support/build-command.ts',
    // `npm test` runs the browser and phone tests beside these.
    maxWorkers: '50%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
