import { SYNTAX, viewOf } from './elements';
import type { DicomHeader } from './header';
import type { Dataset } from './libraries';
import { numberOf, TAG } from './tags';

/** One of the standard's lookup tables. */
export interface LookupTable {
  /** The input that the first entry stands for. */
  first: number;
  entries: number[];
  /** The greatest value that an entry could have. */
  top: number;
}

const ITEM = { descriptor: '00283002', data: '00283006' };

function tableOf(header: DicomHeader, dataset: Dataset, descriptorTag: string, dataTag: string): LookupTable | null {
  const [stated, first, bits] = [0, 1, 2].map((index) => numberOf(dataset, descriptorTag, index));
  const values = dataset[dataTag]?.Value;
  if (stated == null || first == null || !bits || !values) return null;
  const count = stated & 0xffff || 0x10000;
  let entries = values.filter((value) => typeof value === 'number');
  if (typeof values[0] === 'object') {
    const bytes = new Uint8Array(values[0] as ArrayBuffer);
    const view = viewOf(bytes);
    const word = (_zero: unknown, at: number): number => view.getUint16(at * 2, header.encoding !== SYNTAX.bigEndian);
    entries = bytes.length < count * 2 ? Array.from(bytes) : Array.from({ length: count }, word);
  }
  if (entries.length < count) return null;
  const signed = numberOf(header.dataset, TAG.signed) === 1;
  // Some files declare 8 bits and fill 16.
  const top = entries.some((entry) => entry >= 2 ** bits) ? 0xffff : 2 ** Math.min(bits, 16) - 1;
  return { first: signed ? (first << 16) >> 16 : first, entries: entries.slice(0, count), top };
}

export function lookUp({ first, entries }: LookupTable, input: number): number {
  return entries[Math.min(entries.length - 1, Math.max(0, input - first))] ?? 0;
}

/** The first table in a sequence of them. */
export function tableIn(header: DicomHeader, sequenceTag: string): LookupTable | null {
  const item = header.dataset[sequenceTag]?.Value?.[0] as Dataset | undefined;
  return item ? tableOf(header, item, ITEM.descriptor, ITEM.data) : null;
}

export function paletteOf(header: DicomHeader): LookupTable[] | null {
  const tables = [TAG.redPalette, TAG.greenPalette, TAG.bluePalette].map((tag) =>
    tableOf(header, header.dataset, TAG.paletteDescriptor, tag),
  );
  return tables.every((table) => table !== null) ? tables : null;
}
