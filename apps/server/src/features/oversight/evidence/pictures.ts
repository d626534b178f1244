import {
  type Annotation,
  type CaptionedPhoto,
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
  const size = pixelSizeOf(photo);
  const caption = `Annotated copy, version ${version} · ${byline(record, createdBy, createdAt)}`;
  return size && paint(drawAnnotatedPhoto({ mediaId: photo.id, size, items, caption }), [photo], readPreview);
}

function captioned(photo: Media): CaptionedPhoto | null {
  const size = pixelSizeOf(photo);
  return size && { mediaId: photo.id, size, title: PHASE_WORDS[photo.phase], subtitle: timeOf(photo.capturedAt) };
}

export async function comparisonPicture(
  { patient }: PatientRecord,
  comparison: Comparison,
  pair: { before: Media; after: Media },
  readPreview: ReadPreview,
): Promise<Buffer | null> {
  const [before, after] = [captioned(pair.before), captioned(pair.after)];
  if (!before || !after) return null;
  const drawing = drawComparison({
    before,
    after,
    alignment: filedAlignment(comparison, after.size, before.size),
    patient: { name: patient.fullName, identifiers: `MRN ${patient.mrn} · DOB ${patient.dob}` },
    remarks: [orderWarning(pair), comparison.note].flatMap((remark) => remark || []),
  });
  return paint(drawing, [pair.before, pair.after], readPreview);
}
