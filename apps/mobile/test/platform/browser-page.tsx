import { toByteArray } from 'base64-js';
import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { Camera, type CameraHandle } from '@/platform/camera/index.web';
import { claimInstance, takeOver } from '@/platform/instance.web';
import { preparePhoto, type RawShot } from '@/platform/photo/index.web';
import { openPorts } from '@/platform/ports/index.web';
import { describeBrowser } from '@/platform/web/device';
import { loadReader, readCode } from '@/platform/web/zxing-reader';
import { PORTS_CONTRACT } from './ports-contract';

const root = createRoot(document.body.appendChild(document.createElement('div')));
const VIEW = { width: 400, height: 300 };

async function prepare(shot: RawShot) {
  const { jpeg, thumbnail, width, height } = await preparePhoto(shot);
  return { jpeg: [...jpeg], thumbnail: [...thumbnail], size: [width, height] };
}

/** What e2e/browser-adapters.test.ts calls inside Chromium. */
const adapters = {
  openPorts,
  claimInstance,
  takeOver,
  describeBrowser,
  contract: PORTS_CONTRACT,
  prepareFile: (bytes: number[]) => prepare({ picked: { uri: '', file: new Blob([new Uint8Array(bytes)]) } }),
  async shoot(facing: 'back' | 'front') {
    const camera = createRef<CameraHandle>();
    const frame = await new Promise((resolve, reject) =>
      root.render(<Camera ref={camera} facing={facing} onReady={resolve} onProblem={reject} style={VIEW} />),
    );
    return { frame, ...(await prepare(await camera.current!.shoot())) };
  },
  async readCode(base64: string) {
    await loadReader();
    const frame = await createImageBitmap(new Blob([new Uint8Array(toByteArray(base64))]));
    return readCode(frame, ['qr', 'code128', 'code39', 'datamatrix']);
  },
};

Object.assign(window, { adapters });
export type BrowserAdapters = typeof adapters;
