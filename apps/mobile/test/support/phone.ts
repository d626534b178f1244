import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const pathOf = (uri: string) => decodeURIComponent(uri.replace('file://', ''));
export const uriOf = (file: string) => `file://${encodeURI(file)}`;

function newPhone() {
  return {
    /** The app's container, which holds `documents` and `cache`. */
    folder: '',
    keychain: new Map<string, { value: string; accessible: number | undefined }>(),
    excludedFromBackup: [] as string[],
    databases: [] as { close(): unknown; pragma(source: string, options: { simple: true }): unknown }[],
    /** Decoded pictures that have not been released. */
    bitmaps: new Set<object>(),
    hasSqlCipher: true,
    hasPasscode: true,
    ownerIsPresent: true,
    diskIsFull: false,
    cameraIsAllowed: true,
    /** The image file that the camera is pointed at. */
    scene: null as Uint8Array | null,
    /** The camera takes its frame once this has settled. */
    exposure: Promise.resolve() as Promise<unknown>,
    /** What the user chooses in the next picker; null to cancel. */
    chosenFiles: null as Record<string, Uint8Array> | null,
    /** What the app has handed to the system. */
    parcels: [] as { url: string; file: string; headers: Record<string, string> }[],
    reminder: null as { seconds: number; title: string; text: string } | null,
    /** From leaving the app until the app gives the time back. */
    hasExtraTime: false,
    /** The most bytes that one read of a file has brought into JavaScript. */
    largestRead: 0,
  };
}

/** The state behind the stand-ins for the native modules. Each test starts with a new one, and may change it. */
export const phone = newPhone();

export function installApp() {
  phone.folder = fs.mkdtempSync(path.join(os.tmpdir(), 'clinic-photos-phone-'));
  for (const name of ['documents', 'cache']) fs.mkdirSync(path.join(phone.folder, name));
}

export function quitApp() {
  for (const database of phone.databases.splice(0)) database.close();
}

/** Leaves the keychain, as iOS does. */
export function uninstallApp() {
  quitApp();
  fs.rmSync(phone.folder, { recursive: true, force: true });
}

/** As an iOS update does. */
export function moveAppFolder() {
  quitApp();
  fs.renameSync(phone.folder, `${phone.folder}-moved`);
  phone.folder += '-moved';
}

export function resetPhone() {
  if (phone.folder) uninstallApp();
  Object.assign(phone, newPhone());
  installApp();
}

export function filesAtRest() {
  return fs
    .readdirSync(phone.folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => fs.statSync(path.join(phone.folder, name)).isFile())
    .map((name) => ({ name, bytes: fs.readFileSync(path.join(phone.folder, name)) }));
}

/** Writes a plain file into the app's container, as a picker does, and gives its URI. */
export function leaveFile(name: string, bytes: Uint8Array) {
  const file = path.join(phone.folder, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return uriOf(file);
}
