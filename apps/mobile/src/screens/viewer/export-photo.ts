import type { Media } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { saveFile } from '@/platform/share';

const HASH_DIGITS_IN_NAME = 12;

/** Hands over the original, named by its hash, which ties it to the record and tells nothing of the patient. */
export async function exportPhoto({ files, write }: Pick<Engine, 'files' | 'write'>, media: Media): Promise<void> {
  const bytes = await files.read(media, 'content');
  if (!bytes) throw new Error('The original has not reached the server yet.');
  // If this fails, nothing leaves the app.
  await write.logEvent({ action: 'export', targetType: 'media', targetId: media.id, patientId: media.patientId });
  await saveFile({ name: `photo-${media.sha256.slice(0, HASH_DIGITS_IN_NAME)}.jpg`, mimeType: 'image/jpeg', bytes });
}
