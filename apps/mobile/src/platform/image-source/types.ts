import type { Bytes } from '@clinic-photos/sync';

export interface ImageSource {
  uri: string;
  release(): void;
}

/** The picture stays in memory, so show it with `cachePolicy="memory"` and never as a placeholder. */
export type CreateImageSource = (jpeg: Bytes) => ImageSource;
