import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { z } from 'zod';
import { makeFolder, nullIfMissing, replaceFile } from '../../../storage/blobs/durable';
import { FolderStore } from '../../../storage/blobs/folder-store';
import { deriveKey, keyedHash, type Keyring } from '../../../storage/crypto/keyring';
import { DamagedDataError, seal, unseal } from '../../../storage/crypto/seal';
import { OperatorError } from '../../../runtime/errors';

const FORMAT = 1;
const SNAPSHOT_NAME = /^\d{8}T\d{9}Z$/;

const snapshotSchema = z.object({
  format: z.literal(FORMAT),
  migration: z.string(),
  tables: z.array(z.object({ name: z.string(), segments: z.array(z.string()) })),
  /** Each clinic's signed audit head, in base64. */
  auditHeads: z.record(z.string(), z.string()).optional(),
});
/** The database at one instant: its last migration, and the segments that hold each table's rows. */
export type Snapshot = Omit<z.infer<typeof snapshotSchema>, 'format'>;

export type Row = Record<string, string | number | Buffer | null>;
type PlainRow = Record<string, string | number | { base64: string } | null>;

function mapValues<From, To>(row: Record<string, From>, convert: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(row).map(([column, value]) => [column, convert(value)]));
}

/**
 * A backup folder. `objects` are the files as they are stored, `segments` are runs of rows named by a keyed hash, and
 * each of the `snapshots` lists its segments. Nothing that is whole is ever rewritten, so a run can stop at any point.
 */
export class Archive {
  private readonly key: Buffer;
  private readonly namingKey: Buffer;

  constructor(
    readonly folder: string,
    keys: Keyring,
  ) {
    this.key = deriveKey(keys.database, 'backup');
    this.namingKey = deriveKey(keys.database, 'backup names');
  }

  openObjects(): Promise<FolderStore> {
    return FolderStore.open(join(this.folder, 'objects'));
  }

  /** Oldest first. */
  async snapshotNames(): Promise<string[]> {
    const names = (await nullIfMissing(readdir(join(this.folder, 'snapshots')))) ?? [];
    return names.filter((name) => SNAPSHOT_NAME.test(name)).sort();
  }

  async saveSnapshot(takenAt: Date, snapshot: Snapshot): Promise<string> {
    const name = takenAt.toISOString().replaceAll(/[-:.]/g, '');
    await this.write('snapshots', name, JSON.stringify({ format: FORMAT, ...snapshot }));
    return name;
  }

  async readSnapshot(name: string): Promise<Snapshot> {
    const snapshot = snapshotSchema.safeParse(await this.read('snapshots', name));
    if (snapshot.success) return snapshot.data;
    throw new OperatorError('This backup was written by a newer release of Clinic Photo Records. Upgrade to open it.');
  }

  async saveSegment(rows: Row[]): Promise<string> {
    const json = JSON.stringify(
      rows.map((row) =>
        mapValues(row, (value) => (value instanceof Buffer ? { base64: value.toString('base64') } : value)),
      ),
    );
    const name = keyedHash(this.namingKey, json);
    if (!(await this.holdsSegment(name))) await this.write('segments', name, json);
    return name;
  }

  async readSegment(name: string): Promise<Row[]> {
    return ((await this.read('segments', name)) as PlainRow[]).map((row) =>
      mapValues(row, (value) => (value && typeof value === 'object' ? Buffer.from(value.base64, 'base64') : value)),
    );
  }

  /** A segment that has decayed would spoil every later snapshot too, so it is checked before it is counted on. */
  private async holdsSegment(name: string): Promise<boolean> {
    return existsSync(join(this.folder, 'segments', name)) && (await this.open('segments', name)) !== null;
  }

  private async write(kind: string, name: string, json: string): Promise<void> {
    await makeFolder(join(this.folder, kind));
    const packed = await promisify(zlib.gzip)(json, { level: 1 });
    await replaceFile(join(this.folder, kind, name), seal(this.key, name, packed));
  }

  private async open(kind: string, name: string): Promise<Buffer | null> {
    const sealed = await nullIfMissing(readFile(join(this.folder, kind, name)));
    try {
      return sealed && unseal(this.key, name, sealed);
    } catch (error) {
      if (error instanceof DamagedDataError) return null;
      throw error;
    }
  }

  private async read(kind: string, name: string): Promise<unknown> {
    const packed = await this.open(kind, name);
    if (packed) return JSON.parse((await promisify(zlib.gunzip)(packed)).toString());
    throw new OperatorError(
      `${join(this.folder, kind, name)} is missing or damaged, or was made with another master key. Check --key-file, or choose another --snapshot.`,
    );
  }
}
