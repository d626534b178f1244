import type { Bytes } from '@clinic-photos/sync';

export interface OutgoingFile {
  /** It leaves the app's protection, so it must tell nothing of the patient. */
  name: string;
  mimeType: string;
  bytes: Bytes;
}

/** Hands a file to the user: a download in a browser, the share sheet on a phone. Audit it first. */
export type SaveFile = (file: OutgoingFile) => Promise<void>;

export interface StreamedFile extends Omit<OutgoingFile, 'bytes'> {
  /** Writes the file piece by piece. If it rejects, nothing is handed over. */
  produce(write: (piece: Bytes) => void): Promise<void>;
}

/** As `SaveFile`, for a file too large to hold in memory. */
export type SaveStreamedFile = (file: StreamedFile) => Promise<void>;
