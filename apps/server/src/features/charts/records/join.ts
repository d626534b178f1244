import { randomUUID } from 'node:crypto';
import { type Annotation, type Bundle, HELD_VERSION } from '@clinic-photos/domain';
import { nextVersion } from '../annotations/versions';
import { recountLastMedia } from '../patients/last-media';
import { releaseMrn } from '../patients/store';
import type { Write } from '../../../storage/writes/write';
import { ANY_ORIGIN, chartRecords, findRecord, getRecord, saveRecord } from '../../../storage/records/store';

/** Gives the chart the episodes that the bundle borrowed. One that stays another patient's is copied, under a new id. */
async function settleBorrowedEpisodes(
  write: Write,
  bundle: Bundle | undefined,
  patientId: string,
): Promise<Map<string, string>> {
  const copies = new Map<string, string>();
  for (const borrowed of bundle?.borrowedEpisodes ?? []) {
    const episode = await findRecord(write, 'episode', borrowed.id);
    if (episode?.patientId === patientId) continue;
    const id = episode ? randomUUID() : borrowed.id;
    await saveRecord(write, 'episode', { ...(episode ?? borrowed), id, patientId }, { origin: ANY_ORIGIN });
    copies.set(borrowed.id, id);
  }
  return copies;
}

/** A held annotation joins its photo, wherever that is, as the next version. */
async function moveAnnotation(write: Write, annotation: Annotation): Promise<void> {
  const media = await getRecord(write, 'media', annotation.mediaId);
  const version = annotation.version === HELD_VERSION ? await nextVersion(write, media) : annotation.version;
  await saveRecord(write, 'annotation', { ...annotation, patientId: media.patientId, version });
}

/** Moves all of a patient's or a bundle's chart into a patient's, and makes its id mean that patient for good. */
export async function joinCharts(write: Write, fromId: string, patientId: string, origin = ANY_ORIGIN): Promise<void> {
  await saveRecord(write, 'patientAlias', { id: fromId, patientId }, { origin });
  await releaseMrn(write, fromId);
  for (const type of ['patientAlias', 'episode'] as const) {
    for (const record of await chartRecords(write, type, fromId))
      await saveRecord(write, type, { ...record, patientId });
  }

  const bundle = await findRecord(write, 'bundle', fromId);
  if (bundle) await saveRecord(write, 'bundle', { ...bundle, status: 'filed' });
  const copies = await settleBorrowedEpisodes(write, bundle, patientId);
  const moved = <Item extends { episodeId: string }>(item: Item): Item => ({
    ...item,
    patientId,
    episodeId: copies.get(item.episodeId) ?? item.episodeId,
  });

  for (const media of await chartRecords(write, 'media', fromId)) await saveRecord(write, 'media', moved(media));
  const annotations = await chartRecords(write, 'annotation', fromId);
  for (const annotation of annotations.sort((first, second) => first.seq - second.seq))
    await moveAnnotation(write, annotation);
  const mediaIds = new Set((await chartRecords(write, 'media', patientId)).map(({ id }) => id));
  for (const comparison of await chartRecords(write, 'comparison', fromId)) {
    const isWhole = mediaIds.has(comparison.beforeMediaId) && mediaIds.has(comparison.afterMediaId);
    await saveRecord(write, 'comparison', { ...moved(comparison), withdrawn: comparison.withdrawn || !isWhole });
  }
  await recountLastMedia(write, patientId);
  for (const chartId of [fromId, patientId])
    await write.audit('merge', bundle ? 'bundle' : 'patient', fromId, { patientId: chartId });
}
