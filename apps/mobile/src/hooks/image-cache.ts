import type { Bytes } from '@clinic-photos/sync';

interface ImageSource {
  uri: string;
  release(): void;
}

interface Entry {
  source: ImageSource;
  size: number;
  holders: number;
}

/**
 * Decrypted pictures, in memory only. Past its budget it drops the least recently used ones that
 * nothing on screen holds.
 */
export class ImageCache {
  // A Map iterates in order of insertion, so the least recently used entry comes first.
  private readonly entries = new Map<string, Entry>();
  private readonly loads = new Map<string, Promise<Bytes | null>>();
  private size = 0;
  private clearings = 0;

  constructor(
    private readonly budgetBytes: number,
    private readonly createSource: (jpeg: Bytes) => ImageSource,
  ) {}

  has(key: string): boolean {
    return this.entries.has(key);
  }

  /**
   * Resolves to the picture's address, which stays valid until `signal` aborts; or to null where
   * there is no picture yet, or it is no longer wanted.
   */
  async hold(key: string, read: () => Promise<Bytes | null>, signal: AbortSignal): Promise<string | null> {
    const { clearings } = this;
    // A read under way may be of an older record, so only its success is shared.
    while (this.loads.has(key)) await Promise.allSettled([this.loads.get(key)]);
    let entry = this.entries.get(key);
    if (!entry && !signal.aborted && clearings === this.clearings) {
      const load = read();
      this.loads.set(key, load);
      try {
        const jpeg = await load;
        // Nothing that was decrypted before a lock is kept after it.
        if (jpeg && clearings === this.clearings) entry = this.add(key, jpeg);
      } finally {
        this.loads.delete(key);
      }
    }
    const uri = entry && !signal.aborted ? this.pin(key, entry, signal) : null;
    this.trim();
    return uri;
  }

  clear(): void {
    this.clearings += 1;
    for (const [key, entry] of this.entries) this.drop(key, entry);
  }

  private add(key: string, jpeg: Bytes): Entry {
    const entry = { source: this.createSource(jpeg), size: jpeg.byteLength, holders: 0 };
    this.entries.set(key, entry);
    this.size += entry.size;
    return entry;
  }

  private pin(key: string, entry: Entry, signal: AbortSignal): string {
    entry.holders += 1;
    this.entries.delete(key);
    this.entries.set(key, entry);
    signal.addEventListener('abort', () => {
      entry.holders -= 1;
    });
    return entry.source.uri;
  }

  private trim(): void {
    for (const [key, entry] of this.entries) {
      if (this.size <= this.budgetBytes) return;
      if (entry.holders === 0) this.drop(key, entry);
    }
  }

  private drop(key: string, entry: Entry): void {
    this.entries.delete(key);
    this.size -= entry.size;
    entry.source.release();
  }
}
