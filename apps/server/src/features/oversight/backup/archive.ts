import { readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { z } from 'zod';
import { makeFolder, nullIfMissing, replaceFile } from '../../../storage/blobs/durable';
import { FolderStore } from '../../../storage/blobs/folder-store';
import { deriveKey, keyedHash, type Keyring } from '../../../storage/crypto/keyring';
import { DamagedDataError, seal, unseal } from '../../../storage/crypto/seal';
import { isoTime } from '../../../runtime/clock';
import { OperatorError, systemCodeOf } from '../../../runtime/errors';

const FORMAT = 1;
const LEDGER = 'ledger';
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

const partSchema = z.object({ clinicId: z.string(), mediaId: z.string(), objectKey: z.string(), bytes: z.number() });
export type Part = z.infer<typeof partSchema>;

const ledgerSchema = z.object({
  /** The latest snapshot's segments, by their rows' change marks. */
  segments: z.record(z.string(), z.string()),
  /** The parts that it lists and the folder does not hold whole. All others were checked as they were copied. */
  lacking: z.array(partSchema),
  /** The fingerprint of the folder's objects. */
  objects: z.string(),
  /** How far the slow re-reading has come. */
  reread: z.object({ segments: z.number(), parts: z.number() }),
});
/** What the last backup knew, which spares the next one reading everything. No restore needs it. */
export type Ledger = z.infer<typeof ledgerSchema>;

export function segmentsOf({ tables }: Snapshot): string[] {
  return tables.flatMap(({ segments }) => segments);
}

export function notKept(folder: string): OperatorError {
  return new OperatorError(`The disk of ${folder} does not give back what is written to it. Use another.`);
}

function timeOfSnapshot(name: string): number {
  return Date.parse(name.replace(/(....)(..)(..T..)(..)(..)/, '$1-$2-$3:$4:$5.'));
}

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

  /** The named snapshot, or the latest. */
  async chooseSnapshot(wanted?: string): Promise<string> {
    const names = await this.snapshotNames();
    const name = wanted ?? names.at(-1);
    if (!name) throw new OperatorError(`There is no finished backup in ${this.folder}.`);
    if (names.includes(name)) return name;
    throw new OperatorError(`There is no snapshot ${name}. The latest are: ${names.slice(-5).join(', ')}.`);
  }

  async saveSnapshot(takenAt: number, snapshot: Snapshot): Promise<string> {
    // A clock that was put back must not make the newest snapshot look like an old one.
    const latest = (await this.snapshotNames()).at(-1);
    const time = Math.max(takenAt, latest ? timeOfSnapshot(latest) + 1 : 0);
    const name = isoTime(time).replaceAll(/[-:.]/g, '');
    await this.write('snapshots', name, JSON.stringify({ format: FORMAT, ...snapshot }));
    return name;
  }

  async readSnapshot(name: string): Promise<Snapshot> {
    const snapshot = snapshotSchema.safeParse(await this.read('snapshots', name));
    if (snapshot.success) return snapshot.data;
    throw new OperatorError('This backup was written by a newer release of Clinic Photo Records. Upgrade to open it.');
  }

  /** Null where it is damaged, or is another master key's. */
  async findSnapshot(name: string): Promise<Snapshot | null> {
    return (await this.open('snapshots', name)) && this.readSnapshot(name);
  }

  /** Keeps the file, under a name that no restore chooses. */
  setAside(snapshot: string): Promise<void> {
    const path = join(this.folder, 'snapshots', snapshot);
    return rename(path, `${path}.damaged`);
  }

  remove(kind: 'snapshots' | 'segments', name: string): Promise<void> {
    return rm(join(this.folder, kind, name), { force: true });
  }

  async readLedger(): Promise<Ledger | null> {
    if (!(await this.open('', LEDGER))) return null;
    return ledgerSchema.safeParse(await this.read('', LEDGER)).data ?? null;
  }

  saveLedger(ledger: Ledger): Promise<void> {
    return this.write('', LEDGER, JSON.stringify(ledger));
  }

  /** The next backup then takes nothing on trust. */
  dropLedger(): Promise<void> {
    return rm(join(this.folder, LEDGER), { force: true });
  }

  async segmentNames(): Promise<string[]> {
    return (await nullIfMissing(readdir(join(this.folder, 'segments')))) ?? [];
  }

  /** The segment's size, or 0 where it is missing or damaged. */
  async soundBytesOf(segment: string): Promise<number> {
    return (await this.open('segments', segment))?.length ?? 0;
  }

  async saveSegment(rows: Row[]): Promise<string> {
    const json = JSON.stringify(
      rows.map((row) =>
        mapValues(row, (value) => (value instanceof Buffer ? { base64: value.toString('base64') } : value)),
      ),
    );
    const name = keyedHash(this.namingKey, json);
    if (!(await this.soundBytesOf(name))) await this.write('segments', name, json);
    return name;
  }

  async readSegment(name: string): Promise<Row[]> {
    return ((await this.read('segments', name)) as PlainRow[]).map((row) =>
      mapValues(row, (value) => (value && typeof value === 'object' ? Buffer.from(value.base64, 'base64') : value)),
    );
  }

  private async write(kind: string, name: string, json: string): Promise<void> {
    await makeFolder(join(this.folder, kind));
    const packed = await promisify(zlib.gzip)(json, { level: 1 });
    await replaceFile(join(this.folder, kind, name), seal(this.key, name, packed));
    if (!(await this.open(kind, name))) throw notKept(this.folder);
  }

  private async open(kind: string, name: string): Promise<Buffer | null> {
    try {
      return unseal(this.key, name, await readFile(join(this.folder, kind, name)));
    } catch (error) {
      if (error instanceof DamagedDataError || ['ENOENT', 'EIO'].includes(systemCodeOf(error))) return null;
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
