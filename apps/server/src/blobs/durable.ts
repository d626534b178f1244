import { mkdir, open } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

/** A new file survives a power cut only once its folder is flushed too. */
export async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and journals its entries itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Makes a private folder, and any missing parents, durably. */
export async function makeFolder(path: string): Promise<void> {
  const target = resolve(path);
  const firstMade = await mkdir(target, { recursive: true, mode: 0o700 });
  if (firstMade === undefined) return;
  for (let made = target; made.length >= firstMade.length; made = dirname(made)) await flushFolder(dirname(made));
}
