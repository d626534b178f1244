/** A file that is read in parts, so that it need not fit in memory. */
export interface DicomSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Its message can be shown as it is. */
export class DicomError extends Error {}

export interface DicomHeader {
  syntax: string;
  littleEndian: boolean;
  /** The short top-level values before the pixels, by tag. */
  values: ReadonlyMap<number, Uint8Array>;
  /** A compressed image has no length. */
  pixels: { offset: number; length: number | null } | null;
}

interface DicomElement {
  tag: number;
  vr: string;
  offset: number;
  length: number;
}

const SYNTAX = { implicit: '1.2.840.10008.1.2', explicit: '1.2.840.10008.1.2.1', bigEndian: '1.2.840.10008.1.2.2' };
const DEFLATED = '1.2.840.10008.1.2.1.99';
const TAG = { syntax: 0x00020010, pixels: 0x7fe00010, itemEnd: 0xfffee00d, sequenceEnd: 0xfffee0dd };
const LONG_VR = /^(O[BDFLVW]|S[QV]|U[CNRTV])$/;
const UNDEFINED_LENGTH = 0xffffffff;
const PREAMBLE_BYTES = 128;
const READ_AHEAD_BYTES = 256 * 1024;
const MAX_VALUE_BYTES = 1024;
const MAX_VALUES = 10_000;
const MAX_DEPTH = 64;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const ascii = (bytes: Uint8Array): string => String.fromCharCode(...bytes);
const cutShort = (): DicomError => new DicomError('This DICOM file is cut short. Copy or export it again.');

/** The first of an element's values. Only for numbers, dates and codes: character sets are not applied. */
export function dicomText({ values }: Pick<DicomHeader, 'values'>, tag: number): string | null {
  const bytes = values.get(tag);
  return (bytes && ascii(bytes).split('\\')[0]?.replaceAll('\0', '').trim()) || null;
}

export function dicomWord({ values, littleEndian }: DicomHeader, tag: number): number | null {
  const bytes = values.get(tag);
  return bytes && bytes.length >= 2 ? viewOf(bytes).getUint16(0, littleEndian) : null;
}

/** The tags that are synced, which name no patient. */
export function dicomKeyTags(header: DicomHeader): { modality: string | null; studyDate: string | null } {
  const date = /^(\d{4})[.-]?(\d\d)[.-]?(\d\d)$/.exec(dicomText(header, 0x00080020) ?? '');
  return { modality: dicomText(header, 0x00080060)?.slice(0, 16) ?? null, studyDate: date && date.slice(1).join('-') };
}

function readingAhead(source: DicomSource): DicomSource['read'] {
  let start = 0;
  let held: Uint8Array = new Uint8Array();
  return async (offset, length) => {
    if (offset + length > source.size) throw cutShort();
    if (offset < start || offset + length > start + held.length) {
      held = await source.read(offset, Math.min(READ_AHEAD_BYTES, source.size - offset));
      start = offset;
    }
    return Uint8Array.from(held.subarray(offset - start, offset - start + length));
  };
}

/** Walks the file as far as the end of its pixels, without reading them, so that a truncated file is noticed. */
export async function readDicomHeader(source: DicomSource): Promise<DicomHeader> {
  const read = readingAhead(source);

  async function elementAt(at: number, syntax: string): Promise<DicomElement> {
    const little = syntax !== SYNTAX.bigEndian;
    const head = await read(at, 8);
    const view = viewOf(head);
    const group = view.getUint16(0, little);
    const tag = group * 0x10000 + view.getUint16(2, little);
    if (syntax === SYNTAX.implicit || group === 0xfffe) {
      return { tag, vr: '', offset: at + 8, length: view.getUint32(4, little) };
    }
    const vr = ascii(head.subarray(4, 6));
    if (!LONG_VR.test(vr)) return { tag, vr, offset: at + 8, length: view.getUint16(6, little) };
    return { tag, vr, offset: at + 12, length: viewOf(await read(at + 8, 4)).getUint32(0, little) };
  }

  async function endOf({ vr, offset, length }: DicomElement, syntax: string, depth = 0): Promise<number> {
    if (length !== UNDEFINED_LENGTH) {
      if (offset + length > source.size) throw cutShort();
      return offset + length;
    }
    if (depth > MAX_DEPTH) throw new DicomError(`This DICOM file is nested more than ${MAX_DEPTH} levels deep.`);
    // The standard writes a sequence of unknown type in the implicit syntax, whatever the file's.
    const inner = vr === 'UN' ? SYNTAX.implicit : syntax;
    for (let at = offset; ;) {
      const child = await elementAt(at, inner);
      if (child.tag === TAG.itemEnd || child.tag === TAG.sequenceEnd) return child.offset;
      at = await endOf(child, inner, depth + 1);
    }
  }

  const groupAt = async (at: number): Promise<number> => viewOf(await read(at, 2)).getUint16(0, true);
  const hasPreamble = source.size >= PREAMBLE_BYTES + 4 && ascii(await read(PREAMBLE_BYTES, 4)) === 'DICM';
  if (!hasPreamble && (source.size < 8 || ![2, 8].includes(await groupAt(0)))) {
    throw new DicomError('This is not a DICOM file.');
  }

  const values = new Map<number, Uint8Array>();
  async function keep({ tag, offset, length }: DicomElement): Promise<void> {
    if (length <= MAX_VALUE_BYTES && values.size < MAX_VALUES) values.set(tag, await read(offset, length));
  }

  let at = hasPreamble ? PREAMBLE_BYTES + 4 : 0;
  while ((await groupAt(at)) === 2) {
    const element = await elementAt(at, SYNTAX.explicit);
    await keep(element);
    at = await endOf(element, SYNTAX.explicit);
  }
  const looksExplicit = /^[A-Z]{2}$/.test(ascii(await read(at + 4, 2)));
  const syntax = dicomText({ values }, TAG.syntax) ?? (looksExplicit ? SYNTAX.explicit : SYNTAX.implicit);
  if (syntax === DEFLATED) throw new DicomError('Deflated DICOM files cannot be read.');

  let pixels: DicomHeader['pixels'] = null;
  while (at < source.size && !pixels) {
    const element = await elementAt(at, syntax);
    const { tag, offset, length } = element;
    at = await endOf(element, syntax);
    if (tag === TAG.pixels) pixels = { offset, length: length === UNDEFINED_LENGTH ? null : length };
    else await keep(element);
  }
  return { syntax, littleEndian: syntax !== SYNTAX.bigEndian, values, pixels };
}
