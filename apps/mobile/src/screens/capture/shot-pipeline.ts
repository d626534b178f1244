import { calendarDateOf, type MediaDetails, type Pixels, visitEpisode } from '@clinic-photos/domain';
import type { Bytes, Engine, Live } from '@clinic-photos/sync';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore } from 'zustand/vanilla';

/** A decoded 12-megapixel frame takes 48 MB. */
export const MAX_DECODED_SHOTS = 3;
/** As a JPEG it takes about 4 MB, so a whole burst can wait for a slow disk. */
const MAX_UNSAVED_SHOTS = 24;

/** Where a shot belongs, fixed when the shutter is pressed. */
export interface ShotFiling extends Omit<MediaDetails, 'kind' | 'episodeId' | 'width' | 'height'> {
  /** Null files it in that day's visit, which is made if need be. */
  episodeId: string | null;
}

interface PreparedShot {
  jpeg: Bytes;
  thumbnail: Bytes;
  width: number;
  height: number;
  sample?: Pixels;
}

export interface SavedShot extends Pick<PreparedShot, 'sample'> {
  id: string;
}

export interface PipelineLoad {
  decoded: number;
  unsaved: number;
}

export function hasRoom({ decoded, unsaved }: PipelineLoad): boolean {
  return decoded < MAX_DECODED_SHOTS && unsaved < MAX_UNSAVED_SHOTS;
}

/**
 * Carries shots from the shutter to the encrypted store, in order, whatever becomes of the screen.
 * Encoding and storing are separate queues, so the shutter waits for neither hashing nor the disk.
 */
export class ShotPipeline<Shot> {
  private readonly store = createStore<PipelineLoad>(() => ({ decoded: 0, unsaved: 0 }));
  private readonly encoding: LimitFunction;
  private readonly placing = pLimit(1);
  private lastSave: Promise<unknown> = Promise.resolve();
  readonly load: Live<PipelineLoad> = this.store;

  constructor(
    private readonly engine: Pick<Engine, 'records' | 'write'>,
    private readonly prepare: (shot: Shot) => Promise<PreparedShot>,
    preparedAtOnce = 1,
  ) {
    this.encoding = pLimit(preparedAtOnce);
  }

  /**
   * Shoots now, and resolves once the photo is durable. With no room for another shot it
   * refuses, since a delayed shot would show whatever the camera points at by then.
   */
  async take(shoot: () => Promise<Shot>, filing: ShotFiling | Promise<ShotFiling>): Promise<SavedShot> {
    if (!hasRoom(this.store.getState())) throw new Error('Earlier photos are still being saved.');
    // Reserved at the shutter, so the shot is queued even if the session ends while it is encoded.
    const slot = this.engine.write.reserveFile();
    const shot = shoot();
    const prepared = this.counted(
      'decoded',
      shot.then((frame) => this.encoding(() => this.prepare(frame))),
    );
    const placed = Promise.all([filing, this.placing(async () => this.episodeFor(await filing))]);
    const earlier = this.lastSave;
    const saved = Promise.all([prepared, placed, earlier]).then(
      async ([{ jpeg, thumbnail, width, height, sample }, [details, episodeId]]) => {
        const id = await slot.add({
          details: { ...details, episodeId, kind: 'photo', width, height },
          content: jpeg,
          thumbnail,
        });
        return { id, sample };
      },
      (error: unknown) => {
        slot.cancel();
        throw error;
      },
    );
    this.lastSave = Promise.allSettled([earlier, saved]).then(() => undefined);
    return this.counted('unsaved', saved);
  }

  private counted<Result>(stage: keyof PipelineLoad, work: Promise<Result>): Promise<Result> {
    const add = (count: number): void => this.store.setState((load) => ({ [stage]: load[stage] + count }));
    add(1);
    return work.finally(() => add(-1));
  }

  // One at a time, so the second shot of a burst finds the episode that the first one made.
  private async episodeFor({ episodeId, patientId, capturedAt }: ShotFiling): Promise<string> {
    if (episodeId) return episodeId;
    const chart = await this.engine.records.readChart(patientId);
    const visit = visitEpisode(patientId, calendarDateOf(capturedAt), chart);
    const exists = chart.records.episode.some(({ id }) => id === visit.id);
    return exists ? visit.id : this.engine.write.run('createEpisode', { ...visit, patientId });
  }
}
