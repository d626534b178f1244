import { concatBytes } from '../bytes';
import { cutShort } from './elements';
import type { DicomLibraries } from './libraries';
import { DicomError, dicomInMemory, type DicomSource } from './source';

export const DEFLATED_SYNTAXES = ['1.2.840.10008.1.2.1.99', '1.2.840.10008.1.2.4.95'];
const MAX_INFLATED_MB = 64;
// Deflate can grow a thousandfold, so a piece is small.
const PIECE_BYTES = 8 * 1024;
const READ_BYTES = 32 * PIECE_BYTES;

/** A deflated dataset cannot be read in ranges, so its beginning is inflated and held. That is where the first frame is. */
export async function inflated({ Inflate }: DicomLibraries, file: DicomSource, from: number): Promise<DicomSource> {
  const pieces: Uint8Array[] = [];
  const progress = { bytes: 0, status: null as number | null };
  const inflater = new Inflate({ raw: true });
  inflater.onData = (piece) => {
    pieces.push(piece);
    progress.bytes += piece.length;
  };
  inflater.onEnd = (status) => (progress.status = status);

  for (let at = from; at < file.size && progress.status === null; at += READ_BYTES) {
    const read = await file.read(at, Math.min(READ_BYTES, file.size - at));
    for (let start = 0; start < read.length && progress.status === null; start += PIECE_BYTES) {
      inflater.push(read.subarray(start, start + PIECE_BYTES));
      if (progress.bytes > MAX_INFLATED_MB * 1024 * 1024) return beginningOnly(concatBytes(pieces));
    }
  }
  if (progress.status !== 0) throw cutShort();
  return dicomInMemory(concatBytes(pieces));
}

function beginningOnly(bytes: Uint8Array): DicomSource {
  return {
    size: Infinity,
    async read(offset, length) {
      if (offset >= bytes.length)
        throw new DicomError(`Only the first ${MAX_INFLATED_MB} MB of a deflated DICOM file can be read.`);
      return bytes.subarray(offset, offset + length);
    },
  };
}
