import { LOCAL_COPY_LIFETIME_MS } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { decodeJson, encodeJson } from '../bytes';
import type { Bytes, Ports } from '../ports';
import { type FilePart, partsOf } from '../storage/parts';
import { deletions } from '../storage/sealed-store';

const INDEX_PREFIX = 'copy/';

interface CopyInfo {
  name: string;
  bytes: number;
  /** By the server's clock: its arrival, then each viewing. */
  lastUsedAt: number;
}

/** Sealed copies of what the server has stored, with the index that expires them. Losing one loses nothing. */
export class LocalCopies {
  private readonly oneAtATime = pLimit(1);
  private readonly unsaved = new Map<string, CopyInfo>();

  constructor(
    private readonly ports: Pick<Ports, 'store' | 'cache'>,
    private readonly serverNow: () => number,
  ) {}

  readSealed(partName: string): Promise<Bytes | null> {
    return this.ports.cache.read(partName).catch(() => null);
  }

  async sizeOf(name: string): Promise<number | null> {
    const [info] = await this.readIndex([INDEX_PREFIX + name]);
    return info?.bytes ?? null;
  }

  /** The index goes first, so that no copy can outlive its 30 days unlisted. A copy that does not fit is skipped. */
  keep(name: string, bytes: number, sealedPart: (part: FilePart) => Promise<Bytes>): Promise<void> {
    this.unsaved.set(name, { name, bytes, lastUsedAt: this.serverNow() });
    return this.inTurn(async () => {
      await this.saveIndex();
      for (const part of partsOf(name, bytes)) await this.ports.cache.write(part.name, await sealedPart(part));
    });
  }

  markUsed(name: string, bytes: number): void {
    this.unsaved.set(name, { name, bytes, lastUsedAt: this.serverNow() });
    void this.inTurn(() => this.saveIndex());
  }

  /** Call only when the server's clock has just been heard. */
  expire(): Promise<void> {
    return this.inTurn(async () => {
      await this.saveIndex();
      const copies = await this.readIndex(await this.ports.store.keys(INDEX_PREFIX));
      const expired = copies.filter(({ lastUsedAt }) => this.serverNow() - lastUsedAt > LOCAL_COPY_LIFETIME_MS);
      if (expired.length === 0) return;
      await this.ports.cache.remove(
        expired.flatMap(({ name, bytes }) => partsOf(name, bytes).map((part) => part.name)),
      );
      await this.ports.store.commit(deletions(expired.map(({ name }) => INDEX_PREFIX + name)));
    });
  }

  idle(): Promise<void> {
    return this.oneAtATime(() => undefined);
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    return this.oneAtATime(task).catch(() => undefined);
  }

  private async readIndex(keys: readonly string[]): Promise<CopyInfo[]> {
    return (await this.ports.store.getMany(keys)).flatMap((bytes) => (bytes ? [decodeJson(bytes) as CopyInfo] : []));
  }

  private async saveIndex(): Promise<void> {
    const copies = [...this.unsaved.values()];
    if (copies.length === 0) return;
    await this.ports.store.commit(copies.map((copy) => ({ key: INDEX_PREFIX + copy.name, value: encodeJson(copy) })));
    for (const copy of copies) if (this.unsaved.get(copy.name) === copy) this.unsaved.delete(copy.name);
  }
}
