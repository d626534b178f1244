import type { Links, Operation, OperationKind } from './operations';

export const OUTBOX_FORMAT = 1;

/**
 * A queued item as it is stored. It holds no patient data and is not sealed, so a device that is
 * signed out, locked or revoked can still send the sealed body and file that it points to.
 */
export interface Envelope extends Links {
  format: typeof OUTBOX_FORMAT;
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
  /** The server has the record; its file may still be on the way. */
  recordSent: boolean;
  /** Set once the server has all of it. The item stays until the replica has pulled this far. */
  doneAtPosition: number | null;
  /** Names the server's history at that moment, so that the device can check that it still stands. */
  receipt: string | null;
  tries: number;
  /** Waits for a manual retry. */
  failed: boolean;
  /** It failed because the server turned it down or it is damaged, not for want of tries. */
  refused: boolean;
  problem: string | null;
}

/** How sending stands before the first try. */
export const UNSENT = {
  recordSent: false,
  doneAtPosition: null,
  receipt: null,
  tries: 0,
  failed: false,
  refused: false,
  problem: null,
};

export interface Entry {
  envelope: Envelope;
  /** Null without the key, or where the body is damaged. A thumbnail is left on disk. */
  operation: Operation | null;
  /** The bytes that the server holds; null until it has said so in this run. */
  offset: number | null;
  /** The highest offset so far. Only passing it counts as progress. */
  furthestOffset: number;
  inFlight: boolean;
  /** Waiting out a backoff. */
  resting: boolean;
  /** Only its author's session may send it, and there is none. It holds back nothing meanwhile. */
  parked: boolean;
  /** The server found no such patient or episode, and is now asked to put it in Needs filing if need be. */
  mismatched: boolean;
}

export function isUnsent({ envelope }: Entry): boolean {
  return envelope.doneAtPosition === null;
}

/** The upload-only credential adds records and sends bytes. It changes nothing. */
export function isAddition({ envelope }: Entry): boolean {
  return envelope.creates !== null || envelope.fileBytes !== null;
}

/** All that a revoked device lets go unsent: what the server has turned down, unless it has a file. */
export function isBeyondHandOver({ envelope: { fileBytes, creates, refused }, parked, inFlight }: Entry): boolean {
  return fileBytes === null && !inFlight && (refused || (parked && creates !== null));
}

/** A file is never let go, and neither is a new record that may yet get through. */
export function canDiscard({ envelope, parked, inFlight }: Entry): boolean {
  const { fileBytes, creates, failed, refused } = envelope;
  return fileBytes === null && !inFlight && (parked || refused || (failed && !creates));
}

export function uploadStateOf(entry: Entry): 'queued' | 'uploading' | 'failed' {
  if (entry.envelope.failed) return 'failed';
  return entry.inFlight || (entry.offset && !entry.resting) ? 'uploading' : 'queued';
}
