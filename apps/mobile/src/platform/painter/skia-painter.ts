import { placePhoto } from '@clinic-photos/domain';
import type { BoxMark, PhotoMark, TextMark } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';
import { ClipOp, FilterMode, FontWeight, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { SkCanvas } from '@shopify/react-native-skia';
import { PHOTO_QUALITY } from '../photo/sizing';
import type { PaintDrawing } from './types';

/** Lines come already broken. */
const UNBROKEN_WIDTH = 100_000;

function paintBox(canvas: SkCanvas, { x, y, width, height, color }: BoxMark): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(Skia.XYWHRect(x, y, width, height), paint);
}

/** A paragraph, unlike `drawText`, joins and orders letters and falls back through the system's fonts. */
function paintText(canvas: SkCanvas, { text, x, y, size, bold, color }: TextMark): void {
  const fontStyle = { weight: bold ? FontWeight.SemiBold : FontWeight.Normal };
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({ color: Skia.Color(color), fontSize: size, fontStyle })
    .addText(text)
    .build();
  paragraph.layout(UNBROKEN_WIDTH);
  paragraph.paint(canvas, x, y - (paragraph.getLineMetrics()[0]?.baseline ?? size));
}

function paintPhoto(canvas: SkCanvas, { size, placement: { a, b, x, y }, clip }: PhotoMark, jpeg: Bytes): void {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  if (!image) throw new Error('A photo could not be read as a picture');
  const fitted = placePhoto({ width: image.width(), height: image.height() }, size, null);
  canvas.save();
  canvas.clipRect(Skia.XYWHRect(clip.x, clip.y, clip.width, clip.height), ClipOp.Intersect, false);
  canvas.concat(Skia.Matrix([a, -b, x, b, a, y, 0, 0, 1]));
  canvas.translate(fitted.x, fitted.y);
  canvas.scale(fitted.a, fitted.a);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
  image.dispose();
}

export const paintWithSkia: PaintDrawing = async ({ width, height, marks }, readPhoto) => {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('This device has too little memory to make the picture');
  try {
    const canvas = surface.getCanvas();
    for (const mark of marks) {
      if (mark.kind === 'box') paintBox(canvas, mark);
      else if (mark.kind === 'text') paintText(canvas, mark);
      else paintPhoto(canvas, mark, await readPhoto(mark.mediaId));
    }
    const picture = surface.makeImageSnapshot();
    const jpeg = new Uint8Array(picture.encodeToBytes(ImageFormat.JPEG, PHOTO_QUALITY * 100));
    picture.dispose();
    return jpeg;
  } finally {
    surface.dispose();
  }
};
