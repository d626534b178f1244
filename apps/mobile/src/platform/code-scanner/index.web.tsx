import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Camera, type CameraHandle } from '../camera/index.web';
import { createSteadyReading } from './steady-reading';
import type { CodeScannerProps } from './types';
import type * as Reader from '../web/zxing-reader';

export type { CodeFormat } from './types';

const PAUSE_BETWEEN_FRAMES_MS = 80;

export function CodeScanner({ formats, torch, onRead, onProblem, style }: CodeScannerProps): ReactElement {
  const camera = useRef<CameraHandle>(null);

  const readFrame = useEffectEvent(async (reader: typeof Reader) => {
    // The camera reports its own problems, and has no frame while it starts.
    const shot = await camera.current?.shoot().catch(() => undefined);
    if (!shot || !('frame' in shot)) return undefined;
    const picture = await createImageBitmap(shot.frame).finally(() => shot.frame.close());
    return reader.readCode(picture, formats);
  });
  const reportCode = useEffectEvent(onRead);
  const reportFailure = useEffectEvent(() => onProblem?.('The code reader did not load.'));

  useEffect(() => {
    let scanning = true;
    async function scan(): Promise<void> {
      const reader = await import('../web/zxing-reader');
      await reader.loadReader();
      const steadyCodes = createSteadyReading();
      while (scanning) {
        const text = await readFrame(reader);
        const codes = text && steadyCodes(text, Date.now());
        if (scanning && codes) reportCode(codes);
        await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));
      }
    }
    scan().catch(() => scanning && reportFailure());
    return () => {
      scanning = false;
    };
  }, []);

  return <Camera ref={camera} torch={torch} onProblem={onProblem} style={style} />;
}
