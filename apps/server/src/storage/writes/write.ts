import { randomUUID } from 'node:crypto';
import { type AuditAction, canonicalJson } from '@clinic-photos/domain';
import { keyedHash } from '../crypto/keyring';
import { chainHash } from './audit-chain';
import { prepared } from '../db/prepared';
import type { AuditRow, ClinicRow, Db, Scope } from '../db/schema';

/** Who is writing. The operator's commands have neither a user nor a device. */
export interface Actor {
  clinicId: string;
  userId: string | null;
  deviceId: string | null;
}

export interface StaffActor extends Actor {
  userId: string;
  deviceId: string;
}

export type ClinicHead = Pick<ClinicRow, 'seq' | 'auditPosition' | 'auditHash'>;

interface AuditDetails {
  patientId?: string;
  reason?: string;
  /** Given for an event that a device recorded. */
  id?: string;
  at?: string;
}

const insertEvent = prepared(({ db }, event: AuditRow) => db.insertInto('auditEvents').values(event));

/** One atomic change to a clinic, made while it holds the clinic's row lock. Query only through its `db`. */
export class Write<By extends Actor = Actor> implements Scope {
  readonly clinicId: string;
  /** Whether held `/sync` calls must look again once this commits. */
  wakesDevices = false;

  constructor(
    readonly db: Db,
    readonly actor: By,
    /** The server's clock. */
    readonly at: string,
    readonly head: ClinicHead,
    private readonly auditKey: Buffer,
  ) {
    this.clinicId = actor.clinicId;
  }

  nextSeq(): number {
    this.wakesDevices = true;
    return ++this.head.seq;
  }

  async audit(action: AuditAction, targetType: string, targetId: string, details: AuditDetails = {}): Promise<void> {
    const event = {
      clinicId: this.clinicId,
      position: ++this.head.auditPosition,
      id: details.id ?? randomUUID(),
      userId: this.actor.userId,
      deviceId: this.actor.deviceId,
      action,
      targetType,
      targetId,
      patientId: details.patientId ?? null,
      at: details.at ?? this.at,
      receivedAt: this.at,
      reason: details.reason ?? null,
    };
    this.head.auditHash = chainHash(this.auditKey, this.head.auditHash, event);
    await insertEvent(this, { ...event, hash: this.head.auditHash });
  }

  /** Signs one version of a record. The key outlives a restore, so the server knows its own record when it comes back. */
  proofOf(type: string, record: object): string {
    return keyedHash(this.auditKey, `record ${type} ${canonicalJson({ ...record, proof: undefined })}`).slice(0, 24);
  }

  /** Notes the change as applied, and says whether it already had been. */
  async isRepeat(changeId: string | undefined): Promise<boolean> {
    if (changeId === undefined) return false;
    const noted = await this.db
      .insertInto('appliedChanges')
      .values({ clinicId: this.clinicId, changeId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('changeId')
      .executeTakeFirst();
    return noted === undefined;
  }
}

export type StaffWrite = Write<StaffActor>;

/** Runs a write for the caller of a request. */
export type Commit = <Result>(work: (write: StaffWrite) => Promise<Result>) => Promise<Result>;
