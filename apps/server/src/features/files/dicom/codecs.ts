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

export async function decompressFirstFrame(header: DicomHeader): Promise<DicomFrame> {
  const decoder = decoderFor(header.syntax);
  const layout = pixelLayoutOf(header);
  const samples = layout.width * layout.height * layout.samplesPerPixel;
  if (samples > MAX_SAMPLES) throw new DicomError('This compressed image is too large to be shown.');

  const decoded = await decode(decoder, layout, await readCompressedFrame(header));
  const bytes = decoded.getDecodedBuffer() ?? new Uint8Array();
  // The length may be padded to an even one.
  if (Math.abs(bytes.length - (samples * layout.bitsAllocated) / 8) > 1) throw undecodable();
  const photometric = decoded.getPhotometricInterpretation() ?? layout.photometric;
  const planar = decoded.getPlanarConfiguration() === 1;
  return dicomFrameFrom(
    header,
    { ...layout, planar, photometric: DECODED_AS[photometric] ?? photometric },
    dicomInMemory(bytes),
  );
}
