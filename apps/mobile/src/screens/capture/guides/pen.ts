/** Paths here hold only absolute `x,y` pairs, with x counted from the middle of the sheet, so they mirror by sign. */
export interface Drawing {
  width: number;
  height: number;
  /** The silhouette that the patient should fill. */
  outline: string;
  detail: string;
  /** Dashed: the lines and targets to align with. */
  landmarks: string;
  /** The height at which the patient's right and left are lettered, in a view where both show. */
  sides?: { y: number; rightAt: number };
}

export const UPRIGHT_SHEET = { width: 300, height: 400 };
export const WIDE_SHEET = { width: 400, height: 300 };

type Point = readonly [x: number, y: number];

const HANDLE_LENGTH = 0.35;
const CIRCLE_STEPS = 12;

const written = ([x, y]: Point): string => `${x.toFixed(1)},${y.toFixed(1)}`;

/** A Bézier handle at `from`, parallel to the chord from `behind` to `to`. */
function handle(behind: Point, from: Point, to: Point): string {
  const [dx, dy] = [to[0] - behind[0], to[1] - behind[1]];
  const scale = (HANDLE_LENGTH * Math.hypot(to[0] - from[0], to[1] - from[1])) / Math.hypot(dx, dy);
  return written([from[0] + dx * scale, from[1] + dy * scale]);
}

function through(points: readonly Point[]): string {
  const closed = String(points[0]) === String(points.at(-1));
  const segments = points.map((to, index) => {
    const from = points[index - 1];
    if (!from) return `M${written(to)}`;
    const behind = points[index - 2] ?? ((closed && points.at(-2)) || from);
    const ahead = points[index + 1] ?? ((closed && points[1]) || to);
    return `C${handle(behind, from, to)} ${handle(ahead, to, from)} ${written(to)}`;
  });
  return segments.join('');
}

function pointsOf(stroke: string): Point[] {
  return stroke.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [x, y];
  });
}

/** One smooth line through the points of each stroke. A stroke that ends where it began is a smooth loop. */
export function curves(...strokes: string[]): string {
  return strokes.map((stroke) => through(pointsOf(stroke))).join('');
}

/** Smooth lines across the midline, each given by its half from the middle outwards. */
export function across(...halves: string[]): string {
  const whole = (half: Point[]): Point[] => [
    ...half
      .slice(1)
      .reverse()
      .map(([x, y]): Point => [-x, y]),
    ...half,
  ];
  return halves.map((half) => through(whole(pointsOf(half)))).join('');
}

export function ellipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const angles = Array.from(
    { length: CIRCLE_STEPS + 1 },
    (_, step) => ((step % CIRCLE_STEPS) / CIRCLE_STEPS) * 2 * Math.PI,
  );
  return through(angles.map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]));
}

function mapPoints(path: string, move: (x: number, y: number) => Point): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x: string, y: string) => written(move(Number(x), Number(y))));
}

interface Placement {
  x?: number;
  y?: number;
  scaleX?: number;
  scaleY?: number;
  degrees?: number;
}

/** Scales, turns clockwise, then moves. */
export function placed(path: string, { x = 0, y = 0, scaleX = 1, scaleY = scaleX, degrees = 0 }: Placement): string {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return mapPoints(path, (u, v) => [x + u * scaleX * cos - v * scaleY * sin, y + u * scaleX * sin + v * scaleY * cos]);
}

const flipped = (path: string): string => mapPoints(path, (x, y) => [-x, y]);

export const paired = (path: string): string => path + flipped(path);

/** The same pose from the patient's other side. */
export function mirrored({ outline, detail, landmarks, ...sheet }: Drawing): Drawing {
  return { ...sheet, outline: flipped(outline), detail: flipped(detail), landmarks: flipped(landmarks) };
}
