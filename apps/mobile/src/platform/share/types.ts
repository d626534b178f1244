import type { Bytes } from '@clinic-photos/sync';

export interface OutgoingFile {
  /** It leaves the app's protection, so it must tell nothing of the patient. */
  name: string;
  mimeType: string;
  bytes: Bytes;
}

/** Hands a file to the user: a download in a browser, the share sheet on a phone. Audit it first. */
export type SaveFile = (file: OutgoingFile) => Promise<void>;
