import { createHash, type Hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { ERROR_CODES, type Media, type UploadProgress, type UploadState } from '@clinic-photos/domain';
import type { ByteRange } from '../../storage/crypto/chunks';
import { DamagedDataError } from '../../storage/crypto/seal';
import type { FilePart, FileRow, Scope, StoredObject } from '../../storage/db/schema';
import { Refusal } from '../../runtime/errors';
import { readUpTo } from '../../http/body';
import { getRecord, saveRecord } from '../../storage/records/store';
import type { Commit, StaffWrite } from '../../storage/writes/write';
import { type Attempt, newAttempt, newObjectKey, RESUMABLE_MS } from './object-keys';
import { describeInPassing, describeOriginal, type Description } from './describe';
import { parseContentRange } from './ranges';
import { appendPart, clearParts, findAttempt, getFile, listParts, saveThumbnail } from './store';
import type { FileVault } from './vault';

export interface Upload {
  mediaId: string;
  /** Without it, the body is the whole file, and replaces any parts sent before. */
  contentRange: string | undefined;
  body: Readable;
}

/** What a PUT brought. Its part is durable, and not yet listed. */
type Delivery =
  | { state: Extract<UploadState, 'uploading' | 'stored'>; part: FilePart; description?: Description }
  | { state: 'failed' | 'ignored' | 'expired' };

interface Outcome {
  progress: UploadProgress;
  mismatched: boolean;
  unlisted: StoredObject[];
  /** An earlier attempt that this one has replaced. */
  dropped: Attempt | null;
}

class WrongLength extends Refusal {
  constructor(expected: number) {
    super(400, 'wrong_length', `The body must hold exactly ${expected} bytes`);
  }
}

async function* exactly(bytes: number, body: Readable, hash: Hash | null): AsyncGenerator<Buffer> {
  let received = 0;
  for await (const piece of readUpTo(bytes, body, () => new WrongLength(bytes))) {
    received += piece.length;
    hash?.update(piece);
    yield piece;
  }
  if (received !== bytes) throw new WrongLength(bytes);
}

async function receiveMiddle(
  vault: FileVault,
  file: FileRow,
  attempt: Attempt,
  { start, end }: ByteRange,
  body: Readable,
): Promise<Delivery> {
  const object = await vault.put(file, exactly(end - start, body, null), end - start, newObjectKey(attempt, 'part'));
  return { state: 'uploading', part: { ...object, start } };
}

/** The earlier parts are hashed as they read back from storage, so no process has to remember an upload. */
async function receiveEnd(
  vault: FileVault,
  media: Media,
  file: FileRow,
  attempt: Attempt,
  earlier: FilePart[],
  start: number,
  body: Readable,
): Promise<Delivery> {
  const hash = createHash('sha256');
  for await (const piece of vault.read(file, earlier, { start: 0, end: start })) hash.update(piece);
  const bytes = media.bytes - start;
  let description: Promise<Description> | undefined;
  const checked = exactly(bytes, body, hash);
  const plain = start === 0 ? describeInPassing(media, checked, (started) => void (description = started)) : checked;
  const part = { ...(await vault.put(file, plain, bytes, newObjectKey(attempt, 'end'))), start };
  if (hash.digest('hex') !== media.sha256) {
    await vault.discard([part]);
    return { state: 'failed' };
  }
  const parts = [...earlier, part];
  description ??= describeOriginal(
    media,
    () => vault.readWhole(file, parts, media.bytes),
    (range) => vault.read(file, parts, range),
  );
  return { state: 'stored', part, description: await description };
}

async function receive(
  scope: Scope,
  vault: FileVault,
  file: FileRow,
  { contentRange, body }: Upload,
): Promise<Delivery> {
  const media = await getRecord(scope, 'media', file.mediaId);
  const range = contentRange === undefined ? null : parseContentRange(contentRange, media.bytes);
  if (media.uploadState === 'stored' || (range && range.start !== file.heldBytes)) return { state: 'ignored' };
  const attempt = range?.start ? await findAttempt(scope, media.id) : newAttempt(file);
  if (!attempt || Date.now() - attempt.startedAt > RESUMABLE_MS) return { state: 'expired' };
  if (range && range.end < media.bytes) return receiveMiddle(vault, file, attempt, range, body);
  try {
    const earlier = range?.start ? await listParts(scope, media.id) : [];
    return await receiveEnd(vault, media, file, attempt, earlier, range?.start ?? 0, body);
  } catch (error) {
    // Neither a damaged earlier part nor a whole file of another length can match the hash.
    if (error instanceof DamagedDataError || (error instanceof WrongLength && !range)) return { state: 'failed' };
    throw error;
  }
}

/** Under the clinic's lock, decides whether the delivery still fits. Nothing gets past here to change a stored file. */
async function settle(
  write: StaffWrite,
  vault: FileVault,
  seen: FileRow,
  isWholeFile: boolean,
  delivery: Delivery,
): Promise<Outcome> {
  const media = await getRecord(write, 'media', seen.mediaId);
  const file = await getFile(write, media.id);
  const overtaken = !isWholeFile && file.revision !== seen.revision;
  if (delivery.state === 'ignored' || media.uploadState === 'stored' || overtaken) {
    const progress = { offset: file.heldBytes, uploadState: media.uploadState };
    return { progress, mismatched: false, unlisted: 'part' in delivery ? [delivery.part] : [], dropped: null };
  }

  const uploadState = delivery.state === 'expired' ? media.uploadState : delivery.state;
  const startsOver = (isWholeFile || !('part' in delivery)) && file.heldBytes > 0;
  const dropped = startsOver ? await findAttempt(write, media.id) : null;
  if (startsOver) await clearParts(write, media.id);
  let settled = { ...media, uploadState };
  let offset = 0;
  if ('part' in delivery) {
    await appendPart(write, media.id, delivery.part);
    offset = delivery.part.start + delivery.part.bytes;
    const { thumbnail, size, tags } = delivery.description ?? {};
    settled = { ...settled, ...size, ...tags };
    if (thumbnail && !media.hasThumbnail) {
      await saveThumbnail(write, media.id, vault.sealThumbnail(file, thumbnail));
      settled.hasThumbnail = true;
    }
  }
  if (uploadState !== media.uploadState) await saveRecord(write, 'media', settled);
  if (uploadState === 'stored') await write.audit('upload', 'media', media.id, { patientId: media.patientId });
  return { progress: { offset, uploadState }, mismatched: delivery.state === 'failed', unlisted: [], dropped };
}

export async function acceptUpload(
  scope: Scope,
  commit: Commit,
  vault: FileVault,
  upload: Upload,
): Promise<UploadProgress> {
  const file = await getFile(scope, upload.mediaId);
  const delivery = await receive(scope, vault, file, upload).finally(() => upload.body.resume());
  // If the commit fails its fate is unknown, so the part's object is left where it is.
  const outcome = await commit((write) => settle(write, vault, file, upload.contentRange === undefined, delivery));
  await vault.discard(outcome.unlisted);
  // What cannot be removed now is left to the sweep.
  if (outcome.dropped) await vault.discardAttempt(outcome.dropped).catch(() => undefined);
  if (outcome.mismatched) {
    throw new Refusal(
      422,
      ERROR_CODES.hashMismatch,
      'The file does not match its SHA-256 hash and size. Send it again from the start',
    );
  }
  return outcome.progress;
}
