import { DRAWING_FONTS, originalOf, centredIn } from '@clinic-photos/domain';
import type { InkMark, PhotoMark } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';
import { PHOTO_QUALITY } from '../photo/sizing';
import { requireTrueEncoder } from '../web/canvas-encoder';
import type { PaintDrawing } from './types';

function paintInk(context: OffscreenCanvasRenderingContext2D, mark: InkMark): void {
  // A colour name that the canvas does not know would otherwise take the last mark's colour.
  context.fillStyle = context.strokeStyle = 'black';
  context.fillStyle = context.strokeStyle = mark.color;
  if (mark.kind === 'box') {
    context.fillRect(mark.x, mark.y, mark.width, mark.height);
  } else if (mark.kind === 'text') {
    context.font = `${mark.bold ? 600 : 400} ${mark.size}px ${DRAWING_FONTS}`;
    context.textAlign = mark.centered ? 'center' : 'start';
    context.fillText(mark.text, mark.x, mark.y);
  } else if (mark.lineWidth) {
    context.lineWidth = mark.lineWidth;
    context.lineCap = context.lineJoin = 'round';
    context.stroke(new Path2D(mark.path));
  } else {
    context.fill(new Path2D(mark.path));
  }
}

async function paintPhoto(context: OffscreenCanvasRenderingContext2D, photo: PhotoMark, jpeg: Bytes): Promise<void> {
  const bitmap = await createImageBitmap(new Blob([jpeg]));
  const {
    placement: { a, b, x, y },
    clip,
    overlay = [],
  } = photo;
  const { original, turn } = originalOf(photo);
  const fitted = centredIn(bitmap, original);
  context.save();
  context.globalAlpha = photo.opacity ?? 1;
  context.beginPath();
  context.rect(clip.x, clip.y, clip.width, clip.height);
  context.clip();
  context.transform(a, b, -b, a, x, y);
  context.transform(...turn);
  context.drawImage(bitmap, fitted.x, fitted.y, bitmap.width * fitted.a, bitmap.height * fitted.a);
  context.resetTransform();
  for (const mark of overlay) paintInk(context, mark);
  context.restore();
  bitmap.close();
}

export const paintDrawing: PaintDrawing = async ({ width, height, marks }, readPhoto) => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser could not make the picture');
  context.imageSmoothingQuality = 'high';
  for (const mark of marks) {
    if (mark.kind === 'photo') await paintPhoto(context, mark, await readPhoto(mark.mediaId));
    else paintInk(context, mark);
  }
  await requireTrueEncoder();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
};
