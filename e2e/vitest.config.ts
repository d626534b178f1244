import { defineConfig } from 'vitest/config';
import { RELEASE_ONLY } from '../vitest.config.ts';

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['**/*.test.ts'],
    exclude: RELEASE_ONLY,
    // Each worker drives a server and a browser of its own, which already fill more than a core.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
