import { type KeyObject, sign, verify } from 'node:crypto';
import { z } from 'zod';
import type { BlobStore } from '../../../storage/blobs/blob-store';
import { type Clock, isoTime } from '../../../runtime/clock';
import { signingKeyOf } from '../../../storage/crypto/signing';
import type { Db } from '../../../storage/db/schema';
import { OperatorError } from '../../../runtime/errors';
import type { Storage } from '../../../storage';

const FORMAT = 1;
const SIGNATURE_BYTES = 64;

const breakSchema = z.object({
  /** The signed event that the log no longer held. Null where the signed head itself was gone or damaged. */
  position: z.number().nullable(),
  foundAt: z.string(),
  /** The operator has since declared, with `mark-restored`, that the database was put back. */
  declared: z.boolean(),
});
export type ChainBreak = z.infer<typeof breakSchema>;

const headSchema = z.object({ position: z.number(), hash: z.string(), breaks: z.array(breakSchema) });
export type SignedHead = z.infer<typeof headSchema>;

export function headNoteName(clinicId: string): string {
  return `audit-head-${clinicId}`;
}

/**
 * Keeps each clinic's latest audit event signed in the file store, where someone who can edit the database cannot
 * follow. Signing comes after the commit and never delays one.
 */
export class AuditHeads {
  private readonly db: Db;
  private readonly blobs: BlobStore;
  private readonly key: KeyObject;
  /** The last hash that this process signed for each clinic. */
  private readonly signed = new Map<string, string>();

  constructor(
    { db, blobs, keys }: Storage,
    private readonly now: Clock,
  ) {
    this.db = db;
    this.blobs = blobs;
    this.key = signingKeyOf(keys);
  }

  /** Comes before a clinic's first commit, so that a clinic with no head is always a sign of loss. */
  begin(clinicId: string): Promise<void> {
    return this.save(clinicId, { position: 0, hash: '', breaks: [] });
  }

  /** Null where it is missing or its signature fails. */
  async read(clinicId: string): Promise<SignedHead | null> {
    const note = await this.blobs.getNote(headNoteName(clinicId));
    const body = note?.subarray(SIGNATURE_BYTES);
    if (!note || !body || !verify(null, body, this.key, note.subarray(0, SIGNATURE_BYTES))) return null;
    const { format, of, ...head } = JSON.parse(body.toString()) as Record<string, unknown>;
    if (format !== FORMAT) throw new OperatorError('This audit log was signed by a newer release. Upgrade to open it.');
    return of === headNoteName(clinicId) ? headSchema.parse(head) : null;
  }

  /** Signs the head of each log that has changed. */
  async signAll(): Promise<void> {
    for (const { id, auditHash } of await this.db.selectFrom('clinics').select(['id', 'auditHash']).execute()) {
      if (this.signed.get(id) !== auditHash) await this.save(id, await this.advance(id));
    }
  }

  /** Accepts each log as it now stands. Its breaks stay on record, but no longer fail `verify`. */
  async declareRestored(): Promise<void> {
    for (const { id } of await this.db.selectFrom('clinics').select('id').execute()) {
      const head = await this.advance(id);
      await this.save(id, { ...head, breaks: head.breaks.map((found) => ({ ...found, declared: true })) });
    }
  }

  /** Whether the log still holds the event that was signed. */
  async isInLog(clinicId: string, { position, hash }: SignedHead): Promise<boolean> {
    if (position === 0) return true;
    const event = await this.db
      .selectFrom('auditEvents')
      .select('hash')
      .where('clinicId', '=', clinicId)
      .where('position', '=', position)
      .executeTakeFirst();
    return event?.hash === hash;
  }

  /** A log that was cut and then grew again verifies by itself, so the new head carries the break with it. */
  private async advance(clinicId: string): Promise<SignedHead> {
    // Read first, so that another process cannot have signed a later event than the one read next.
    const previous = await this.read(clinicId);
    const latest = await this.db
      .selectFrom('auditEvents')
      .select(['position', 'hash'])
      .where('clinicId', '=', clinicId)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst();
    const breaks = previous?.breaks ?? [];
    if (!previous || !(await this.isInLog(clinicId, previous))) {
      breaks.push({ position: previous?.position ?? null, foundAt: isoTime(this.now()), declared: false });
    }
    return { position: 0, hash: '', ...latest, breaks };
  }

  private async save(clinicId: string, head: SignedHead): Promise<void> {
    const name = headNoteName(clinicId);
    const body = Buffer.from(JSON.stringify({ format: FORMAT, of: name, ...head }));
    await this.blobs.putNote(name, Buffer.concat([sign(null, body, this.key), body]));
    this.signed.set(clinicId, head.hash);
  }
}
