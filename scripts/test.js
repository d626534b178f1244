import { ensureBrowser } from './bootstrap/browser.js';
import { prepare } from './bootstrap/prepare.js';
import { allSteps, main, npm } from './bootstrap/run.js';

await main(async () => {
  await prepare();
  await ensureBrowser();
  await allSteps(['test:browser', 'test:node', 'test:phones'].map((suite) => npm(['run', suite])));
});
