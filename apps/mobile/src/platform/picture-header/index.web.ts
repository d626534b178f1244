import { loadPart } from '../web/load-part';
import type { LoadHeaderReader } from './types';

export type { PictureHeader } from './types';

/** A picture is decoded whole, at four bytes a pixel. */
export const MAX_MEGAPIXELS = 120;

export const loadHeaderReader: LoadHeaderReader = async () => (await loadPart(() => import('./read'))).readHeader;
