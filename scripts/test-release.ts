import { main, npm, StepFailed } from './bootstrap/run.js';

// Each is heavy, so they take turns.
const CHECKS = ['test:node', 'test:phones', 'test:browser', 'test:hospital', 'export:phones', 'test:install'];

await main(async () => {
  const failed: string[] = [];
  for (const check of CHECKS) {
    await npm(['run', check], { env: { ...process.env, RELEASE: '1' } }).catch(() => failed.push(check));
  }
  if (failed.length > 0) throw new StepFailed(`Failed: ${failed.join(', ')}`);
});
