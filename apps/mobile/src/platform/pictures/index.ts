import type { LoadPictures } from './types';

/** A picture is decoded whole, at four bytes a pixel. This admits a phone's own 48 and 50 megapixel modes. */
export const MAX_MEGAPIXELS = 52;

export const loadPictures: LoadPictures = () => import('@clinic-photos/domain/pictures');
