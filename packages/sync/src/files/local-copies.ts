import { DAY_MS, LOCAL_COPY_LIFETIME_MS, type Media, MINUTE_MS } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { decodeJson, encodeJson } from '../bytes';
import { type Bytes, type Ports, StorageFullError } from '../ports';
import { Emitter, pause } from '../signals';
import { type FilePart, originalName, partsOf } from '../storage/parts';
import type { StorageState } from '../types';
import { CopyIndex, type CopyInfo } from './copy-index';
import { type ClockReading, ExpiryClock } from './expiry-clock';

const MEBIBYTE = 1024 * 1024;
const BUDGET_BYTES = { phone: 2048 * MEBIBYTE, tablet: 4096 * MEBIBYTE, workstation: 20_480 * MEBIBYTE };
const HOUR_MS = 60 * MINUTE_MS;
const CLOCK_KEY = 'copy-clock/1';

type SealedPart = (part: FilePart) => Promise<Bytes>;

const isOriginal = ({ name }: CopyInfo): boolean => name.endsWith(originalName(''));
const mediaIdOf = (name: string): string => name.slice(0, name.indexOf('.'));

/** Kept free for new shots. */
const RESERVE_BYTES = 300 * 1024 * 1024;

/** The room left on the device. Chromium reports 10 GB whatever is left, so a refused write outranks the report for a day. */
class FreeSpace {
  private full: { at: number; usedBytes: number } | null = null;

  constructor(
    private readonly ports: Pick<Ports, 'cache' | 'clock'>,
    private readonly usedBytes: () => number,
  ) {}

  async bytes(): Promise<number> {
    const reported = await this.ports.cache.freeBytes();
    const { full } = this;
    if (!full || Math.abs(this.ports.clock.now() - full.at) > DAY_MS) return reported;
    return Math.min(reported, full.usedBytes - this.usedBytes());
  }

  async noteRefusedWrite(): Promise<void> {
    if ((await this.ports.cache.freeBytes()) < RESERVE_BYTES) return;
    this.full = { at: this.ports.clock.now(), usedBytes: this.usedBytes() };
  }
}

/** Sealed copies of what the server has stored, their expiry and the space that they take. Losing one loses nothing. */
export class LocalCopies {
  readonly state: StoreApi<StorageState>;
  /** Copies have expired, or were found damaged. */
  readonly lost = new Emitter();
  private readonly index: CopyIndex;
  private readonly clock: ExpiryClock;
  private readonly free: FreeSpace;
  private readonly oneAtATime = pLimit(1);
  private readonly arriving = new Set<string>();
  private readonly viewed = new Set<string>();
  /** So that a download that was on its way is not kept. */
  private readonly deletedIds = new Set<string>();
  private loading: Promise<void> | null = null;
  private wiped = false;

  constructor(
    private readonly ports: Pick<Ports, 'store' | 'cache' | 'clock' | 'device'>,
    private readonly serverNow: () => number,
  ) {
    const budgetBytes = BUDGET_BYTES[ports.device.kind];
    this.state = createStore<StorageState>(() => ({ usedBytes: 0, budgetBytes, low: false, fetching: null }));
    this.index = new CopyIndex(ports);
    this.clock = new ExpiryClock(() => ports.clock.now());
    this.free = new FreeSpace(ports, () => this.index.usedBytes);
  }

  readSealed(partName: string): Promise<Bytes | null> {
    return this.ports.cache.read(partName).catch(() => null);
  }

  /** Null unless the whole copy is here, and was checked. */
  async sizeOf(name: string): Promise<number | null> {
    await this.loaded();
    return this.arriving.has(name) ? null : (this.index.get(name)?.bytes ?? null);
  }

  /** For a file that is at hand. A copy that does not fit is skipped. */
  keep(name: string, bytes: number, sealedPart: SealedPart): Promise<void> {
    return this.attempt(async () => {
      await this.evict(this.excessWith(bytes));
      await this.receive(name, bytes, sealedPart);
      await this.keepReserve();
    });
  }

