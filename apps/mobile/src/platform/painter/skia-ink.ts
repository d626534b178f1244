import type { InkMark, PathMark, TextMark } from '@clinic-photos/domain';
import { FontWeight, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

/** Lines come already broken. */
const UNBROKEN_WIDTH = 100_000;

function paintOf(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

/** A paragraph, unlike `drawText`, joins and orders letters and falls back through the system's fonts. */
function paintText(canvas: SkCanvas, { text, x, y, size, bold, centered, color }: TextMark): void {
  const fontStyle = { weight: bold ? FontWeight.SemiBold : FontWeight.Normal };
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({ color: Skia.Color(color), fontSize: size, fontStyle })
    .addText(text)
    .build();
  paragraph.layout(UNBROKEN_WIDTH);
  const left = centered ? x - paragraph.getLongestLine() / 2 : x;
  paragraph.paint(canvas, left, y - (paragraph.getLineMetrics()[0]?.baseline ?? size));
}

function paintPath(canvas: SkCanvas, { path, color, lineWidth }: PathMark): void {
  const outline = Skia.Path.MakeFromSVGString(path);
  if (!outline) throw new Error('A mark could not be drawn');
  const paint = paintOf(color);
  if (lineWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(lineWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(outline, paint);
}

export function paintInk(canvas: SkCanvas, mark: InkMark): void {
  if (mark.kind === 'text') paintText(canvas, mark);
  else if (mark.kind === 'path') paintPath(canvas, mark);
  else canvas.drawRect(Skia.XYWHRect(mark.x, mark.y, mark.width, mark.height), paintOf(mark.color));
}
