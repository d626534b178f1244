import { type Oriented, orientingTransform, shownSize, type Transform } from './course/orientation';
import type { PixelSize, Point, Similarity } from './similarity';

export interface Box extends Point, PixelSize {}

/** `placement` takes the shown photo's pixels, of which it has `size`, to the drawing's. */
export interface PhotoMark {
  kind: 'photo';
  mediaId: string;
  size: PixelSize;
  /** The painter turns the original by this first. */
  orientation?: Oriented;
  placement: Similarity;
  clip: Box;
  /** Drawn over the photo, in the drawing's pixels, and cut off with it. */
  overlay?: InkMark[];
  opacity?: number;
}

/** The size at which to paint the original, and the transform from there to the shown photo. */
export function originalOf({ size, orientation = {} }: PhotoMark): { original: PixelSize; turn: Transform } {
  const original = shownSize(size, orientation);
  return { original, turn: orientingTransform(original, orientation) };
}

/** One line, which starts or is centred at `x` and has its baseline at `y`. */
export interface TextMark extends Point {
  kind: 'text';
  text: string;
  size: number;
  bold: boolean;
  centered?: boolean;
  color: string;
}

export interface BoxMark extends Box {
  kind: 'box';
  color: string;
}

/** `path` is in SVG's notation. With `lineWidth` it is a line with round ends, and otherwise filled. */
export interface PathMark {
  kind: 'path';
  path: string;
  color: string;
  lineWidth?: number;
}

export type InkMark = TextMark | BoxMark | PathMark;

/** A drawing with no photo in it, such as what lies over one on a screen. */
export interface Sketch extends PixelSize {
  marks: InkMark[];
}

export type Mark = PhotoMark | InkMark;

/**
 * A picture as a list of marks, bottom first. It is laid out once, and painted where there are fonts for every script:
 * on the device, or by whatever opens its SVG.
 */
export interface Drawing extends PixelSize {
  marks: Mark[];
}

export const DRAWING_FONTS = 'system-ui, "Segoe UI", Inter, Roboto, "Noto Sans", Arial, sans-serif';

/** In ems, and on the generous side: the font is not known here, and an early break does no harm. */
export function widthInEms(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[\u2068\u2069]/.test(character)) continue;
    if (/[ .,:;'·ijlt]/.test(character)) width += 0.36;
    else if (/[^mw\P{Ll}]|\d/u.test(character) && character < 'ɐ') width += 0.64;
    else if (/[A-LN-VX-Z()/+-]/.test(character)) width += 0.8;
    else width += character.length > 1 ? 1.4 : 1.05;
  }
  return width;
}

/** Breaks text into lines of at most `ems`: between words where it can, and never before an accent. */
export function wrapText(text: string, ems: number): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.match(/\S+\s*/g) ?? [];
    const pieces = words.flatMap((word) => (widthInEms(word) > ems ? (word.match(/\P{M}\p{M}*/gu) ?? []) : word));
    const lines = [];
    let [line, used] = ['', 0];
    for (const piece of pieces) {
      if (line && used + widthInEms(piece.trimEnd()) > ems) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += widthInEms(piece);
    }
    // The isolate lets each line take its own direction, so right-to-left text keeps its order.
    return [...lines, line].map((each) => `\u2068${each.trimEnd()}\u2069`);
  });
}

const LINE_HEIGHT = 1.4;

export type TextStyle = Pick<TextMark, 'size' | 'bold' | 'color' | 'centered'>;

/** Sets lines one below the other from `y` down, and tells where they end. */
export function setLines(
  lines: readonly string[],
  style: TextStyle,
  { x, y }: Point,
): { marks: TextMark[]; bottom: number } {
  const { size } = style;
  return {
    marks: lines.map((text, index) => ({
      kind: 'text',
      text,
      x,
      y: y + size * (1.05 + index * LINE_HEIGHT),
      ...style,
    })),
    bottom: y + lines.length * size * LINE_HEIGHT,
  };
}

/** Text on as many lines as `width` needs. Its own line breaks go, as many would make a picture too tall to paint. */
export function setParagraph(text: string, style: TextStyle, at: Omit<Box, 'height'>): ReturnType<typeof setLines> {
  return setLines(wrapText(text.replace(/\s+/g, ' '), at.width / style.size), style, at);
}

export function onPaper(size: PixelSize, marks: readonly Mark[]): Drawing {
  return { ...size, marks: [{ kind: 'box', x: 0, y: 0, ...size, color: '#FFFFFF' }, ...marks] };
}

/** XML has no way to write most control characters. */
function escapeXml(text: string): string {
  return text.replace(/[\p{Cc}\ufffe\uffff]/gu, ' ').replace(/[<>&"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

const boxAttributes = ({ x, y, width, height }: Box): string => `x="${x}" y="${y}" width="${width}" height="${height}"`;

function markAsSvg(mark: Mark, id: string, addressOf: (mediaId: string) => string): string {
  switch (mark.kind) {
    case 'box':
      return `<rect ${boxAttributes(mark)} fill="${escapeXml(mark.color)}"/>`;
    case 'text': {
      const style = `font-size="${mark.size}" font-weight="${mark.bold ? 600 : 400}" fill="${escapeXml(mark.color)}"`;
      const anchor = mark.centered ? 'middle' : 'start';
      return `<text x="${mark.x}" y="${mark.y}" text-anchor="${anchor}" ${style}>${escapeXml(mark.text)}</text>`;
    }
    case 'path': {
      const color = escapeXml(mark.color);
      const line = `stroke="${color}" stroke-width="${mark.lineWidth}" stroke-linecap="round" stroke-linejoin="round"`;
      return `<path d="${escapeXml(mark.path)}" ${mark.lineWidth ? `fill="none" ${line}` : `fill="${color}"`}/>`;
    }
    case 'photo': {
      const { a, b, x, y } = mark.placement;
      const { original, turn } = originalOf(mark);
      const transform = `matrix(${[a, b, -b, a, x, y].join(' ')}) matrix(${turn.join(' ')})`;
      const place = `${boxAttributes({ x: 0, y: 0, ...original })} transform="${transform}"`;
      const clip = `<clipPath id="clip${id}"><rect ${boxAttributes(mark.clip)}/></clipPath>`;
      const image = `<image ${place} href="${escapeXml(addressOf(mark.mediaId))}"/>`;
      const overlay = (mark.overlay ?? []).map((ink) => markAsSvg(ink, id, addressOf)).join('');
      return `${clip}<g clip-path="url(#clip${id})" opacity="${mark.opacity ?? 1}">${image}${overlay}</g>`;
    }
  }
}

/**
 * Text stays text, so a server needs no fonts. `addressOf` gives each photo's data URL or relative path. Drawings that
 * share a page need each its own `name`.
 */
export function drawingAsSvg(
  { width, height, marks }: Drawing,
  addressOf: (mediaId: string) => string,
  name = '',
): string {
  const frame = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const body = marks.map((mark, index) => markAsSvg(mark, `${name}${index}`, addressOf)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame} font-family="${escapeXml(DRAWING_FONTS)}">${body}</svg>`;
}
