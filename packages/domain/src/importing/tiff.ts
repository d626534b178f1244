import UTIF, { type IFD } from 'utif2';
import { viewOf } from '../dicom/elements';
import { ImportProblem } from './inspect';

const TAG = {
  subfile: 't254',
  width: 't256',
  height: 't257',
  compression: 't259',
  colours: 't262',
  stripsAt: 't273',
  orientation: 't274',
  stripBytes: 't279',
  planes: 't284',
  tilesAt: 't324',
  tileBytes: 't325',
  sampleFormat: 't339',
  profile: 't34675',
} as const;
/** None, the three of faxes, LZW, JPEG, the two of Deflate, and PackBits. The decoder leaves any other blank. */
const COMPRESSIONS = [1, 2, 3, 4, 5, 7, 8, 32946, 32773];
const JPEG = 7;
/** After the two kinds of grey, RGB and a palette. */
const LAST_PLAIN_COLOURS = 3;
const BMP_HEADER_BYTES = 14 + 124;

const unreadable = (): Error => new ImportProblem('This kind of TIFF cannot be read. Save it as a JPEG or a PNG.');
const numbersOf = (page: IFD, tag: keyof typeof TAG): number[] => Array.from((page[TAG[tag]] ?? []) as number[]);
const numberOf = (page: IFD, tag: keyof typeof TAG, usual = 1): number => numbersOf(page, tag)[0] ?? usual;

// The library reads a buffer from its start.
const bufferOf = (bytes: Uint8Array): ArrayBuffer =>
  (bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer as ArrayBuffer;

/** The one picture in a TIFF file, beside any small copies of it. */
export function tiffPage(bytes: Uint8Array): { page: IFD; width: number; height: number } {
  const [page, ...others] = UTIF.decode(bufferOf(bytes)).filter((each) => numberOf(each, 'subfile', 0) % 2 === 0);
  if (others.length > 0) {
    throw new ImportProblem(
      `This TIFF has ${others.length + 1} pages. Save it as a PDF, or as one file for each page.`,
    );
  }
  const isReadable =
    page &&
    COMPRESSIONS.includes(numberOf(page, 'compression')) &&
    (numberOf(page, 'colours') <= LAST_PLAIN_COLOURS || numberOf(page, 'compression') === JPEG) &&
    numberOf(page, 'planes') === 1 &&
    numberOf(page, 'sampleFormat') === 1;
  if (!isReadable) throw unreadable();
  const lengths = [...numbersOf(page, 'stripBytes'), ...numbersOf(page, 'tileBytes')];
  const starts = [...numbersOf(page, 'stripsAt'), ...numbersOf(page, 'tilesAt')];
  if (starts.some((start, index) => start + (lengths[index] ?? 0) > bytes.length)) {
    throw new ImportProblem('This picture is cut short. Copy or export it again.');
  }
  return { page, width: numberOf(page, 'width'), height: numberOf(page, 'height') };
}

/** Upright, on white, and with its colour profile. Of browsers and phones only Apple's decode TIFF, and all decode BMP. */
export function tiffAsBmp(bytes: Uint8Array): Uint8Array {
  const { page, width: columns, height: rows } = tiffPage(bytes);
  UTIF.decodeImage(bufferOf(bytes), page);
  const rgba = UTIF.toRGBA8(page);
  // It leaves a depth that it does not know transparent.
  if (!rgba.some((value) => value > 0)) throw unreadable();
  const orientation = numberOf(page, 'orientation');
  const [mirrorsColumns, mirrorsRows] = [[2, 3, 7, 8].includes(orientation), [3, 4, 6, 7].includes(orientation)];
  const isSideways = orientation > 4;
  const [width, height] = isSideways ? [rows, columns] : [columns, rows];
  const stated = Uint8Array.from(numbersOf(page, 'profile'));
  const profile = String.fromCharCode(...stated.subarray(16, 19)) === 'RGB' ? stated : new Uint8Array();

  const stride = Math.ceil((width * 3) / 4) * 4;
  const profileAt = BMP_HEADER_BYTES + stride * height;
  const bmp = new Uint8Array(profileAt + profile.length);
  for (let row = 0, from = 0; row < rows; row++) {
    const y = mirrorsRows ? rows - 1 - row : row;
    for (let column = 0; column < columns; column++, from += 4) {
      const x = mirrorsColumns ? columns - 1 - column : column;
      // A BMP runs from the bottom up, with blue first.
      const to = profileAt - ((isSideways ? x : y) + 1) * stride + (isSideways ? y : x) * 3;
      const opacity = (rgba[from + 3] ?? 0) / 255;
      for (let channel = 0; channel < 3; channel++) {
        bmp[to + channel] = (rgba[from + 2 - channel] ?? 0) * opacity + 255 * (1 - opacity);
      }
    }
  }
  const space = profile.length > 0 ? 0x4d424544 /* MBED */ : 0x73524742; /* sRGB */
  const planesAndBits = 1 + (24 << 16);
  const fields = { 0: 0x4d42, 2: bmp.length, 10: BMP_HEADER_BYTES, 14: 124, 18: width, 22: height, 26: planesAndBits };
  const colour = { 70: space, 122: 4, 126: profile.length && profileAt - 14, 130: profile.length };
  for (const [at, value] of Object.entries({ ...fields, ...colour })) viewOf(bmp).setUint32(Number(at), value, true);
  bmp.set(profile, profileAt);
  return bmp;
}
