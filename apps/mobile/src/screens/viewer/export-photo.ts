import { drawAnnotatedPhoto, pixelSizeOf } from '@clinic-photos/domain';
import type { Annotation, Media } from '@clinic-photos/domain';
import type { Bytes, Engine } from '@clinic-photos/sync';
import { paintDrawing } from '@/platform/painter';
import { saveFile } from '@/platform/share';

const HASH_DIGITS_IN_NAME = 12;

interface ExportedMarks {
  annotation: Annotation;
  byline: string;
}

function annotatedCopy(media: Media, original: Bytes, { annotation, byline }: ExportedMarks): Promise<Bytes> {
  const size = pixelSizeOf(media);
  if (!size) throw new Error('The photo’s size is not known, so its marks cannot be placed.');
  const caption = `Annotated copy · Version ${annotation.version} · ${byline}`;
  const drawing = drawAnnotatedPhoto({ mediaId: media.id, size, orientation: media, items: annotation.items, caption });
  return paintDrawing(drawing, () => Promise.resolve(original));
}

/** Hands over the original or a marked copy, named by the hash, which ties it to the record and tells nothing of the patient. */
export async function exportPhoto(
  { files, write }: Pick<Engine, 'files' | 'write'>,
  media: Media,
  marks: ExportedMarks | null,
): Promise<void> {
  const original = await files.read(media, 'content');
  if (!original) throw new Error('The original has not reached the server yet.');
  const bytes = marks ? await annotatedCopy(media, original, marks) : original;
  // If this fails, nothing leaves the app.
  await write.logEvent({ action: 'export', targetType: 'media', targetId: media.id, patientId: media.patientId });
  const version = marks ? `-annotated-v${marks.annotation.version}` : '';
  await saveFile({
    name: `photo-${media.sha256.slice(0, HASH_DIGITS_IN_NAME)}${version}.jpg`,
    mimeType: 'image/jpeg',
    bytes,
  });
}
