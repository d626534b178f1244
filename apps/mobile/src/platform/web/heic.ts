import type * as HeicTo from 'heic-to/csp';
import { importVendor } from './vendor';

/** Of the browsers, only Safari decodes HEIC by itself. */
export async function decodeHeic(blob: Blob, isDisplayP3: boolean): Promise<ImageBitmap> {
  const { heicTo } = await importVendor<typeof HeicTo>('heic-to.js');
  const bitmap = await heicTo({ blob, type: 'bitmap' });
  const { width, height } = bitmap;
  const context = isDisplayP3 && new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) return bitmap;
  // The decoder passes an iPhone's wider colours off as sRGB, which would make inflamed skin look paler.
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return createImageBitmap(new ImageData(data, width, height, { colorSpace: 'display-p3' }));
}
