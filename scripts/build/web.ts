import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { packagedModelFolder } from '../../apps/server/src/features/files/alignment/face-models';
import { ROOT } from '../bootstrap/run.js';
import { exportApp, resolveInApp } from './expo';
import { type BuildStep, filesUnder } from './inputs';
import { NOTICES_FILE, noticesFor, takeBundledFiles } from './notices';
import { listFilesForWorker } from './service-worker';
import { addVendorFiles } from './vendor';

const OUTPUT = path.join(ROOT, 'dist', 'web');
const COMPRESSIBLE = /\.(m?js|css|json|svg|ttf|wasm)$/;
const WORTH_COMPRESSING_BYTES = 8 * 1024;
// Higher qualities take many times longer for a few percent.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  if (bytes.length < WORTH_COMPRESSING_BYTES) return;
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

// NativeWind writes this file after Metro has listed the files, which fails the first export of an install.
async function reserveStyleSheet(): Promise<void> {
  const folder = path.join(path.dirname(resolveInApp('react-native-css-interop/package.json')), '.cache');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'web.css'), '', { flag: 'a' });
}

export const webBuild: BuildStep = {
  name: 'web',
  inputs: ['apps/mobile', 'packages/domain', 'packages/sync'],
  settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  output: OUTPUT,
  async build() {
    await reserveStyleSheet();
    const exported = await exportApp('web', ['--platform', 'web', '--source-maps']);
    const shipped = [...takeBundledFiles(exported), ...(await addVendorFiles(exported)), packagedModelFolder()];
    await listFilesForWorker(exported);
    await writeFile(path.join(exported, NOTICES_FILE), noticesFor(shipped));
    await Promise.all(
      filesUnder(exported)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
    await rm(OUTPUT, { recursive: true, force: true });
    await mkdir(path.dirname(OUTPUT), { recursive: true });
    await rename(exported, OUTPUT);
  },
};
