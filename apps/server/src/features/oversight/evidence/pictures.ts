import {
  type Annotation,
  type CaptionedPhoto,
  comparedMarks,
  type Comparison,
  drawAnnotatedPhoto,
  drawComparison,
  type Drawing,
  drawingAsSvg,
  filedAlignment,
  type Media,
  orderWarning,
  pixelSizeOf,
} from '@clinic-photos/domain';
import type { PatientRecord } from './record';
import { byline, PHASE_WORDS, timeOf } from './wording';

/** A screen-size JPEG with no metadata, or null where the photo cannot be decoded. */
export type ReadPreview = (media: Media) => Promise<Buffer | null>;

/** An SVG that holds its photos, so that it can be passed on by itself. */
async function paint(drawing: Drawing, photos: Media[], readPreview: ReadPreview): Promise<Buffer | null> {
  const addresses = new Map<string, string>();
  for (const photo of photos) {
    const jpeg = await readPreview(photo);
    if (!jpeg) return null;
    addresses.set(photo.id, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
  }
  return Buffer.from(drawingAsSvg(drawing, (mediaId) => addresses.get(mediaId) ?? ''));
}

export async function annotatedPicture(
  record: PatientRecord,
  photo: Media,
  { items, version, createdBy, createdAt }: Annotation,
  readPreview: ReadPreview,
): Promise<Buffer | null> {
  const caption = `Annotated copy, version ${version} · ${byline(record, createdBy, createdAt)}`;
  return pixelSizeOf(photo) && paint(drawAnnotatedPhoto({ photo, items, caption }), [photo], readPreview);
}

export async function comparisonPicture(
  record: PatientRecord,
  comparison: Comparison,
  pair: { before: Media; after: Media },
  readPreview: ReadPreview,
): Promise<Buffer | null> {
  const { patient, annotations } = record;
  if (!pixelSizeOf(pair.before) || !pixelSizeOf(pair.after)) return null;
  const captioned = (photo: Media): CaptionedPhoto => {
    const marks = comparedMarks(annotations, photo.id, comparison);
    const items = marks?.shown ? marks.annotation.items : [];
    return { photo, title: PHASE_WORDS[photo.phase], subtitle: timeOf(record, photo.capturedAt), items };
  };
  const drawing = drawComparison({
    before: captioned(pair.before),
    after: captioned(pair.after),
    wholePhotos: comparison.shown?.wholePhotos ?? true,
    alignment: filedAlignment(comparison, pair),
    patient: { name: patient.fullName, identifiers: `MRN ${patient.mrn} · DOB ${patient.dob}` },
    remarks: [orderWarning(pair), comparison.note].flatMap((remark) => remark || []),
  });
  return paint(drawing, [pair.before, pair.after], readPreview);
}
