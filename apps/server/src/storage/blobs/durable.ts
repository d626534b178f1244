import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { systemCodeOf } from '../../runtime/errors';

const ROOM_FOR_A_PHOTO = 4 * 1024 * 1024;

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

/** After a crash the file is the old one or the new one, never a part of either. */
export async function replaceFile(path: string, body: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}.draft`;
  try {
    await writeFile(draft, body, { mode: 0o600, flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await flushFolder(dirname(path));
}

export function diskFull(): Error {
  return Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
}

export async function freeBytesIn(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** A disk counts as full once it has no room for one more photo, or for `bytes` where that is more. */
export async function requireRoom(folder: string, bytes = 0): Promise<void> {
  if ((await freeBytesIn(folder)) < Math.max(bytes, ROOM_FOR_A_PHOTO)) throw diskFull();
}

export function nullIfMissing<Result>(reading: Promise<Result>): Promise<Result | null> {
  return reading.catch((error: unknown) => {
    if (systemCodeOf(error) === 'ENOENT') return null;
    throw error;
  });
}
