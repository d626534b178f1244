import { z } from 'zod';
import { valuesSchema } from './fields';
import { changeSchema } from './records';
import { roleSchema } from './roles';

export const syncPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The caller now holds every change up to this sequence number. */
  position: z.number(),
  /** The clinic's latest sequence number. */
  head: z.number(),
  /** The caller's role as it is now. */
  role: roleSchema,
  /** The server's clock, which expiry trusts more than the device's. */
  serverTime: z.string(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const MAX_LOST_RECORDS = 200;

/** The records that a device holds from a history that the server has lost, exactly as it was sent them. */
export const lostRecordsSchema = z.object({
  cursor: z.string().max(200),
  changes: z.array(z.object({ type: z.string(), record: valuesSchema })).max(MAX_LOST_RECORDS),
});
export const missingFilesSchema = z.object({ missingFiles: z.array(z.string()) });

export const MAX_RECEIPTS = 1000;
export const receiptsSchema = z.object({ receipts: z.array(z.string().max(60)).max(MAX_RECEIPTS) });
export const lostReceiptsSchema = z.object({ lost: z.array(z.string()) });

export const uploadTokenSchema = z.object({ uploadToken: z.string(), authorKey: z.string().optional() });

export const HEADERS = {
  /** On the answer to a write: a sync that has reached this position includes the write. */
  syncPosition: 'sync-position',
  /** On the answer to a write: names the point in the server's history, so that a device can ask whether it still stands. */
  syncReceipt: 'sync-receipt',
  /** On a write from a device's queue: work whose chart or episode does not match goes to Needs filing. */
  queuedWork: 'queued-work',
  /** On a queued file whose refile cannot follow yet: `patientId/episodeId`, for which it then waits in Needs filing. */
  refiledTo: 'refiled-to',
  /** On a write under an upload token: what `proveAuthor` gave when it was made. */
  authorProof: 'author-proof',
  /** On a request: the device's clock, in milliseconds since 1970. */
  deviceTime: 'device-time',
  /** On a request whose body is still encrypted with the device key: the name that it was sealed under. */
  sealedAs: 'sealed-as',
} as const;
