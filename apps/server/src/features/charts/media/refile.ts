import type { Media, Refile } from '@clinic-photos/domain';
import { closeIfEmptied, reopened } from '../bundles/intake';
import { invalidInput } from '../../../runtime/errors';
import { recountLastMedia } from '../patients/last-media';
import { requireEpisodeIn, requireShown, resolveChartId } from '../records/charts';
import { chartRecords, findRecord, getRecord, saveRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';

interface Departure {
  from: string;
  to: string;
  mediaIds: Set<string>;
}

/** Annotations go with their photos. Comparisons stay behind, withdrawn. */
export async function settleDeparture(write: StaffWrite, { from, to, mediaIds }: Departure): Promise<void> {
  for (const mediaId of mediaIds) {
    await write.db
      .insertInto('formerCharts')
      .values({ clinicId: write.clinicId, chartId: from, mediaId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await write.audit('refile', 'media', mediaId, { patientId: from });
  }
  for (const annotation of await chartRecords(write, 'annotation', from)) {
    if (mediaIds.has(annotation.mediaId)) await saveRecord(write, 'annotation', { ...annotation, patientId: to });
  }
  for (const comparison of await chartRecords(write, 'comparison', from)) {
    const lostAPhoto = mediaIds.has(comparison.beforeMediaId) || mediaIds.has(comparison.afterMediaId);
    if (lostAPhoto && !comparison.withdrawn) await saveRecord(write, 'comparison', { ...comparison, withdrawn: true });
  }
  await closeIfEmptied(write, from);
  await recountLastMedia(write, from);
  await recountLastMedia(write, to);
}

/** Corrects all of the named media, or none. */
export async function refileMedia(
  write: StaffWrite,
  { changeId, mediaIds, reason, ...correction }: Refile,
): Promise<Media[]> {
  const current: Media[] = [];
  for (const id of new Set(mediaIds)) current.push(await getRecord(write, 'media', id));
  if (await write.isRepeat(changeId)) return current;

  if (correction.patientId) correction.patientId = await resolveChartId(write, correction.patientId);

  const refiled: Media[] = [];
  const departures = new Map<string, Departure>();
  for (const media of current) {
    const corrected = { ...media, ...correction };
    const [from, to] = [media.patientId, corrected.patientId];
    await requireEpisodeIn(write, to, corrected.episodeId);
    if (from !== to) {
      if (!reason) throw invalidInput('A change of patient needs a reason', 'reason');
      requireShown(await findRecord(write, 'patient', to));
      const bundle = await findRecord(write, 'bundle', to);
      if (bundle) await reopened(write, bundle);
      corrected.patientChanges = [
        ...media.patientChanges,
        { fromPatientId: from, toPatientId: to, reason, by: write.actor.userId, at: write.at },
      ];
      const departure = departures.get(from) ?? { from, to, mediaIds: new Set() };
      departure.mediaIds.add(media.id);
      departures.set(from, departure);
    }
    refiled.push(await saveRecord(write, 'media', { ...corrected, bodySite: corrected.bodySite || null }));
    await write.audit('refile', 'media', media.id, { patientId: to });
  }
  for (const departure of departures.values()) await settleDeparture(write, departure);
  return refiled;
}
