import { concatBytes, isLost, type Media } from '@clinic-photos/domain';
import { fromBase64 } from '../bytes';
import type { Outbox } from '../outbox/outbox';
import type { Bytes, Crypto } from '../ports';
import { type FilePart, originalName, partsOf } from '../storage/parts';
import { type DeviceKey, openSealed } from '../storage/sealed-store';
import type { FileReader, Rendition } from '../types';
import {
  checkedParts,
  copyName,
  downloadRange,
  downloadWhole,
  isWholeJpeg,
  nullIfMissing,
  type RemoteFile,
  requireSound,
} from './downloads';
import type { LocalCopies } from './local-copies';
import type { SlowLane } from './slow-lane';

const RENDITIONS: readonly Rendition[] = ['thumbnail', 'preview', 'content'];

export interface MediaFilesParts {
  key: DeviceKey;
  crypto: Crypto;
  outbox: Outbox;
  copies: LocalCopies;
  lane: SlowLane;
  /** Nothing is kept after this, so that a late download cannot outlive a wipe. */
  closed: AbortSignal;
}

/** Finds a file's bytes in the outbox, among the local copies, or on the server. */
export class MediaFiles implements FileReader {
  private readonly downloads = new Map<string, Promise<Bytes>>();

  constructor(private readonly parts: MediaFilesParts) {}

  async read(media: Media, rendition: Rendition): Promise<Bytes | null> {
    // Looking at a photo renews all its copies; passing its tile renews only the thumbnail.
    this.markViewed(media, rendition === 'thumbnail' ? [rendition] : RENDITIONS);
    const local = await this.readLocal(media, rendition);
    if (local) return local;
    const hasPicture = rendition === 'thumbnail' ? media.hasThumbnail : rendition === 'preview' && isLost(media);
    if (media.uploadState !== 'stored' && !hasPicture) return null;
    const isSound = async (bytes: Bytes): Promise<boolean> =>
      rendition === 'content' ? (await this.parts.crypto.sha256(bytes)) === media.sha256 : isWholeJpeg(bytes);
    return this.download(media, rendition, isSound).catch(nullIfMissing);
  }

  async readRange(media: Media, offset: number, length: number): Promise<Bytes> {
    const end = Math.min(offset + length, media.bytes);
    if (end <= offset) return new Uint8Array();
    this.markViewed(media, ['content']);
    return (await this.readOriginal(media, offset, end)) ?? downloadRange(this.parts.lane.overtake, media, offset, end);
  }

  async readDerived(media: Media, path: string): Promise<Bytes> {
    this.markViewed(media, [path]);
    return (await this.readCopy(copyName(media, path))) ?? this.download(media, path, () => Promise.resolve(true));
  }

  /** Keeps a copy that nobody has asked to see, so it renews nothing. Says whether the server has one to give. */
  async fetchAhead(file: RemoteFile, rendition: Rendition): Promise<boolean> {
    const { lane, copies, key } = this.parts;
    const name = copyName(file, rendition);
    if (rendition === 'content') {
      const plainPart = checkedParts(lane.send, file);
      await copies.receive(name, file.bytes, async (part) => key.cipher.seal(await plainPart(part), part.name));
      return true;
    }
    const jpeg = await downloadWhole(lane.send, file, rendition).catch(nullIfMissing);
    if (!jpeg) return false;
    requireSound(isWholeJpeg(jpeg));
    await this.keep(name, jpeg);
    return true;
  }

  private markViewed(media: Media, paths: readonly string[]): void {
    if (!this.parts.closed.aborted) this.parts.copies.markViewed(paths.map((path) => copyName(media, path)));
  }

  private async readLocal(media: Media, rendition: Rendition): Promise<Bytes | null> {
    if (rendition === 'content') return this.readOriginal(media, 0, media.bytes);
    const copy = await this.readCopy(copyName(media, rendition));
    if (copy) return copy;
    if (rendition === 'preview') return media.kind === 'photo' ? this.readLocal(media, 'content') : null;

    const { outbox, key } = this.parts;
    const entry = outbox.entries.find(({ envelope }) => envelope.id === media.id);
    const operation = entry && (await outbox.readOperation(entry, key).catch(() => null));
    if (operation?.kind === 'createMedia' && operation.body.thumbnail) return fromBase64(operation.body.thumbnail);
    // It may have left the outbox since the first look.
    return this.readCopy(copyName(media, rendition));
  }

  /** A stored file is copied before it leaves the outbox, so this order cannot miss it in passing. */
  private async readOriginal({ id, bytes }: Media, start: number, end: number): Promise<Bytes | null> {
    const { outbox } = this.parts;
    const name = originalName(id);
    const isQueued = outbox.entries.some(({ envelope }) => envelope.id === id);
    const parts = partsOf(name, bytes, start, end);
    const queued = isQueued ? await this.openParts(parts, (part) => outbox.readSealed(part)) : null;
    const skipped = parts[0]?.start ?? 0;
    return (queued ?? (await this.readCopy(name, start, end)))?.subarray(start - skipped, end - skipped) ?? null;
  }

  /** The whole parts that cover the range. */
  private async readCopy(name: string, start?: number, end?: number): Promise<Bytes | null> {
    const { copies, closed } = this.parts;
    const size = await copies.sizeOf(name);
    if (!size) return null;
    const bytes = await this.openParts(partsOf(name, size, start, end), (part) => copies.readSealed(part));
    if (!bytes && !closed.aborted) void copies.discard(name);
    return bytes;
  }

  /** Null where any part is missing or damaged. */
  private async openParts(
    parts: readonly FilePart[],
    readSealed: (name: string) => Promise<Bytes | null>,
  ): Promise<Bytes | null> {
    const opened: Bytes[] = [];
    for (const { name } of parts) {
      const sealed = await readSealed(name).catch(() => null);
      const plain = sealed && (await openSealed(this.parts.key.cipher, sealed, name).catch(() => null));
      if (!plain) return null;
      opened.push(plain);
    }
    return opened.length === 1 && opened[0] ? opened[0] : concatBytes(opened);
  }

  private async keep(name: string, bytes: Bytes): Promise<void> {
    const { copies, key, closed } = this.parts;
    if (closed.aborted) return;
    await copies.keep(name, bytes.length, (part) => key.cipher.seal(bytes.subarray(part.start, part.end), part.name));
  }

  private download(media: Media, path: string, isSound: (bytes: Bytes) => Promise<boolean>): Promise<Bytes> {
    const name = copyName(media, path);
    const fetchAndKeep = async (): Promise<Bytes> => {
      const bytes = await downloadWhole(this.parts.lane.overtake, media, path);
      requireSound(await isSound(bytes));
      if (!media.deleted) void this.keep(name, bytes);
      return bytes;
    };
    const download = this.downloads.get(name) ?? fetchAndKeep().finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }
}
