import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

/** No two are alike. Its left half is red and its right half blue. */
export function drawPhoto(width = 64, height = 48) {
  const right = { create: { width: width / 2, height, channels: 3, background: 'blue' } } as const;
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .composite([{ input: right, gravity: 'east' }])
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg();
}

export const newPhoto = () => drawPhoto().toBuffer();

/** Each file's hash by its path, without the bridge's own. */
export function filesIn(folder: string, pattern = /./) {
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths
      .map((path) => path.slice(folder.length + 1))
      .filter((path) => !path.startsWith('.clinic-photos') && pattern.test(path))
      .map((path) => [
        path,
        createHash('sha256')
          .update(readFileSync(join(folder, path)))
          .digest('hex'),
      ]),
  );
}

export const photosIn = (folder: string) => filesIn(folder, /\.jpg$/);
