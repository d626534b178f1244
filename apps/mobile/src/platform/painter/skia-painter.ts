import { originalOf, centredIn } from '@clinic-photos/domain';
import type { PhotoMark } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';
import { ClipOp, FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { SkCanvas } from '@shopify/react-native-skia';
import { PHOTO_QUALITY } from '../photo/sizing';
import { paintInk } from './skia-ink';
import type { PaintDrawing } from './types';

function paintPhoto(canvas: SkCanvas, photo: PhotoMark, jpeg: Bytes): void {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  if (!image) throw new Error('A photo could not be read as a picture');
  const {
    placement: { a, b, x, y },
    clip,
    overlay = [],
  } = photo;
  const { original, turn } = originalOf(photo);
  const fitted = centredIn({ width: image.width(), height: image.height() }, original);
  const [bounds, layer] = [Skia.XYWHRect(clip.x, clip.y, clip.width, clip.height), Skia.Paint()];
  layer.setAlphaf(photo.opacity ?? 1);
  if (photo.opacity === undefined) canvas.save();
  else canvas.saveLayer(layer, bounds);
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.save();
  canvas.concat(Skia.Matrix([a, -b, x, b, a, y, 0, 0, 1]));
  canvas.concat(Skia.Matrix([turn[0], turn[2], turn[4], turn[1], turn[3], turn[5], 0, 0, 1]));
  canvas.translate(fitted.x, fitted.y);
  canvas.scale(fitted.a, fitted.a);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
  for (const mark of overlay) paintInk(canvas, mark);
  canvas.restore();
  image.dispose();
}

export const paintWithSkia: PaintDrawing = async ({ width, height, marks }, readPhoto) => {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('This device has too little memory to make the picture');
  try {
    const canvas = surface.getCanvas();
    for (const mark of marks) {
      if (mark.kind === 'photo') paintPhoto(canvas, mark, await readPhoto(mark.mediaId));
      else paintInk(canvas, mark);
    }
    const picture = surface.makeImageSnapshot();
    const jpeg = new Uint8Array(picture.encodeToBytes(ImageFormat.JPEG, PHOTO_QUALITY * 100));
    picture.dispose();
    return jpeg;
  } finally {
    surface.dispose();
  }
};
