import readExif from 'exif-reader';
import sharp from 'sharp';

const XMP_POSITION = /(Latitude|Longitude|GPSCoordinates)/i;

function holdsPosition(exif: Buffer): boolean {
  try {
    // Many cameras write a version number here even when they have no fix.
    return Object.keys(readExif(exif).GPSInfo ?? {}).some((tag) => tag !== 'GPSVersionID');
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
    isLocated: (!!exif && holdsPosition(exif)) || XMP_POSITION.test(xmp?.toString() ?? ''),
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
