import {
  alignmentProblem,
  type Box,
  type Fit,
  type Media,
  boxAround,
  cornersOf,
  shownSizeOf,
  storedAlignment,
  toStored,
  turnKeyOf,
  toMatrix,
  toSimilarity,
} from '@clinic-photos/domain';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Scope } from '../../../storage/db/schema';
import type { Previews } from '../previews';
import { WorkerPool } from '../../../runtime/workers/pool';
import type { AlignResult, AlignTask } from './align.worker';
import type { Picture } from './pictures';

const WORKING_EDGE = 800;
const CACHED_PAIRS = 10_000;
/** Stands in for a file that is not a picture, and matches nothing. */
const BLANK: Picture = { width: 1, height: 1, pixels: new Uint8Array(3) };

/** Finds how one photo lies on another, and where a photo's eyes are, off the main thread. */
export class Aligner {
  private readonly pool = new WorkerPool<AlignTask, AlignResult>('align', import.meta.url, {
    // The first task also waits for OpenCV and the face models to load.
    timeoutMs: 90_000,
    heapMb: 192,
  });
  /** Holds promises, so that devices that open the same pair at once share one job. Stored files never change. */
  private readonly found = new LRUCache<string, Promise<Fit | null>>({ max: CACHED_PAIRS });

  constructor(private readonly previews: Previews) {}

  align(scope: Scope, from: Media, to: Media): Promise<Fit | null> {
    const key = `${scope.clinicId}/${from.id}/${to.id}/${turnKeyOf(from, to)}`;
    const known = this.found.get(key);
    if (known) return known;
    const job = this.find(scope, from, to);
    this.found.set(key, job);
    job.catch(() => this.found.delete(key));
    return job;
  }

  async findEyes(scope: Scope, media: Media): Promise<Box | null> {
    const { eyes } = await this.pool.run(async () => ({ source: await this.read(scope, media) }));
    return eyes ? boxAround(cornersOf(eyes).map((corner) => toStored(corner, media))) : null;
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private async find(scope: Scope, from: Media, to: Media): Promise<Fit | null> {
    const task = { source: BLANK, target: BLANK };
    const { fit } = await this.pool.run(async () => {
      [task.source, task.target] = await Promise.all([this.read(scope, from), this.read(scope, to)]);
      return task;
    });
    if (!fit) return null;
    // Reducing rounds a picture's shape. Going through the originals' sizes makes the matrix exact for them.
    const matrix = toMatrix(fit.similarity, task.source, task.target);
    const sizes = [shownSizeOf(from), shownSizeOf(to)] as const;
    if (alignmentProblem(matrix, ...sizes)) return null;
    const anchor = { x: fit.anchor.x / task.source.width, y: fit.anchor.y / task.source.height };
    const exact = toMatrix(toSimilarity(matrix, ...sizes), ...sizes);
    return { matrix: storedAlignment(exact, from, to), basis: fit.basis, anchor: toStored(anchor, from) };
  }

  /** As a doctor has turned it, since a face is found only the right way up. */
  private async read(scope: Scope, media: Media): Promise<Picture> {
    const preview = await this.previews.read(scope, media);
    if (!preview) return BLANK;
    const { data, info } = await sharp(preview)
      .flop(media.flipped ?? false)
      .rotate(media.rotation ?? 0)
      .resize(WORKING_EDGE, WORKING_EDGE, { fit: 'inside' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: data };
  }
}
