import {
  boxInDrawing,
  drawingAsSvg,
  foundEyesSchema,
  longEdgeOf,
  PREVIEW_LONG_EDGE,
  scaleOf,
  turnKeyOf,
} from '@clinic-photos/domain';
import type { Box, DeviceEvent, Drawing, Media, MediaKind, PhotoMark, Purpose } from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import type { Bytes, Engine } from '@clinic-photos/sync';
import { fromByteArray } from 'base64-js';
import { Zip, ZipPassThrough } from 'fflate';
import { today } from '@/format/dates';
import { paintDrawing } from '@/platform/painter';
import { print } from '@/platform/print';
import { saveStreamedFile } from '@/platform/share';

export interface ExportChoices {
  /** For teaching or publication: no name, date or note. */
  unnamed: boolean;
  details: boolean;
  marks: boolean;
}

/** One file, or one sheet of paper. */
export interface ExportPage {
  /** Null for a PDF or a DICOM file. */
  drawing: Drawing | null;
  /** The file that goes exactly as it is stored. The drawing is then only its preview. */
  original?: Media;
}

/** What a screen offers for export, fixed when the doctor asks for it. */
export interface ExportJob {
  title: string;
  /** Begins the file's name, so it must tell nothing of the patient. */
  name: string;
  /** Every file that the pages may hold. */
  media: readonly Media[];
  /** What the audit log names. By default, each file. */
  target?: Pick<DeviceEvent, 'targetType' | 'targetId'>;
  /** How each choice starts. One that is left out is not offered. */
  starts: Partial<Omit<ExportChoices, 'unnamed'>>;
  /** It is laid out for printing. */
  forPaper?: boolean;
  pages(choices: ExportChoices): ExportPage[];
}

export interface ReadyExport {
  job: ExportJob;
  purpose: Purpose;
  pages: readonly ExportPage[];
}

type Files = Pick<Engine, 'files'>;

const FILE_TYPES: Record<MediaKind, readonly [extension: string, mimeType: string]> = {
  photo: ['jpg', 'image/jpeg'],
  dicom: ['dcm', 'application/dicom'],
  document: ['pdf', 'application/pdf'],
};
const HASH_DIGITS_IN_NAME = 12;
const PIECE_BYTES = 4 * 1024 * 1024;
/** A ZIP entry needs a date, and the true one would date a teaching picture. */
const NO_DATE = new Date(2000, 0, 1);

const photosIn = ({ marks }: Drawing): PhotoMark[] => marks.filter((mark) => mark.kind === 'photo');

function nullIfOffline(error: unknown): null {
  if (error instanceof OfflineError) return null;
  throw error;
}

/** The original where the drawing enlarges the photo and it can be had, and otherwise the preview. */
async function readPhoto({ files }: Files, job: ExportJob, drawing: Drawing, mediaId: string): Promise<Bytes> {
  const media = job.media.find(({ id }) => id === mediaId);
  const enlarged = photosIn(drawing).some(
    (mark) => mark.mediaId === mediaId && longEdgeOf(mark.size) * scaleOf(mark.placement) > 1.2 * PREVIEW_LONG_EDGE,
  );
  for (const rendition of enlarged ? (['content', 'preview'] as const) : (['preview'] as const)) {
    const jpeg = media && (await files.read(media, rendition).catch(nullIfOffline));
    if (jpeg) return jpeg;
  }
  throw new Error('A photo is not on this device yet. Try again once it has synced.');
}

export function paint(engine: Files, job: ExportJob, drawing: Drawing): Promise<Bytes> {
  return paintDrawing(drawing, (mediaId) => readPhoto(engine, job, drawing, mediaId));
}

/** A mask over the eyes of each face that the server finds, in the drawing's pixels. */
export async function proposeMasks({ files }: Files, job: ExportJob, drawing: Drawing): Promise<Box[]> {
  const masks = [];
  for (const mark of photosIn(drawing)) {
    const media = job.media.find(({ id }) => id === mark.mediaId);
    if (!media) continue;
    const answer = await files.readDerived(media, `eyes?turned=${turnKeyOf(media)}`);
    const { eyes } = foundEyesSchema.parse(JSON.parse(new TextDecoder().decode(answer)));
    masks.push(eyes && boxInDrawing(eyes, mark));
  }
  return masks.filter((mask) => !!mask);
}

export function withMasks(drawing: Drawing, masks: readonly Box[]): Drawing {
  const covers = masks.map((mask) => ({ kind: 'box', ...mask, color: '#000000' }) as const);
  return { ...drawing, marks: [...drawing.marks, ...covers] };
}

/** If this fails, nothing leaves the app. */
async function audit(
  { write }: Pick<Engine, 'write'>,
  { job: { media, target }, purpose }: ReadyExport,
): Promise<void> {
  const targets = target ? [target] : media.map(({ id }) => ({ targetType: 'media', targetId: id }) as const);
  const reason = purpose === 'care' ? undefined : purpose;
  const patientId = media[0]?.patientId ?? '';
  for (const each of targets) await write.logEvent({ action: 'export', patientId, reason, ...each });
}

