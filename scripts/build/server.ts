import { cpSync, existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { FACE_MODEL_FILES, packagedModelFolder } from '../../apps/server/src/features/files/alignment/face-models';
import { ROOT } from '../bootstrap/run.js';
import { type BuildStep, filesUnder } from './inputs';

const SOURCE = path.join(ROOT, 'apps', 'server', 'src');

// Workspace packages are TypeScript source, so they go inside; npm packages load from node_modules.
const npmPackagesExternal: Plugin = {
  name: 'npm-packages-external',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, ({ kind, path: name }) =>
      kind === 'entry-point' || name.startsWith('@clinic-photos/') ? undefined : { external: true },
    );
  },
};

export const serverBuild: BuildStep = {
  name: 'server',
  inputs: ['apps/server', 'apps/bridge', 'packages/domain', 'packages/sync'],
  output: path.join(ROOT, 'dist', 'cli.js'),
  async build() {
    // Chunks are named by their content, so those of earlier builds would pile up in the package.
    const dist = path.join(ROOT, 'dist');
    const earlier = existsSync(dist) ? readdirSync(dist).filter((name) => name.endsWith('.js')) : [];
    for (const name of earlier) rmSync(path.join(dist, name));
    await build({
      entryPoints: [path.join(SOURCE, 'cli.ts'), ...filesUnder(SOURCE).filter((file) => file.endsWith('.worker.ts'))],
      absWorkingDir: ROOT,
      outdir: 'dist',
      entryNames: '[name]',
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // Without it, the packages behind a lazy import would load at every start.
      splitting: true,
      plugins: [npmPackagesExternal],
    });
    for (const name of FACE_MODEL_FILES)
      cpSync(path.join(packagedModelFolder(), name), path.join(dist, 'models', name));
  },
};
