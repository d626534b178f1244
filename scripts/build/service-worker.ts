import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { filesUnder } from './inputs';

const WORKER = 'service-worker.js';
const NEVER_REQUESTED = /^(service-worker\.js|metadata\.json|\..*|.*\.(map|br|gz))$/;

const sha256 = (content: Buffer | string): string => createHash('sha256').update(content).digest('base64');

/** Tells the exported service worker which files make up this version of the app. */
export async function listFilesForWorker(folder: string): Promise<void> {
  const files: Record<string, string> = {};
  for (const file of filesUnder(folder, NEVER_REQUESTED)) {
    const address = encodeURI(`/${path.relative(folder, file).split(path.sep).join('/')}`);
    files[address] = `sha256-${sha256(await readFile(file))}`;
  }
  const worker = path.join(folder, WORKER);
  const build = { version: sha256(JSON.stringify(files)), files };
  await writeFile(worker, `const BUILD = ${JSON.stringify(build)};\n${await readFile(worker, 'utf8')}`);
}
