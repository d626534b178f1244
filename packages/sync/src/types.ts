import type {
  Annotation,
  Bundle,
  ChangeType,
  ChartType,
  ClinicSetup,
  Comparison,
  Conflict,
  Credentials,
  DeviceEvent,
  Episode,
  EpisodeDetails,
  Health,
  InputOf,
  InviteAcceptance,
  Media,
  MediaDetails,
  MergeChoices,
  NewAnnotation,
  NewComparison,
  NewShotList,
  OperationName,
  PasswordChange,
  Patient,
  PatientAlias,
  PatientDetails,
  RecordOf,
  Refile,
  Role,
  ShotList,
  UploadState,
  User,
} from '@clinic-photos/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Consignment } from './outbox/parcels';
import type { Bytes } from './ports';
import type { Finder } from './view/finder';

/** Read it in React with zustand's `useStore`. */
export type Live<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface SessionUser {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  clinicId: string;
  clinicName: string;
}

/** `approved`: the wait for approval outlasted the app, which kept no password with which to sign in. */
export type SignOutReason = 'revoked' | 'deactivated' | 'expired' | 'roleChanged' | 'approved';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedOut'; reason: SignOutReason | null; email?: string }
  /** The engine asks the server by itself, and signs in once the device is approved. */
  | { phase: 'pending'; shortCode: string }
  | { phase: 'locked'; user: SessionUser }
  | { phase: 'active'; user: SessionUser; passwordResetAt: string | null };

/** A queued file, or a queued record that the server refused or that waits for its author. */
export interface OutboxItem {
  /** The media id for a file. */
  id: string;
  /** Null for a record with no file, and while the store is locked. */
  media: Media | null;
  /** What it is, such as "New patient". */
  label: string;
  /** The MRN that it would give its patient. */
  mrn: string | null;
  patientId: string | null;
  authorId: string;
  /** By this device's clock. */
  queuedAt: number;
  state: Exclude<UploadState, 'stored'>;
  sentBytes: number;
  totalBytes: number;
  tries: number;
  /** Why the last try failed. */
  problem: string | null;
  canDiscard: boolean;
}

export interface Status {
  session: SessionState;
  serverUrl: string | null;
  deviceId: string | null;
  /** Whether our own server answers. */
  online: boolean;
  lastSyncAt: number | null;
  /** From 0 to 1 until the first sync has ended, then null. */
  firstSyncProgress: number | null;
  /** Pulled records that this version cannot read. */
  setAsideCount: number;
  outbox: readonly OutboxItem[];
  /** Files that the server has not yet called stored: the badge's number. */
  pendingFiles: number;
  /** Files and records that exist only on this device. */
  unsentCount: number;
}

/** What this device holds of the files that the server has stored. */
export interface StorageState {
  usedBytes: number;
  budgetBytes: number;
  /** The device is short of space, so stored copies go early and none is fetched ahead. */
  low: boolean;
  /** Pictures and originals being fetched ahead; null when none is waiting. */
  fetching: { done: number; total: number } | null;
}

/** The clinic-wide types that are few enough to list as they are. */
export type ListedType = Exclude<ChangeType, ChartType | 'patient' | 'patientAlias' | 'bundle' | 'conflict' | 'user'>;

/** A patient as the list sorts and searches them. */
export interface Listing {
  readonly id: string;
  readonly searchKey: string;
  /** The server's clock when their latest media arrived, or 0. */
  readonly receivedAt: number;
  readonly deleted: boolean;
  /** May have to be parsed, so read it for the few who are shown. */
  readonly patient: Patient;
}

/** The clinic-wide records, with unsent changes applied. Empty unless a doctor or therapist is signed in. */
export interface Directory {
  /** Sorted by `patientSearchKey`, without deleted and merged patients. */
  patients: readonly Listing[];
  /** The search, the lists and the album. */
  finder: Finder;
  staff: ReadonlyMap<string, User>;
  shotLists: readonly ShotList[];
  /** Open bundles: the Needs filing list. */
  bundles: readonly Bundle[];
  deletedBundles: readonly Bundle[];
  /** The open ones. */
  conflicts: readonly Conflict[];
  /** Every record of the other clinic-wide types, in no order. */
  records: { readonly [Type in ListedType]: readonly RecordOf<Type>[] };
}

