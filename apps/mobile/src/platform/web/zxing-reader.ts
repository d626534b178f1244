import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { fitWithin } from '../photo/sizing';
import type { CodeFormat } from '../code-scanner/types';

const ZXING_FORMATS = { qr: 'QRCode', code128: 'Code128', code39: 'Code39', datamatrix: 'DataMatrix' } as const;
const SCAN_LONG_EDGE = 1920;

// Left to itself the library loads its WebAssembly from a public CDN.
const OVERRIDES = { locateFile: (): string => wasmUrl };

export async function loadReader(): Promise<void> {
  try {
    await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  } catch (error) {
    // Or it would remember the failure after the network is back.
    purgeZXingModule();
    throw error;
  }
}

/** Reads one code from the frame, and frees the frame. */
export async function readCode(frame: ImageBitmap, formats: readonly CodeFormat[]): Promise<string | undefined> {
  const { width, height } = fitWithin(frame, SCAN_LONG_EDGE);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context?.drawImage(frame, 0, 0, width, height);
  frame.close();
  if (!context) return undefined;
  const [code] = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: formats.map((format) => ZXING_FORMATS[format]),
    maxNumberOfSymbols: 1,
    // Keeps GS1 separators as characters, as phones report them.
    textMode: 'Plain',
  });
  return code?.text;
}