/** Differs each time, so that no export replaces another. */
function freshName({ job, purpose }: ReadyExport): string {
  const code = Math.floor(Math.random() * 16 ** 8)
    .toString(16)
    .padStart(8, '0');
  return purpose === 'care' ? `${job.name}-${today()}-${code}` : `${purpose}-${code}`;
}

/** An original is named by its hash, which ties it to the record. */
const originalName = ({ kind, sha256 }: Media): string =>
  `${kind}-${sha256.slice(0, HASH_DIGITS_IN_NAME)}.${FILE_TYPES[kind][0]}`;

async function writePage(
  engine: Files,
  job: ExportJob,
  { drawing, original }: ExportPage,
  write: (piece: Bytes) => void,
): Promise<void> {
  if (original?.kind === 'photo') {
    const whole = await engine.files.read(original, 'content');
    if (!whole) throw new Error('An original has not reached the server yet.');
    write(whole);
  } else if (original) {
    for (let offset = 0; offset < original.bytes; offset += PIECE_BYTES)
      write(await engine.files.readRange(original, offset, PIECE_BYTES));
  } else if (drawing) {
    write(await paint(engine, job, drawing));
  }
}

/** Hands over one page as its own file, and several as one ZIP. */
export function saveExport(engine: Pick<Engine, 'files' | 'write'>, ready: ReadyExport): Promise<void> {
  const { job, pages } = ready;
  const name = freshName(ready);
  const only = pages.length === 1 ? pages[0] : undefined;

  async function writeZip(write: (piece: Bytes) => void): Promise<void> {
    const zip = new Zip((error, piece) => {
      if (error) throw error;
      write(piece);
    });
    for (const [index, page] of pages.entries()) {
      const number = `${index + 1}`.padStart(`${pages.length}`.length, '0');
      const entry = new ZipPassThrough(`${number}-${page.original ? originalName(page.original) : `${name}.jpg`}`);
      entry.mtime = ready.purpose === 'care' ? new Date() : NO_DATE;
      zip.add(entry);
      await writePage(engine, job, page, (piece) => entry.push(piece));
      entry.push(new Uint8Array(), true);
    }
    zip.end();
  }

  return saveStreamedFile({
    name: only?.original ? originalName(only.original) : `${name}.${only ? 'jpg' : 'zip'}`,
    mimeType: only ? FILE_TYPES[only.original?.kind ?? 'photo'][1] : 'application/zip',
    async produce(write) {
      await (only ? writePage(engine, job, only, write) : writeZip(write));
      await audit(engine, ready);
    },
  });
}

const dataUrl = (jpeg: Bytes): string => `data:image/jpeg;base64,${fromByteArray(jpeg)}`;

/** Each page of a sheet keeps its text as text, which is sharp at any size. */
async function sheetAsSvg(engine: Files, job: ExportJob, drawing: Drawing, name: string): Promise<string> {
  const addresses = new Map<string, string>();
  for (const { mediaId } of photosIn(drawing))
    addresses.set(mediaId, dataUrl(await readPhoto(engine, job, drawing, mediaId)));
  return drawingAsSvg(drawing, (mediaId) => addresses.get(mediaId) ?? '', name);
}

export async function printExport(engine: Pick<Engine, 'files' | 'write'>, ready: ReadyExport): Promise<void> {
  const { job, purpose } = ready;
  const drawings = ready.pages.flatMap(({ drawing }) => drawing ?? []);
  // A PDF keeps the whole of each photo that it is given, so whatever a mask or a crop hides is painted out first.
  const hidesNothing = job.forPaper && purpose === 'care';
  const pages = [];
  for (const [index, drawing] of drawings.entries()) {
    const picture = hidesNothing
      ? await sheetAsSvg(engine, job, drawing, `${index}-`)
      : `<img alt="" src="${dataUrl(await paint(engine, job, drawing))}">`;
    pages.push(`<section>${picture}</section>`);
  }
  const landscape = drawings.every(({ width, height }) => width >= height);
  // With no margin, a browser has no room to add the date and the page's address.
  const style = `@page{size:${landscape ? 'landscape' : 'portrait'};margin:0}body{margin:0}
    section{box-sizing:border-box;padding:3mm;break-inside:avoid}section+section{break-before:page}
    svg,img{display:block;width:100%;height:auto;max-height:${landscape ? 192 : 250}mm;object-fit:contain}`;
  await audit(engine, ready);
  const head = `<meta charset="utf-8"><title>${freshName(ready)}</title><style>${style}</style>`;
  await print({ html: `<!doctype html><html lang="en">${head}${pages.join('')}</html>`, landscape });
}
