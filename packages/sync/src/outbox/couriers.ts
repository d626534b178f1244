import { HEADERS, type ParcelLabel, roleCan, type UploadProgress, uploadProgressSchema } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import { OfflineError } from '../errors';
import { type Call, readJson, type Reply, type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import type { Identity } from '../session/identity';
import type { Sessions } from '../session/sessions';
import { type FilePart, originalName, partsOf } from '../storage/parts';
import { DamagedDataError, type DeviceKey, openSealed } from '../storage/sealed-store';
import { type Entry, type Envelope, FILE_GONE, isAddition, type Receipt } from './entry';
import { heldEditRoute, permissionFor, routeOf } from './operations';
import { bodyName } from './outbox';

/** The credential that an item travels under, and the key that opens it if this device has that now. */
export interface Courier {
  send: Send;
  key: DeviceKey | null;
  /** False under an upload token. */
  isAuthor: boolean;
}

export interface Answer {
  /** Null for an item with no file. */
  progress: UploadProgress | null;
  /** Set once the server has the whole item. */
  receipt: Receipt | null;
}

export function partCall(
  { id, fileBytes }: Envelope,
  { start, end }: FilePart,
): Pick<ParcelLabel, 'method' | 'path' | 'headers'> {
  const headers = { 'content-range': `bytes ${start}-${end - 1}/${fileBytes}` };
  return { method: 'PUT', path: `/media/${id}/content`, headers };
}

/** Who may carry each item to the server, and the calls that do it. */
export class Couriers {
  constructor(
    private readonly device: DeviceState,
    private readonly identity: Identity,
    private readonly sessions: Sessions,
  ) {}

  /** It is left from before a revocation, so nobody is there to press Retry, and an edit goes to Needs filing as a note. */
  isHandOver({ envelope }: Entry): boolean {
    return !this.identity.ownsKey(envelope.keyId);
  }

  /** An edit that does not prove its author cannot go under an upload token. */
  needsAuthor(entry: Entry): boolean {
    return !isAddition(entry) && !entry.envelope.proof && !this.isHandOver(entry);
  }

  authorOf({ envelope: { keyId, authorId, kind } }: Entry): Courier | null {
    const { live } = this.sessions;
    if (live?.charts?.key.id !== keyId || live.user.id !== authorId) return null;
    if (!roleCan(live.user.role, permissionFor(kind))) return null;
    return { send: live.tokens.send, key: live.charts.key, isAuthor: true };
  }

  /** Its author's session, or else the upload token of the session that made it. Null while it must wait. */
  courierFor(entry: Entry): Courier | null {
    const { live } = this.sessions;
    if (entry.mismatched && live?.isResendingLostWork) return null;
    const author = this.authorOf(entry);
    if (author) return author;
    const token = this.uploadTokenFor(entry);
    if (!token) return null;
    const key = live?.charts?.key.id === entry.envelope.keyId ? live.charts.key : null;
    return { send: (call) => this.device.connection.send({ ...call, token }), key, isAuthor: false };
  }

  uploadTokenFor(entry: Entry): string | null {
    // A sign-in follows the approval at once. A retry between the two would put a photo in Needs filing.
    const awaitsSignIn = this.sessions.state.phase === 'pending' && entry.problem !== null && !this.isHandOver(entry);
    return awaitsSignIn || this.needsAuthor(entry) ? null : this.device.credentials.tokenFor(entry.envelope);
  }

  /** Sends an item's record, which also tells where its file resumes, or else the next part of that file. */
  async sendNextPiece(entry: Entry, courier: Courier): Promise<Answer> {
    const { envelope, offset } = entry;
    const { fileBytes } = envelope;
    const [part] = offset === null ? [] : partsOf(originalName(envelope.id), fileBytes ?? 0, offset, offset + 1);
    const reply = part
      ? await this.sendPart(courier, part.name, partCall(envelope, part))
      : await this.sendPayload(courier, bodyName(envelope), this.recordCall(entry, courier));

    const progress = fileBytes === null ? null : readJson(reply, uploadProgressSchema);
    if (progress && progress.uploadState !== 'stored') return { progress, receipt: null };
    // Only our own server sends this header, so nothing else can end an item.
    const position = reply.headers.get(HEADERS.syncPosition);
    if (position === null) throw new OfflineError();
    return { progress, receipt: { position: Number(position), point: reply.headers.get(HEADERS.syncReceipt) } };
  }

  recordCall(entry: Entry, { isAuthor }: Pick<Courier, 'isAuthor'>): Call {
    const { envelope, mismatched } = entry;
    if (this.isHandOver(entry) && !isAddition(entry)) return heldEditRoute(envelope.kind, envelope);
    const destination = !isAuthor && envelope.kind === 'createMedia' && this.refiledTo(envelope.id);
    const headers = {
      ...(mismatched && { [HEADERS.queuedWork]: 'true' }),
      ...(destination && { [HEADERS.refiledTo]: destination }),
      ...(!isAuthor && envelope.proof && { [HEADERS.authorProof]: envelope.proof }),
    };
    return { ...routeOf(envelope.kind, envelope), headers };
  }

  /** The patient and episode that the last unsent refile of a file names. */
  private refiledTo(mediaId: string): string | undefined {
    const refile = this.device.outbox.entries
      .map(({ envelope }) => envelope)
      .filter(({ kind, alters, needs }) => kind === 'refile' && needs.length > 0 && alters.includes(mediaId))
      .filter(({ chartIds }) => chartIds.length > 1)
      .at(-1);
    return refile && `${refile.chartIds.at(-1)}/${refile.needs[0]}`;
  }

  private sendPart(courier: Courier, name: string, call: Call): Promise<Reply> {
    const headers = { ...call.headers, 'content-type': 'application/octet-stream' };
    return this.sendPayload(courier, name, { ...call, headers, timeoutMs: TRANSFER_TIMEOUT_MS });
  }

  /** Without the key the bytes go as they are stored, and the server opens them with its copy. */
  private async sendPayload({ send, key }: Courier, name: string, call: Call): Promise<Reply> {
    const sealed = await this.device.outbox.readSealed(name).catch((error: unknown) => {
      if (error instanceof DamagedDataError && call.method === 'PUT') error.message = FILE_GONE;
      throw error;
    });
    if (key) return send({ ...call, rawBody: await openSealed(key.cipher, sealed, name) });
    const headers = { ...call.headers, 'content-type': 'application/octet-stream', [HEADERS.sealedAs]: name };
    return send({ ...call, headers, rawBody: sealed });
  }
}
