import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['packages/sync/test/formats/generate.ts'], testTimeout: 60_000 } });
