import type { Drawing } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';

/** Paints a drawing as a JPEG with no metadata, in the device's own fonts. It writes no file. */
export type PaintDrawing = (drawing: Drawing, readPhoto: (mediaId: string) => Promise<Bytes>) => Promise<Bytes>;
