import { prepare } from './bootstrap/prepare.js';
import { main } from './bootstrap/run.js';

await main(async () => {
  await prepare();
  // The demo runs in this process, so that it gets Ctrl+C and can clean up.
  const { register } = await import('tsx/esm/api');
  register();
  await import('../demo/main');
});