/** A patient's or a bundle's records, with unsent changes applied. */
export interface Chart {
  /** The id asked for, or the patient that it has been merged or filed into. */
  id: string;
  patient: Patient | null;
  bundle: Bundle | null;
  /** Every record in the chart, by type and in no order, deleted ones too. */
  records: { readonly [Type in ChartType]: readonly RecordOf<Type>[] };
  /** The open ones. */
  conflicts: readonly Conflict[];
  /** The duplicates that were merged into it. */
  merges: readonly PatientAlias[];
  /** Latest procedure first. */
  episodes: readonly Episode[];
  /** In order of capture, without deleted media. `uploadState` is this device's own for what it is sending. */
  media: readonly Media[];
  deletedMedia: readonly Media[];
  /** Once in this chart, now refiled to another patient. */
  movedMedia: readonly Media[];
  /** In order of version. */
  annotations: readonly Annotation[];
  /** A bundle's annotations of photos that lie in a patient's chart, oldest first. */
  heldAnnotations: readonly Annotation[];
  /** Oldest first. */
  comparisons: readonly Comparison[];
}

export type PasskeyState = 'unavailable' | 'off' | 'on';

/** Failures reject with `ApiError`, `OfflineError` or `InputError`, whose messages can be shown as they are. */
export interface SessionApi {
  /** Checks that a Clinic Photo Records server answers at the typed address, and keeps it. */
  useServer(address: string): Promise<Health>;
  health(): Promise<Health>;
  setUp(setup: ClinicSetup): Promise<void>;
  /** Resolves once the session is `active` or `pending`. */
  signIn(credentials: Credentials): Promise<void>;
  /** Sets the password from an invite or reset code, then signs in. */
  acceptInvite(acceptance: InviteAcceptance): Promise<void>;
  /** Uses an admin recovery code, which also approves this device. */
  recoverAdmin(acceptance: InviteAcceptance): Promise<void>;
  /** This session goes on, and unlocks with the new password. The user's other sessions end. */
  changePassword(change: PasswordChange): Promise<void>;
  /** Hides the clinic's data until `unlock`; syncing goes on. */
  lock(): void;
  /** Needs no network. A workstation takes the password; a phone asks the system. */
  unlock(password?: string): Promise<void>;
  /** Lets a phone's browser unlock with no password, until this session ends. */
  passkey: { state(): Promise<PasskeyState>; add(): Promise<void>; remove(): Promise<void> };
  /** Unsent work stays, and is still sent. Also leaves the `pending` state. */
  signOut(): Promise<void>;
}

/** A file that is read in parts, so that it need not fit in memory. */
export interface FileSource {
  size: number;
  sha256(): Promise<string>;
  read(offset: number, length: number): Promise<Bytes>;
}

export interface NewFile {
  details: MediaDetails;
  content: Bytes | FileSource;
  thumbnail: Bytes | null;
}

/** A place in the outbox under whoever was signed in when it was reserved. Call one of the two. */
export interface FileSlot {
  add(file: NewFile): Promise<string>;
  cancel(): void;
}

export interface Shown {
  id: string;
  patientId?: string | null;
}

/**
 * Each write resolves once it is encrypted and durable on this device, never waits for the network,
 * and rejects with `InputError` or `StorageFullError`. A create resolves to the new record's id.
 */
export interface RecordWriter {
  /**
   * Queues any operation of the registry. `shown` is the record that it alters, or each of them, as the user saw it.
   * What the server would refuse, as far as this device can tell, is refused at once.
   */
  run<Name extends OperationName>(
    name: Name,
    input: Omit<InputOf<Name>, 'id'> & { id?: string },
    shown?: Shown | readonly Shown[],
  ): Promise<string>;
  /** During the first sync, it first asks the server briefly whether the MRN is taken. */
  createPatient(details: PatientDetails): Promise<string>;
  /** Pass only the fields that the user changed, and the patient that the form began with. */
  editPatient(patientId: string, changed: Partial<PatientDetails>, shown?: Patient): Promise<void>;
  deletePatient(patientId: string, reason: string): Promise<void>;
  restorePatient(patientId: string): Promise<void>;
  mergePatient(patientId: string, intoPatientId: string, reason: string, choices?: MergeChoices): Promise<void>;
  createEpisode(patientId: string, details: EpisodeDetails): Promise<string>;
  editEpisode(episode: Episode, changed: Partial<EpisodeDetails>): Promise<void>;
  addFile(file: NewFile): Promise<string>;
  /** For the shutter: the shot is queued even if the session ends while it is being processed. */
  reserveFile(): FileSlot;
  deleteMedia(media: Media, reason: string): Promise<void>;
  /** The media all belong to one chart. */
  refile(media: readonly Media[], correction: Omit<Refile, 'mediaIds'>): Promise<void>;
  /** `base` is the version that was edited, or null for none. Left out, it is the latest that this device shows. */
  annotate(
    media: Media,
    marks: Pick<NewAnnotation, 'items' | 'visibleDefault'>,
    base?: Annotation | null,
  ): Promise<string>;
  fileComparison(
    before: Media,
    after: Media,
    options: Pick<NewComparison, 'note' | 'mode' | 'alignment' | 'sizing' | 'shown'>,
  ): Promise<string>;
  createShotList(list: Omit<NewShotList, 'id'>): Promise<string>;
  /** A stand-in for a patient who is not yet known. Use its id as the `patientId` of an episode and its shots. */
  createBundle(): Promise<string>;
  fileBundle(bundleId: string, patientId: string): Promise<void>;
  deleteBundle(bundleId: string, reason: string): Promise<void>;
  /** Audits that a person was shown something, or saved a picture. */
  logEvent(event: Omit<DeviceEvent, 'id' | 'at'>): Promise<void>;
}

