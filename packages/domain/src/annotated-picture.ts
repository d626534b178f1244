import type { AnnotationItem } from './records/annotation';
import { exportedPinSize, pointNumbers } from './annotation-look';
import { type Box, type Drawing, onPaper, setLines, wrapText } from './drawing';
import { drawPane, longEdgeOf, type Pictured, wholePane, zoomedPane } from './framing';
import { PREVIEW_LONG_EDGE } from './limits';

/** More would make the picture taller than a device can paint. */
const MAX_NOTE_LINES = 60;
const MIN_WIDTH_IN_EMS = 30;

export interface AnnotatedPhoto {
  photo: Pictured;
  /** The part that a zoom shows, in fractions of the shown photo. */
  window?: Box;
  items: readonly AnnotationItem[];
  /** Goes under the photo, such as the version with its author and time. */
  caption: string;
  /** The notes of the marks, which are listed below the caption. */
  notes?: readonly string[];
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
export function drawAnnotatedPhoto({ photo, window, items, caption, notes = notesOf(items) }: AnnotatedPhoto): Drawing {
  const pane = zoomedPane(wholePane(photo), window);
  // A small photo is enlarged, so that the words stay legible.
  const scale = Math.max(1, PREVIEW_LONG_EDGE / longEdgeOf(pane.frame));
  const frame = {
    x: 0,
    y: 0,
    width: Math.round(pane.frame.width * scale),
    height: Math.round(pane.frame.height * scale),
  };
  const pictured = drawPane(photo, pane, frame, items);
  if (!caption) return onPaper({ width: frame.width, height: frame.height }, [pictured]);

  const em = exportedPinSize(frame) * 0.45;
  const width = Math.ceil(Math.max(frame.width, MIN_WIDTH_IN_EMS * em));
  const wrap = (text: string): string[] => wrapText(text, width / em - 2);
  const lines = notes.flatMap(wrap);
  if (lines.length > MAX_NOTE_LINES) lines.splice(MAX_NOTE_LINES, Infinity, '… The record holds the other notes.');
  const head = setLines(wrap(caption), { size: em, bold: true, color: '#000000' }, { x: em, y: frame.height + em });
  const foot = setLines(lines, { size: em, bold: false, color: '#000000' }, { x: em, y: head.bottom });
  return onPaper({ width, height: Math.ceil(foot.bottom + em) }, [pictured, ...head.marks, ...foot.marks]);
}
