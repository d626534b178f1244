import type { FileCache } from '@clinic-photos/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { reportingFullStorage } from '../storage-full';

/** Neither system backs up the cache folder. Its path changes with updates, so only names are ever stored. */
export function openFileCache(): FileCache {
  const folder = new Directory(Paths.cache, 'sealed-v1');
  return {
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    write: (name, bytes) =>
      reportingFullStorage(() => {
        // The system may empty the cache folder at any time.
        folder.create({ idempotent: true });
        new File(folder, name).write(bytes);
      }),
    async remove(names) {
      for (const name of names) {
        const file = new File(folder, name);
        if (file.exists) file.delete();
      }
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