export interface RecordReader {
  directory: Live<Directory>;
  /** An exact match, which may be a deleted patient, or the chart into which the MRN's patient was merged. */
  findByMrn(mrn: string): Patient | null;
  /** During the first sync, brings the server's matches for a search into the directory. It never rejects. */
  fetchMatches(query: string): Promise<void>;
  /** `findByMrn`, which during the first sync also asks the server briefly. */
  lookUpMrn(mrn: string): Promise<Patient | null>;
  /** Follows merges; may be a deleted patient. */
  findPatient(patientId: string): Patient | null;
  readChart(patientId: string): Promise<Chart>;
  /** Calls back with the chart now and after each change. Returns a function that stops it. */
  watchChart(patientId: string, onChart: (chart: Chart) => void, onError: (error: unknown) => void): () => void;
}

/** `thumbnail` and `preview` are JPEGs; `content` is the original. */
export type Rendition = 'thumbnail' | 'preview' | 'content';

export interface FileReader {
  /** From this device if it is here, otherwise from the server, checked and kept. Null where it has not arrived yet. */
  read(media: Media, rendition: Rendition): Promise<Bytes | null>;
  /** A range of the original, for files too large to hold in memory. */
  readRange(media: Media, offset: number, length: number): Promise<Bytes>;
  /** Something that the server works out from a file, at `/media/:id/<path>`, kept for use offline. */
  readDerived(media: Media, path: string): Promise<Bytes>;
}

export interface ServerCall {
  method?: 'GET' | 'POST' | 'PATCH';
  /** With its query, such as `/audit-events?userId=…`. */
  path: string;
  body?: unknown;
  timeoutMs?: number;
  /** Takes a successful answer piece by piece, for one too large to hold in memory. */
  onPiece?: (piece: Bytes) => void;
  signal?: AbortSignal;
}

/** For what only the server knows: admin lists, the audit log, diagnosis search. */
export interface ServerApi {
  json<Result>(call: ServerCall, schema: { parse(value: unknown): Result }): Promise<Result>;
  bytes(call: ServerCall): Promise<Bytes>;
}

/** Small documents that stay on this device, sealed, for the user who is signed in. Names hold no patient data. */
export interface DeviceNotes {
  read<Note>(name: string): Promise<Note | null>;
  /** Null removes it. */
  write(name: string, note: unknown): Promise<void>;
}

export interface Engine {
  status: Live<Status>;
  storage: Live<StorageState>;
  session: SessionApi;
  records: RecordReader;
  write: RecordWriter;
  files: FileReader;
  server: ServerApi;
  notes: DeviceNotes;
  /** One sealed text for each user, for work that is not yet saved. It never leaves the device. */
  drafts: { read(): Promise<string | null>; write(text: string | null): Promise<void> };
  /** The unsent work, for the system to send while the app is not running. It needs no key, and changes nothing. */
  packParcels(): Consignment;
  /** Sends a failed item again, or all of them. */
  retry(itemId?: string): Promise<void>;
  /** Gives up an item whose `canDiscard` is set. */
  discard(itemId: string): Promise<void>;
  /** Call when the network or the app comes back, to check the connection now. */
  wake(): void;
  start(): Promise<void>;
  /** Resolves once nothing more will be written. */
  stop(): Promise<void>;
}
