import { drawComparison, notesOf, orderWarning } from '@clinic-photos/domain';
import type {
  Aligned,
  Annotation,
  CaptionedPhoto,
  Comparison,
  ComparisonPicture,
  Pair,
  Patient,
} from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import type { Bytes, Chart, Engine } from '@clinic-photos/sync';
import { formatCaptureDate, formatDate, today } from '@/format/dates';
import { PHASE_NAMES } from '@/format/media';
import { paintDrawing } from '@/platform/painter';
import { saveFile } from '@/platform/share';
import { intervalOf, ROLE_NAMES, ROLES, visitOf } from './captions';
import type { Role } from './captions';
import { originalSize } from './geometry';

/** More would make the picture taller than a device can paint. */
const MAX_NOTES_LENGTH = 1500;

export interface ExportedComparison {
  chart: Chart;
  patient: Patient;
  pair: Pair;
  alignment: Aligned | null;
  filed: Comparison | null;
}

export interface ExportChoices {
  patientDetails: boolean;
  annotations: Partial<Record<Role, Annotation>>;
}

function pictureOf(
  { chart, patient, pair, alignment, filed }: ExportedComparison,
  { patientDetails, annotations }: ExportChoices,
): ComparisonPicture {
  const captioned = (role: Role): CaptionedPhoto => {
    const media = pair[role];
    const annotation = annotations[role];
    const facts = [
      PHASE_NAMES[media.phase],
      visitOf(media, chart),
      annotation && `annotations, version ${annotation.version}`,
    ];
    return {
      mediaId: media.id,
      size: originalSize(media),
      title: `${ROLE_NAMES[role]} · ${formatCaptureDate(media.capturedAt)}`,
      subtitle: facts.filter(Boolean).join(' · '),
      items: annotation?.items,
    };
  };
  const identifiers = `MRN ${patient.mrn} · DOB ${formatDate(patient.dob)}`;
  // A note is free text, which may name the patient.
  const pointNotes = ROLES.map((role) => {
    const notes = notesOf(annotations[role]?.items.filter(({ type }) => type === 'point') ?? []).join('  ');
    const cut = notes.length > MAX_NOTES_LENGTH ? '… The record holds the other notes.' : '';
    return notes && `${ROLE_NAMES[role]}: ${notes.slice(0, MAX_NOTES_LENGTH)}${cut}`;
  });
  const remarks = [
    `Taken ${intervalOf(pair).replace('Same', 'on the same')}.`,
    orderWarning(pair),
    ...(patientDetails ? [filed?.note, ...pointNotes] : []),
  ];
  return {
    before: captioned('before'),
    after: captioned('after'),
    alignment,
    patient: patientDetails ? { name: patient.fullName, identifiers } : null,
    remarks: remarks.flatMap((remark) => remark || []),
  };
}

async function readPhoto({ files }: Engine, pair: Pair, mediaId: string): Promise<Bytes> {
  const role = pair.before.id === mediaId ? 'before' : 'after';
  const jpeg = await files.read(pair[role], 'preview').catch((error: unknown) => {
    if (error instanceof OfflineError) return null;
    throw error;
  });
  if (!jpeg) throw new Error(`The ${role} photo is not on this device yet. Try again once it has synced.`);
  return jpeg;
}

/** Paints the captioned picture on this device, audits the export, and only then hands the file over. */
export async function exportComparison(
  engine: Engine,
  comparison: ExportedComparison,
  choices: ExportChoices,
): Promise<void> {
  const { pair, filed, chart } = comparison;
  const drawing = drawComparison(pictureOf(comparison, choices));
  const bytes = await paintDrawing(drawing, (mediaId) => readPhoto(engine, pair, mediaId));
  const targets = filed
    ? [{ targetType: 'comparison', targetId: filed.id } as const]
    : ROLES.map((role) => ({ targetType: 'media', targetId: pair[role].id }) as const);
  for (const target of targets) await engine.write.logEvent({ action: 'export', patientId: chart.id, ...target });
  await saveFile({ name: `comparison-${today()}.jpg`, mimeType: 'image/jpeg', bytes });
}
