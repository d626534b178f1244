import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { reducePicture } from '../src/features/files/pictures';
import { withoutLocation } from '../src/features/oversight/evidence/location';
import { DECODING_BUDGET_MB, reserveMemory } from '../src/runtime/decoding-budget';
import { WorkerPool } from '../src/runtime/workers/pool';
import { drawPicture } from './fixtures';

/** The same scans under a header that claims another size, as a small file of a huge picture has. */
function claiming(jpeg: Buffer, edge: number) {
  const claimed = Buffer.from(jpeg);
  const frame = claimed.indexOf(Buffer.of(0xff, 0xc2));
  for (const at of [5, 7]) claimed.writeUInt16BE(edge, frame + at);
  return claimed;
}

test('decoding waits for room, and a picture that needs more than the whole budget is not decoded', async () => {
  const jpeg = await drawPicture(64, 64).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  const free = await reserveMemory(DECODING_BUDGET_MB);
  const done = vi.fn();
  const waiting = reducePicture('thumbnail', async () => jpeg).finally(done);
  expect(await reducePicture('thumbnail', async () => claiming(jpeg, 10_900))).toBeNull();
  expect(done).not.toHaveBeenCalled();
  free();
  expect(await waiting).toBeInstanceOf(Buffer);
});

test('an idle worker gives its memory to a picture that needs it, and starts again afterwards', async () => {
  const besideUrl = new URL('./support/index.ts', import.meta.url).href;
  const pool = new WorkerPool('unruly', besideUrl, { timeoutMs: 50_000, heapMb: 64, idleMs: 600_000 });
  onTestFinished(() => pool.close());
  const answer = await pool.run(() => 'answer');
  (await reserveMemory(DECODING_BUDGET_MB))();
  expect(await pool.run(() => 'answer')).toBe(answer);
});

test('a located JPEG that is too large for a PNG keeps its pixels, colours and orientation, and nothing else', async () => {
  const noise = await sharp(randomBytes(3 * 64 * 48), { raw: { width: 64, height: 48, channels: 3 } })
    .png()
    .toBuffer();
  const located = await drawPicture(6000, 4400)
    .composite([{ input: noise }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Unmistakable' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withIccProfile('p3')
    .jpeg({ progressive: true })
    .toBuffer();
  const trailer = Buffer.from('A second picture, Unmistakable, with a place of its own');
  const bare = await withoutLocation(Buffer.concat([located, trailer]));
  expect(bare).toMatchObject({ extension: 'jpg', isStripped: true });
  expect(bare.content.includes('Unmistakable')).toBe(false);
  expect(await withoutLocation(bare.content)).not.toHaveProperty('isStripped');
  const shown = (jpeg) => sharp(jpeg, { autoOrient: true }).resize(550).raw().toBuffer({ resolveWithObject: true });
  const [before, after] = [await shown(located), await shown(bare.content)];
  expect([after.info.height, after.data.equals(before.data)]).toEqual([750, true]);
});
