import {
  DicomError,
  type DicomFrame,
  dicomFrameFrom,
  type DicomHeader,
  dicomInMemory,
  type PixelLayout,
  pixelLayoutOf,
  readCompressedFrame,
} from '@clinic-photos/domain';
import codecs from 'dcmjs-codecs';

const { Context, NativeCodecs } = codecs;

const MAX_SAMPLES = 40_000_000;
/** By what follows 1.2.840.10008.1.2 in the transfer syntax. */
const DECODERS = {
  decodeRle: ['5'],
  decodeJpeg: ['4.50', '4.51', '4.57', '4.70'],
  decodeJpegLs: ['4.80', '4.81'],
  decodeJpeg2000: ['4.90', '4.91'],
  decodeHtJpeg2000: ['4.201', '4.202', '4.203'],
} as const;
type Decoder = keyof typeof DECODERS;
/** The decoders undo subsampling, and JPEG 2000's own colour transforms. */
const DECODED_AS: Record<string, string> = { YBR_FULL_422: 'YBR_FULL', YBR_RCT: 'RGB', YBR_ICT: 'RGB' };

const MARKER = { baseline: 0xc0, extended: 0xc1, scan: 0xda, jfif: 0xe0, adobe: 0xee };

function decoderFor(syntax: string): Decoder {
  const decoder = (Object.keys(DECODERS) as Decoder[]).find((name) =>
    DECODERS[name].some((ending) => syntax === `1.2.840.10008.1.2.${ending}`),
  );
  if (!decoder) throw new DicomError('This image is in a format (transfer syntax) that cannot be shown.');
  return decoder;
}

const undecodable = (): DicomError =>
  new DicomError('The image in this DICOM file is damaged, or not in the format that the file states.');

/** Each frame gets a new instance, since WebAssembly never gives memory back, and a damaged frame can corrupt it. */
async function decode(decoder: Decoder, layout: PixelLayout, encodedBuffer: Uint8Array): Promise<codecs.Context> {
  const { signed, planar, photometric, ...sizes } = layout;
  await NativeCodecs.initializeAsync();
  try {
    return NativeCodecs[decoder](
      new Context({
        ...sizes,
        pixelRepresentation: Number(signed),
        planarConfiguration: Number(planar),
        photometricInterpretation: photometric,
        encodedBuffer,
      }),
    );
  } catch {
    throw undecodable();
  } finally {
    NativeCodecs.release();
  }
}

/** What a lossy colour JPEG itself shows of its colours, which outweighs a header that an encoder left unchanged. */
function jpegColours(jpeg: Uint8Array): 'RGB' | 'YBR_FULL' | undefined {
  const bytes = Buffer.from(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  const segments = new Map<number | undefined, Buffer>();
  for (let at = 2; at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== MARKER.scan;) {
    const end = at + 2 + bytes.readUInt16BE(at + 2);
    segments.set(bytes[at + 1], bytes.subarray(at + 4, end));
    at = end;
  }
  const frame = segments.get(MARKER.baseline) ?? segments.get(MARKER.extended);
  if (frame?.[5] !== 3) return undefined;
  const adobe = segments.get(MARKER.adobe);
  if (/^rgb$/i.test(String.fromCharCode(frame[6] ?? 0, frame[9] ?? 0, frame[12] ?? 0))) return 'RGB';
  if (adobe?.toString('latin1', 0, 5) === 'Adobe') return adobe[11] === 0 ? 'RGB' : 'YBR_FULL';
  // Only colour differences are ever kept at a lower resolution, and JFIF allows nothing else.
  const isJfif = segments.get(MARKER.jfif)?.toString('latin1', 0, 4) === 'JFIF';
  return frame[7] !== frame[10] || isJfif ? 'YBR_FULL' : undefined;
}

export async function decompressFirstFrame(header: DicomHeader): Promise<DicomFrame> {
  const decoder = decoderFor(header.syntax);
  const layout = pixelLayoutOf(header);
  const samples = layout.width * layout.height * layout.samplesPerPixel;
  if (samples > MAX_SAMPLES) throw new DicomError('This compressed image is too large to be shown.');

  const encoded = await readCompressedFrame(header);
  const stated = decoder === 'decodeJpeg' ? jpegColours(encoded) : undefined;
  const decoded = await decode(decoder, layout, encoded);
  const bytes = decoded.getDecodedBuffer() ?? new Uint8Array();
  // The length may be padded to an even one.
  if (Math.abs(bytes.length - (samples * layout.bitsAllocated) / 8) > 1) throw undecodable();
  const photometric = stated ?? decoded.getPhotometricInterpretation() ?? layout.photometric;
  const planar = decoded.getPlanarConfiguration() === 1;
  return dicomFrameFrom(
    header,
    { ...layout, planar, photometric: DECODED_AS[photometric] ?? photometric },
    dicomInMemory(bytes),
  );
}
