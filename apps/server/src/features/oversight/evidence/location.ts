import readExif from 'exif-reader';
import sharp from 'sharp';
import { decodePicture, rawBytesOf } from '../../files/pictures';
import type { Original } from './originals';

/** An export holds its PNG for as long as the reader takes. This allows 24 megapixels. */
const MAX_PNG_BYTES = 75_000_000;
const MARKER = { start: 0xd8, end: 0xd9, scan: 0xda, jfif: 0xe0, profile: 0xe2, adobe: 0xee };

/** Other GPS tags do not count: many cameras write some even when they have no fix. */
const POSITION_TAG = /(Latitude|Longitude|GPSCoordinates|GPSAreaInformation)\b/i;

function holdsPosition(exif: Buffer): boolean {
  try {
    return Object.keys(readExif(exif).GPSInfo ?? {}).some((tag) => POSITION_TAG.test(tag));
  } catch {
    return true;
  }
}

/** An EXIF segment that holds the orientation alone. */
function orientationSegment(orientation: number): Buffer {
  const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation} 0000 00000000`.replaceAll(' ', '');
  return Buffer.concat([Buffer.of(0xff, 0xe1, 0, 34), Buffer.from('Exif\0\0'), Buffer.from(tiff, 'hex')]);
}

/** Where the next marker starts. Within a scan, 0xff is followed by 0 or by a restart's number. */
function nextMarker(jpeg: Buffer, from: number): number {
  let at = jpeg.indexOf(0xff, from);
  const isData = (byte = 0): boolean => byte === 0 || byte === 0xff || (byte & 0xf8) === 0xd0;
  while (at >= 0 && isData(jpeg[at + 1])) at = jpeg.indexOf(0xff, at + 1);
  return at < 0 ? jpeg.length : at;
}

/** Copies only the segments that pixels and their colours need, and nothing after the picture's end. It decodes nothing. */
function bareJpeg(jpeg: Buffer, orientation = 1): Buffer {
  const kept = [Buffer.of(0xff, MARKER.start), orientationSegment(orientation)];
  for (let at = nextMarker(jpeg, 2); at + 4 <= jpeg.length && jpeg[at + 1] !== MARKER.end;) {
    const marker = jpeg.readUInt8(at + 1);
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarker(jpeg, end);
    const isProfile = marker === MARKER.profile && jpeg.toString('latin1', at + 4, at + 15) === 'ICC_PROFILE';
    if (marker <= MARKER.jfif || marker === MARKER.adobe || isProfile) {
      kept.push(jpeg.subarray(at, marker === MARKER.scan ? next : end));
    }
    at = next;
  }
  return Buffer.concat([...kept, Buffer.of(0xff, MARKER.end)]);
}

/**
 * The photo, or where it holds a location its pixels alone: as an upright PNG, or as a bare JPEG where that would take
 * too much memory. Null where the location cannot be removed. Metadata that cannot be read counts as holding one.
 */
export async function withoutLocation(photo: Buffer): Promise<Original | null> {
  const header = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header) return photo.includes('Exif\0\0') ? null : { extension: 'jpg', content: photo };
  const { format, exif, xmp, orientation } = header;
  const extension = format === 'jpeg' ? 'jpg' : format;
  if (!(exif && holdsPosition(exif)) && !POSITION_TAG.test(xmp?.toString() ?? '')) return { extension, content: photo };

  const raw = rawBytesOf(header);
  // Turning it holds the pixels once, and the PNG may be as large again.
  const png =
    raw <= MAX_PNG_BYTES &&
    (await decodePicture(photo, (picture) => picture.keepIccProfile().png({ compressionLevel: 3 }), 2 * raw));
  if (png) return { extension: 'png', content: png, isStripped: true };
  return format === 'jpeg' ? { extension, content: bareJpeg(photo, orientation), isStripped: true } : null;
}
