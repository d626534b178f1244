import type { Bytes } from '@clinic-photos/sync';
import { toByteArray } from 'base64-js';
import type * as PdfJs from 'pdfjs-dist';
import { loadPart } from './load-part';
import { importVendor, vendorUrl } from './vendor';

let packedData: Record<string, string> | undefined;

/** Hands pdf.js its fonts, character maps and image decoders from the one file that the build packs them in. */
class PackedData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const packed = packedData?.[filename];
    if (!packed) throw new Error(`pdf.js has no ${filename}`);
    return toByteArray(packed);
  }
}

/** Gives a function that opens a PDF. Its scripts never run, and its links and forms are only drawn. */
export async function loadPdfOpener(): Promise<(bytes: Bytes, password: string) => PdfJs.PDFDocumentLoadingTask> {
  const [{ getDocument, GlobalWorkerOptions, VerbosityLevel }, data] = await Promise.all([
    importVendor<typeof PdfJs>('pdf.js'),
    // Before it is needed: without it pdf.js would leave text and scans off the page, and say nothing.
    packedData ??
      loadPart(async () => (await (await fetch(vendorUrl('pdf-data.json'))).json()) as Record<string, string>),
  ]);
  packedData = data;
  GlobalWorkerOptions.workerSrc = vendorUrl('pdf.worker.js');
  return (bytes, password) =>
    getDocument({
      // A copy, since the worker takes it away.
      data: bytes.slice(),
      password,
      BinaryDataFactory: PackedData,
      isEvalSupported: false,
      // Its warnings can quote the document.
      verbosity: VerbosityLevel.ERRORS,
    });
}
