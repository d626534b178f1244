import { type Aligned, describeAlignment } from './alignment';
import type { AnnotationItem } from './records/annotation';
import type { CompareMode } from './records/comparison';
import { type Box, type Drawing, type Mark, onPaper, setParagraph } from './drawing';
import { drawPane, framePair, longEdgeOf, type PairOf, type Pictured, zoomedPane } from './framing';
import { PREVIEW_LONG_EDGE } from './limits';
import type { PixelSize } from './similarity';

export interface CaptionedPhoto {
  photo: Pictured;
  title: string;
  subtitle: string;
  /** The annotation to draw on it. */
  items?: readonly AnnotationItem[];
}

export interface ComparisonPicture extends PairOf<CaptionedPhoto> {
  alignment: Aligned | null;
  wholePhotos?: boolean;
  mode?: CompareMode;
  /** From 0 to 1: the after photo's opacity, or the dividing line's place. */
  position?: number;
  /** The part of each pane that a zoom shows, in its fractions. */
  windows?: PairOf<Box>;
  /** Above the photos. Null leaves the patient out. */
  patient: { name: string; identifiers: string } | null;
  /** Paragraphs below the photos. */
  remarks: readonly string[];
}

const MARGIN = 56;
const GAP = 16;
const DIVIDER = 4;
const MIN_CAPTION_WIDTH = 800;
const STYLES = {
  name: { size: 60, bold: true, color: '#000000' },
  title: { size: 48, bold: true, color: '#000000' },
  detail: { size: 40, bold: false, color: '#4A4A50' },
} as const;

/** The two photos as Compare shows them, with their captions. An aligned picture always says so. */
export function drawComparison(picture: ComparisonPicture): Drawing {
  const {
    before,
    after,
    alignment,
    patient,
    windows,
    mode = 'sideBySide',
    position = 0.5,
    wholePhotos = false,
  } = picture;
  const overlaid = mode !== 'sideBySide';
  const pair = { before: before.photo, after: after.photo };
  const framed = framePair(pair, { alignment: alignment?.matrix ?? null, overlaid, wholePhotos });
  const panes = { before: zoomedPane(framed.before, windows?.before), after: zoomedPane(framed.after, windows?.after) };

  // Both are as high as each other, and neither has an edge longer than a preview's.
  const tallest = ({ frame }: { frame: PixelSize }): number => (PREVIEW_LONG_EDGE * frame.height) / longEdgeOf(frame);
  const height = Math.round(Math.min(tallest(panes.before), tallest(panes.after)));
  const widthOf = ({ frame }: { frame: PixelSize }): number => (height * frame.width) / frame.height;
  const columns = [panes.before, panes.after].map((pane) =>
    Math.max(MIN_CAPTION_WIDTH, Math.round(overlaid ? (widthOf(pane) - GAP) / 2 : widthOf(pane))),
  ) as [number, number];
  const inner = columns[0] + GAP + columns[1];
  const marks: Mark[] = [];

  /** Returns where the text ends. */
  function write(text: string, style: keyof typeof STYLES, y: number, x = MARGIN, width = inner): number {
    const block = setParagraph(text, STYLES[style], { x, y, width });
    marks.push(...block.marks);
    return block.bottom;
  }

  const top = patient ? write(patient.identifiers, 'detail', write(patient.name, 'name', MARGIN)) + 2 * GAP : MARGIN;
  const second = MARGIN + columns[0] + GAP;
  const boxOf = (role: keyof typeof panes, x: number): Box => {
    const width = widthOf(panes[role]);
    return { x: overlaid ? MARGIN + (inner - width) / 2 : x, y: top, width, height };
  };
  const first = drawPane(before.photo, panes.before, boxOf('before', MARGIN), before.items);
  const last = drawPane(after.photo, panes.after, boxOf('after', second), after.items);
  const ground = (box: Box): Mark => ({ kind: 'box', ...box, color: '#000000' });
  if (mode === 'wipe') {
    const left = { ...first.clip, width: first.clip.width * position };
    const divider = { ...left, x: left.x + left.width - DIVIDER / 2, width: DIVIDER };
    marks.push(
      ground(last.clip),
      last,
      ground(left),
      { ...first, clip: left },
      { kind: 'box', ...divider, color: '#FFFFFF' },
    );
  } else {
    marks.push(ground(first.clip), ground(last.clip), first, overlaid ? { ...last, opacity: position } : last);
  }

  const caption = ({ title, subtitle }: CaptionedPhoto, x: number, width: number): number =>
    write(subtitle, 'detail', write(title, 'title', top + height + 1.5 * GAP, x, width), x, width);
  let bottom = Math.max(caption(before, MARGIN, columns[0]), caption(after, second, columns[1]));
  const remarks = [
    ...picture.remarks,
    mode === 'opacity' && `The after photo lies over the before photo at ${Math.round(100 * position)}% opacity.`,
    alignment && `Aligned for display. ${describeAlignment(alignment, pair)}`,
  ];
  for (const remark of remarks) if (remark) bottom = write(remark, 'detail', bottom + GAP);
  return onPaper({ width: inner + 2 * MARGIN, height: Math.ceil(bottom + MARGIN) }, marks);
}
