import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { phone } from '../phone';

/** react-native-blob-util takes paths, not URIs. */
export const blobUtil = {
  ios: { excludeFromBackupKey: async (file: string) => phone.excludedFromBackup.push(file) },
  fs: {
    get dirs() {
      return { CacheDir: path.join(phone.folder, 'cache') };
    },
    hash: async (file: string, algorithm: string) => createHash(algorithm).update(fs.readFileSync(file)).digest('hex'),
    unlink: async (file: string) => fs.rmSync(file),
  },
};
