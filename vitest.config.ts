import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    exclude: ['apps/server/test/hospital/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
