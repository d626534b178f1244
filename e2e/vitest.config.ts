import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['**/*.test.ts'],
    // Each worker drives a server and a browser of its own, which already fill more than a core.
    maxWorkers: 2,
    // CI shares its cores with the other checks. The log marks a test that needed its second try.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
