import { createHash, type KeyObject, verify } from 'node:crypto';
import { type FileHandle, open } from 'node:fs/promises';
import { EXPORT_SEAL_BYTES } from '@clinic-photos/domain';
import { ERR_INVALID_PASSWORD, type FileEntry, Reader, ZipReader } from '@zip.js/zip.js';
import { OperatorError } from '../../../runtime/errors';
import { parseSeal } from './seal';
import { HASH_LIST, HASH_LIST_SIGNATURE } from './zip';

const MAX_LIST_BYTES = 64 * 1024 * 1024;

export interface ExportFindings {
  problems: string[];
  /** Null where the export is encrypted and no passphrase was given. */
  filesChecked: number | null;
}

class FileReader extends Reader<FileHandle> {
  constructor(
    private readonly file: FileHandle,
    size: number,
  ) {
    super(file);
    this.size = size;
  }

  override async readUint8Array(start: number, length: number): Promise<Uint8Array> {
    const room = new Uint8Array(Math.max(0, Math.min(length, this.size - start)));
    return room.subarray(0, (await this.file.read(room, 0, room.length, start)).bytesRead);
  }
}

class WrongPassphrase extends Error {}

/** Says whether the entry could be read to its end. */
function readEntry(entry: FileEntry, write: (piece: Uint8Array) => void): Promise<boolean> {
  return entry.getData(new WritableStream({ write })).then(
    () => true,
    (error: Error) => {
      if (error.message === ERR_INVALID_PASSWORD) throw new WrongPassphrase();
      return false;
    },
  );
}

async function smallFile(entry: FileEntry | undefined): Promise<Buffer | null> {
  const pieces: Uint8Array[] = [];
  const isRead =
    entry && entry.uncompressedSize <= MAX_LIST_BYTES && (await readEntry(entry, (piece) => pieces.push(piece)));
  return isRead ? Buffer.concat(pieces) : null;
}

async function digestOf(entry: FileEntry): Promise<string | null> {
  const hash = createHash('sha256');
  const isRead = await readEntry(entry, (piece) => hash.update(piece)).catch(() => false);
  return isRead ? hash.digest('hex') : null;
}

async function checkFiles(entries: FileEntry[], key: KeyObject | null): Promise<ExportFindings> {
  const [listEntry, signatureEntry] = [HASH_LIST, HASH_LIST_SIGNATURE].map((path) =>
    entries.find(({ filename }) => filename === path),
  );
  const [list, signature] = [await smallFile(listEntry), await smallFile(signatureEntry)];
  if (!list) return { problems: [`${HASH_LIST} is missing or damaged`], filesChecked: 0 };
  const problems: string[] = [];
  if (key && !(signature && verify(null, list, key, signature))) {
    problems.push(`${HASH_LIST} does not match ${HASH_LIST_SIGNATURE}`);
  }
  const lines = [...list.toString().matchAll(/^([0-9a-f]{64}) {2}([\w./-]+)$/gm)];
  const unseen = new Map(lines.map(([, digest, path]) => [path, digest]));
  for (const entry of entries) {
    const { filename } = entry;
    if (entry === listEntry || entry === signatureEntry) continue;
    // Quoted, since a stranger chose this name and it goes to a terminal.
    if (!unseen.has(filename)) problems.push(`${JSON.stringify(filename)} was added`);
    else if ((await digestOf(entry)) !== unseen.get(filename)) problems.push(`${filename} was changed`);
    unseen.delete(filename);
  }
  problems.push(...[...unseen.keys()].map((path) => `${path} was removed`));
  return { problems, filesChecked: lines.length };
}

/** Also gives the key to check the hash list with. */
async function checkSeal(
  file: FileHandle,
  size: number,
  trusted: KeyObject | null,
): Promise<{ problem?: string; key: KeyObject | null }> {
  const start = size - EXPORT_SEAL_BYTES;
  const tail = Buffer.alloc(EXPORT_SEAL_BYTES);
  const seal = start > 0 && parseSeal((await file.read(tail, 0, tail.length, start)).buffer);
  if (!seal) return { key: trusted, problem: 'The ZIP has no seal: it was cut short, changed or packed again' };
  const hash = createHash('sha256');
  for await (const piece of file.createReadStream({ start: 0, end: start - 1, autoClose: false })) {
    hash.update(piece as Buffer);
  }
  if (!seal.covers(hash.digest('hex'), seal.signer)) {
    return { key: trusted, problem: 'The ZIP was changed after it was sealed' };
  }
  const isForeign = trusted && !trusted.equals(seal.signer);
  return {
    key: seal.signer,
    problem: isForeign ? 'The ZIP was signed with another key than this server’s' : undefined,
  };
}

/** With no trusted key it still finds damage, but cannot tell a forgery from an export. */
export async function checkExport(
  path: string,
  trusted: KeyObject | null,
  passphrase?: string,
): Promise<ExportFindings> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const seal = await checkSeal(file, size, trusted);
    const problems = seal.problem ? [seal.problem] : [];
    const zip = new ZipReader(new FileReader(file, size), { password: passphrase, useWebWorkers: false });
    const entries = (await zip.getEntries().catch(() => null))?.filter((entry) => !entry.directory);
    if (!entries) return { problems: [...problems, 'The file cannot be read as a ZIP'], filesChecked: 0 };
    if (!passphrase && entries.every(({ encrypted }) => encrypted)) return { problems, filesChecked: null };
    const files = await checkFiles(entries, seal.key).catch((error: unknown) => {
      if (!(error instanceof WrongPassphrase)) throw error;
      throw new OperatorError([...problems, 'The passphrase does not open this export.'].join('. '));
    });
    return { ...files, problems: [...files.problems, ...problems] };
  } finally {
    await file.close();
  }
}
