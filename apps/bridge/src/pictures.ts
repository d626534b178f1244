import { calendarDateOf, drawAnnotatedPhoto, drawingAsSvg, type Oriented } from '@clinic-photos/domain';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import type { Kept } from './charts';
import { BridgeError } from './errors';

const MARKED_LONG_EDGE = 2400;
const MAX_INPUT_PIXELS = 120_000_000;
/** JPEG, PNG, WebP and HEIF, as the server takes. Nothing else that was uploaded reaches a decoder. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp)/s;

sharp.cache(false);
// For the drawings that are made here.
sharp.unblock({ operation: ['VipsForeignLoadSvgBuffer'] });

export function unreadable(mediaId: string): BridgeError {
  return new BridgeError(`Photo ${mediaId} cannot be read as a picture`);
}

/** Upright and in sRGB, turned as given. */
export function openPhoto(mediaId: string, photo: Buffer, { rotation, flipped }: Oriented = {}): Sharp {
  if (!PHOTO_SIGNATURE.test(photo.toString('latin1', 0, 12))) throw unreadable(mediaId);
  const options = { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS, failOn: 'none' } as const;
  return sharp(photo, options)
    .flop(flipped ?? false)
    .rotate(rotation ?? 0)
    .flatten({ background: 'white' });
}

/** The photo with its marks on it and their notes below, or null where it cannot be read. */
export async function markedCopy(
  media: Kept<'media'>,
  marks: Kept<'annotation'>,
  photo: Buffer,
): Promise<Buffer | null> {
  const reduce = async (): Promise<{ data: Buffer; info: OutputInfo }> =>
    openPhoto(media.id, photo)
      .resize(MARKED_LONG_EDGE, MARKED_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 92 })
      .toBuffer({ resolveWithObject: true });
  const reduced = await reduce().catch(() => null);
  if (!reduced) return null;
  const drawing = drawAnnotatedPhoto({
    photo: { ...media, width: reduced.info.width, height: reduced.info.height },
    items: marks.items,
    caption: `Annotated copy, version ${marks.version} · ${calendarDateOf(marks.createdAt)}`,
  });
  const svg = drawingAsSvg(drawing, () => `data:image/jpeg;base64,${reduced.data.toString('base64')}`);
  return sharp(Buffer.from(svg), { unlimited: true }).jpeg({ quality: 90 }).toBuffer();
}
