import { CHECKED_LONG_EDGE, PHOTO_LONG_EDGE, type Pixels, THUMBNAIL_LONG_EDGE } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';
import type { PictureRef } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { reportingFullStorage } from '../storage-full';
import { PHOTO_QUALITY, reductionSteps, THUMBNAIL_QUALITY } from './sizing';
import type { PreparedPhoto, PreparePhoto, ShotOf, Size, SweepPlainFiles } from './types';

export type { PreparedPhoto } from './types';
export type RawShot = ShotOf<PictureRef>;

/** Each holds several bitmaps on its way, which a phone has little room for. */
export const PHOTOS_AT_ONCE = 1;

const LIBRARY_FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker', 'DocumentPicker', 'outgoing', 'shown'];

let photosInProgress = 0;
let sweepIsDue = false;

async function encode(image: ImageRef, quality: number): Promise<Bytes> {
  // The manipulator can encode only to a file.
  const saved = await reportingFullStorage(() => image.saveAsync({ format: SaveFormat.JPEG, compress: quality }));
  const file = new File(saved.uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** The manipulator gives no pixels, so Skia reads them from its best JPEG. */
async function pixelsOf(image: ImageRef): Promise<Pixels | undefined> {
  const { AlphaType, ColorType, Skia } = await import('@shopify/react-native-skia');
  const { width, height } = image;
  const decoded = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await encode(image, 1)));
  const rgba = decoded?.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  decoded?.dispose();
  return rgba instanceof Uint8Array ? { width, height, rgba } : undefined;
}

async function develop(shot: RawShot, longEdge: number): Promise<PreparedPhoto> {
  // A bitmap is tens of megabytes that the garbage collector cannot see. Steps may share one, so all go at the end.
  const held: { release(): void }[] = 'frame' in shot ? [shot.frame] : [];
  async function render(source: PictureRef | ImageRef | string, steps: Size[]): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    held.push(context);
    for (const size of steps) context.resize(size);
    const image = await context.renderAsync();
    held.push(image);
    return image;
  }

  try {
    // Measured only once it is upright: a source may report its size before rotation.
    const upright = await render('frame' in shot ? shot.frame : shot.picked.uri, []);
    const photo = await render(upright, reductionSteps(upright, longEdge));
    const checked = await render(photo, reductionSteps(photo, CHECKED_LONG_EDGE));
    const small = await render(checked, reductionSteps(checked, THUMBNAIL_LONG_EDGE));
    const jpeg = await encode(photo, PHOTO_QUALITY);
    const thumbnail = await encode(small, THUMBNAIL_QUALITY);
    // A photo that cannot be checked is still a photo.
    const sample = 'frame' in shot ? await pixelsOf(checked).catch(() => undefined) : undefined;
    return { jpeg, thumbnail, sample, width: photo.width, height: photo.height };
  } finally {
    for (const object of held) object.release();
  }
}

/** Only a picker's copy is ours to delete, never the user's own file. */
function deleteCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists && !heldNames.has(copy.name)) copy.delete();
}

export const preparePhoto: PreparePhoto<PictureRef> = async (shot, longEdge = PHOTO_LONG_EDGE) => {
  photosInProgress += 1;
  try {
    return await develop(shot, longEdge);
  } finally {
    photosInProgress -= 1;
    if ('picked' in shot) deleteCopy(shot.picked.uri);
    if (sweepIsDue) sweepPlainFiles();
  }
};

const heldNames = new Set<string>();

/** Spares a chosen or exported file from the lock's sweep, until the returned function is called. */
export function holdPlainFile(name: string): () => void {
  heldNames.add(name);
  return () => void heldNames.delete(name);
}

export const sweepPlainFiles: SweepPlainFiles = () => {
  // A lock must not take the file from under a shot that is being saved.
  sweepIsDue = photosInProgress > 0;
  if (sweepIsDue) return;
  for (const name of LIBRARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    for (const entry of folder.exists ? folder.list() : []) if (!heldNames.has(entry.name)) entry.delete();
  }
};