  /** Keeps a file as its parts come, without holding up other copies. If `sealedPart` rejects, nothing of it stays. */
  async receive(name: string, bytes: number, sealedPart: SealedPart): Promise<void> {
    if (this.wiped || this.arriving.has(name) || this.deletedIds.has(mediaIdOf(name))) return;
    const parts = partsOf(name, bytes);
    const copy: CopyInfo = { name, bytes, lastUsedAt: this.stamp(), whole: parts.length === 1 };
    this.arriving.add(name);
    try {
      // The index goes first, so that no copy can outlive its 30 days unlisted.
      await this.index.save([copy]);
      for (const part of parts) await this.ports.cache.write(part.name, await sealedPart(part));
      if (this.deletedIds.has(mediaIdOf(name))) await this.index.remove([copy]);
      else if (!copy.whole) await this.index.save([{ ...copy, whole: true }]);
    } catch (error) {
      await this.index.remove([copy]);
      if (error instanceof StorageFullError) void this.makeRoom();
      throw error;
    } finally {
      this.arriving.delete(name);
      this.publishUse();
    }
  }

  /** Whether a file may be fetched ahead. At the budget it replaces older copies of its kind, and a picture any original. */
  admit(bytes: number, since: number, original: boolean): Promise<boolean> {
    return this.inTurn(async () => {
      // Twice the reserve, so that fetching ahead never causes an eviction.
      if ((await this.free.bytes()) - bytes < 2 * RESERVE_BYTES) return false;
      const isOlder = (copy: CopyInfo): boolean => copy.lastUsedAt < since;
      await this.evict(this.excessWith(bytes), (copy) =>
        original ? isOriginal(copy) && isOlder(copy) : isOriginal(copy) || isOlder(copy),
      );
      return this.excessWith(bytes) <= 0;
    });
  }

  /** Stamped an hour ahead, so that scrolling past a picture again costs no write and never shortens its time. */
  markViewed(names: readonly string[]): void {
    for (const name of names) this.viewed.add(name);
    void this.attempt(() => {
      const now = this.stamp();
      const stale = this.settled([...this.viewed]).filter(({ lastUsedAt }) => lastUsedAt <= now);
      this.viewed.clear();
      return this.index.save(stale.map((copy) => ({ ...copy, lastUsedAt: now + HOUR_MS })));
    });
  }

  /** Drops every copy of the files that have been deleted. */
  readonly followDeletions = async (pulled: readonly Media[]): Promise<void> => {
    for (const { id, deleted } of pulled) this.deletedIds[deleted ? 'add' : 'delete'](id);
    if (!pulled.some(({ deleted }) => deleted)) return;
    await this.inTurn(() =>
      this.index.remove(this.index.all().filter(({ name }) => this.deletedIds.has(mediaIdOf(name)))),
    );
  };

  /** For a copy that could not be read. */
  discard(name: string): Promise<void> {
    return this.attempt(() => this.lose(this.settled([name])));
  }

  /** Call only when the server's clock has just been heard. */
  expire(): Promise<void> {
    const serverTime = this.serverNow();
    return this.attempt(async () => {
      // A viewing stamped by a wrong clock counts from now.
      const doubtfulFrom = Math.min(this.clock.confirm(serverTime) ?? Infinity, serverTime + 2 * HOUR_MS);
      const misdated = this.index.all().filter(({ lastUsedAt }) => lastUsedAt >= doubtfulFrom);
      const lastUsedAt = serverTime + HOUR_MS;
      await this.index.save(misdated.map((copy) => ({ ...copy, lastUsedAt }))).catch(() => undefined);
      await this.sweep();
    });
  }

