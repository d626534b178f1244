import { expect, test, vi } from 'vitest';
import type { Episode } from '@clinic-photos/domain';
import type { Engine, NewFile } from '@clinic-photos/sync';
import { MAX_DECODED_SHOTS, ShotPipeline } from '@/screens/capture/shot-pipeline';
import type { ShotFiling } from '@/screens/capture/shot-pipeline';

const DAMAGED = 0;

function filing(details: Partial<ShotFiling> = {}): ShotFiling {
  return { patientId: 'A', episodeId: null, phase: 'pre', capturedAt: '2027-01-06T23:30:00.000+09:00', ...details };
}

function deferred() {
  let resolve!: (shot: number) => void;
  const frame = new Promise<number>((settle) => (resolve = settle));
  return { shoot: () => frame, resolve };
}

/** A shot here is a number, which becomes the file's only byte. */
function pipelineWithStore(disk: Promise<unknown> = Promise.resolve()) {
  const episodes: Pick<Episode, 'id' | 'patientId' | 'procedureDate'>[] = [];
  const files: NewFile[] = [];
  const engine = {
    records: {
      readChart: async (id: string) => ({ records: { episode: episodes.filter(({ patientId }) => patientId === id) } }),
    },
    write: {
      async run(_name: string, episode: Episode) {
        episodes.push(episode);
        return episode.id;
      },
      reserveFile: () => ({ add: (file: NewFile) => disk.then(() => `media ${files.push(file)}`), cancel: vi.fn() }),
    },
  };
  const pipeline = new ShotPipeline(engine as unknown as Engine, async (shot: number) => {
    if (shot === DAMAGED) throw new Error('damaged');
    return { jpeg: Uint8Array.of(shot), thumbnail: Uint8Array.of(shot), width: 4, height: 3 };
  });
  const nameOf = (id: string) => `episode of ${episodes.find((episode) => episode.id === id)?.patientId}`;
  const saved = () => files.map(({ content, details }) => [(content as Uint8Array)[0], nameOf(details.episodeId)]);
  return { pipeline, episodes, saved };
}

test('shots are saved in the order of the shutter, each under the patient it was taken of', async () => {
  const { pipeline, episodes, saved } = pipelineWithStore();
  const slow = deferred();
  const shots = [
    pipeline.take(slow.shoot, filing()),
    pipeline.take(async () => 2, filing()),
    pipeline.take(async () => 3, filing({ patientId: 'B' })),
  ];
  slow.resolve(1);
  await Promise.all(shots);

  expect(saved()).toEqual([
    [1, 'episode of A'],
    [2, 'episode of A'],
    [3, 'episode of B'],
  ]);
  expect(episodes.map(({ procedureDate }) => procedureDate)).toEqual(['2027-01-06', '2027-01-06']);
});

test('a camera failure is told before earlier shots finish, and no failure holds back the rest', async () => {
  const { pipeline, saved } = pipelineWithStore();
  const slow = deferred();
  const first = pipeline.take(slow.shoot, filing());
  await expect(pipeline.take(() => Promise.reject(new Error('no frame')), filing())).rejects.toThrow('no frame');
  const rest = [pipeline.take(async () => DAMAGED, filing()), pipeline.take(async () => 4, filing())];
  slow.resolve(1);

  const outcomes = await Promise.allSettled([first, ...rest]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(saved().map(([shot]) => shot)).toEqual([1, 4]);
  expect(pipeline.load.getState()).toEqual({ decoded: 0, unsaved: 0 });
});

test('the camera is not asked for more decoded shots than fit in memory', async () => {
  const { pipeline } = pipelineWithStore();
  const slow = deferred();
  const shots = Array.from({ length: MAX_DECODED_SHOTS }, () => pipeline.take(slow.shoot, filing()));
  const shoot = vi.fn(async () => 2);

  await expect(pipeline.take(shoot, filing())).rejects.toThrow('still being saved');
  expect(shoot).not.toHaveBeenCalled();
  slow.resolve(1);
  await Promise.all(shots);
  await expect(pipeline.take(shoot, filing())).resolves.toMatchObject({ id: 'media 4' });
});

test('twenty quick shots do not wait for a stalled disk, and are all kept in order', async () => {
  const disk = deferred();
  const { pipeline, saved } = pipelineWithStore(disk.shoot());
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);
  const shots = [];
  for (const number of numbers) {
    shots.push(pipeline.take(async () => number, filing()));
    await new Promise((encoded) => pipeline.load.subscribe(({ decoded }) => decoded === 0 && encoded(null)));
  }
  expect(saved()).toEqual([]);
  disk.resolve(0);
  await Promise.all(shots);
  expect(saved().map(([shot]) => shot)).toEqual(numbers);
});
