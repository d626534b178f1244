import { HEADERS, type UploadProgress, uploadProgressSchema } from '@clinic-photos/domain';
import { OfflineError } from '../errors';
import { type Call, readJson, type Reply, type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import { originalName, partsOf } from '../storage/parts';
import { type DeviceKey, openSealed } from '../storage/sealed-store';
import { type Entry, isAddition } from './entry';
import { heldEditRoute, routeOf } from './operations';
import { bodyName, type Outbox } from './outbox';

/** Who sends an item, and the key that opens it if this device has it now. */
export interface Courier {
  send: Send;
  key: DeviceKey | null;
  /** False under the upload-only credential. */
  isAuthor: boolean;
}

export interface Answer {
  /** Null for an item with no file. */
  progress: UploadProgress | null;
  /** Set once the server has the whole item. */
  doneAtPosition: number | null;
  receipt: string | null;
}

/** The patient and episode that the last unsent refile of a file names. */
function refiledTo(outbox: Outbox, mediaId: string): string | undefined {
  const refile = outbox.entries
    .map(({ envelope }) => envelope)
    .filter(({ kind, alters, needs }) => kind === 'refile' && needs.length > 0 && alters.includes(mediaId))
    .filter(({ chartIds }) => chartIds.length > 1)
    .at(-1);
  return refile && `${refile.chartIds.at(-1)}/${refile.needs[0]}`;
}

function recordCall(outbox: Outbox, entry: Entry, { isAuthor }: Courier): Call {
  const { envelope, mismatched } = entry;
  if (!isAuthor && !isAddition(entry)) return heldEditRoute(envelope.kind, envelope);
  const destination = !isAuthor && envelope.kind === 'createMedia' && refiledTo(outbox, envelope.id);
  const headers = {
    ...(mismatched && { [HEADERS.queuedWork]: 'true' }),
    ...(destination && { [HEADERS.refiledTo]: destination }),
  };
  return { ...routeOf(envelope.kind, envelope), headers };
}

/** Sends the next piece of an item: its record, which also tells where a file resumes, or one part. */
export async function deliverNextPiece(outbox: Outbox, entry: Entry, courier: Courier): Promise<Answer> {
  const { envelope, offset } = entry;
  const { fileBytes } = envelope;

  /** Without the key the bytes go as they are stored, and the server opens them with its copy. */
  async function sendPayload(name: string, call: Call): Promise<Reply> {
    const sealed = await outbox.readSealed(name);
    if (courier.key) return courier.send({ ...call, rawBody: await openSealed(courier.key.cipher, sealed, name) });
    const headers = { ...call.headers, 'content-type': 'application/octet-stream', [HEADERS.sealedAs]: name };
    return courier.send({ ...call, headers, rawBody: sealed });
  }

  const [part] = offset === null ? [] : partsOf(originalName(envelope.id), fileBytes ?? 0, offset, offset + 1);
  const reply = part
    ? await sendPayload(part.name, {
        method: 'PUT',
        path: `/media/${envelope.id}/content`,
        headers: {
          'content-type': 'application/octet-stream',
          'content-range': `bytes ${part.start}-${part.end - 1}/${fileBytes}`,
        },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      })
    : await sendPayload(bodyName(envelope), recordCall(outbox, entry, courier));

  const progress = fileBytes === null ? null : readJson(reply, uploadProgressSchema);
  if (progress && progress.uploadState !== 'stored') return { progress, doneAtPosition: null, receipt: null };
  // Only our own server sends this header, so nothing else can end an item.
  const position = reply.headers.get(HEADERS.syncPosition);
  if (position === null) throw new OfflineError();
  return { progress, doneAtPosition: Number(position), receipt: reply.headers.get(HEADERS.syncReceipt) };
}
