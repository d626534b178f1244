import type { CreateImageSource } from './types';

export type { ImageSource } from './types';

export const PAUSE_BEFORE_ORIGINAL_MS: number = 0;

export const createImageSource: CreateImageSource = (jpeg) => {
  const uri = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};
