import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { leaveFile, pathOf, phone, uriOf } from '../phone';

export function writeFile(file: string, bytes: Uint8Array, flag = 'w') {
  if (phone.diskIsFull) {
    throw new Error(
      Platform.OS === 'ios'
        ? 'You can’t save the file because the volume “User” is out of space.'
        : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
    );
  }
  fs.writeFileSync(file, bytes, { flag });
}

function noteRead(bytes: Uint8Array) {
  phone.largestRead = Math.max(phone.largestRead, bytes.length);
  return bytes;
}

class Entry {
  constructor(public uri: string) {}

  validatePath() {
    if (!this.uri.startsWith('file:///')) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }

  /** Throws where there is nothing to delete, as both systems do. */
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemFile extends Entry {
  create() {
    writeFile(pathOf(this.uri), new Uint8Array());
  }

  write(bytes: Uint8Array) {
    writeFile(pathOf(this.uri), bytes);
  }

  async bytes() {
    return noteRead(new Uint8Array(fs.readFileSync(pathOf(this.uri))));
  }

  get size() {
    return this.exists ? fs.statSync(pathOf(this.uri)).size : 0;
  }

  async copy(destination: Entry) {
    writeFile(pathOf(destination.uri), fs.readFileSync(pathOf(this.uri)));
  }

  moveSync(destination: Entry) {
    fs.renameSync(pathOf(this.uri), pathOf(destination.uri));
    this.uri = destination.uri;
  }

  open() {
    const file = pathOf(this.uri);
    const descriptor = fs.openSync(file, 'r');
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return noteRead(bytes.slice(0, count));
      },
      writeBytes: (bytes: Uint8Array) => writeFile(file, bytes, 'a'),
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends Entry {
  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(path.join(pathOf(this.uri), entry.name)),
    }));
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }
}

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  async pickDirectoryAsync() {
    if (!phone.chosenFiles) throw new Error('The file picker was cancelled by the user');
    for (const [name, bytes] of Object.entries(phone.chosenFiles)) leaveFile(`CARD/${name}`, bytes);
    return { uri: uriOf(path.join(phone.folder, 'CARD/')) };
  },
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  get documentDirectory() {
    return uriOf(path.join(phone.folder, 'documents/'));
  },
  get cacheDirectory() {
    return uriOf(path.join(phone.folder, 'cache/'));
  },
  get availableDiskSpace() {
    const { bavail, bsize } = fs.statfsSync(phone.folder);
    return phone.diskIsFull ? 0 : bavail * bsize;
  },
};
