import {
  FILE_HEAD_BYTES,
  fileFormatOf,
  fileSizeProblem,
  PDF_TAIL_BYTES,
  pdfIsWhole,
  pictureIsWhole,
  statedInstant,
} from '@clinic-photos/domain';
import type { DicomSummary, MediaKind, PictureFormat } from '@clinic-photos/domain';
import type { PickedFile } from '@/platform/file-picker';
import { loadHeaderReader, MAX_MEGAPIXELS } from '@/platform/picture-header';
import type { PictureHeader } from '@/platform/picture-header';
import { summarizeDicom } from '../dicom/summarize';

export const DAMAGED_PICTURE = 'This picture is damaged, and could not be opened.';

/** What a file is, by its content. `capturedAt` is null where it does not say when it was made. */
export type Findings = { capturedAt: string | null } & (
  | { kind: 'photo'; format: PictureFormat; isDisplayP3: boolean }
  | { kind: 'dicom'; summary: DicomSummary }
  | { kind: 'document' }
);

const cutShort = (noun: string): Error => new Error(`This ${noun} is cut short. Copy or export it again.`);

function requireSize(kind: MediaKind, { size }: PickedFile): void {
  const problem = fileSizeProblem(kind, size);
  if (problem) throw new Error(`${problem}.`);
}

async function inspectPicture(file: PickedFile, format: PictureFormat): Promise<Findings> {
  requireSize('photo', file);
  const [bytes, readHeader] = await Promise.all([file.read(0, file.size), loadHeaderReader()]);
  if (!pictureIsWhole(format, bytes)) throw cutShort('picture');
  let header: PictureHeader;
  try {
    header = readHeader(bytes);
  } catch (cause) {
    throw new Error(DAMAGED_PICTURE, { cause });
  }
  const megapixels = Math.ceil(header.pixels / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new Error(`Pictures can have up to ${MAX_MEGAPIXELS} megapixels on this device; this one has ${megapixels}.`);
  }
  const capturedAt = statedInstant(header.takenAt, header.utcOffset, Date.now());
  return { kind: 'photo', format, isDisplayP3: header.isDisplayP3, capturedAt };
}

async function inspectPdf(file: PickedFile): Promise<Findings> {
  requireSize('document', file);
  const tailBytes = Math.min(PDF_TAIL_BYTES, file.size);
  if (!pdfIsWhole(await file.read(file.size - tailBytes, tailBytes))) throw cutShort('PDF');
  return { kind: 'document', capturedAt: null };
}

async function inspectDicom(file: PickedFile): Promise<Findings> {
  requireSize('dicom', file);
  const summary = await summarizeDicom(file);
  return { kind: 'dicom', summary, capturedAt: statedInstant(summary.tags.studyDate ?? '', undefined, Date.now()) };
}

/** Rejects, with a message for the doctor, a file that cannot be imported. Only a picture is read whole. */
export async function inspectFile(file: PickedFile): Promise<Findings> {
  const head = await file.read(0, FILE_HEAD_BYTES).catch((cause: unknown) => {
    throw new Error('This could not be read. If it is a folder, choose the files inside it.', { cause });
  });
  if (head.length === 0) throw new Error('The file is empty.');
  const format = fileFormatOf(head);
  if (!format) throw new Error('This is not a JPEG, PNG, WebP, HEIC, DICOM or PDF file, whatever its name says.');
  if (format === 'dicom') return inspectDicom(file);
  return format === 'pdf' ? inspectPdf(file) : inspectPicture(file, format);
}
