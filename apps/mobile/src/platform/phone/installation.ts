import type { DurableStore } from '@clinic-photos/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { toHex } from '../ports/encoding';
import { phoneCrypto } from './crypto';
import { clearKeychain, keychainSecrets } from './keychain';
import { openSqlCipherStore } from './sqlcipher-store';

/** Where expo-sqlite keeps databases on both systems. */
const DATABASE_FOLDER = 'SQLite';
const DATABASE_NAME = 'records.db';
const KEY_ITEM = 'v1_database_key';
const KEY_BYTES = 32;

async function startAfresh(): Promise<string> {
  // The iOS keychain outlives an uninstall. Its old session must not come back without the data that it belonged to.
  await clearKeychain();
  const key = toHex(phoneCrypto.randomBytes(KEY_BYTES));
  await keychainSecrets.set(KEY_ITEM, key);
  return key;
}

/** Opens this installation's database with its key, making both on the first launch. */
export async function openInstallation(): Promise<DurableStore> {
  const folder = new Directory(Paths.document, DATABASE_FOLDER);
  folder.create({ idempotent: true });
  // Android's backups are off for the whole app in app.config.ts.
  if (Platform.OS === 'ios') await ReactNativeBlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));

  const key = new File(folder, DATABASE_NAME).exists ? await keychainSecrets.get(KEY_ITEM) : await startAfresh();
  if (key === null) {
    throw new Error(
      'The key to the records on this device is missing. Restart the device. If that does not help, reinstall the app; photos that were never sent will be lost.',
    );
  }
  return openSqlCipherStore(DATABASE_NAME, key);
}
