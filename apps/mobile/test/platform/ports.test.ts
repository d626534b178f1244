import { StorageFullError } from '@clinic-photos/sync';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Platform } from 'react-native';
import { openPorts } from '@/platform/ports';
import { filesAtRest, installApp, moveAppFolder, phone, quitApp, uninstallApp } from '../support/phone';
import { startEchoServer } from './echo-server';
import { PORTS_CONTRACT } from './ports-contract';

const ROW = { key: 'telltale-key', value: new TextEncoder().encode('telltale value') };

describe('the ports contract', () => {
  let server: Awaited<ReturnType<typeof startEchoServer>>;
  beforeAll(async () => (server = await startEchoServer()));
  afterAll(() => server.stop());

  test.each(PORTS_CONTRACT)('$name', async ({ run, afterRestart, expected }) => {
    let result = await run(await openPorts(), server.url);
    if (afterRestart) {
      moveAppFolder();
      result = await afterRestart(await openPorts());
    }
    expect(result).toEqual(expected);
  });
});

test('the database is encrypted, flushes each commit and overwrites what it deletes', async () => {
  await (await openPorts()).store.commit([ROW]);
  const settings = ['synchronous', 'fullfsync', 'secure_delete', 'auto_vacuum', 'journal_mode'];
  expect(settings.map((name) => phone.databases[0]!.pragma(name, { simple: true }))).toEqual([2, 1, 1, 1, 'wal']);
  const files = filesAtRest();
  expect(files.length).toBeGreaterThan(0);
  expect(files.filter(({ bytes }) => bytes.includes('telltale') || bytes.includes('SQLite format'))).toEqual([]);
});

test('keys stay on this device, and the database out of iCloud', async () => {
  await (await openPorts()).secrets.set('session', 'token');
  const access = new Set([...phone.keychain.values()].map(({ accessible }) => accessible));
  expect([...access]).toEqual([AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY]);
  expect(phone.excludedFromBackup).toEqual(Platform.OS === 'ios' ? [`${phone.folder}/documents/SQLite`] : []);
});

test('a build without SQLCipher refuses to start', async () => {
  phone.hasSqlCipher = false;
  await expect(openPorts()).rejects.toThrow('lacks SQLCipher');
});

test('a reinstalled app does not inherit the old session from the keychain', async () => {
  await (await openPorts()).secrets.set('session', 'token');
  uninstallApp();
  installApp();
  expect(await (await openPorts()).secrets.get('session')).toBeNull();
});

test('a missing key stops the start and destroys nothing', async () => {
  await (await openPorts()).store.commit([ROW]);
  quitApp();
  const { keychain } = phone;
  phone.keychain = new Map();
  await expect(openPorts()).rejects.toThrow('key to the records on this device is missing');
  phone.keychain = keychain;
  expect(await (await openPorts()).store.getMany([ROW.key])).toEqual([ROW.value]);
});

test('records in a later format are left alone', async () => {
  await openPorts();
  phone.databases[0]!.pragma('user_version = 2', { simple: true });
  quitApp();
  await expect(openPorts()).rejects.toThrow('Update the app');
});

test('a full disk is named, loses nothing, and passes', async () => {
  const { store, cache } = await openPorts();
  const photo = { key: 'photo', value: new Uint8Array(100_000) };
  await store.commit([ROW]);
  phone.diskIsFull = true;
  await expect(store.commit([{ key: ROW.key, value: null }, photo])).rejects.toThrow(StorageFullError);
  await expect(cache.write('photo', photo.value)).rejects.toThrow(StorageFullError);
  phone.diskIsFull = false;
  await store.commit([photo]);
  expect(await store.keys('')).toEqual(['photo', ROW.key]);
});

test('unlocking needs the owner, and a passcode', async () => {
  const { keyGuard } = await openPorts();
  if (keyGuard.kind !== 'keystore') throw new Error('A phone must guard its keys in the keystore');
  expect(await keyGuard.confirmOwner()).toBe(true);
  phone.ownerIsPresent = false;
  expect(await keyGuard.confirmOwner()).toBe(false);
  phone.hasPasscode = false;
  await expect(keyGuard.confirmOwner()).rejects.toThrow('Set a passcode');
});

test('the device has a label that an admin can recognise', async () => {
  const label = Platform.OS === 'ios' ? 'iPhone 15' : 'Ward 3 · Pixel 8';
  expect(await openPorts()).toMatchObject({ device: { kind: 'phone', label }, defaultServerUrl: null });
});
