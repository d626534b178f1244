import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { flushFolder, makeFolder } from '../blobs/durable';
import { OperatorError, systemCodeOf } from '../../runtime/errors';
import { KEY_BYTES } from './keyring';

const PREFIX = 'clinic-photos-key-1:';
const KEY_LINE = new RegExp(`^${PREFIX}([0-9a-f]{${2 * KEY_BYTES}})$`);

export async function readKeyFile(path: string): Promise<Buffer> {
  if (!existsSync(path)) {
    throw new OperatorError(
      `The master key is missing from ${path}, and the existing data cannot be opened without it. Put it back, or name it with --key-file.`,
    );
  }
  const hex = KEY_LINE.exec((await readFile(path, 'utf8')).trim())?.[1];
  if (!hex) throw new OperatorError(`${path} is not a Clinic Photo Records key file.`);
  return Buffer.from(hex, 'hex');
}

/** Never replaces a key, and never leaves half of one. */
export async function ensureKeyFile(path: string): Promise<void> {
  if (existsSync(path)) return;
  await makeFolder(dirname(path));
  const draft = `${path}.${randomUUID()}`;
  try {
    await writeFile(draft, `${PREFIX}${randomBytes(KEY_BYTES).toString('hex')}\n`, { mode: 0o600, flush: true });
    await link(draft, path);
  } catch (error) {
    if (systemCodeOf(error) !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
  await flushFolder(dirname(path));
}
