import { z } from 'zod';

const windowSchema = z.object({ center: z.number(), width: z.number() });
/** In the modality's own units, such as Hounsfield's. Its centre is what radiology calls the level. */
export type DicomWindow = z.infer<typeof windowSchema>;

export const frameFactsSchema = z.object({
  width: z.int().positive(),
  height: z.int().positive(),
  channels: z.literal([1, 3]),
  /** As it is shown, since pixels need not be square. */
  aspectRatio: z.number().positive(),
  /** It has fewer pixels than the file's frame. */
  reduced: z.boolean(),
  /** How many the file has. */
  frames: z.number(),
  /** These take a sample to the modality's units. */
  slope: z.number(),
  intercept: z.number(),
  /** The least value is white, as on film. */
  inverted: z.boolean(),
  window: windowSchema,
  /** The window has soft ends. */
  sigmoid: z.boolean().optional(),
  /** The file's own brightnesses, from one end of the window to the other. */
  curve: z.array(z.number()).nullable(),
});

/** A file's first frame, ready to be shown at any window. Grey has 16 bits a sample and colour has 8. */
export interface DicomFrame extends z.infer<typeof frameFactsSchema> {
  samples: Uint16Array | Uint8Array;
}

export interface RgbaPicture {
  width: number;
  height: number;
  rgba: Uint8ClampedArray<ArrayBuffer>;
}

const WIDEST_WINDOW_FACTOR = 64;

/** The brightness of every possible sample, by the standard's linear or sigmoid window. */
export function brightnessTable(frame: DicomFrame, { center, width }: DicomWindow): Uint8ClampedArray {
  const { slope, intercept, inverted, curve, sigmoid, channels } = frame;
  // The standard counts in whole values, which would leave nothing of a window narrower than one.
  const [middle, span] = width > 1 ? [center - 0.5, width - 1] : [center, width];
  return new Uint8ClampedArray(channels === 3 ? 0x100 : 0x10000).map((_zero, sample) => {
    const value = sample * slope + intercept;
    const share = sigmoid
      ? 1 / (1 + Math.exp((-4 * (value - center)) / width))
      : Math.min(1, Math.max(0, (value - middle) / span + 0.5));
    const brightness = curve?.[Math.round(share * (curve.length - 1))] ?? share * 255;
    return inverted ? 255 - brightness : brightness;
  });
}

/** Skips pixels where that is needed to stay within `longEdge`, which is quick enough to follow a drag. */
export function renderDicomFrame(frame: DicomFrame, window: DicomWindow, longEdge = Infinity): RgbaPicture {
  const { samples, channels } = frame;
  const table = brightnessTable(frame, window);
  const step = Math.max(1, Math.ceil(Math.max(frame.width, frame.height) / longEdge));
  const [width, height] = [Math.ceil(frame.width / step), Math.ceil(frame.height / step)];
  const rgba = new Uint8ClampedArray(width * height * 4);
  const words = new Uint32Array(rgba.buffer);
  for (let row = 0, to = 0; row < height; row++) {
    let from = row * step * frame.width * channels;
    for (const end = to + width; to < end; to++, from += step * channels) {
      const first = table[samples[from] ?? 0] ?? 0;
      words[to] =
        channels === 1
          ? 0xff000000 | (first * 0x010101)
          : 0xff000000 |
            first |
            ((table[samples[from + 1] ?? 0] ?? 0) << 8) |
            ((table[samples[from + 2] ?? 0] ?? 0) << 16);
    }
  }
  return { width, height, rgba };
}

/** `brighter` counts in windows, and `flatter` in doublings of the width, so both feel the same in any modality. */
export function adjustedWindow(
  { window: initial, inverted }: DicomFrame,
  from: DicomWindow,
  { brighter = 0, flatter = 0 }: { brighter?: number; flatter?: number },
): DicomWindow {
  const narrowest = Math.min(2, initial.width / WIDEST_WINDOW_FACTOR);
  return {
    center: from.center + brighter * from.width * (inverted ? 1 : -1),
    width: Math.min(initial.width * WIDEST_WINDOW_FACTOR, Math.max(narrowest, from.width * 2 ** flatter)),
  };
}
