import { z } from 'zod';

/** Whether a clinic's photos are safe, for its admin. It holds counts only, since admins see no patients. */
export const serverStatusSchema = z.object({
  /** The server's clock. */
  now: z.string(),
  backup: z.object({
    /** When the last backup that held every stored file was finished. */
    goodAt: z.string().nullable(),
    /** What went wrong in the last try, if anything did. */
    problem: z.string().nullable(),
  }),
  /** When an admin confirmed that a copy of the master key is kept elsewhere. */
  keyKeptAt: z.string().nullable(),
  damagedFiles: z.number(),
  /** Files that a restore lost, and no device has sent again. */
  lostFiles: z.number(),
  /** Null where the store does not tell, as with S3. */
  freeBytes: z.number().nullable(),
  conflicts: z.number(),
  needsFiling: z.number(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;
