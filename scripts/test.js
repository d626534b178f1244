import { ensureBrowser } from './bootstrap/browser.js';
import { ensurePackages } from './bootstrap/packages.js';
import { allSteps, main, npm } from './bootstrap/run.js';

await main(async () => {
  await ensurePackages();
  await allSteps([ensureBrowser(), npm(['run', 'build'])]);
  await allSteps([npm(['run', 'test:browser']), npm(['run', 'test:node']).finally(() => npm(['run', 'test:phones']))]);
});
