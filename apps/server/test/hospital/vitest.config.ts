import { defineConfig } from 'vitest/config';
import { RELEASE_ONLY } from '../../../../vitest.config.ts';

const TOUCH_STORAGE = [
  'apps/server/test/hospital/*.test.ts',
  'apps/server/test/{audit,corrections,parcels,records,status,sweep,sync,uploads,verify}.test.ts',
  'packages/sync/test/formats/*.test.ts',
];
const WHOLE_SERVER = [
  'apps/{server,bridge}/test/**/*.test.ts',
  'packages/sync/test/**/{simulation,restore,formats}*.test.ts',
];

/** Tests on PostgreSQL and S3: those that touch storage, or for a release all of the server's and the simulation. */
export default defineConfig({
  test: {
    include: process.env.RELEASE ? WHOLE_SERVER : TOUCH_STORAGE,
    exclude: RELEASE_ONLY,
    globalSetup: ['apps/server/test/support/build-command.ts', 'apps/server/test/hospital/global-setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
