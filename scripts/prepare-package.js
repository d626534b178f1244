import path from 'node:path';
import { prepare } from './bootstrap/prepare.js';
import { main, ROOT, StepFailed } from './bootstrap/run.js';

// npm runs `prepare` before it packs, which an install from git does too, and after each install in the checkout.
const { npm_command: command = '', npm_config_local_prefix: project = '' } = process.env;
const isOwnInstall = path.relative(project, ROOT) === '' && !['pack', 'publish'].includes(command);

// For a global install from git, npm links the command to its temporary clone, deletes the clone, and reports success.
const { npm_config_global: isGlobal, npm_config_install_links: copies, _PACOTE_NO_PREPARE_: gitSource } = process.env;

await main(async () => {
  if (gitSource && isGlobal && !copies) throw new StepFailed('A global install from git needs --install-links.');
  if (!isOwnInstall) await prepare();
});
