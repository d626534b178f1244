import type { Bytes } from '@clinic-photos/sync';
import { fitWithin, PHOTO_QUALITY, THUMBNAIL_QUALITY } from '../photo/sizing';
import type { PreparedPhoto, Size } from '../photo/types';

/** Carries the limits, which keeps the domain package and its schemas out of the worker's bundle. */
export interface EncodingJob {
  source: ImageBitmap | Blob;
  photoEdge: number;
  thumbnailEdge: number;
}

async function encode(image: ImageBitmap, { width, height }: Size, quality: number): Promise<Bytes> {
  const canvas = new OffscreenCanvas(width, height);
  // In main memory: a canvas on the GPU comes back blank if the driver resets.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser has too little memory to save this photo');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  if (width < image.width) context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function encodePhoto({ source, photoEdge, thumbnailEdge }: EncodingJob): Promise<PreparedPhoto> {
  // Decoding applies a file's EXIF orientation.
  const image = source instanceof Blob ? await createImageBitmap(source) : source;
  try {
    const size = fitWithin(image, photoEdge);
    const jpeg = await encode(image, size, PHOTO_QUALITY);
    return { ...size, jpeg, thumbnail: await encode(image, fitWithin(image, thumbnailEdge), THUMBNAIL_QUALITY) };
  } finally {
    image.close();
  }
}