  /** Expires copies and checks the space every hour, also offline and with nobody signed in. */
  async tend(stopped: AbortSignal): Promise<void> {
    while (!stopped.aborted) {
      await this.attempt(() => this.sweep());
      await pause(this.ports.clock, HOUR_MS, stopped);
    }
  }

  checkSpace(): Promise<void> {
    return this.attempt(() => this.keepReserve());
  }

  /** For a write that found the disk full. Says whether any copy went. */
  makeRoom(): Promise<boolean> {
    return this.inTurn(async () => {
      await this.free.noteRefusedWrite();
      this.state.setState({ low: true });
      return this.evict(RESERVE_BYTES);
    }).catch(() => false);
  }

  /** For a wipe, which also deletes the index from the store. Nothing more is kept until `reopen`. */
  clear(): Promise<void> {
    this.wiped = true;
    return this.inTurn(async () => {
      this.index.forgetAll();
      this.clock.reading = null;
      await this.ports.cache.clear();
    });
  }

  reopen(): void {
    this.wiped = false;
  }

  idle(): Promise<void> {
    return this.oneAtATime(() => undefined);
  }

  private stamp(): number {
    return this.clock.read()?.latest ?? this.serverNow();
  }

  private settled(names: readonly string[]): CopyInfo[] {
    return names.flatMap((name) => (this.arriving.has(name) ? [] : (this.index.get(name) ?? [])));
  }

  private excessWith(bytes: number): number {
    return this.index.usedBytes + bytes - this.state.getState().budgetBytes;
  }

  private publishUse(): void {
    const { usedBytes } = this.index;
    if (usedBytes !== this.state.getState().usedBytes) this.state.setState({ usedBytes });
  }

  private loaded(): Promise<void> {
    const load = async (): Promise<void> => {
      const [reading] = await this.ports.store.getMany([CLOCK_KEY]);
      if (reading) this.clock.reading = decodeJson(reading) as ClockReading;
      await this.index.load();
    };
    return (this.loading ??= load().catch((error: unknown) => {
      this.loading = null;
      throw error;
    }));
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.oneAtATime(() =>
      this.loaded()
        .then(task)
        .finally(() => this.publishUse()),
    );
  }

  private attempt(task: () => Promise<void>): Promise<void> {
    return this.inTurn(task).catch(() => undefined);
  }

  private async lose(copies: readonly CopyInfo[]): Promise<void> {
    await this.index.remove(copies);
    if (copies.length > 0) this.lost.emit();
  }

  private async sweep(): Promise<void> {
    const reading = this.clock.read();
    const oldest = (reading?.earliest ?? -Infinity) - LOCAL_COPY_LIFETIME_MS;
    await this.lose(this.index.all().filter(({ name, lastUsedAt }) => lastUsedAt < oldest && !this.arriving.has(name)));
    await this.keepReserve();
    if (reading) await this.ports.store.commit([{ key: CLOCK_KEY, value: encodeJson(reading) }]);
  }

  private async keepReserve(): Promise<void> {
    const free = await this.free.bytes();
    // Dropping copies restores the reserve, and the warning stays until there is room for them again.
    this.state.setState(({ low }) => ({ low: free < (low ? 2 : 1) * RESERVE_BYTES }));
    await this.evict(RESERVE_BYTES - free);
  }

  /** Originals go before the pictures that theatre needs, each least used first. Says whether any went. */
  private async evict(wantedBytes: number, mayGo: (copy: CopyInfo) => boolean = () => true): Promise<boolean> {
    if (wantedBytes <= 0) return false;
    const held = this.index.leastUsedFirst().filter((copy) => !this.arriving.has(copy.name) && mayGo(copy));
    const going: CopyInfo[] = [];
    let freed = 0;
    for (const copy of [...held.filter(isOriginal), ...held.filter((other) => !isOriginal(other))]) {
      if (freed >= wantedBytes) break;
      going.push(copy);
      freed += copy.bytes;
    }
    await this.index.remove(going);
    return going.length > 0;
  }
}
