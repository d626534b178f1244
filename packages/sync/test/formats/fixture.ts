import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { TestDevice } from '../support';

/** One folder for each release, named by its version. */
export const FIXTURES = fileURLToPath(new URL('../../../../fixtures/formats', import.meta.url));
export const DEVICE_KINDS = ['phone', 'workstation'] as const;

export const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));
export const writeJson = (file: string, value: unknown) => writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);

/** Everything that the engine has handed to the device's storage, byte for byte. */
export function saveDisk({ disk }: TestDevice, file: string) {
  const encode = (held: Map<string, Uint8Array>) =>
    Object.fromEntries([...held].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]));
  writeJson(file, { store: encode(disk.store), cache: encode(disk.cache), secrets: Object.fromEntries(disk.secrets) });
}

export function loadDisk({ disk }: TestDevice, file: string) {
  const { store, cache, secrets } = readJson(file);
  const decode = (held: Record<string, string>) =>
    new Map(Object.entries(held).map(([name, text]) => [name, new Uint8Array(Buffer.from(text, 'base64'))]));
  Object.assign(disk, { store: decode(store), cache: decode(cache), secrets: new Map(Object.entries(secrets)) });
}
