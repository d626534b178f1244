import type { Bytes } from '@clinic-photos/sync';
import { fitWithin, PHOTO_QUALITY, THUMBNAIL_QUALITY } from '../photo/sizing';
import type { PreparedPhoto, Size } from '../photo/types';

const FALSE_ENCODER =
  'This browser’s protection against fingerprinting would store a false picture. Turn it off for this site (in Firefox, privacy.resistFingerprinting), or use another browser.';
const PROBE_COLORS = [
  [200, 80, 70],
  [40, 160, 90],
  [60, 70, 190],
];
/** One of JPEG's blocks. */
const PROBE_EDGE = 16;
/** Passes JPEG's rounding, and the faint noise that Brave and Safari add, which spoils no photo. */
const PROBE_NOISE = 16;

/** Carries the limits, which keeps the domain package and its schemas out of the worker's bundle. */
export interface EncodingJob {
  source: ImageBitmap | VideoFrame | Blob;
  photoEdge: number;
  sampleEdge: number;
  thumbnailEdge: number;
}

function sizeOf(image: ImageBitmap | VideoFrame | OffscreenCanvas): Size {
  return 'displayWidth' in image ? { width: image.displayWidth, height: image.displayHeight } : image;
}

function contextOf(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D {
  // In main memory: a canvas on the GPU comes back blank if the driver resets.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser has too little memory to save this photo');
  return context;
}

function draw(image: ImageBitmap | VideoFrame | OffscreenCanvas, longEdge: number): OffscreenCanvas {
  const { width, height } = fitWithin(sizeOf(image), longEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = contextOf(canvas);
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

/**
 * A browser that resists fingerprinting answers with stripes or a blank, and no error, when a canvas is read. It can
 * start or stop at any time, so a known picture goes through the encoder beside each real one.
 */
export async function requireTrueEncoder(): Promise<void> {
  const canvas = new OffscreenCanvas(PROBE_EDGE * PROBE_COLORS.length, PROBE_EDGE);
  const context = contextOf(canvas);
  for (const [at, color] of PROBE_COLORS.entries()) {
    context.fillStyle = `rgb(${color.join()})`;
    context.fillRect(at * PROBE_EDGE, 0, PROBE_EDGE, PROBE_EDGE);
  }
  const encoded = await createImageBitmap(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }));
  context.drawImage(encoded, 0, 0);
  encoded.close();
  const { data } = context.getImageData(0, PROBE_EDGE / 2, canvas.width, 1);
  const isTrue = PROBE_COLORS.every((color, at) =>
    color.every(
      (level, channel) => Math.abs((data[(at + 0.5) * PROBE_EDGE * 4 + channel] ?? 0) - level) <= PROBE_NOISE,
    ),
  );
  if (!isTrue) throw new Error(FALSE_ENCODER, { cause: 'The canvas gave false pixels' });
}

export async function encodePhoto({
  source,
  photoEdge,
  sampleEdge,
  thumbnailEdge,
}: EncodingJob): Promise<PreparedPhoto> {
  // Decoding applies a file's EXIF orientation.
  const image = source instanceof Blob ? await createImageBitmap(source) : source;
  let photo: OffscreenCanvas;
  try {
    photo = draw(image, photoEdge);
  } finally {
    // Before the encoding, since a frame is one of the camera's few buffers.
    image.close();
  }
  const [jpeg] = await Promise.all([encode(photo, PHOTO_QUALITY), requireTrueEncoder()]);
  const small = draw(photo, sampleEdge);
  const thumbnail = await encode(draw(small, thumbnailEdge), THUMBNAIL_QUALITY);
  const { width, height, data: rgba } = contextOf(small).getImageData(0, 0, small.width, small.height);
  const sample = source instanceof Blob ? undefined : { width, height, rgba };
  return { width: photo.width, height: photo.height, jpeg, thumbnail, sample };
}
