import pLimit from 'p-limit';
import { sha256Of } from '../server';
import type { State } from '../state';
import { nameKey, numbered } from './names';
import type { Share } from './share';

/** One of a photo's two files, or a chart's index. */
export interface Slot {
  ownerId: string;
  role: 'original' | 'marked' | 'index';
}

/** A file that the bridge has written, or was about to. It is the bridge's to change only while it has this hash. */
export interface WrittenFile extends Slot {
  number: number;
  chartId: string;
  mrn: string;
  path: string;
  /** Differs when the content must. An original's is its hash. */
  version: string;
  sha256: string;
}

/** A file as it should be. */
export interface Wanted extends Pick<WrittenFile, 'chartId' | 'mrn' | 'version'> {
  /** Its path, without a number or an extension. */
  stem: string;
  extension: string;
  /** Null where it cannot be had. */
  content(): Promise<Buffer | null>;
}

export interface Outcome {
  isThere: boolean;
  /** The charts whose folders may have held it. */
  chartIds: string[];
  /** Files that someone has edited, which stay although their chart no longer holds them. */
  stranded: WrittenFile[];
}

function isNamedAs({ stem, extension }: Wanted, { path }: WrittenFile): boolean {
  const between = path.slice(stem.length, -extension.length);
  return path.startsWith(stem) && path.endsWith(extension) && /^( \(\d+\))?$/.test(between);
}

/**
 * Brings files to how they should be. Each path is noted before it is written and forgotten after it is removed, so
 * that after a crash at any point no file is unaccounted for.
 */
export class WrittenFiles {
  /** Two files must not choose one name, and a folder must not be removed as a file moves in. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly state: State,
    private readonly share: Share,
  ) {}

  pathOf({ ownerId, role }: Slot): string | undefined {
    const sql = 'select path from files where ownerId = ? and role = ? and inPlace';
    return this.state.get<{ path: string }>(sql, ownerId, role)?.path;
  }

  /** `requireCurrent` throws once `wanted` is out of date. `conclude` is saved together with the outcome. */
  async update(
    slot: Slot,
    wanted: Wanted | null,
    requireCurrent: () => void,
    conclude?: (outcome: Outcome) => void,
  ): Promise<void> {
    const { share, state } = this;
    const known = this.filesOf(slot);
    if (!wanted && known.length === 0) return;
    const hashes = await Promise.all(known.map(({ path }) => share.hashOf(path)));
    const intact = known.filter(({ sha256 }, at) => sha256 === hashes[at]);
    const edited = known.filter(({ path }, at) => hashes[at] !== null && !intact.some((file) => file.path === path));

    const held = wanted ? await this.provide(slot, wanted, intact, requireCurrent) : undefined;
    // Where case does not count, a name that differs only in case is the very file that is kept.
    const others = this.filesOf(slot).filter(({ number }) => number !== held?.number);
    const outdated = others.filter(({ path }) => nameKey(path) !== nameKey(held?.path ?? ''));
    if (others.length > 0) {
      await this.inTurn(async () => {
        for (const { path, sha256 } of outdated) if ((await share.hashOf(path)) === sha256) await share.remove(path);
        for (const { path } of others) await share.removeEmptyFoldersOf(path);
      });
    }
    // Otherwise a file that seemed to be gone may only have been out of reach.
    await share.requireMounted();

    const stranded = edited.filter(({ chartId }) => chartId !== wanted?.chartId);
    const watched = edited.filter((file) => !stranded.includes(file)).map(({ number }) => number);
    state.atomically(() => {
      for (const { number } of others) {
        if (watched.includes(number)) state.run('update files set inPlace = 0 where number = ?', number);
        else state.run('delete from files where number = ?', number);
      }
      if (held && wanted) {
        const sql = 'update files set inPlace = 1, chartId = ?, mrn = ? where number = ?';
        state.run(sql, wanted.chartId, wanted.mrn, held.number);
      }
      const chartIds = [...known, ...(wanted ? [wanted] : [])].map(({ chartId }) => chartId);
      conclude?.({ isThere: held !== undefined, chartIds, stranded });
    });
  }

  private filesOf({ ownerId, role }: Slot): WrittenFile[] {
    return this.state.all('select * from files where ownerId = ? and role = ?', ownerId, role);
  }

  /** What is there moves first, so that it leaves the wrong patient even where new content cannot be had. */
  private async provide(
    slot: Slot,
    wanted: Wanted,
    intact: WrittenFile[],
    requireCurrent: () => void,
  ): Promise<WrittenFile | undefined> {
    const { share } = this;
    const place = async (
      from: string,
      { version, sha256 }: Pick<WrittenFile, 'version' | 'sha256'>,
      over?: WrittenFile,
    ): Promise<WrittenFile> => {
      const file = await this.inTurn(async () => {
        const isUnedited = over && (await share.hashOf(over.path)) === over.sha256;
        const path = isUnedited ? over.path : await this.freePath(slot, wanted, sha256);
        requireCurrent();
        const noted = this.note({ ...slot, chartId: wanted.chartId, mrn: wanted.mrn, path, version, sha256 });
        await share.move(from, path);
        return noted;
      });
      await share.flushFolderOf(file.path);
      return file;
    };

    let held = intact.find((file) => isNamedAs(wanted, file)) ?? intact[0];
    if (held && !isNamedAs(wanted, held)) held = await place(held.path, held);
    if (held?.version === wanted.version) return held;

    const content = await wanted.content();
    if (!content) return undefined;
    const { version } = wanted;
    const draft = await share.draft(content);
    try {
      return await place(draft, { version, sha256: slot.role === 'original' ? version : sha256Of(content) }, held);
    } catch (error) {
      await share.discard(draft);
      throw error;
    }
  }

  /** A file that is there already, with the same bytes and no other owner, came from an earlier bridge. */
  private async freePath({ ownerId }: Slot, { stem, extension }: Wanted, sha256: string): Promise<string> {
    for (let number = 1; ; number++) {
      const path = numbered(stem, number) + extension;
      if (this.state.get('select 1 from files where key = ? and ownerId != ?', nameKey(path), ownerId)) continue;
      const found = await this.share.hashOf(path);
      if (found === null || found === sha256) return path;
    }
  }

  private note(file: Omit<WrittenFile, 'number'>): WrittenFile {
    const { ownerId, role, chartId, mrn, path, version, sha256 } = file;
    return this.state.atomically(() => {
      this.state.run('delete from files where ownerId = ? and path = ? and sha256 = ?', ownerId, path, sha256);
      const { lastInsertRowid } = this.state.run(
        'insert into files (ownerId, role, chartId, mrn, path, key, version, sha256) values (?, ?, ?, ?, ?, ?, ?, ?)',
        ...[ownerId, role, chartId, mrn, path, nameKey(path), version, sha256],
      );
      return { ...file, number: Number(lastInsertRowid) };
    });
  }
}
