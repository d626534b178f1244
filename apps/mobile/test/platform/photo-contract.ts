import { UPRIGHT_CORNERS } from '../support/pictures';

type Size = [width: number, height: number];

export function uprightJpeg([width, height]: Size) {
  return { format: 'jpeg', width, height, corners: UPRIGHT_CORNERS, hasExif: false };
}

/** What `preparePhoto` makes of a geotagged file, on every platform. */
export const PHOTO_CONTRACT: { name: string; orientation: number; source: Size; photo: Size; thumbnail: Size }[] = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => ({
    name: `turns EXIF orientation ${orientation} upright and drops the location`,
    orientation,
    source: [480, 640] as Size,
    photo: [480, 640] as Size,
    thumbnail: [240, 320] as Size,
  })),
  { name: 'reduces a wide photo', orientation: 1, source: [5000, 1250], photo: [4096, 1024], thumbnail: [320, 80] },
  { name: 'reduces a turned photo', orientation: 6, source: [1250, 5000], photo: [1024, 4096], thumbnail: [80, 320] },
  { name: 'never enlarges', orientation: 1, source: [200, 100], photo: [200, 100], thumbnail: [200, 100] },
];
