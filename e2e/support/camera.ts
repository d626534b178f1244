import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { Picture } from './pictures';

export interface FrameSize {
  width: number;
  height: number;
}

/** BT.601 in video range, as a webcam sends it. */
function toI420(rgb: Buffer, { width, height }: FrameSize): Buffer {
  const area = width * height;
  const frame = Buffer.alloc(area * 1.5);
  for (let y = 0, at = 0, chroma = area; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const r = rgb[3 * at] ?? 0;
      const g = rgb[3 * at + 1] ?? 0;
      const b = rgb[3 * at + 2] ?? 0;
      frame[at] = 16 + ((66 * r + 129 * g + 25 * b + 128) >> 8);
      if (x % 2 || y % 2) continue;
      frame[chroma] = 128 + ((-38 * r - 74 * g + 112 * b + 128) >> 8);
      frame[chroma++ + area / 4] = 128 + ((112 * r - 94 * g - 18 * b + 128) >> 8);
    }
  }
  return frame;
}

/** A one-frame video that Chromium reads again for every frame, so rewriting it in place changes the scene. */
export class FakeCamera {
  constructor(
    private readonly file: string,
    private readonly size: FrameSize = { width: 1280, height: 960 },
  ) {}

  get flags(): string[] {
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${this.file}`];
  }

  async show(picture: Picture, fit: 'cover' | 'contain' = 'cover'): Promise<void> {
    const { width, height } = this.size;
    const rgb = await sharp(picture)
      .autoOrient()
      .resize(width, height, { fit, background: 'white' })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
    const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    const flag = existsSync(this.file) ? 'r+' : 'w';
    await writeFile(this.file, Buffer.concat([header, toI420(rgb, this.size)]), { flag });
  }
}

/** Resolves once every running preview shows a frame that was captured after this call. */
export async function freshFrame(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const since = performance.now();
    for (const video of document.querySelectorAll('video')) {
      const stream = video.srcObject as MediaStream | null;
      // The first such frame may have been read just before it was stamped.
      for (let fresh = 0; fresh < 2 && stream?.active && video.isConnected && !video.paused;) {
        const frame = await new Promise<VideoFrameCallbackMetadata | void>((resolve) => {
          video.requestVideoFrameCallback((_, metadata) => resolve(metadata));
          video.addEventListener('emptied', () => resolve());
          setTimeout(resolve, 1000);
        });
        if (frame && (frame.captureTime ?? frame.presentationTime) > since) fresh++;
      }
    }
  });
}
