import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { forEachAtOnce } from '../../../runtime/at-once';
import { OperatorError } from '../../../runtime/errors';
import { openEmbeddedDatabase, type Storage } from '../../../storage';
import type { Db, MediaKey } from '../../../storage/db/schema';
import { tryLock } from '../../../storage/lock';
import { listParts } from '../../files/store';
import type { Services } from '../../services';
import { headNoteName } from '../audit/heads';
import { Archive, type Ledger, notKept, type Part, type Snapshot } from './archive';
import { Copies } from './copies';
import type { Progress } from './progress';
import { noteBackup, reasonOf } from './record';
import { requireOwnFolder, setAsideBroken, thinSnapshots } from './snapshots';
import { saveTables } from './tables';

const REREAD_BYTES = 64 * 1024 * 1024;
/** What opening a file costs, counted as bytes read. */
export const OPENING_BYTES = 128 * 1024;
const PAGE_PARTS = 64;

export interface BackupOptions {
  /** How much of its earlier segments, and as much of its earlier objects, this backup reads again. */
  rereadBytes?: number;
  thin?: boolean;
}

export interface BackupResult {
  snapshot: string;
  newObjects: number;
  /** Stored files that the backup does not hold whole. */
  damaged: MediaKey[];
  /** Older snapshots that can no longer be restored. */
  setAside: string[];
}

/** Runs a task that writes to a backup, once no other does in any process. */
export async function inTurn<Result>(
  { folder }: Storage,
  progress: Progress,
  task: (dataFolder: string) => Promise<Result>,
): Promise<Result> {
  if (!folder) throw new OperatorError('Back up PostgreSQL with its own tools. See docs/install.md.');
  let waiting: (() => void) | undefined;
  for (;;) {
    const release = tryLock(join(folder, 'backup.lock'));
    if (release) return task(folder).finally(release);
    (waiting ??= progress('Waiting for the backup that is under way'))();
    await pause(250);
  }
}

async function readAuditHeads({ db, blobs }: Storage): Promise<Record<string, string>> {
  const heads: Record<string, string> = {};
  for (const { id } of await db.selectFrom('clinics').select('id').execute()) {
    // An empty head fails its signature, so a loss is still found after a restore.
    heads[id] = (await blobs.getNote(headNoteName(id)))?.toString('base64') ?? '';
  }
  return heads;
}

/** The last backup's segments that can be counted on again. One that has decayed would spoil every later snapshot. */
async function reusableSegments(archive: Archive, ledger: Ledger, budget: number): Promise<Ledger['segments']> {
  const present = new Set(await archive.segmentNames());
  const entries = Object.entries(ledger.segments);
  const { reread } = ledger;
  for (const [, name] of entries.slice(reread.segments)) {
    const bytes = await archive.soundBytesOf(name);
    if (bytes === 0) present.delete(name);
    reread.segments++;
    if ((budget -= bytes + OPENING_BYTES) < 0) break;
  }
  if (reread.segments >= entries.length) reread.segments = 0;
  return Object.fromEntries(entries.filter(([, name]) => present.has(name)));
}

/** The parts whose copies have their turn to be read again. */
async function* partsToReread(db: Db, reread: Ledger['reread'], budget: number): AsyncGenerator<Part> {
  const rowid = sql<number>`rowid`;
  const parts = db.selectFrom('fileParts').selectAll().select(rowid.as('rowid')).orderBy(rowid).limit(PAGE_PARTS);
  for (;;) {
    const page = await parts.where(rowid, '>', reread.parts).execute();
    if (page.length === 0) return void (reread.parts = 0);
    for (const part of page) {
      reread.parts = part.rowid;
      yield part;
      if ((budget -= part.bytes + OPENING_BYTES) < 0) return;
    }
  }
}

async function* partsIn(archive: Archive, { tables }: Snapshot, except: Set<string>): AsyncGenerator<Part> {
  for (const segment of tables.find(({ name }) => name === 'fileParts')?.segments ?? []) {
    if (!except.has(segment)) yield* (await archive.readSegment(segment)) as unknown as Part[];
  }
}

