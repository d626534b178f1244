import type { Bytes } from '@clinic-photos/sync';

export interface ImageSource {
  uri: string;
  release(): void;
}

/** The picture stays in memory, so show it with `cachePolicy="memory"` and never as a placeholder. */
export type CreateImageSource = (jpeg: Bytes) => ImageSource;

/** A multiple of three, so that the pieces join without padding. */
const PIECE_BYTES = 4095;

/** Turning an original into text holds up the screen, so a photo that is only swiped past is spared that. */
export const PAUSE_BEFORE_ORIGINAL_MS: number = 350;

// Hermes has no JIT, and its own btoa is many times faster than an encoder in JavaScript.
function toBase64(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    pieces.push(btoa(Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + PIECE_BYTES)) as string));
  }
  return pieces.join('');
}

export const createImageSource: CreateImageSource = (jpeg) => ({
  uri: `data:image/jpeg;base64,${toBase64(jpeg)}`,
  release: () => {},
});
