import { createRequire } from 'node:module';
import { movePoint, type PixelSize, type Point, type Similarity } from '@clinic-photos/domain';
import type * as OpenCv from '@techstark/opencv-js';

/** Three bytes for each pixel, red first, row by row. */
export interface Picture extends PixelSize {
  pixels: Uint8Array;
}

export type Hold = <Held extends { delete(): void }>(object: Held) => Held;

// The module is a thenable that resolves to itself, so importing or awaiting it never ends.
export const cv = createRequire(import.meta.url)('@techstark/opencv-js') as typeof OpenCv;
await new Promise<void>((resolve) => Object.assign(cv, { onRuntimeInitialized: resolve }));

/** WebAssembly memory is not collected, so whatever `work` holds is freed when it ends. */
export function holding<Result>(work: (hold: Hold) => Result): Result {
  const held: { delete(): void }[] = [];
  try {
    return work((object) => (held.push(object), object));
  } finally {
    for (const object of held) object.delete();
  }
}

export function matOf({ width, height, pixels }: Picture): OpenCv.Mat {
  const image = new cv.Mat(height, width, cv.CV_8UC3);
  image.data.set(pixels);
  return image;
}

/** Lays a square of `edge` pixels on a picture, where it is `size` across and turned about its centre. */
export function squareAt(centre: Point, size: number, turn: number, edge: number): Similarity {
  const turned = { a: (size / edge) * Math.cos(turn), b: (size / edge) * Math.sin(turn), x: 0, y: 0 };
  const half = movePoint(turned, { x: edge / 2, y: edge / 2 });
  return { ...turned, x: centre.x - half.x, y: centre.y - half.y };
}

/** A square of `edge` pixels, which `place` lays on the picture. It is black beyond the picture's sides. */
export function cutSquare(picture: Picture, place: Similarity, edge: number): Uint8Array {
  return holding((hold) => {
    // Cut at twice the size and then halved, so that fine detail is averaged and not skipped.
    const [a, b] = [place.a / 2, place.b / 2];
    const through = hold(cv.matFromArray(2, 3, cv.CV_64F, [a, -b, place.x, b, a, place.y]));
    const square = hold(new cv.Mat());
    const flags = (cv.INTER_LINEAR as number) | (cv.WARP_INVERSE_MAP as number);
    cv.warpAffine(hold(matOf(picture)), square, through, new cv.Size(2 * edge, 2 * edge), flags);
    cv.resize(square, square, new cv.Size(edge, edge), 0, 0, cv.INTER_AREA as number);
    return square.data.slice();
  });
}
