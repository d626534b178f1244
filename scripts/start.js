import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { prepare } from './bootstrap/prepare.js';
import { main, ROOT } from './bootstrap/run.js';

await main(async () => {
  await prepare();
  // The server runs in this process, so that it gets the signals that are meant for it.
  const cli = path.join(ROOT, 'dist', 'cli.js');
  process.argv.splice(1, 1, cli, 'serve');
  await import(pathToFileURL(cli).href);
});
