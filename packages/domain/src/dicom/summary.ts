import type { DicomHeader } from './header';
import { numberOf, TAG, textOf } from './tags';

export interface DicomSummary {
  /** The tags that are synced, which name no patient. */
  tags: { modality: string | null; studyDate: string | null };
  /** The study's date, with its time and the offset from UTC where the file has them. */
  studiedAt: string | null;
  /** A disc's list of its files, which is no study. */
  isIndex: boolean;
  patientId: string | null;
  birthDate: string | null;
  /** As DICOM writes it: `Family^Given`, with `=` before the same name in another script. */
  patientName: string | null;
  width: number | null;
  height: number | null;
}

const MAX_MODALITY_LENGTH = 16;
const INDEX_CLASS = '1.2.840.10008.1.3.10';
// eslint-disable-next-line no-control-regex -- Korean and Chinese text announces itself with an escape
const CHARACTER_SET_ESCAPE = /\x1b\$\)[AC]/g;

function patientNameOf({ dataset }: DicomHeader): string | null {
  const name = dataset[TAG.patientName]?.Value?.[0] as Record<string, string | undefined> | undefined;
  const scripts = [name?.Alphabetic, name?.Ideographic, name?.Phonetic].join('=');
  return scripts.replace(CHARACTER_SET_ESCAPE, '').replace(/[=\s]+$/, '') || null;
}

function dateIn({ dataset }: DicomHeader, tag: string): string | null {
  const date = /^(\d{4})[.-]?(0[1-9]|1[0-2])[.-]?(0[1-9]|[12]\d|3[01])$/.exec(textOf(dataset, tag) ?? '');
  return date && date.slice(1).join('-');
}

export function dicomSummaryOf(header: DicomHeader): DicomSummary {
  const { dataset } = header;
  const studyDate = dateIn(header, TAG.studyDate);
  const [, hour, minute = '00', second = '00'] =
    /^([01]\d|2[0-3]):?([0-5]\d)?:?([0-5]\d)?/.exec(textOf(dataset, TAG.studyTime) ?? '') ?? [];
  const time = hour ? ` ${hour}:${minute}:${second}${textOf(dataset, TAG.utcOffset) ?? ''}` : '';
  return {
    tags: { modality: textOf(dataset, TAG.modality)?.slice(0, MAX_MODALITY_LENGTH) ?? null, studyDate },
    studiedAt: studyDate && studyDate + time,
    isIndex: textOf(dataset, TAG.storageClass) === INDEX_CLASS,
    patientId: textOf(dataset, TAG.patientId),
    birthDate: dateIn(header, TAG.birthDate),
    patientName: patientNameOf(header),
    width: numberOf(dataset, TAG.columns) || null,
    height: numberOf(dataset, TAG.rows) || null,
  };
}

/** Steps over every frame, so that a file that was copied only in part is noticed. */
export async function checkDicomIsWhole({ pixels, walker, encoding }: DicomHeader): Promise<void> {
  if (pixels) await walker.endOf(pixels, encoding);
}
