import type { Point, Tracing } from '@clinic-photos/domain';

/** A drawing in its own units, which may run past its frame so that a shifted camera finds no edge. */
export interface Drawing {
  /** What a doctor would measure on it, in the drawing's units. */
  tracing?: Omit<Tracing, 'aspectRatio'>;
  width: number;
  height: number;
  background: string;
  body: string;
}

export interface Skin {
  base: string;
  shade: string;
  mark: string;
}

export type Box = [x: number, y: number, width: number, height: number];

/** Numbers from 0 to 1 that repeat for a seed, so that a freckle stays put from visit to visit. */
export function seededRandom(seed: number): () => number {
  let state = ((seed + 1) * 2654435761) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function times(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function shape(outline: string, fill: string, opacity = 1): string {
  return `<path d="${outline}" fill="${fill}" opacity="${opacity}"/>`;
}

export function line(course: string, color: string, width: number, opacity = 1): string {
  return `<path d="${course}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string, opacity = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function moved(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

let lastId = 0;

/** A patch of colour that fades to nothing at its rim. */
export function glow(x: number, y: number, rx: number, ry: number, color: string, opacity: number): string {
  const id = `glow${++lastId}`;
  const stops = [1, 0.8, 0.4, 0.1, 0].map(
    (share, index) => `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${share * opacity}"/>`,
  );
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient>${oval(x, y, rx, ry, `url(#${id})`)}`;
}

/** A filled outline with details that stay inside it. */
export function region(outline: string, fill: string, ...details: string[]): string {
  const id = `clip${++lastId}`;
  const clip = `<clipPath id="${id}"><path d="${outline}"/></clipPath>`;
  return `${shape(outline, fill)}${clip}<g clip-path="url(#${id})">${details.join('')}</g>`;
}

/** Soft shading along an outline, which rounds off a flat region. */
export function rim(outline: string, color: string, width: number): string {
  return times(12, (step) => line(outline, color, (width * (step + 1)) / 12, 0.06));
}

export function specks(
  seed: number,
  count: number,
  [x, y, width, height]: Box,
  size: number,
  color: string,
  opacity: number,
): string {
  const random = seededRandom(seed);
  return times(count, () => {
    const radius = size * (0.35 + random() ** 3);
    const [left, top] = [x + random() * width, y + random() * height];
    return oval(left, top, radius, radius * (0.7 + random() * 0.5), color, opacity * (0.4 + random() * 0.6));
  });
}

/** Pores and freckles, which also give the alignment something to match. */
export function skinTexture(seed: number, box: Box, skin: Skin, scale = 1): string {
  return specks(seed, 1400, box, scale, skin.shade, 0.45) + specks(seed + 1, 130, box, 1.8 * scale, skin.mark, 0.6);
}

function blobCorners(seed: number, x: number, y: number, rx: number, ry: number, unevenness = 0.2): Point[] {
  const random = seededRandom(seed);
  return Array.from({ length: 16 }, (_, index) => {
    const reach = 1 + (random() - 0.5) * 2 * unevenness;
    return { x: x + Math.cos((index * Math.PI) / 8) * rx * reach, y: y + Math.sin((index * Math.PI) / 8) * ry * reach };
  });
}

/** Points on a blob's edge, two for each of its curves. */
export function blobEdge(...form: Parameters<typeof blobCorners>): Point[] {
  const corners = blobCorners(...form);
  return corners.flatMap((corner, index) => {
    const [last = corner, next = corner] = [corners.at(index - 1), corners[(index + 1) % corners.length]];
    const bend = { x: (last.x + 6 * corner.x + next.x) / 8, y: (last.y + 6 * corner.y + next.y) / 8 };
    return [bend, { x: (corner.x + next.x) / 2, y: (corner.y + next.y) / 2 }];
  });
}

/** An uneven closed outline around a point. */
export function blob(...form: Parameters<typeof blobCorners>): string {
  const corners = blobCorners(...form);
  const curves = corners.map((corner, index) => {
    const next = corners[(index + 1) % corners.length] ?? corner;
    return { corner: `${corner.x} ${corner.y}`, end: `${(corner.x + next.x) / 2} ${(corner.y + next.y) / 2}` };
  });
  return `M${curves.at(-1)?.end} ${curves.map(({ corner, end }) => `Q${corner} ${end}`).join(' ')}Z`;
}

/** A paper ruler with its zero at the origin. */
export function ruler(centimetres: number, unitsPerCentimetre: number): string {
  const paper = `M-6 0H${centimetres * 20 + 6}V17H-6Z`;
  return moved(
    `scale(${unitsPerCentimetre / 20})`,
    moved('translate(0.6 1)', shape(paper, '#000', 0.2)),
    shape(paper, '#fbfaf5'),
    times(centimetres * 10 + 1, (mm) => line(`M${mm * 2} 0.3v${mm % 10 ? (mm % 5 ? 3 : 5) : 7}`, '#222', 0.3)),
    times(
      centimetres + 1,
      (cm) =>
        `<text x="${cm * 20}" y="13.5" font-family="sans-serif" font-size="5.5" text-anchor="middle" fill="#222">${cm || 'cm'}</text>`,
    ),
  );
}
