import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { lstat, mkdir, open, readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf, describeError, Outage } from '../errors';
import type { State } from '../state';

const OWN_FOLDER = '.clinic-photos';
const DRAFT_SUFFIX = '.part';

const notMounted = (): Outage => new Outage(`The folder is not mounted, or its ${OWN_FOLDER} folder is gone`);

function unlessAbsent(error: unknown): null {
  if (['ENOENT', 'ENOTDIR'].includes(codeOf(error))) return null;
  throw error;
}

/** The folder on its disk or network share. Paths are relative to it, with forward slashes. */
export class Share {
  private readonly own: string;
  private opened: Promise<void> | null = null;

  constructor(
    private readonly root: string,
    private readonly state: State,
    /** Called where this folder holds nothing that the bridge knows of. */
    private readonly startAfresh: () => void,
  ) {
    this.own = join(root, OWN_FOLDER);
  }

  /** A share that is not mounted looks like an empty folder. Only the bridge's own mark tells them apart. */
  async requireMounted(): Promise<void> {
    try {
      await (this.opened ??= this.open());
      if ((await this.readMark()) !== this.state.setting('folderMark')) throw notMounted();
    } catch (error) {
      this.opened = null;
      throw error instanceof Outage ? error : new Outage(describeError(error));
    }
  }

  async exists(path: string): Promise<boolean> {
    return (await lstat(join(this.root, path)).catch(unlessAbsent)) !== null;
  }

  /** Null where nothing is there, and empty for what is not a plain file. */
  async hashOf(path: string): Promise<string | null> {
    const found = await lstat(join(this.root, path)).catch(unlessAbsent);
    if (!found?.isFile()) return found && '';
    const hash = createHash('sha256');
    for await (const piece of createReadStream(join(this.root, path), { highWaterMark: 1 << 20 })) {
      hash.update(piece as Buffer);
    }
    return hash.digest('hex');
  }

  /** Writes a file out of sight, and gives the path to move it from. */
  async draft(content: Buffer): Promise<string> {
    const path = `${OWN_FOLDER}/${randomUUID()}${DRAFT_SUFFIX}`;
    try {
      await writeFile(join(this.root, path), content, { flush: true });
      return path;
    } catch (error) {
      await this.discard(path);
      throw new Outage(describeError(error));
    }
  }

  async discard(draft: string): Promise<void> {
    await rm(join(this.root, draft), { force: true }).catch(() => undefined);
  }

  async move(from: string, to: string): Promise<void> {
    const target = join(this.root, to);
    await mkdir(dirname(target), { recursive: true });
    await rename(join(this.root, from), target);
  }

  /** Makes a new name last through a power cut. Windows and some shares have no such call. */
  async flushFolderOf(path: string): Promise<void> {
    const folder = await open(join(this.root, dirname(path))).catch(() => null);
    await folder?.sync().catch(() => undefined);
    await folder?.close();
  }

  async remove(path: string): Promise<void> {
    await rm(join(this.root, path), { force: true });
  }

  async removeEmptyFoldersOf(path: string): Promise<void> {
    for (let folder = dirname(path); folder !== '.'; folder = dirname(folder)) {
      await rmdir(join(this.root, folder)).catch(() => undefined);
    }
  }

  private readMark(): Promise<string | null> {
    return readFile(join(this.own, 'id'), 'utf8').catch(unlessAbsent);
  }

  private async open(): Promise<void> {
    const { state } = this;
    const mark = await this.readMark();
    if (mark !== state.setting('folderMark')) {
      const isKnownPath = state.setting('folderPath') === this.root;
      if (isKnownPath && mark)
        throw new Outage('Another bridge has taken the folder over, or another share is mounted');
      // An empty folder of our own is how an operator asks for everything again.
      if (isKnownPath && !(await this.exists(OWN_FOLDER))) throw notMounted();
      await mkdir(this.own, { recursive: true });
      state.atomically(() => {
        state.set('folderPath', '');
        state.set('folderMark', randomUUID());
        this.startAfresh();
      });
      await writeFile(join(this.own, 'id'), state.setting('folderMark') ?? '', { flush: true });
    }
    if (state.setting('folderPath') !== this.root) state.set('folderPath', this.root);
    const drafts = (await readdir(this.own)).filter((name) => name.endsWith(DRAFT_SUFFIX));
    for (const name of drafts) await this.discard(`${OWN_FOLDER}/${name}`);
  }
}
