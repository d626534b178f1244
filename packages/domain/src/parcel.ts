import { z } from 'zod';
import { HEADERS } from './changes';

export const PARCEL_PATH = '/parcels';
export const PARCEL_HEADER = 'parcel-label';

const nameSchema = z.string().regex(/^[\w./-]{1,200}$/, 'A name holds up to 200 letters, digits, dots and hyphens');

/**
 * A parcel is one queued call, packed so that the system can send it while the app is not running: in no fixed order,
 * and with nobody to read the answer. Its body stays sealed, and this label says what the call is.
 */
export const parcelLabelSchema = z.object({
  /** The name that the body was sealed under. */
  name: nameSchema,
  /** The parcel that must be delivered first. */
  after: nameSchema.optional(),
  method: z.enum(['POST', 'PATCH', 'PUT']),
  path: z.string().regex(/^\/\w[\w/?&=.-]{0,500}$/, 'The path must be one of this API'),
  headers: z.partialRecord(z.enum([...Object.values(HEADERS), 'content-range']), z.string()).default({}),
  /** How far the device's clock is ahead of the server's. The time of sending is not known when it is packed. */
  clockErrorMs: z.number().optional(),
});
export type ParcelLabel = z.infer<typeof parcelLabelSchema>;

export function parcelHeaders(label: ParcelLabel, token: string): Record<string, string> {
  return {
    authorization: `Bearer ${token}`,
    'content-type': 'application/octet-stream',
    [PARCEL_HEADER]: JSON.stringify(label),
  };
}
