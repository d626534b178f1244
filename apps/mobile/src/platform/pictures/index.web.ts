import { loadPart } from '../web/load-part';
import type { LoadPictures } from './types';

/** A picture is decoded whole, at four bytes a pixel. */
export const MAX_MEGAPIXELS = 120;

export const loadPictures: LoadPictures = () => loadPart(() => import('@clinic-photos/domain/pictures'));
