import type { Links, Operation, OperationKind } from './operations';

/**
 * What a queued item is. It holds no patient data and is not sealed, so a device that is
 * signed out, locked or revoked can still send the sealed body and file that it points to.
 */
export interface Envelope extends Links {
  /** The created record's id, or the edit's `changeId`. */
  id: string;
  order: number;
  kind: OperationKind;
  authorId: string;
  deviceId: string;
  clinicId: string;
  /** The key that sealed its body and file. */
  keyId: string;
  queuedAt: number;
  fileBytes: number | null;
  /** The session that signed it, and the signature. An item from release 0.1.0 has neither. */
  sessionId?: string;
  proof?: string;
}

export type EntryState =
  /** It goes when its turn comes. */
  | 'ready'
  /** Its record, or one part of its file, is on the way. */
  | 'sending'
  /** Its body is being replaced. */
  | 'amending'
  /** It waits out a backoff. */
  | 'resting'
  /** Only its author's session may send it, and there is none. It holds back nothing meanwhile. */
  | 'awaitingAuthor'
  /** It has used up its tries, and waits for Retry. */
  | 'failed'
  /** The server turned it down, or it is damaged. It waits for Retry. */
  | 'refused'
  /** The server has all of it. It stays until the replica shows it. */
  | 'delivered';

/** The server's word that it has the whole item. */
export interface Receipt {
  /** A pull that has reached this position includes the item. */
  position: number;
  /** Names the server's history at that moment, so that the device can check that it still stands. */
  point: string | null;
}

/** How far an item has come. Only `Outbox` changes it. */
export interface Progress {
  state: EntryState;
  /** The server has the record; its file may still be on the way. */
  recordSent: boolean;
  /** The bytes that the server holds; null until it has said so in this run. */
  offset: number | null;
  /** The highest offset so far. Only passing it counts as progress. */
  furthestOffset: number;
  tries: number;
  problem: string | null;
  /** The server found no such patient or episode, and is now asked to put it in Needs filing if need be. */
  mismatched: boolean;
  receipt: Receipt | null;
}

export const NOT_STARTED: Progress = {
  state: 'ready',
  recordSent: false,
  offset: null,
  furthestOffset: 0,
  tries: 0,
  problem: null,
  mismatched: false,
  receipt: null,
};

export interface Entry extends Readonly<Progress> {
  envelope: Envelope;
  /** Null without the key, or where the body is damaged. A thumbnail is left on disk. */
  operation: Operation | null;
}

/** The problem of an item whose file was given up after delivery, by a full device, and then lost by a restored server. */
export const FILE_GONE = 'The server has lost this file, and this device gave up its copy when it ran out of space';

function holdsFile({ envelope, problem }: Entry): boolean {
  return envelope.fileBytes !== null && problem !== FILE_GONE;
}

export function isUnsent({ state }: Entry): boolean {
  return state !== 'delivered';
}

export function awaitsRetry({ state }: Entry): boolean {
  return state === 'failed' || state === 'refused';
}

/** It goes no further until a person does something. */
export function isStuck(entry: Entry): boolean {
  return awaitsRetry(entry) || entry.state === 'awaitingAuthor';
}

/** It adds a record or sends bytes, and changes nothing that exists. */
export function isAddition({ envelope }: Entry): boolean {
  return envelope.creates !== null || envelope.fileBytes !== null;
}

/** All that a revoked device lets go unsent: what the server has turned down, unless it has a file. */
export function isBeyondHandOver(entry: Entry): boolean {
  const { state, envelope } = entry;
  return !holdsFile(entry) && (state === 'refused' || (state === 'awaitingAuthor' && envelope.creates !== null));
}

/** A file is never let go, and neither is a new record that may yet get through. */
export function canDiscard(entry: Entry): boolean {
  return !holdsFile(entry) && isStuck(entry) && !(entry.state === 'failed' && entry.envelope.creates);
}

export function uploadStateOf(entry: Entry): 'queued' | 'uploading' | 'failed' {
  if (awaitsRetry(entry)) return 'failed';
  return entry.state === 'sending' || (entry.offset && entry.state === 'ready') ? 'uploading' : 'queued';
}
