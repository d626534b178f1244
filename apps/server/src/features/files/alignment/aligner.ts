import {
  alignmentProblem,
  type Matrix,
  type Media,
  pixelSizeOf,
  type Similarity,
  toMatrix,
  toSimilarity,
} from '@clinic-photos/domain';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Scope } from '../../../storage/db/schema';
import type { Previews } from '../previews';
import { WorkerPool } from '../../../runtime/workers/pool';
import type { AlignTask } from './align.worker';
import type { GreyPicture } from './features';

const WORKING_EDGE = 800;
const CACHED_PAIRS = 10_000;
/** Stands in for a file that is not a picture, and matches nothing. */
const BLANK: GreyPicture = { width: 1, height: 1, pixels: Uint8Array.of(0) };

/** Finds how one photo lies on another, off the main thread. */
export class Aligner {
  private readonly pool = new WorkerPool<AlignTask, Similarity | null>('align', import.meta.url, {
    timeoutMs: 30_000,
    heapMb: 128,
  });
  /** Holds promises, so that devices that open the same pair at once share one job. Stored files never change. */
  private readonly found = new LRUCache<string, Promise<Matrix | null>>({ max: CACHED_PAIRS });

  constructor(private readonly previews: Previews) {}

  align(scope: Scope, from: Media, to: Media): Promise<Matrix | null> {
    const key = `${scope.clinicId}/${from.id}/${to.id}`;
    const known = this.found.get(key);
    if (known) return known;
    const job = this.find(scope, from, to);
    this.found.set(key, job);
    job.catch(() => this.found.delete(key));
    return job;
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private async find(scope: Scope, from: Media, to: Media): Promise<Matrix | null> {
    const task = { source: BLANK, target: BLANK };
    const similarity = await this.pool.run(async () => {
      [task.source, task.target] = await Promise.all([this.readGrey(scope, from), this.readGrey(scope, to)]);
      return task;
    });
    if (!similarity) return null;
    // Reducing rounds a picture's shape. Going through the originals' sizes makes the matrix exact for them.
    const matrix = toMatrix(similarity, task.source, task.target);
    const sizes = [pixelSizeOf(from) ?? task.source, pixelSizeOf(to) ?? task.target] as const;
    return alignmentProblem(matrix, ...sizes) ? null : toMatrix(toSimilarity(matrix, ...sizes), ...sizes);
  }

  private async readGrey(scope: Scope, media: Media): Promise<GreyPicture> {
    const preview = await this.previews.read(scope, media);
    if (!preview) return BLANK;
    const { data, info } = await sharp(preview)
      .resize(WORKING_EDGE, WORKING_EDGE, { fit: 'inside' })
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: data };
  }
}
