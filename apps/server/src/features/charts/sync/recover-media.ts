import type { Media } from '@clinic-photos/domain';
import { chartForNewFile } from '../bundles/intake';
import type { FileVault } from '../../files/vault';
import { settleDeparture } from '../media/refile';
import { openFile } from '../media/service';
import { recountLastMedia } from '../patients/last-media';
import { holdsEpisode, resolveChartId } from '../records/charts';
import { findRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import { isNewer, RECOVERY, saveRecovered } from './recovered';

async function chartFor(write: StaffWrite, lost: Media): Promise<string> {
  const chartId = await resolveChartId(write, lost.patientId);
  // What was deleted is no reason to open a bundle.
  if (lost.deleted && (await holdsEpisode(write, chartId, lost.episodeId))) return chartId;
  return chartForNewFile(write, RECOVERY, lost);
}

/** The record as the server holds it, with the deletion and refiling that it has lost. */
async function withLostChanges(write: StaffWrite, held: Media, lost: Media): Promise<Media> {
  const { episodeId, phase, view, side, bodySite, patientChanges, changedAt } = lost;
  const filing = { episodeId, phase, view, side, bodySite };
  const media = lost.deleted && !held.deleted ? { ...held, deleted: true, deleteReason: lost.deleteReason } : held;
  if (patientChanges.length > held.patientChanges.length) {
    return { ...media, ...filing, patientChanges, patientId: await chartFor(write, lost) };
  }
  const isRefiled = Object.entries(filing).some(([field, value]) => held[field as keyof typeof filing] !== value);
  const applies = isRefiled && isNewer(lost, held) && (await holdsEpisode(write, held.patientId, episodeId));
  return applies ? { ...media, ...filing, changedAt } : media;
}

export async function recoverMedia(write: StaffWrite, vault: FileVault, lost: Media): Promise<void> {
  const held = await findRecord(write, 'media', lost.id);
  let media: Media;
  if (held) {
    media = await withLostChanges(write, held, lost);
    const hasLostItsFile = lost.uploadState === 'stored' && held.uploadState !== 'stored';
    if (hasLostItsFile && !held.recovered) media = { ...media, recovered: true };
    if (media === held) return;
  } else {
    await openFile(write, vault, lost.id);
    const file = { objectKey: `${write.clinicId}/${lost.id}`, uploadState: 'queued', hasThumbnail: false } as const;
    media = { ...lost, ...file, recovered: true, patientId: await chartFor(write, lost) };
  }
  await saveRecovered(write, 'media', media, media.patientId);
  if (held && held.patientId !== media.patientId) {
    await settleDeparture(write, { from: held.patientId, to: media.patientId, mediaIds: new Set([media.id]) });
  }
  await recountLastMedia(write, media.patientId);
}
