import type { Bytes } from '@clinic-photos/sync';
import { fitWithin, PHOTO_QUALITY, THUMBNAIL_QUALITY } from '../photo/sizing';
import type { PreparedPhoto, Size } from '../photo/types';

/** Carries the limits, which keeps the domain package and its schemas out of the worker's bundle. */
export interface EncodingJob {
  source: ImageBitmap | VideoFrame | Blob;
  photoEdge: number;
  thumbnailEdge: number;
}

function sizeOf(image: ImageBitmap | VideoFrame | OffscreenCanvas): Size {
  return 'displayWidth' in image ? { width: image.displayWidth, height: image.displayHeight } : image;
}

function draw(image: ImageBitmap | VideoFrame | OffscreenCanvas, longEdge: number): OffscreenCanvas {
  const { width, height } = fitWithin(sizeOf(image), longEdge);
  const canvas = new OffscreenCanvas(width, height);
  // In main memory: a canvas on the GPU comes back blank if the driver resets.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser has too little memory to save this photo');
  if (image instanceof ImageBitmap) {
    // JPEG has no transparency, and would show it as black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  if (width < sizeOf(image).width) context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

async function encode(canvas: OffscreenCanvas, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function encodePhoto({ source, photoEdge, thumbnailEdge }: EncodingJob): Promise<PreparedPhoto> {
  // Decoding applies a file's EXIF orientation.
  const image = source instanceof Blob ? await createImageBitmap(source) : source;
  let photo: OffscreenCanvas;
  try {
    photo = draw(image, photoEdge);
  } finally {
    // Before the encoding, since a frame is one of the camera's few buffers.
    image.close();
  }
  const jpeg = await encode(photo, PHOTO_QUALITY);
  const thumbnail = await encode(draw(photo, thumbnailEdge), THUMBNAIL_QUALITY);
  return { width: photo.width, height: photo.height, jpeg, thumbnail };
}
