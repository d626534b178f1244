import type { AuditEvent, BridgeOutput, ChangeType, DeviceKind, DeviceStatus, Role } from '@clinic-photos/domain';
import type { Kysely } from 'kysely';

/** SQLite has no boolean type. Times are ISO 8601 text in UTC, which sorts in order. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface ClinicRow {
  id: string;
  name: string;
  createdAt: string;
  /** Names this history of the clinic. Cursors carry it. */
  epoch: string;
  seq: number;
  auditPosition: number;
  auditHash: string;
}

/** Every synced record, held as the JSON that devices receive. */
export interface RecordRow {
  clinicId: string;
  type: ChangeType;
  id: string;
  seq: number;
  /** The patient or bundle whose chart holds it. */
  chartId: string | null;
  /** An annotation's photo. */
  mediaId: string | null;
  /** What its first create said, which tells a repeat from a reused id. */
  origin: string;
  /** Set on what the status page counts: open conflicts and bundles, and lost or damaged files that are not deleted. */
  waits: Flag | null;
  bodyLength: number;
  body: string;
}

export interface PatientKeysRow {
  clinicId: string;
  patientId: string;
  mrn: string;
  mrnKey: string;
  /** A merged patient's MRN, which leads to the kept chart for as long as nobody else holds it. */
  mergedMrnKey: string | null;
  searchKey: string;
  deleted: Flag;
}

export interface UserRow {
  clinicId: string;
  id: string;
  email: string;
  displayName: string;
  role: Role;
  active: Flag;
  passwordHash: string | null;
  passwordResetAt: string | null;
}

export interface DeviceRow {
  clinicId: string;
  id: string;
  secretHash: string;
  userId: string | null;
  kind: DeviceKind | 'bridge';
  label: string;
  shortCode: string;
  status: DeviceStatus;
  stolen: Flag;
  lastSeenAt: string;
  lastSyncAt: string | null;
  unsentCount: number;
  /** A bridge's last report on its outputs, as JSON. */
  outputs: string | null;
}

export const SIGNED_OUT = '';
export const ENDED = 'ended';

export interface SessionRow {
  id: string;
  clinicId: string;
  userId: string;
  deviceId: string;
  /**
   * `SIGNED_OUT` once the user has signed out: the row stays, so that their unsent work still reaches its charts.
   * `ENDED` once that work is sent: the row then stays for good, to refuse the upload token.
   */
  refreshHash: string;
  successorHash: string | null;
  expiresAt: string;
}

export interface CodeRow {
  hash: string;
  purpose: 'firstClinic' | 'furtherClinic' | 'password' | 'recovery' | 'bridge';
  /** What a bridge will be called. */
  label: string | null;
  clinicId: string | null;
  userId: string | null;
  expiresAt: string;
}

export interface MediaKey {
  clinicId: string;
  mediaId: string;
}

export interface FileRow extends MediaKey {
  wrappedKey: Buffer;
  heldBytes: number;
}

export interface ParcelKey {
  clinicId: string;
  deviceId: string;
  /** The name that its body is sealed under. */
  id: string;
  expiresAt: number;
}

export interface HeldParcelRow extends ParcelKey {
  afterId: string;
  bytes: number;
  sealedCall: Buffer;
  body: Buffer;
}

export interface StoredObject {
  objectKey: string;
  bytes: number;
}

export interface FilePart extends StoredObject {
  start: number;
}

export interface AuditRow extends Omit<AuditEvent, 'mrn' | 'userName' | 'deviceLabel' | 'capturedAt'> {
  position: number;
  hash: string;
}

/** An admin's evidence export. */
export interface LockedExportRow {
  clinicId: string;
  id: string;
  patientId: string;
  createdBy: string;
  createdAt: string;
  sealedPassphrase: Buffer;
}

export interface Tables {
  clinics: ClinicRow;
  records: RecordRow;
  appliedChanges: { clinicId: string; changeId: string };
  /** A random mark for each sequence number, which tells this history from one that a restored copy has replaced. */
  history: { clinicId: string; seq: number; mark: string };
  /** What each device has added under upload tokens on its latest day of doing so. */
  heldParcels: HeldParcelRow;
  passedParcels: ParcelKey;
  uploadQuotas: { clinicId: string; deviceId: string; day: string; items: number; kibibytes: number };
  users: UserRow;
  devices: DeviceRow;
  sessions: SessionRow;
  codes: CodeRow;
  patientKeys: PatientKeysRow;
  /** For each device, when a cursor was issued from which it follows the present history. Older ones recover nothing. */
  followers: { clinicId: string; deviceId: string; cursorAt: string };
  /** The charts that a photo has been refiled out of. */
  formerCharts: MediaKey & { chartId: string };
  files: FileRow;
  fileParts: MediaKey & FilePart;
  /** Stored files that do not read back whole. */
  damagedFiles: MediaKey & { foundAt: string };
  /** What devices have sent so far of the right bytes for a damaged file. */
  spareParts: MediaKey & FilePart;
  thumbnails: MediaKey & { sealed: Buffer };
  previews: MediaKey & StoredObject;
  auditEvents: AuditRow;
  /** Which bridges have put a file in their folder or PACS. */
  deliveries: MediaKey & { deviceId: string; kind: BridgeOutput; deliveredAt: string };
  strayCopies: { clinicId: string; id: string; deviceId: string; body: string; listedAt: string; done: Flag };
  lockedExports: LockedExportRow;
  /** Wrong passwords and codes, as the time (ms since 1970) at which the last of them stops counting. */
  guesses: { subject: string; forgottenAt: number };
  /** WHO's full list, as JSON, once the operator has imported it. At most one row. */
  icdReleases: { digest: string; entries: string };
}

export type Db = Kysely<Tables>;

/** The database as one clinic sees it. Every query through a scope filters on its `clinicId`. */
export interface Scope {
  db: Db;
  clinicId: string;
}
