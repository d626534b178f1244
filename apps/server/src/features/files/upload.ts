import { createHash, type Hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { ERROR_CODES, type Media, type UploadProgress } from '@clinic-photos/domain';
import type { ByteRange } from '../../storage/crypto/chunks';
import { DamagedDataError } from '../../storage/crypto/seal';
import type { FilePart, FileRow, Scope } from '../../storage/db/schema';
import { invalidInput, Refusal } from '../../runtime/errors';
import { readUpTo } from '../../http/body';
import { getRecord, saveRecord } from '../../storage/records/store';
import type { Commit, StaffWrite } from '../../storage/writes/write';
import { type Attempt, newAttempt, newObjectKey, RESUMABLE_MS } from './object-keys';
import { describeInPassing, describeOriginal, type Description } from './describe';
import { parseContentRange } from './ranges';
import { addPart, clearParts, findAttempt, forgetPreview, getFile, listParts, saveThumbnail } from './store';
import type { FileVault } from './vault';

export interface Upload {
  mediaId: string;
  /** Without it, the body is the whole file, and replaces any parts sent before. */
  contentRange: string | undefined;
  body: Readable;
}

/** Each PUT reads the parts that lie beyond the first gap. The largest file needs under 300. */
export const MAX_PARTS_AHEAD = 1000;

/** What the server holds of a file, in the one attempt that can go on. */
interface Holding {
  attempt: Attempt | null;
  /** In order. The file is whole when there is none. */
  gaps: ByteRange[];
}

/** What a PUT brought. Its part is durable, and not yet listed. */
type Delivery =
  | { state: 'uploading' | 'stored'; part: FilePart; description?: Description }
  | { state: 'failed' }
  | { state: 'ignored' };

interface Outcome {
  progress: UploadProgress;
  /** False where other PUTs have changed the file meanwhile, or it already held some of these bytes. */
  fitted: boolean;
  /** An earlier attempt that this one has replaced. */
  dropped: Attempt | null;
}

class WrongLength extends Refusal {
  constructor(expected: number) {
    super(400, 'wrong_length', `The body must hold exactly ${expected} bytes`);
  }
}

export function hashMismatch(): Refusal {
  const message = 'The file does not match its SHA-256 hash and size. Send it again from the start';
  return new Refusal(422, ERROR_CODES.hashMismatch, message);
}

export async function* exactly(bytes: number, body: Readable): AsyncGenerator<Buffer> {
  let received = 0;
  for await (const piece of readUpTo(bytes, body, () => new WrongLength(bytes))) {
    received += piece.length;
    yield piece;
  }
  if (received !== bytes) throw new WrongLength(bytes);
}

async function* hashing(pieces: AsyncIterable<Buffer>, hash: Hash): AsyncGenerator<Buffer> {
  for await (const piece of pieces) {
    hash.update(piece);
    yield piece;
  }
}

function nothingOf({ bytes }: Media): Holding {
  return { attempt: null, gaps: [{ start: 0, end: bytes }] };
}

async function holdingOf(scope: Scope, media: Media): Promise<Holding> {
  if (media.uploadState === 'stored') return { attempt: null, gaps: [] };
  const attempt = await findAttempt(scope, media.id);
  if (!attempt || Date.now() - attempt.startedAt > RESUMABLE_MS) return nothingOf(media);
  const { heldBytes } = await getFile(scope, media.id);
  const ahead = await listParts(scope, media.id, heldBytes);
  const gaps = [heldBytes, ...ahead.map(({ start, bytes }) => start + bytes)]
    .map((start, index) => ({ start, end: ahead[index]?.start ?? media.bytes }))
    .filter(({ start, end }) => start < end);
  return { attempt, gaps };
}

function missingFrom({ gaps }: Holding, range: ByteRange): ByteRange[] {
  return gaps
    .map(({ start, end }) => ({ start: Math.max(start, range.start), end: Math.min(end, range.end) }))
    .filter(({ start, end }) => start < end);
}

function isRange(ranges: ByteRange[], { start, end }: ByteRange): boolean {
  return ranges.length === 1 && ranges[0]?.start === start && ranges[0].end === end;
}

function progressOf({ bytes, uploadState }: Media, { gaps }: Holding): UploadProgress {
  const heldAhead = gaps
    .map(({ end }, index) => ({ start: end, end: gaps[index + 1]?.start ?? bytes }))
    .filter(({ start, end }) => start < end);
  return { offset: gaps[0]?.start ?? bytes, uploadState, ...(heldAhead.length > 0 && { heldAhead }) };
}

/** One PUT. Bytes are written outside the clinic's lock, and listed under it if they still fit. */
class Arrival {
  constructor(
    private readonly scope: Scope,
    private readonly commit: Commit,
    private readonly vault: FileVault,
    private readonly file: FileRow,
    private readonly isWholeFile: boolean,
  ) {}

  async take(media: Media, range: ByteRange, body: AsyncIterable<Buffer>): Promise<UploadProgress> {
    const { vault } = this;
    const seen = await this.holding(this.scope, media);
    const delivery = await this.receive(media, seen, range, body);
    // If the commit fails its fate is unknown, so the part's object is left where it is.
    const { progress, fitted, dropped } = await this.commit((write) => this.settle(write, seen, range, delivery));
    // What cannot be removed now is left to the sweep.
    if (dropped) await vault.discardAttempt(dropped).catch(() => undefined);
    if (fitted && delivery.state === 'failed') throw hashMismatch();
    if (fitted || !('part' in delivery)) return progress;
    return this.refit(delivery.part, range).finally(() => vault.discard([delivery.part]));
  }

  /** Takes what is still missing of a part that did not fit, from the part's own object. */
  private async refit(part: FilePart, range: ByteRange): Promise<UploadProgress> {
    const media = await getRecord(this.scope, 'media', this.file.mediaId);
    const held = await holdingOf(this.scope, media);
    let progress = progressOf(media, held);
    for (const gap of missingFrom(held, range)) {
      progress = await this.take(media, gap, this.vault.read(this.file, [part], gap));
    }
    return progress;
  }

  private async holding(scope: Scope, media: Media): Promise<Holding> {
    return this.isWholeFile && media.uploadState !== 'stored' ? nothingOf(media) : holdingOf(scope, media);
  }

  private async receive(media: Media, seen: Holding, range: ByteRange, body: AsyncIterable<Buffer>): Promise<Delivery> {
    const { start, end } = range;
    if (missingFrom(seen, range).length === 0) return { state: 'ignored' };
    if (!isRange(seen.gaps, range)) {
      const objectKey = newObjectKey(seen.attempt ?? newAttempt(this.file), 'part');
      return {
        state: 'uploading',
        part: { ...(await this.vault.put(this.file, body, end - start, objectKey)), start },
      };
    }
    return this.receiveLast(media, seen, range, body).catch((error: unknown) => {
      // Neither a damaged earlier part nor a whole file of another length can match the hash.
      const cannotMatch = error instanceof DamagedDataError || (error instanceof WrongLength && this.isWholeFile);
      if (cannotMatch) return { state: 'failed' };
      throw error;
    });
  }

  /** The other parts are hashed as they read back from storage, so no process has to remember an upload. */
  private async receiveLast(
    media: Media,
    { attempt }: Holding,
    { start, end }: ByteRange,
    body: AsyncIterable<Buffer>,
  ): Promise<Delivery> {
    const { vault, file } = this;
    const others = attempt ? await listParts(this.scope, media.id) : [];
    const hash = createHash('sha256');
    for await (const piece of vault.read(file, others, { start: 0, end: start })) hash.update(piece);
    let description: Promise<Description> | undefined;
    const hashed = hashing(body, hash);
    const plain = attempt ? hashed : describeInPassing(media, hashed, (started) => void (description = started));
    const objectKey = newObjectKey(attempt ?? newAttempt(file), 'end');
    const part = { ...(await vault.put(file, plain, end - start, objectKey)), start };
    try {
      for await (const piece of vault.read(file, others, { start: end, end: media.bytes })) hash.update(piece);
      if (hash.digest('hex') !== media.sha256) throw new DamagedDataError('The file does not match its hash');
    } catch (error) {
      await vault.discard([part]);
      throw error;
    }
    const parts = [...others, part].sort((a, b) => a.start - b.start);
    description ??= describeOriginal(
      media,
      () => vault.readWhole(file, parts, media.bytes),
      (range) => vault.read(file, parts, range),
    );
    return { state: 'stored', part, description: await description };
  }

  /** Under the clinic's lock, decides whether the delivery still fits. Nothing gets past here to change a stored file. */
  private async settle(write: StaffWrite, seen: Holding, range: ByteRange, delivery: Delivery): Promise<Outcome> {
    const media = await getRecord(write, 'media', this.file.mediaId);
    const held = await this.holding(write, media);
    const fitted =
      delivery.state !== 'ignored' &&
      held.attempt?.prefix === seen.attempt?.prefix &&
      isRange(missingFrom(held, range), range) &&
      isRange(held.gaps, range) === (delivery.state !== 'uploading');
    if (!fitted) return { progress: progressOf(media, held), fitted, dropped: null };

    const dropped = held.attempt && 'part' in delivery ? null : await findAttempt(write, media.id);
    if (dropped) await clearParts(write, media.id);
    let settled: Media = { ...media, uploadState: delivery.state };
    let { gaps } = nothingOf(media);
    if ('part' in delivery) {
      const around = [
        { start: 0, end: range.start },
        { start: range.end, end: media.bytes },
      ];
      gaps = around.flatMap((side) => missingFrom(held, side));
      await addPart(write, media.id, delivery.part, gaps[0]?.start ?? media.bytes);
      settled = { ...settled, ...(await this.keepDescription(write, media, delivery.description ?? {})) };
    }
    if (settled.uploadState !== media.uploadState) await saveRecord(write, 'media', settled);
    if (settled.uploadState === 'stored') {
      await write.audit('upload', 'media', media.id, { patientId: media.patientId });
      // What a device gave in place of the lost original was never checked against it.
      if (media.recovered) await forgetPreview(write, media.id);
    }
    return { progress: progressOf(settled, { ...held, gaps }), fitted, dropped };
  }

  private async keepDescription(write: StaffWrite, media: Media, description: Description): Promise<Partial<Media>> {
    const { thumbnail, size, tags } = description;
    if (!thumbnail || media.hasThumbnail) return { ...size, ...tags };
    await saveThumbnail(write, media.id, this.vault.sealThumbnail(this.file, thumbnail));
    return { ...size, ...tags, hasThumbnail: true };
  }
}

/** Parts may come in any order, at once, twice or overlapping. Whichever fills the last gap has the file checked. */
export async function acceptUpload(
  scope: Scope,
  commit: Commit,
  vault: FileVault,
  { mediaId, contentRange, body }: Upload,
): Promise<UploadProgress> {
  const file = await getFile(scope, mediaId);
  const media = await getRecord(scope, 'media', mediaId);
  const isWholeFile = contentRange === undefined;
  const range = isWholeFile ? { start: 0, end: media.bytes } : parseContentRange(contentRange, media.bytes);
  if (range.start > file.heldBytes && (await listParts(scope, mediaId, file.heldBytes)).length >= MAX_PARTS_AHEAD) {
    throw invalidInput(`At most ${MAX_PARTS_AHEAD} parts can wait. Send the part at ${file.heldBytes} first`);
  }
  const arrival = new Arrival(scope, commit, vault, file, isWholeFile);
  return arrival.take(media, range, exactly(range.end - range.start, body));
}
