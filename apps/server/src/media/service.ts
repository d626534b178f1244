import {
  CLOCK_SKEW_TOLERANCE_MS,
  type Deletion,
  type Media,
  type NewMedia,
  type UploadTarget,
} from '@clinic-photos/domain';
import { isJpeg } from '../files/pictures';
import { createFile, getFile, saveThumbnail } from '../files/store';
import type { FileVault } from '../files/vault';
import { noteNewMedia, recountLastMedia } from '../patients/last-media';
import { requireEpisodeIn } from '../records/charts';
import { createOnce, type Draft, getRecord, saveRecord } from '../records/store';
import type { StaffWrite } from '../writes/write';

/** An old `capturedAt` proves nothing, since the photo may have waited offline. */
function isClockSkewed(serverTime: number, capturedAt: string, deviceTime: number | undefined): boolean {
  const deviceError = Math.abs((deviceTime ?? serverTime) - serverTime);
  return Math.max(deviceError, Date.parse(capturedAt) - serverTime) > CLOCK_SKEW_TOLERANCE_MS;
}

function draftMedia(
  { actor, at }: StaffWrite,
  details: NewMedia,
  deviceTime: number | undefined,
): Omit<Draft<'media'>, 'hasThumbnail'> {
  const { id, episodeId, patientId, kind, phase, capturedAt, sha256, bytes } = details;
  return {
    id,
    episodeId,
    patientId,
    kind,
    phase,
    capturedAt,
    sha256,
    bytes,
    bodySite: details.bodySite || null,
    side: details.side ?? null,
    view: details.view ?? null,
    shotListId: details.shotListId ?? null,
    zoom: details.zoom ?? null,
    retakeOf: details.retakeOf ?? null,
    afterOf: details.afterOf ?? null,
    fileName: details.fileName ?? null,
    width: details.width ?? null,
    height: details.height ?? null,
    dicomTags: details.dicomTags ?? null,
    capturedBy: actor.userId,
    deviceId: actor.deviceId,
    receivedAt: at,
    clockSkewed: isClockSkewed(Date.parse(at), capturedAt, deviceTime),
    recovered: false,
    objectKey: `${actor.clinicId}/${id}`,
    uploadState: 'queued',
    patientChanges: [],
    deleted: false,
    deleteReason: null,
  };
}

export async function createMedia(
  write: StaffWrite,
  vault: FileVault,
  details: NewMedia,
  deviceTime: number | undefined,
): Promise<UploadTarget> {
  const { id } = details;
  const media = await createOnce(write, {
    type: 'media',
    id,
    origin: [details.patientId, details.sha256, String(details.bytes)],
    build: async () => {
      await requireEpisodeIn(write, details.patientId, details.episodeId);
      const key = { clinicId: write.clinicId, mediaId: id };
      await createFile(write, id, vault.newWrappedKey(key));
      // A bad thumbnail must not hold back its photo: the server makes another from the original.
      const thumbnail = Buffer.from(details.thumbnail ?? '', 'base64');
      const hasThumbnail = isJpeg(thumbnail);
      if (hasThumbnail) await saveThumbnail(write, id, vault.sealThumbnail(key, thumbnail));
      await noteNewMedia(write, details);
      return { ...draftMedia(write, details, deviceTime), hasThumbnail };
    },
  });
  return { ...media, uploadUrl: `/media/${id}/content`, offset: (await getFile(write, id)).heldBytes };
}

/** Only hides it. The bytes stay, and may still arrive. */
export async function deleteMedia(write: StaffWrite, id: string, { reason }: Deletion): Promise<Media> {
  const media = await getRecord(write, 'media', id);
  if (media.deleted) return media;
  const deleted = await saveRecord(write, 'media', { ...media, deleted: true, deleteReason: reason });
  await recountLastMedia(write, media.patientId);
  await write.audit('delete', 'media', id, { patientId: media.patientId });
  return deleted;
}
