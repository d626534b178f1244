import { isAsTaken } from '@clinic-photos/domain';
import readExif from 'exif-reader';
import type { Metadata } from 'sharp';
import type { Kept } from '../charts';
import { openPhoto, unreadable } from '../pictures';

const MARKER = { baseline: 0xc0, scan: 0xda, adobe: 0xee };
/** The markers that start a frame, of any kind of JPEG. */
const FRAMES = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const POSITION = /Latitude|Longitude|GPSCoordinates|GPSAreaInformation/i;

export interface Pixels {
  content: Buffer;
  width: number;
  height: number;
  channels: number;
  isJpeg: boolean;
  /** False where the original's bytes are sent as they are. */
  isConverted: boolean;
  profile?: Buffer;
}

/** Whether this is a baseline JPEG in grey or YCbCr, the only kind that its transfer syntax allows for a photo. */
function isPlainJpeg(jpeg: Buffer): boolean {
  let isPlain = false;
  for (let at = 2; at + 16 < jpeg.length && jpeg[at] === 0xff; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const marker = jpeg.readUInt8(at + 1);
    if (marker === MARKER.scan) return isPlain;
    if (marker === MARKER.adobe && jpeg[at + 15] === 0) return false;
    if (!FRAMES.includes(marker)) continue;
    const [channels, firstChannel] = [jpeg[at + 9], jpeg.toString('latin1', at + 10, at + 11)];
    isPlain = marker === MARKER.baseline && (channels === 1 || (channels === 3 && firstChannel !== 'R'));
  }
  return false;
}

/** Metadata that cannot be read counts as holding one. */
function holdsLocation({ exif, xmp }: Metadata): boolean {
  try {
    return POSITION.test(`${Object.keys((exif && readExif(exif).GPSInfo) ?? {}).join()} ${xmp?.toString()}`);
  } catch {
    return true;
  }
}

/** The original where a viewer would show it rightly. Otherwise it is turned upright, and loses its metadata. */
export async function pixelsOf(media: Kept<'media'>, original: Buffer, isJpeg: boolean): Promise<Pixels> {
  const photo = openPhoto(media.id, original, media);
  try {
    const header = await photo.metadata();
    const { format, orientation = 1, width, height, channels, icc } = header;
    const isUpright = orientation === 1 && isAsTaken(media);
    if (isJpeg && format === 'jpeg' && isUpright && isPlainJpeg(original) && !holdsLocation(header)) {
      const profile = channels === 3 ? icc : undefined;
      return { content: original, width, height, channels, isJpeg, isConverted: false, profile };
    }
    const colour = photo.toColourspace('srgb');
    const { data, info } = await (isJpeg ? colour.jpeg({ quality: 95 }) : colour.raw()).toBuffer({
      resolveWithObject: true,
    });
    return { content: data, width: info.width, height: info.height, channels: 3, isJpeg, isConverted: true };
  } catch {
    throw unreadable(media.id);
  }
}
