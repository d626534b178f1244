import { fromByteArray } from 'base64-js';
import type { CreateImageSource } from './types';

export type { ImageSource } from './types';

export const createImageSource: CreateImageSource = (jpeg) => ({
  uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}`,
  release: () => {},
});
