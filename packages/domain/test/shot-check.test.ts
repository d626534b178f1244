import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { hasSharedData, NO_SHARED_DATA, sharedFile } from '../../../e2e/support/pictures';
import { flawOf } from '../src';
import { defocus, shake, shotOf } from './shot-spoiling';

const drawn = (body: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="512" height="384">${body}</svg>`))
    .png()
    .toBuffer();

test('a burnt highlight on skin is a flaw; a burnt sheet beside dark skin, and a bare wall, are not', async () => {
  const mole = '<circle cx="200" cy="190" r="9" fill="#321"/>';
  const shine =
    '<radialGradient id="g"><stop offset=".6" stop-color="#fff"/><stop offset="1" stop-color="#d9a980"/></radialGradient><circle cx="270" cy="190" r="40" fill="url(#g)"/>';
  const scenes = [
    `<rect width="512" height="384" fill="#d9a980"/>${mole}${shine}`,
    `<rect width="512" height="384" fill="#fff"/><rect x="170" width="150" height="384" fill="#4a2c1c"/>${mole}`,
    '<rect width="512" height="384" fill="#888"/>',
  ];
  const flaws = await Promise.all(scenes.map(async (scene) => flawOf(await shotOf(await drawn(scene)))));
  expect(flaws).toEqual(['glare', null, null]);
});

describe.skipIf(!hasSharedData)(`public photos (skipped where ${NO_SHARED_DATA})`, () => {
  test('fair and dark faces pass, also in dim light, and their blurred copies do not', async () => {
    const files = readdirSync(sharedFile('faces')).filter((name) => /^00[268]_03/.test(name));
    for (const [index, name] of files.entries()) {
      const photo = await sharp(sharedFile(`faces/${name}`))
        .resize(768)
        .png()
        .toBuffer();
      const takes = [{}, { exposure: 0.5 }, { blur: defocus(0.8) }, { blur: shake(1.2, index * 50) }];
      const flaws = await Promise.all(takes.map(async (take) => flawOf(await shotOf(photo, take))));
      expect(flaws, name).toEqual([null, null, 'blur', 'blur']);
    }
    expect(files).toHaveLength(3);
  });
});
