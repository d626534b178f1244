import type { Media, NewMedia } from '@clinic-photos/domain';
import { type Entry, isUnsent, uploadStateOf } from '../outbox/entry';

/** A queued file's record as the server will make it. */
export function unsentMedia(entry: Entry, body: NewMedia): Media {
  const { envelope } = entry;
  return {
    id: body.id,
    clinicId: envelope.clinicId,
    seq: 0,
    episodeId: body.episodeId,
    patientId: body.patientId,
    kind: body.kind,
    phase: body.phase,
    bodySite: body.bodySite || null,
    side: body.side ?? null,
    view: body.view ?? null,
    shotListId: body.shotListId ?? null,
    zoom: body.zoom ?? null,
    retakeOf: body.retakeOf ?? null,
    afterOf: body.afterOf ?? null,
    fileName: body.fileName ?? null,
    capturedAt: body.capturedAt,
    capturedBy: envelope.authorId,
    deviceId: envelope.deviceId,
    receivedAt: null,
    clockSkewed: false,
    recovered: false,
    objectKey: '',
    sha256: body.sha256,
    bytes: body.bytes,
    width: body.width ?? null,
    height: body.height ?? null,
    dicomTags: body.dicomTags ?? null,
    hasThumbnail: body.kind === 'photo',
    uploadState: isUnsent(entry) ? uploadStateOf(entry) : 'stored',
    patientChanges: [],
    deleted: false,
    deleteReason: null,
  };
}
