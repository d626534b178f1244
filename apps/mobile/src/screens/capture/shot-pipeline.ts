import { calendarDateOf, type MediaDetails } from '@clinic-photos/domain';
import type { Bytes, Engine, Live } from '@clinic-photos/sync';
import { createStore } from 'zustand/vanilla';

/** A decoded 12-megapixel frame takes 48 MB. */
export const MAX_DECODED_SHOTS = 3;

export const FIRST_EPISODE_TITLE = 'Visit';

/** Where a shot belongs, fixed when the shutter is pressed. */
export interface ShotFiling extends Omit<MediaDetails, 'kind' | 'episodeId' | 'width' | 'height'> {
  /** Null files it in an episode of that day, which is made if need be. */
  episodeId: string | null;
}

interface PreparedShot {
  jpeg: Bytes;
  thumbnail: Bytes;
  width: number;
  height: number;
}

export interface PipelineState {
  /** Shots that are not yet durable, oldest first. */
  saving: readonly ShotFiling[];
}

/** Carries shots from the shutter to the encrypted store, in order, whatever becomes of the screen. */
export class ShotPipeline<Shot> {
  private readonly store = createStore<PipelineState>(() => ({ saving: [] }));
  private lastSave: Promise<unknown> = Promise.resolve();
  readonly state: Live<PipelineState> = this.store;

  constructor(
    private readonly engine: Pick<Engine, 'records' | 'write'>,
    private readonly prepare: (shot: Shot) => Promise<PreparedShot>,
  ) {}

  /**
   * Shoots now, and resolves to the photo's id once it is durable. With no room for another decoded
   * shot it refuses, since a delayed shot would show whatever the camera points at by then.
   */
  async take(shoot: () => Promise<Shot>, filing: ShotFiling): Promise<string> {
    if (this.store.getState().saving.length >= MAX_DECODED_SHOTS) {
      throw new Error('Earlier photos are still being saved.');
    }
    const shot = shoot();
    this.store.setState(({ saving }) => ({ saving: [...saving, filing] }));
    const earlier = this.lastSave;
    const saved = Promise.all([shot, earlier]).then(([decoded]) => this.save(decoded, filing));
    this.lastSave = Promise.allSettled([earlier, saved]).then(() => undefined);
    try {
      return await saved;
    } finally {
      this.store.setState(({ saving }) => ({ saving: saving.filter((other) => other !== filing) }));
    }
  }

  private async save(shot: Shot, filing: ShotFiling): Promise<string> {
    const { jpeg, thumbnail, width, height } = await this.prepare(shot);
    const episodeId = filing.episodeId ?? (await this.episodeOfTheDay(filing));
    return this.engine.write.addFile({
      details: { ...filing, episodeId, kind: 'photo', width, height },
      content: jpeg,
      thumbnail,
    });
  }

  // Saves run one at a time, so the second shot of a burst finds the episode that the first one made.
  private async episodeOfTheDay({ patientId, capturedAt }: ShotFiling): Promise<string> {
    const procedureDate = calendarDateOf(capturedAt);
    const { episodes } = await this.engine.records.readChart(patientId);
    const existing = episodes.find((episode) => episode.procedureDate === procedureDate);
    return existing?.id ?? this.engine.write.createEpisode(patientId, { title: FIRST_EPISODE_TITLE, procedureDate });
  }
}
