import type { CreateImageSource } from './image-source';

export type { ImageSource } from './image-source';

export const PAUSE_BEFORE_ORIGINAL_MS: number = 0;

export const createImageSource: CreateImageSource = (jpeg) => {
  const uri = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};
