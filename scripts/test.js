import { ensureBrowser } from './bootstrap/browser.js';
import { prepare } from './bootstrap/prepare.js';
import { allSteps, main, npm } from './bootstrap/run.js';

await main(async () => {
  await prepare();
  await ensureBrowser();
  await allSteps([npm(['run', 'test:browser']), npm(['run', 'test:node']).finally(() => npm(['run', 'test:phones']))]);
});