/** An unfinished upload's part can go at any time. Only a stored file's counts as lacking. */
async function ofStoredFiles({ db, damage }: Services, parts: Part[]): Promise<Part[]> {
  const kept = [];
  for (const part of parts) {
    for await (const { clinicId, id } of damage.storedAmong([part])) {
      if ((await listParts({ db, clinicId }, id)).some(({ objectKey }) => objectKey === part.objectKey))
        kept.push(part);
    }
  }
  return kept;
}

/** Files are copied after the records, which is safe because a stored file's objects are never removed. */
async function addSnapshot(
  services: Services,
  archive: Archive,
  ownDb: Db,
  progress: Progress,
  { rereadBytes = REREAD_BYTES, thin }: BackupOptions,
): Promise<BackupResult> {
  const takenAt = Date.now();
  const known = await archive.readLedger();
  if (!known) await requireOwnFolder(archive);
  const ledger = known ?? { segments: {}, lacking: [], objects: '', reread: { segments: 0, parts: 0 } };
  const held = await reusableSegments(archive, ledger, rereadBytes);
  // Read before the records, so that no head is ahead of its log.
  const auditHeads = await readAuditHeads(services);
  const { segments, ...tables } = await saveTables(ownDb, archive, held, progress);

  const store = await archive.openObjects();
  await store.clearDrafts();
  const isUntouched = ledger.objects === (await store.fingerprint());
  const copies = new Copies(services, store);
  const failed = new Map<string, Part>();
  const copy = (stage: string, parts: AsyncIterable<Part> | Part[], check: 'size' | 'content'): Promise<void> => {
    const advance = progress(stage);
    return forEachAtOnce(parts, async (part) => {
      if (!(await copies.ensure(part, check))) failed.set(part.objectKey, part);
      advance();
    });
  };
  const copied = new Set(isUntouched ? Object.values(ledger.segments) : []);
  if (known) await copy('Checking earlier copies', partsToReread(ownDb, ledger.reread, rereadBytes), 'content');
  // A folder with no ledger may hold copies that nothing has ever checked.
  await copy('Copying files', partsIn(archive, tables, copied), known ? 'size' : 'content');
  if (ledger.lacking.length > 0) await copy('Trying damaged files again', ledger.lacking, 'content');
  const lacking = await ofStoredFiles(services, [...failed.values()]);

  const snapshot = await archive.saveSnapshot(takenAt, { ...tables, auditHeads });
  const foundDecay = !known || Object.keys(held).length < Object.keys(ledger.segments).length;
  const setAside = foundDecay ? await setAsideBroken(archive, Object.values(segments)) : [];
  await archive.saveLedger({ segments, lacking, objects: await store.fingerprint(), reread: ledger.reread });
  if (thin) await thinSnapshots(archive);

  const damaged = [...new Map(lacking.map(({ clinicId, mediaId }) => [mediaId, { clinicId, mediaId }])).values()];
  const damagedLive = await services.damage.survey(undefined, services.damage.storedAmong(damaged));
  if (damagedLive.length < damaged.length) throw notKept(archive.folder);
  return { snapshot, newObjects: copies.written, damaged, setAside };
}

/** Adds a snapshot to a backup folder, and records the outcome for the status page. */
export function backUp(
  services: Services,
  folder: string,
  progress: Progress,
  options: BackupOptions = {},
): Promise<BackupResult> {
  return inTurn(services, progress, async (dataFolder) => {
    const { db } = openEmbeddedDatabase(dataFolder, services.keys);
    try {
      const result = await addSnapshot(services, new Archive(folder, services.keys), db, progress, options);
      // Deleting a photo that nothing can mend accepts its loss, or no later backup would ever count as good.
      let missed = 0;
      for await (const { deleted } of services.damage.storedAmong(result.damaged)) if (!deleted) missed++;
      await noteBackup(services, missed > 0 ? `Damaged files that it could not copy: ${missed}.` : null);
      return result;
    } catch (error) {
      if ((error as Error).name !== 'AbortError') await noteBackup(services, reasonOf(error)).catch(() => undefined);
      throw error;
    } finally {
      await db.destroy();
    }
  });
}
