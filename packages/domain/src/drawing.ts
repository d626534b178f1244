import type { PixelSize, Point, Similarity } from './similarity';

export interface Box extends Point, PixelSize {}

/** `placement` takes the photo's pixels, of which it has `size`, to the drawing's. */
export interface PhotoMark {
  kind: 'photo';
  mediaId: string;
  size: PixelSize;
  placement: Similarity;
  clip: Box;
}

/** One line, which starts at `x` and has its baseline at `y`. */
export interface TextMark extends Point {
  kind: 'text';
  text: string;
  size: number;
  bold: boolean;
  color: string;
}

export interface BoxMark extends Box {
  kind: 'box';
  color: string;
}

export type Mark = PhotoMark | TextMark | BoxMark;

/**
 * A picture as a list of marks, bottom first. It is laid out once, and painted where there are fonts for every script:
 * on the device, or by whatever opens its SVG.
 */
export interface Drawing extends PixelSize {
  marks: Mark[];
}

export const DRAWING_FONTS = 'system-ui, "Segoe UI", Inter, Roboto, "Noto Sans", Arial, sans-serif';

/** In ems, and on the generous side: the font is not known here, and an early break does no harm. */
function widthOf(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[ .,:;'·ijlt]/.test(character)) width += 0.36;
    else if (/[^mw\P{Ll}]|\d/u.test(character) && character < 'ɐ') width += 0.64;
    else width += character.length > 1 ? 1.4 : 1.05;
  }
  return width;
}

/** Breaks text into lines of at most `ems`: between words where it can, and never before an accent. */
export function wrapText(text: string, ems: number): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.match(/\S+\s*/g) ?? [];
    const pieces = words.flatMap((word) => (widthOf(word) > ems ? (word.match(/\P{M}\p{M}*/gu) ?? []) : word));
    const lines = [];
    let [line, used] = ['', 0];
    for (const piece of pieces) {
      if (line && used + widthOf(piece.trimEnd()) > ems) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += widthOf(piece);
    }
    // The isolate lets each line take its own direction, so right-to-left text keeps its order.
    return [...lines, line].map((each) => `\u2068${each.trimEnd()}\u2069`);
  });
}

/** XML has no way to write most control characters. */
function escapeXml(text: string): string {
  return text.replace(/[\p{Cc}\ufffe\uffff]/gu, ' ').replace(/[<>&"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

const boxAttributes = ({ x, y, width, height }: Box): string => `x="${x}" y="${y}" width="${width}" height="${height}"`;

function markAsSvg(mark: Mark, index: number, addressOf: (mediaId: string) => string): string {
  switch (mark.kind) {
    case 'box':
      return `<rect ${boxAttributes(mark)} fill="${escapeXml(mark.color)}"/>`;
    case 'text': {
      const style = `font-size="${mark.size}" font-weight="${mark.bold ? 600 : 400}" fill="${escapeXml(mark.color)}"`;
      return `<text x="${mark.x}" y="${mark.y}" ${style}>${escapeXml(mark.text)}</text>`;
    }
    case 'photo': {
      const { a, b, x, y } = mark.placement;
      const place = `${boxAttributes({ x: 0, y: 0, ...mark.size })} transform="matrix(${[a, b, -b, a, x, y].join(' ')})"`;
      const clip = `<clipPath id="clip${index}"><rect ${boxAttributes(mark.clip)}/></clipPath>`;
      return `${clip}<g clip-path="url(#clip${index})"><image ${place} href="${escapeXml(addressOf(mark.mediaId))}"/></g>`;
    }
  }
}

/** Text stays text, so a server needs no fonts. `addressOf` gives each photo's data URL or relative path. */
export function drawingAsSvg({ width, height, marks }: Drawing, addressOf: (mediaId: string) => string): string {
  const frame = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const body = marks.map((mark, index) => markAsSvg(mark, index, addressOf)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame} font-family="${escapeXml(DRAWING_FONTS)}">${body}</svg>`;
}
