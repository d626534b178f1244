import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { centreOf, distance, movePoint, type Point, scaleOf } from '@clinic-photos/domain';
import '@tensorflow/tfjs-backend-wasm';
import { type GraphModel, loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { packagedModelFolder } from './face-models';
import { cutSquare, type Picture, squareAt } from './pictures';

/** In the picture's pixels. */
export interface Face {
  /** BlazeFace's six points: both eyes, the tip of the nose, the mouth and both ears. */
  keypoints: Point[];
  /** FaceMesh's 468 landmarks. It cannot read a full profile. */
  mesh: Point[] | null;
  centre: Point;
  size: number;
  turn: number;
}

interface Guess extends Pick<Face, 'keypoints' | 'centre' | 'size'> {
  score: number;
}

const DETECTOR_EDGE = 256;
/** BlazeFace's two grids: the cells across, and the guesses in each. */
const DETECTOR_GRIDS = [
  { cells: 16, guesses: 2 },
  { cells: 8, guesses: 6 },
];
const MIN_GUESS_SCORE = 0.3;
/** Each look is this many faces wide. */
const CLOSER_LOOKS = [2, 2.6];
/** With no mesh to confirm it, the detector must be this sure, and the nose this many faces from the ears. */
const MIN_PROFILE_SCORE = 0.65;
const MIN_PROFILE_DEPTH = 0.5;
const MESH_EDGE = 192;
/** The mesh expects this much room around a face. */
const MESH_MARGIN = 1.5;
const MIN_MESH_SCORE = 0.9;
/** The mesh alone has taken a wound for a face. */
const MIN_FACE_SCORE = 0.7;
/** With the nose further from the ears than this, the face is in profile, where the mesh is sure but wrong. */
const MAX_MESH_DEPTH = 0.63;
const [FOREHEAD, CHIN] = [10, 152];
const EYE_CORNERS = [33, 263];

const MODELS = new URL(import.meta.url).pathname.endsWith('.ts')
  ? packagedModelFolder()
  : fileURLToPath(new URL('./models', import.meta.url));

function loadModel(name: string): GraphModel<tf.io.IOHandlerSync> {
  const read = (extension: string): Buffer => readFileSync(path.join(MODELS, name + extension));
  const graph = JSON.parse(read('.json').toString()) as tf.io.ModelJSON;
  return loadGraphModelSync([graph, new Uint8Array(read('.bin')).buffer]);
}

await tf.setBackend('wasm');
const [detector, meshModel] = [loadModel('blazeface'), loadModel('facemesh')];

/** Gives the model's outputs by their lengths, since their names say nothing. `black` is the level that stands for it. */
function run(model: typeof detector, square: Uint8Array, edge: number, black: number): Map<number, Float32Array> {
  const levels = Float32Array.from(square, (level) => black + (level / 255) * (1 - black));
  const outputs = new Map<number, Float32Array>();
  tf.tidy(() => {
    for (const output of model.execute(tf.tensor4d(levels, [1, edge, edge, 3])) as tf.Tensor[])
      outputs.set(output.size, output.dataSync<'float32'>());
  });
  return outputs;
}

/** The likeliest face within a square of the picture: the mean of the guesses that agree with the best one. */
function detect(picture: Picture, around: Point, across: number): Guess | null {
  const place = squareAt(around, across, 0, DETECTOR_EDGE);
  const outputs = run(detector, cutSquare(picture, place, DETECTOR_EDGE), DETECTOR_EDGE, -1);
  const guessed = DETECTOR_GRIDS.flatMap(({ cells, guesses }) => {
    const count = cells * cells * guesses;
    return [...(outputs.get(count) ?? [])].flatMap((logit, index): Guess[] => {
      const score = 1 / (1 + Math.exp(-logit));
      if (score < MIN_GUESS_SCORE) return [];
      const values = outputs.get(count * 16)?.subarray(index * 16) ?? [];
      const cell = Math.floor(index / guesses);
      const from = (step: number, at: number): number => ((step + 0.5) * DETECTOR_EDGE) / cells + (values[at] ?? 0);
      const pointAt = (at: number): Point =>
        movePoint(place, { x: from(cell % cells, at), y: from(Math.floor(cell / cells), at + 1) });
      const keypoints = [4, 6, 8, 10, 12, 14].map(pointAt);
      return [{ score, centre: pointAt(0), size: (values[2] ?? 0) * scaleOf(place), keypoints }];
    });
  });
  const [best] = guessed.sort((first, second) => second.score - first.score);
  if (!best) return null;
  return {
    ...meanOf(guessed.filter(({ centre }) => distance(centre, best.centre) < best.size / 4)),
    score: best.score,
  };
}

function meanOf(guesses: readonly Guess[]): Guess {
  const mean = (key: 'score' | 'size'): number => guesses.reduce((sum, each) => sum + each[key], 0) / guesses.length;
  return {
    score: mean('score'),
    size: mean('size'),
    centre: centreOf(guesses.map(({ centre }) => centre)),
    keypoints: [0, 1, 2, 3, 4, 5].map((index) => centreOf(guesses.flatMap(({ keypoints }) => keypoints[index] ?? []))),
  };
}

export const pointsAt = (points: readonly Point[], indexes: readonly number[]): Point[] =>
  indexes.flatMap((index) => points[index] ?? []);

export function partsOf({ keypoints }: Pick<Face, 'keypoints'>): Record<'eyes' | 'nose' | 'ears', Point> {
  const middle = (...indexes: number[]): Point => centreOf(pointsAt(keypoints, indexes));
  return { eyes: middle(0, 1), nose: middle(2), ears: middle(4, 5) };
}

/** Null unless the mesh is sure of a face there. It is exact only on one that is upright and centred. */
function readMesh(picture: Picture, around: Point, size: number, turn: number): Omit<Face, 'keypoints'> | null {
  const place = squareAt(around, size * MESH_MARGIN, turn, MESH_EDGE);
  const outputs = run(meshModel, cutSquare(picture, place, MESH_EDGE), MESH_EDGE, 0);
  const values = outputs.get(468 * 3);
  if (!values || (outputs.get(1)?.[0] ?? 0) < MIN_MESH_SCORE) return null;
  const mesh = Array.from({ length: 468 }, (_, index) =>
    movePoint(place, { x: values[index * 3] ?? 0, y: values[index * 3 + 1] ?? 0 }),
  );
  const [top, chin] = pointsAt(mesh, [FOREHEAD, CHIN]) as [Point, Point];
  const middle = (axis: keyof Point): number =>
    (Math.min(...mesh.map((each) => each[axis])) + Math.max(...mesh.map((each) => each[axis]))) / 2;
  const centre = { x: middle('x'), y: middle('y') };
  return { mesh, centre, size: distance(top, chin), turn: Math.atan2(top.x - chin.x, chin.y - top.y) };
}

/** The picture's main face, where one is confirmed. */
export function findFace(picture: Picture): Face | null {
  const { width, height } = picture;
  const first = detect(picture, { x: width / 2, y: height / 2 }, Math.max(width, height));
  if (!first) return null;
  const looks = CLOSER_LOOKS.flatMap((faces) => detect(picture, first.centre, first.size * faces) ?? []);
  if (looks.length < CLOSER_LOOKS.length) return null;
  const guess = meanOf(looks);

  const rough = readMesh(picture, guess.centre, guess.size, 0);
  const exact = rough && readMesh(picture, rough.centre, rough.size, rough.turn);
  const { nose, ears } = partsOf(guess);
  if (exact && guess.score >= MIN_FACE_SCORE && distance(nose, ears) < MAX_MESH_DEPTH * exact.size)
    return { ...guess, ...exact };
  const isProfile = guess.score >= MIN_PROFILE_SCORE && distance(nose, ears) >= MIN_PROFILE_DEPTH * guess.size;
  return isProfile ? { ...guess, mesh: null, turn: 0 } : null;
}

/** The points that a mask must cover to hide the eyes. */
export function eyeOutline({ mesh, keypoints, size }: Face): Point[] {
  // The detector's points are rougher than the mesh's, so they get more room.
  const [eyes, reach] = mesh ? [pointsAt(mesh, EYE_CORNERS), 0.11 * size] : [pointsAt(keypoints, [0, 1]), 0.17 * size];
  return eyes.flatMap(({ x, y }) => [-reach, reach].map((by) => ({ x: x + by, y: y + by })));
}
