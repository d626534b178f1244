import type { Bytes } from '@clinic-photos/sync';
import { toByteArray } from 'base64-js';
import type * as PdfJs from 'pdfjs-dist';
import { importVendor, vendorUrl } from './vendor';

/** Hands pdf.js its fonts, character maps and image decoders from the one file that the build packs them in. */
class PackedData {
  private pack: Promise<Record<string, string>> | undefined;

  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    this.pack ??= fetch(vendorUrl('pdf-data.json')).then((response) => response.json());
    const packed = (await this.pack)[filename];
    if (!packed) throw new Error(`pdf.js has no ${filename}`);
    return toByteArray(packed);
  }
}

/** A PDF's own scripts never run, and its links and forms are only drawn. */
export async function loadPdfOpener(): Promise<(bytes: Bytes, password: string) => PdfJs.PDFDocumentLoadingTask> {
  const { getDocument, GlobalWorkerOptions, VerbosityLevel } = await importVendor<typeof PdfJs>('pdf.js');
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
