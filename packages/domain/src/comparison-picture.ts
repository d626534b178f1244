import { type Aligned, describeAlignment } from './alignment';
import type { AnnotationItem } from './records/annotation';
import { drawAnnotation, exportedPinSize } from './annotation-look';
import type { Matrix } from './records/comparison';
import { type Box, type Drawing, type Mark, setLines, wrapText } from './drawing';
import { PREVIEW_LONG_EDGE } from './limits';
import { type PixelSize, type Similarity, toSimilarity } from './similarity';

export interface CaptionedPhoto {
  mediaId: string;
  size: PixelSize;
  title: string;
  subtitle: string;
  /** The annotation to draw on it. */
  items?: readonly AnnotationItem[];
}

export interface ComparisonPicture {
  before: CaptionedPhoto;
  after: CaptionedPhoto;
  alignment: Aligned | null;
  /** Above the photos. Null leaves the patient out. */
  patient: { name: string; identifiers: string } | null;
  /** Paragraphs below the photos. */
  remarks: readonly string[];
}

const MARGIN = 56;
const GAP = 16;
const MIN_PANE_WIDTH = 800;
const STYLES = {
  name: { size: 60, bold: true, color: '#000000' },
  title: { size: 48, bold: true, color: '#000000' },
  detail: { size: 40, bold: false, color: '#4A4A50' },
} as const;

/** From a photo's pixels to a frame's: through the alignment, or else whole and centred. Screens and exports share it. */
export function placePhoto(photo: PixelSize, frame: PixelSize, alignment: Matrix | null): Similarity {
  if (alignment) return toSimilarity(alignment, photo, frame);
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { a: scale, b: 0, x: (frame.width - photo.width * scale) / 2, y: (frame.height - photo.height * scale) / 2 };
}

/** The two photos side by side with their captions. An aligned picture always says so. */
export function drawComparison({ before, after, alignment, patient, remarks }: ComparisonPicture): Drawing {
  const reduction = PREVIEW_LONG_EDGE / Math.max(before.size.width, before.size.height);
  const frame = {
    width: Math.round(before.size.width * reduction),
    height: Math.round(before.size.height * reduction),
  };
  const column = Math.max(frame.width, MIN_PANE_WIDTH);
  const width = 2 * column + GAP + 2 * MARGIN;
  const marks: Mark[] = [];

  /** Returns where the text ends. */
  function write(text: string, style: keyof typeof STYLES, { x, y, width: room }: Omit<Box, 'height'>): number {
    const block = setLines(wrapText(text, room / STYLES[style].size), STYLES[style], { x, y });
    marks.push(...block.marks);
    return block.bottom;
  }

  function drawPane(
    { mediaId, size, title, subtitle, items = [] }: CaptionedPhoto,
    x: number,
    y: number,
    through: Matrix | null,
  ): number {
    const clip = { x, y, ...frame };
    const inFrame = placePhoto(size, frame, through);
    const placement = { ...inFrame, x: x + inFrame.x, y: y + inFrame.y };
    const overlay = drawAnnotation(items, { size, placement, frame: clip, pinSize: exportedPinSize(frame) });
    marks.push({ kind: 'box', ...clip, color: '#000000' }, { kind: 'photo', mediaId, size, placement, clip, overlay });
    const belowTitle = write(title, 'title', { x, y: y + frame.height + 1.5 * GAP, width: column });
    return write(subtitle, 'detail', { x, y: belowTitle, width: column });
  }

  const across = (y: number): Omit<Box, 'height'> => ({ x: MARGIN, y, width: width - 2 * MARGIN });
  const top = patient
    ? write(patient.identifiers, 'detail', across(write(patient.name, 'name', across(MARGIN)))) + 2 * GAP
    : MARGIN;
  let bottom = Math.max(
    drawPane(before, MARGIN, top, null),
    drawPane(after, MARGIN + column + GAP, top, alignment?.matrix ?? null),
  );
  const aligned = alignment ? [`Aligned for display. ${describeAlignment(alignment, after.size, before.size)}`] : [];
  // A note of many short lines would make the picture taller than a device can paint.
  const paragraphs = remarks.map((remark) => remark.replace(/\s+/g, ' '));
  for (const remark of [...paragraphs, ...aligned]) bottom = write(remark, 'detail', across(bottom + GAP));

  const height = Math.ceil(bottom + MARGIN);
  return { width, height, marks: [{ kind: 'box', x: 0, y: 0, width, height, color: '#FFFFFF' }, ...marks] };
}
