import type { Dataset } from './libraries';

/** The elements that are read, at the top level and in the first frame's functional groups. All others are stepped over. */
export const TAG = {
  storageClass: '00020002',
  syntax: '00020010',
  characterSet: '00080005',
  studyDate: '00080020',
  studyTime: '00080030',
  modality: '00080060',
  utcOffset: '00080201',
  patientName: '00100010',
  patientId: '00100020',
  birthDate: '00100030',
  samplesPerPixel: '00280002',
  photometric: '00280004',
  planar: '00280006',
  frames: '00280008',
  rows: '00280010',
  columns: '00280011',
  pixelSpacing: '00280030',
  pixelAspect: '00280034',
  bitsAllocated: '00280100',
  bitsStored: '00280101',
  signed: '00280103',
  windowCenter: '00281050',
  windowWidth: '00281051',
  intercept: '00281052',
  slope: '00281053',
  windowFunction: '00281056',
  paletteDescriptor: '00281101',
  redPalette: '00281201',
  greenPalette: '00281202',
  bluePalette: '00281203',
  modalityTable: '00283000',
  displayTable: '00283010',
  presentationShape: '20500020',
} as const;

export function textOf(dataset: Dataset, tag: string): string | null {
  const value = dataset[tag]?.Value?.[0];
  return (typeof value === 'string' && value.replaceAll('\0', '').trim()) || null;
}

export function numberOf(dataset: Dataset, tag: string, index = 0): number | null {
  const value = dataset[tag]?.Value?.[index];
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}
