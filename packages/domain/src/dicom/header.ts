import { ascii, cutShort, type DicomElement, ElementWalker, type Encoding, SYNTAX, viewOf } from './elements';
import { DEFLATED_SYNTAXES, inflated } from './inflate';
import type { Dataset, DicomLibraries } from './libraries';
import { DicomError, type DicomSource } from './source';
import { TAG, textOf } from './tags';

export interface DicomHeader {
  /** The transfer syntax. */
  syntax: string;
  encoding: Encoding;
  dataset: Dataset;
  /** A compressed image has no length. */
  pixels: DicomElement | null;
  /** Reads what the pixels' offsets count in, which for a deflated file is not the file. */
  walker: ElementWalker;
}

const PREAMBLE_BYTES = 128;
const META_AT = PREAMBLE_BYTES + 4;
const PIXEL_DATA = 0x7fe00010;
const STANDARD_SYNTAX = /^1\.2\.840\.10008\./;
const WANTED = new Map(Object.values(TAG).map((tag) => [parseInt(tag, 16), tag]));
/** Those that all frames share, and each frame's own. */
const FUNCTIONAL_GROUPS = [0x52009229, 0x52009230];
/** Pixel measures, the window, and the rescale. */
const DRAWING_GROUPS = [0x00289110, 0x00289132, 0x00289145];
const ITEM = 0xfffee000;
const ITEM_END = 0xfffee00d;
const MAX_ELEMENT_BYTES = 1024 * 1024;

const hasPreamble = (head: Uint8Array): boolean => ascii(head.subarray(PREAMBLE_BYTES, META_AT)) === 'DICM';
const namesItsType = (element: Uint8Array): boolean => /^[A-Z]{2}$/.test(ascii(element.subarray(4, 6)));

/** From a file's first 132 bytes or more. Older files have no preamble, and begin with a short element. */
export function looksLikeDicom(head: Uint8Array): boolean {
  if (hasPreamble(head)) return true;
  if (head.length < 8) return false;
  const view = viewOf(head);
  return [2, 8].includes(view.getUint16(0, true)) && (namesItsType(head) || view.getUint32(4, true) < 256);
}

/** Gives dcmjs the elements that we show, one at a time. */
class DatasetReader {
  readonly dataset: Dataset = {};
  private decoder = new TextDecoder('latin1');

  constructor(private readonly dcmjs: DicomLibraries['dcmjs']) {
    // It would report as an error each element whose type the standard leaves open.
    dcmjs.log.getLogger('validation.dcmjs').disableAll(false);
  }

  /** Resolves to where the element ends. */
  async take(walker: ElementWalker, element: DicomElement, encoding: Encoding, depth = 0): Promise<number> {
    const end = await walker.endOf(element, encoding);
    const tag = WANTED.get(element.tag);
    if (tag && (depth > 0 || !this.dataset[tag]) && end - element.start <= MAX_ELEMENT_BYTES) {
      this.parse(tag, await walker.read(element.start, end - element.start), encoding);
    }
    if ([FUNCTIONAL_GROUPS, DRAWING_GROUPS][depth]?.includes(element.tag) && end > element.valueAt) {
      await this.takeFirstItem(walker, element, encoding, depth + 1);
    }
    return end;
  }

  /** An enhanced image says how it is drawn two sequences deep, and that outweighs the top level. */
  private async takeFirstItem(
    walker: ElementWalker,
    { vr, valueAt }: DicomElement,
    outer: Encoding,
    depth: number,
  ): Promise<void> {
    const encoding = vr === 'UN' ? SYNTAX.implicit : outer;
    const item = await walker.elementAt(valueAt, encoding);
    const end = item.tag === ITEM ? item.valueAt + (item.length ?? Infinity) : 0;
    for (let at = item.valueAt; at < end;) {
      const element = await walker.elementAt(at, encoding);
      at = element.tag === ITEM_END ? end : await this.take(walker, element, encoding, depth);
    }
  }

  private parse(tag: string, bytes: Uint8Array, encoding: Encoding): void {
    const { data, constants } = this.dcmjs;
    const stream = new data.ReadBufferStream(new Uint8Array(bytes).buffer);
    stream.setDecoder(this.decoder);
    try {
      const { values = [] } = data.DicomMessage._readTag(stream, encoding);
      this.dataset[tag] = { Value: values };
      if (tag !== TAG.characterSet) return;
      // Of several sets the first is plain ASCII, which the last one reads too.
      const label = constants.encodingMapping[String(values.at(-1)).replace(/[_ ]/g, '-').toLowerCase()];
      if (label) this.decoder = new TextDecoder(label);
    } catch {
      throw cutShort();
    }
  }
}

/** Reads a file as far as the start of its pixels. */
export async function readDicomHeader(libraries: DicomLibraries, source: DicomSource): Promise<DicomHeader> {
  let walker = new ElementWalker(source);
  const head = await walker.read(0, Math.min(META_AT, source.size));
  if (!looksLikeDicom(head)) throw new DicomError('This is not a DICOM file.');
  // Files often misstate whether their elements name a type, so the bytes decide.
  const encodingAt = async (at: number): Promise<Encoding> =>
    namesItsType(await walker.read(at, 8)) ? SYNTAX.explicit : SYNTAX.implicit;

  const reader = new DatasetReader(libraries.dcmjs);
  const { dataset } = reader;
  let at = hasPreamble(head) ? META_AT : 0;
  const metaEncoding = await encodingAt(at);
  while (viewOf(await walker.read(at, 2)).getUint16(0, true) === 2) {
    at = await reader.take(walker, await walker.elementAt(at, metaEncoding), metaEncoding);
  }

  const stated = textOf(dataset, TAG.syntax);
  if (stated && DEFLATED_SYNTAXES.includes(stated))
    [walker, at] = [new ElementWalker(await inflated(libraries, source, at)), 0];
  const encoding = stated === SYNTAX.bigEndian ? stated : await encodingAt(at);
  const header = { syntax: stated ?? encoding, encoding, dataset, pixels: null, walker };
  try {
    while (at < walker.source.size) {
      const element = await walker.elementAt(at, encoding);
      if (element.tag === PIXEL_DATA) return { ...header, pixels: element };
      at = await reader.take(walker, element, encoding);
    }
  } catch (error) {
    // A maker's own syntax may be laid out in any way, and is not damaged for that.
    if (STANDARD_SYNTAX.test(header.syntax) || !(error instanceof DicomError)) throw error;
  }
  return header;
}
