import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { resolveInApp } from './expo';
import { filesUnder } from './inputs';

// pdf.js's legacy build also runs in the older browsers that hospitals keep.
const MODULES = {
  'pdf.js': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf.worker.js': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'heic-to.js': 'heic-to/csp',
  'hash-wasm.js': 'hash-wasm/dist/index.esm.min.js',
};
const PDF_DATA_FOLDERS = ['cmaps', 'standard_fonts', 'wasm'];

/** Adds the libraries that the web app loads on first use, as they are published. */
export async function addVendorFiles(exported: string): Promise<void> {
  const folder = path.join(exported, 'vendor');
  await mkdir(folder, { recursive: true });
  for (const [name, source] of Object.entries(MODULES)) await copyFile(resolveInApp(source), path.join(folder, name));

  // One file in place of 200, each of which a browser would fetch to keep for use offline.
  const pdfJs = path.dirname(resolveInApp('pdfjs-dist/package.json'));
  const data: Record<string, string> = {};
  for (const file of PDF_DATA_FOLDERS.flatMap((name) => filesUnder(path.join(pdfJs, name), /\.js$/))) {
    data[path.basename(file)] = await readFile(file, 'base64');
  }
  await writeFile(path.join(folder, 'pdf-data.json'), JSON.stringify(data));
}
