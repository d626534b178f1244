import type { Media } from '@clinic-photos/domain';
import { concatBytes, fromBase64 } from '../bytes';
import { ApiError, OfflineError } from '../errors';
import { type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import type { Outbox } from '../outbox/outbox';
import type { Bytes, Crypto } from '../ports';
import { type FilePart, originalName, partsOf } from '../storage/parts';
import { type DeviceKey, openSealed } from '../storage/sealed-store';
import type { FileReader, Rendition } from '../types';
import type { LocalCopies } from './local-copies';

const SLOWEST_BYTES_PER_MS = 30;

export interface MediaFilesParts {
  key: DeviceKey;
  crypto: Crypto;
  outbox: Outbox;
  copies: LocalCopies;
  send: Send;
}

function isJpeg(bytes: Bytes): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** Finds a file's bytes in the outbox, among the local copies, or on the server. */
export class MediaFiles implements FileReader {
  private readonly downloads = new Map<string, Promise<Bytes>>();
  private closed = false;

  constructor(private readonly parts: MediaFilesParts) {}

  async read(media: Media, rendition: Rendition): Promise<Bytes | null> {
    const local = await this.readLocal(media, rendition);
    if (local) return local;
    if (media.uploadState !== 'stored' && !(rendition === 'thumbnail' && media.hasThumbnail)) return null;
    const isSound = async (bytes: Bytes): Promise<boolean> =>
      rendition === 'content' ? (await this.parts.crypto.sha256(bytes)) === media.sha256 : isJpeg(bytes);
    try {
      return await this.download(media, rendition, isSound);
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return null;
      throw error;
    }
  }

  async readRange(media: Media, offset: number, length: number): Promise<Bytes> {
    const end = Math.min(offset + length, media.bytes);
    const parts = partsOf(originalName(media.id), media.bytes, offset, end);
    const firstStart = parts[0]?.start;
    if (firstStart === undefined || end <= offset) return new Uint8Array();
    const local = await this.readParts(parts);
    if (local) return local.subarray(offset - firstStart, end - firstStart);

    const headers = { range: `bytes=${offset}-${end - 1}` };
    const { bytes } = await this.parts.send({
      path: `/media/${media.id}/content`,
      headers,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    if (bytes.length !== end - offset) throw new OfflineError();
    return bytes;
  }

  async readDerived(media: Media, path: string): Promise<Bytes> {
    return (await this.readCopy(copyName(media, path))) ?? this.download(media, path, () => Promise.resolve(true));
  }

  /** Nothing is kept after this, so that a late download cannot outlive a wipe. */
  close(): void {
    this.closed = true;
  }

  private async readLocal(media: Media, rendition: Rendition): Promise<Bytes | null> {
    if (rendition === 'content') return this.readCopy(originalName(media.id), media.bytes);
    const copy = await this.readCopy(copyName(media, rendition));
    if (copy) return copy;
    if (rendition === 'preview') return media.kind === 'photo' ? this.readLocal(media, 'content') : null;

    const { outbox, key } = this.parts;
    const entry = outbox.entries.find(({ envelope }) => envelope.id === media.id);
    const operation = entry && (await outbox.readOperation(entry, key).catch(() => null));
    return operation?.kind === 'createMedia' && operation.body.thumbnail ? fromBase64(operation.body.thumbnail) : null;
  }

  private async readCopy(name: string, knownSize?: number): Promise<Bytes | null> {
    const size = knownSize ?? (await this.parts.copies.sizeOf(name));
    const bytes = size ? await this.readParts(partsOf(name, size)) : null;
    if (bytes && !this.closed) this.parts.copies.markUsed(name, bytes.length);
    return bytes;
  }

  /** Null where any part is missing or damaged. */
  private async readParts(parts: readonly FilePart[]): Promise<Bytes | null> {
    const { outbox, copies, key } = this.parts;
    const opened: Bytes[] = [];
    for (const { name } of parts) {
      // A stored file is copied before it leaves the outbox, so this order cannot miss it in passing.
      const isQueued = outbox.entries.some(({ envelope }) => name.startsWith(originalName(envelope.id)));
      const sealed = (isQueued && (await outbox.readSealed(name).catch(() => null))) || (await copies.readSealed(name));
      const plain = sealed && (await openSealed(key.cipher, sealed, name).catch(() => null));
      if (!plain) return null;
      opened.push(plain);
    }
    return opened.length === 1 && opened[0] ? opened[0] : concatBytes(opened);
  }

  private download(media: Media, path: string, isSound: (bytes: Bytes) => Promise<boolean>): Promise<Bytes> {
    const name = copyName(media, path);
    const { send, copies, key } = this.parts;
    const fetchAndKeep = async (): Promise<Bytes> => {
      const timeoutMs = TRANSFER_TIMEOUT_MS + (path === 'content' ? media.bytes / SLOWEST_BYTES_PER_MS : 0);
      const { bytes } = await send({ path: `/media/${media.id}/${path}`, timeoutMs });
      if (!(await isSound(bytes))) throw new OfflineError('The file was damaged on its way here. Try again.');
      const sealPart = (part: FilePart): Promise<Bytes> =>
        key.cipher.seal(bytes.subarray(part.start, part.end), part.name);
      if (!this.closed) void copies.keep(name, bytes.length, sealPart);
      return bytes;
    };
    const download = this.downloads.get(name) ?? fetchAndKeep().finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }
}

function copyName(media: Media, path: string): string {
  return `${media.id}.${path.replace(/[^A-Za-z0-9-]/g, '.')}`;
}
