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
// pdf.js takes text fonts from the system, and asks only for its two of symbols. Its Liberation fonts are under the GPL.
const UNUSED_PDF_DATA = /\.js$|liberation|^Foxit(Fixed|Serif)/i;

/** Adds the libraries that the web app loads on first use, as they are published, and gives their files. */
export async function addVendorFiles(exported: string): Promise<string[]> {
  const folder = path.join(exported, 'vendor');
  await mkdir(folder, { recursive: true });
  for (const [name, source] of Object.entries(MODULES)) await copyFile(resolveInApp(source), path.join(folder, name));

  // One file in place of 200, each of which a browser would fetch to keep for use offline.
  const pdfJs = path.dirname(resolveInApp('pdfjs-dist/package.json'));
  const data: Record<string, string> = {};
  const pdfData = PDF_DATA_FOLDERS.flatMap((name) => filesUnder(path.join(pdfJs, name), UNUSED_PDF_DATA));
  for (const file of pdfData) data[path.basename(file)] = await readFile(file, 'base64');
  await writeFile(path.join(folder, 'pdf-data.json'), JSON.stringify(data));
  return [...Object.values(MODULES).map((source) => resolveInApp(source)), ...pdfData];
}
