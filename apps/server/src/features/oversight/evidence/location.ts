import readExif from 'exif-reader';
import sharp from 'sharp';

/** Other GPS tags do not count: many cameras write some even when they have no fix. */
const POSITION_TAG = /(Latitude|Longitude|GPSCoordinates|GPSAreaInformation)\b/i;

function holdsPosition(exif: Buffer): boolean {
  try {
    return Object.keys(readExif(exif).GPSInfo ?? {}).some((tag) => POSITION_TAG.test(tag));
  } catch {
    return true;
  }
}

/** Metadata that cannot be read counts as holding a location. */
export async function inspectPhoto(photo: Buffer): Promise<{ extension: string; isLocated: boolean }> {
  const metadata = await sharp(photo)
    .metadata()
    .catch(() => null);
  if (!metadata) return { extension: 'jpg', isLocated: photo.includes('Exif\0\0') };
  const { format, exif, xmp } = metadata;
  return {
    extension: format === 'jpeg' ? 'jpg' : format,
    isLocated: (!!exif && holdsPosition(exif)) || POSITION_TAG.test(xmp?.toString() ?? ''),
  };
}

/** The same pixels, upright, as a PNG. Null where they cannot be decoded. */
export function withoutMetadata(photo: Buffer): Promise<Buffer | null> {
  return sharp(photo, { autoOrient: true })
    .keepIccProfile()
    .png({ compressionLevel: 3 })
    .toBuffer()
    .catch(() => null);
}
