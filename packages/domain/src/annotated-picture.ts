import type { AnnotationItem } from './records/annotation';
import { drawAnnotation, exportedPinSize, pointNumbers } from './annotation-look';
import { type Oriented, shownItems, shownSize } from './course/orientation';
import { type Drawing, setLines, wrapText } from './drawing';
import { PREVIEW_LONG_EDGE } from './limits';
import type { PixelSize } from './similarity';

/** More would make the picture taller than a device can paint. */
const MAX_NOTE_LINES = 60;
const MIN_WIDTH_IN_EMS = 30;

export interface AnnotatedPhoto {
  mediaId: string;
  /** The original's, as are the marks' places. */
  size: PixelSize;
  orientation?: Oriented;
  items: readonly AnnotationItem[];
  /** Goes under the photo, such as the version with its author and time. */
  caption: string;
}

/** One line for each mark that has words: "2. Upper trapezius", or "Label: Suture line". */
export function notesOf(items: readonly AnnotationItem[]): string[] {
  const numbers = pointNumbers(items);
  return items.flatMap(({ type, text }, index) => {
    const words = text?.replace(/\s+/g, ' ').trim();
    if (!words) return [];
    return type === 'point' ? `${numbers[index]}. ${words}` : `${type === 'label' ? 'Label' : 'Stroke'}: ${words}`;
  });
}

/** A copy of one photo with its marks on it, and the caption and the notes below. */
export function drawAnnotatedPhoto({
  mediaId,
  orientation = {},
  items,
  caption,
  ...original
}: AnnotatedPhoto): Drawing {
  const size = shownSize(original.size, orientation);
  // A small photo is enlarged, so that the words stay legible.
  const scale = Math.max(1, PREVIEW_LONG_EDGE / Math.max(size.width, size.height));
  const frame = { x: 0, y: 0, width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
  const placement = { a: scale, b: 0, x: 0, y: 0 };
  const pinSize = exportedPinSize(frame);
  const overlay = drawAnnotation(shownItems(items, orientation), { size, placement, frame, pinSize });

  const em = pinSize * 0.45;
  const width = Math.ceil(Math.max(frame.width, MIN_WIDTH_IN_EMS * em));
  const wrap = (text: string): string[] => wrapText(text, width / em - 2);
  const lines = notesOf(items).flatMap(wrap);
  if (lines.length > MAX_NOTE_LINES) lines.splice(MAX_NOTE_LINES, Infinity, '… The record holds the other notes.');
  const head = setLines(wrap(caption), { size: em, bold: true, color: '#000000' }, { x: em, y: frame.height + em });
  const notes = setLines(lines, { size: em, bold: false, color: '#000000' }, { x: em, y: head.bottom });

  const height = Math.ceil(notes.bottom + em);
  return {
    width,
    height,
    marks: [
      { kind: 'box', x: 0, y: 0, width, height, color: '#FFFFFF' },
      { kind: 'photo', mediaId, size, orientation, placement, clip: frame, overlay },
      ...head.marks,
      ...notes.marks,
    ],
  };
}
