import { checkDicomIsWhole, type DicomLibraries, type DicomSource, type DicomSummary } from '../dicom';
import { dicomSummaryOf, readDicomHeader } from '../dicom';
import { fileSizeProblem } from '../limits';
import type { DateSource, MediaDetails, MediaKind } from '../records/media';
import { bestDate, type FileDate, instantInPath, statedInstant } from './capture-dates';
import { FILE_HEAD_BYTES, fileFormatOf, fileNameOf, PDF_TAIL_BYTES, pdfIsWhole, pictureIsWhole } from './formats';
import type { PictureFormat } from './formats';

export const MAX_IMPORT_FILES = 3000;
export const DAMAGED_PICTURE = 'This picture is damaged, and could not be opened.';
const MAX_NAME_LENGTH = 255;
const RAW_NAME = /\.(3fr|arw|cr[23w]|dng|erf|iiq|nef|nrw|orf|pef|raf|rw[2l]|sr[2fw])$/i;
const RAW_PICTURE = 'A camera’s raw file cannot be imported. Import its JPEG.';
const ON_DISC =
  'This is taken for an X-ray disc’s index or viewer. If it is the patient’s, copy it out of the disc’s folder.';

/** A file that cannot be imported, with the reason in words for the doctor. */
export class ImportProblem extends Error {}

export interface ImportedFile extends DicomSource {
  /** Below whatever was chosen, with `/` between its folders. */
  path: string;
  sha256(): Promise<string>;
}

export interface PictureHeader {
  pixels: number;
  /** As they are written, the most telling first. */
  takenAt: string[];
  /** When an editor or a scanner last wrote it. */
  savedAt: string[];
  isDisplayP3: boolean;
  /** Whether `decodableCopy` has to mend it first. */
  needsCopy: boolean;
}

/** The readers are large, and load when a file of their kind is met. */
export interface Inspector {
  maxMegapixels: number;
  loadPictures(): Promise<{ readPictureHeader(bytes: Uint8Array, format: PictureFormat): PictureHeader }>;
  loadDicomLibraries(): Promise<DicomLibraries>;
}

export interface PictureFacts extends Pick<PictureHeader, 'pixels' | 'isDisplayP3' | 'needsCopy'> {
  format: PictureFormat;
}

type Content = ({ kind: 'photo' } & PictureFacts) | { kind: 'dicom'; summary: DicomSummary } | { kind: 'document' };
type Written = Partial<Pick<PictureHeader, 'takenAt' | 'savedAt'>>;

/** What a file is, by its content. `date` is null where nothing says when it was made. */
export type Findings = Content & { date: FileDate | null; sha256: string };

const cutShort = (noun: string): Error => new ImportProblem(`This ${noun} is cut short. Copy or export it again.`);

function requireSize(kind: MediaKind, { size }: ImportedFile): void {
  const problem = fileSizeProblem(kind, size);
  if (problem) throw new ImportProblem(`${problem}.`);
}

async function inspectPicture(
  file: ImportedFile,
  format: PictureFormat,
  inspector: Inspector,
): Promise<Content & Written> {
  requireSize('photo', file);
  const [bytes, { readPictureHeader }] = await Promise.all([file.read(0, file.size), inspector.loadPictures()]);
  if (!pictureIsWhole(format, bytes)) throw cutShort('picture');
  let header: PictureHeader;
  try {
    header = readPictureHeader(bytes, format);
  } catch (cause) {
    throw cause instanceof ImportProblem ? cause : new ImportProblem(DAMAGED_PICTURE, { cause });
  }
  const [megapixels, most] = [Math.ceil(header.pixels / 1e6), inspector.maxMegapixels];
  if (megapixels > most) {
    throw new ImportProblem(`Pictures can have up to ${most} megapixels on this device; this one has ${megapixels}.`);
  }
  return { kind: 'photo', format, ...header };
}

async function inspectPdf(file: ImportedFile): Promise<Content> {
  requireSize('document', file);
  const tailBytes = Math.min(PDF_TAIL_BYTES, file.size);
  if (!pdfIsWhole(await file.read(file.size - tailBytes, tailBytes))) throw cutShort('PDF');
  return { kind: 'document' };
}

async function inspectDicom(file: ImportedFile, inspector: Inspector): Promise<Content & Written> {
  requireSize('dicom', file);
  const header = await readDicomHeader(await inspector.loadDicomLibraries(), file);
  await checkDicomIsWhole(header);
  const summary = dicomSummaryOf(header);
  if (summary.isIndex) throw new ImportProblem('This is a disc’s index, and holds no image. Choose its whole folder.');
  return { kind: 'dicom', summary, takenAt: summary.studiedAt ? [summary.studiedAt] : [] };
}

async function inspectContent(file: ImportedFile, inspector: Inspector, isOnDisc: boolean): Promise<Content & Written> {
  if (RAW_NAME.test(file.path)) throw new ImportProblem(RAW_PICTURE);
  const head = await file.read(0, Math.min(FILE_HEAD_BYTES, file.size)).catch((cause: unknown) => {
    throw new ImportProblem('This could not be read. Check that its card or disc is still in.', { cause });
  });
  const format = fileFormatOf(head);
  if (isOnDisc && (format !== 'dicom' || /^DICOMDIR/i.test(fileNameOf(file.path)))) throw new ImportProblem(ON_DISC);
  if (head.length === 0) throw new ImportProblem('The file is empty.');
  if (!format) {
    throw new ImportProblem(
      'This is not a JPEG, PNG, WebP, HEIC, TIFF, BMP, DICOM or PDF file, whatever its name says.',
    );
  }
  if (format === 'dicom') return inspectDicom(file, inspector);
  return format === 'pdf' ? inspectPdf(file) : inspectPicture(file, format, inspector);
}

/** Rejects a file that cannot be imported with an `ImportProblem` or a `DicomError`. Only a picture is held whole. */
export async function inspectFile(file: ImportedFile, inspector: Inspector, isOnDisc = false): Promise<Findings> {
  const { takenAt = [], savedAt = [], ...content } = await inspectContent(file, inspector, isOnDisc);
  const from = (source: DateSource | null, instant: string | null): FileDate | null =>
    instant ? { instant, source } : null;
  const dates = [
    ...takenAt.map((written) => from(null, statedInstant(written))),
    from('name', instantInPath(file.path)),
    // Beside a date from a clock that was never set, the day of an edit would pass for the truth.
    ...(takenAt.some(statedInstant) ? [] : savedAt.map((written) => from('saved', statedInstant(written)))),
  ];
  return { ...content, date: bestDate(dates, Date.now()), sha256: await file.sha256() };
}

export function keptName(path: string): string | null {
  const name = fileNameOf(path).normalize('NFC').replace(/\s+/g, ' ').trim();
  return [...name].slice(-MAX_NAME_LENGTH).join('') || null;
}

/** What an imported file's record says whatever its filing. */
export function importedDetails(
  path: string,
  findings: Findings,
): Pick<MediaDetails, 'kind' | 'fileName' | 'sourceSha256' | 'dicomTags' | 'width' | 'height'> {
  const details = { kind: findings.kind, fileName: keptName(path) };
  if (findings.kind !== 'dicom')
    return { ...details, sourceSha256: findings.kind === 'photo' ? findings.sha256 : null };
  const { tags: dicomTags, width, height } = findings.summary;
  return { ...details, dicomTags, width, height };
}
