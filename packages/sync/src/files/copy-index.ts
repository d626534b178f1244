import { decodeJson, encodeJson } from '../bytes';
import type { Ports } from '../ports';
import { partsOf } from '../storage/parts';
import { deletions } from '../storage/sealed-store';

const INDEX_PREFIX = 'copy/1/';

export interface CopyInfo {
  name: string;
  bytes: number;
  /** By the server's clock: its arrival, then each viewing. */
  lastUsedAt: number;
  /** False while a file of several parts is being written. */
  whole: boolean;
}

/** The list of local copies, in memory and in the durable store. It holds only ids, so it needs no key. */
export class CopyIndex {
  usedBytes = 0;
  private readonly copies = new Map<string, CopyInfo>();

  constructor(private readonly ports: Pick<Ports, 'store' | 'cache'>) {}

  async load(): Promise<void> {
    const { store, cache } = this.ports;
    for (const bytes of await store.getMany(await store.keys(INDEX_PREFIX))) {
      if (bytes) this.set(decodeJson(bytes) as CopyInfo);
    }
    await this.remove(this.all().filter(({ whole }) => !whole));
    // A phone's system empties the cache folder unasked, oldest files first.
    const lost: CopyInfo[] = [];
    for (const copy of this.leastUsedFirst()) {
      const [first] = partsOf(copy.name, copy.bytes);
      if (first && (await cache.read(first.name).catch(() => null))) break;
      lost.push(copy);
    }
    await this.remove(lost);
  }

  get(name: string): CopyInfo | undefined {
    return this.copies.get(name);
  }

  all(): CopyInfo[] {
    return [...this.copies.values()];
  }

  leastUsedFirst(): CopyInfo[] {
    return this.all().sort((first, second) => first.lastUsedAt - second.lastUsedAt);
  }

  async save(copies: readonly CopyInfo[]): Promise<void> {
    if (copies.length === 0) return;
    for (const copy of copies) this.set(copy);
    await this.ports.store.commit(copies.map((copy) => ({ key: INDEX_PREFIX + copy.name, value: encodeJson(copy) })));
  }

  /** Removes the files before their entries, so that none is left unlisted. An entry left behind does no harm. */
  async remove(copies: readonly CopyInfo[]): Promise<void> {
    if (copies.length === 0) return;
    await this.ports.cache.remove(copies.flatMap(({ name, bytes }) => partsOf(name, bytes)).map(({ name }) => name));
    for (const { name } of copies) this.unset(name);
    await this.ports.store.commit(deletions(copies.map(({ name }) => INDEX_PREFIX + name))).catch(() => undefined);
  }

  forgetAll(): void {
    this.copies.clear();
    this.usedBytes = 0;
  }

  private set(copy: CopyInfo): void {
    this.unset(copy.name);
    this.copies.set(copy.name, copy);
    this.usedBytes += copy.bytes;
  }

  private unset(name: string): void {
    this.usedBytes -= this.copies.get(name)?.bytes ?? 0;
    this.copies.delete(name);
  }
}
