import path from 'node:path';
import { prepare } from './bootstrap/prepare.js';
import { main, ROOT } from './bootstrap/run.js';

// npm runs `prepare` before it packs, which an install from git does too, and after each install in the checkout.
const { npm_command: command = '', npm_config_local_prefix: project = '' } = process.env;
const isOwnInstall = path.relative(project, ROOT) === '' && !['pack', 'publish'].includes(command);

if (!isOwnInstall) await main(prepare);
