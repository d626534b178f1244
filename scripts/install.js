import { ensureBrowser } from './bootstrap/browser.js';
import { ensurePackages } from './bootstrap/packages.js';
import { main } from './bootstrap/run.js';

await main(async () => {
  await ensurePackages();
  if (process.argv[2] !== 'packages') await ensureBrowser();
});
