import {
  CLOCK_SKEW_TOLERANCE_MS,
  type Deletion,
  type Media,
  type NewMedia,
  type UploadTarget,
} from '@clinic-photos/domain';
import type { Intake } from '../../accounts/access';
import { chartForNewFile } from '../bundles/intake';
import { idConflict } from '../../../runtime/errors';
import { isJpeg } from '../../files/pictures';
import { createFile, getFile, saveThumbnail } from '../../files/store';
import type { FileVault } from '../../files/vault';
import { noteNewMedia, recountLastMedia } from '../patients/last-media';
import { createOnce, type Draft, getRecord, saveRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';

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

export async function openFile(write: StaffWrite, vault: FileVault, mediaId: string): Promise<void> {
  await createFile(write, mediaId, vault.newWrappedKey({ clinicId: write.clinicId, mediaId }));
}

/** A bad thumbnail must not hold back its photo: the server makes another from the original. */
async function keepThumbnail(
  write: StaffWrite,
  vault: FileVault,
  mediaId: string,
  base64: string | null | undefined,
): Promise<boolean> {
  const thumbnail = Buffer.from(base64 ?? '', 'base64');
  if (!isJpeg(thumbnail)) return false;
  await saveThumbnail(write, mediaId, vault.sealThumbnail({ clinicId: write.clinicId, mediaId }, thumbnail));
  return true;
}

/** Where a file's upload stands. A record that was recovered without its thumbnail takes this one. */
export async function resumeUpload(
  write: StaffWrite,
  vault: FileVault,
  media: Media,
  thumbnail: string | null | undefined,
): Promise<UploadTarget> {
  const gainsThumbnail =
    media.recovered && !media.hasThumbnail && (await keepThumbnail(write, vault, media.id, thumbnail));
  const current = gainsThumbnail ? await saveRecord(write, 'media', { ...media, hasThumbnail: true }) : media;
  return { ...current, uploadUrl: `/media/${media.id}/content`, offset: (await getFile(write, media.id)).heldBytes };
}

interface SenderNotes {
  deviceTime: number | undefined;
  /** Where its author has since refiled it. That edit waits for their session. */
  refiledTo: Pick<Media, 'patientId' | 'episodeId'> | undefined;
}

/** A file that its author knows to be misfiled never enters the chart that it names. */
async function place(
  write: StaffWrite,
  intake: Intake,
  details: NewMedia,
  { refiledTo }: SenderNotes,
): Promise<NewMedia> {
  if (!refiledTo || refiledTo.patientId === details.patientId) {
    return { ...details, patientId: await chartForNewFile(write, intake, details) };
  }
  const unconfirmed: Intake = { handOver: intake.handOver ?? 'unknown_patient', queued: true };
  const refiled = { ...details, ...refiledTo };
  return { ...refiled, patientId: await chartForNewFile(write, unconfirmed, refiled) };
}

export async function createMedia(
  write: StaffWrite,
  vault: FileVault,
  intake: Intake,
  details: NewMedia,
  notes: SenderNotes,
): Promise<UploadTarget> {
  const { id } = details;
  const media = await createOnce(write, {
    type: 'media',
    id,
    origin: [details.patientId, details.sha256, String(details.bytes)],
    build: async () => {
      const placed = await place(write, intake, details, notes);
      await openFile(write, vault, id);
      await noteNewMedia(write, placed);
      return {
        ...draftMedia(write, placed, notes.deviceTime),
        hasThumbnail: await keepThumbnail(write, vault, id, details.thumbnail),
      };
    },
  });
  if (media.sha256 !== details.sha256) throw idConflict();
  return resumeUpload(write, vault, media, details.thumbnail);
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
