import { ensurePackages } from './bootstrap/packages.js';
import { main } from './bootstrap/run.js';

await main(ensurePackages);
