import { DicomError, type DicomSource } from './source';

export const SYNTAX = {
  implicit: '1.2.840.10008.1.2',
  explicit: '1.2.840.10008.1.2.1',
  bigEndian: '1.2.840.10008.1.2.2',
} as const;
export type Encoding = (typeof SYNTAX)[keyof typeof SYNTAX];

export interface DicomElement {
  tag: number;
  vr: string;
  start: number;
  valueAt: number;
  /** Null where a delimiter ends the value. */
  length: number | null;
}

const DELIMITERS = [0xfffee00d, 0xfffee0dd];
const LONG_VR = /^(O[BDFLVW]|S[QV]|U[CNRTV])$/;
const UNDEFINED_LENGTH = 0xffffffff;
const READ_AHEAD_BYTES = 256 * 1024;
const MAX_DEPTH = 64;
const MAX_ELEMENTS = 1_000_000;

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
export const ascii = (bytes: Uint8Array): string => String.fromCharCode(...bytes);
export const cutShort = (): DicomError =>
  new DicomError('This DICOM file is cut short or damaged. Copy or export it again.');

/** Finds where elements begin and end without reading their values. dcmjs cannot: it needs every byte that it passes. */
export class ElementWalker {
  private held: Uint8Array = new Uint8Array();
  private heldAt = 0;
  private walked = 0;

  constructor(readonly source: DicomSource) {}

  async read(offset: number, length: number): Promise<Uint8Array> {
    const { size } = this.source;
    if (offset + length > size) throw cutShort();
    if (offset < this.heldAt || offset + length > this.heldAt + this.held.length) {
      this.held = await this.source.read(offset, Math.min(Math.max(length, READ_AHEAD_BYTES), size - offset));
      this.heldAt = offset;
      if (this.held.length < length) throw cutShort();
    }
    return this.held.subarray(offset - this.heldAt, offset - this.heldAt + length);
  }

  async elementAt(start: number, encoding: Encoding): Promise<DicomElement> {
    if (++this.walked > MAX_ELEMENTS) throw new DicomError('This DICOM file holds more than a million elements.');
    const little = encoding !== SYNTAX.bigEndian;
    const head = await this.read(start, 8);
    const view = viewOf(head);
    const group = view.getUint16(0, little);
    const tag = group * 0x10000 + view.getUint16(2, little);
    const vr = encoding === SYNTAX.implicit || group === 0xfffe ? '' : ascii(head.subarray(4, 6));
    if (vr && !LONG_VR.test(vr)) return { tag, vr, start, valueAt: start + 8, length: view.getUint16(6, little) };
    const valueAt = start + (vr ? 12 : 8);
    const length = viewOf(await this.read(valueAt - 4, 4)).getUint32(0, little);
    return { tag, vr, start, valueAt, length: length === UNDEFINED_LENGTH ? null : length };
  }

  async endOf({ vr, valueAt, length }: DicomElement, encoding: Encoding, depth = 0): Promise<number> {
    if (length !== null) {
      if (valueAt + length > this.source.size) throw cutShort();
      return valueAt + length;
    }
    if (depth > MAX_DEPTH) throw new DicomError(`This DICOM file is nested more than ${MAX_DEPTH} levels deep.`);
    // The standard writes a sequence of unknown type in the implicit syntax, whatever the file's.
    const inner = vr === 'UN' ? SYNTAX.implicit : encoding;
    for (let at = valueAt; ;) {
      const child = await this.elementAt(at, inner);
      if (DELIMITERS.includes(child.tag)) return child.valueAt;
      at = await this.endOf(child, inner, depth + 1);
    }
  }
}
