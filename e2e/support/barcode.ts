import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

export const BARCODE_FORMATS = ['Code128', 'Code39', 'QRCode', 'DataMatrix'] as const;

// Left to itself the library loads its WebAssembly from a public CDN.
const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** A printed code with a white margin, to point a fake camera at. */
export async function barcodePicture(text: string, format: (typeof BARCODE_FORMATS)[number]): Promise<Buffer> {
  const { image, error } = await writeBarcode(text, { format, scale: 4 });
  if (!image) throw new Error(error);
  return sharp(await image.arrayBuffer())
    .extend({ top: 150, bottom: 150, left: 150, right: 150, background: 'white' })
    .png()
    .toBuffer();
}
