import { Readable } from 'node:stream';
import { type Media, type MediaKind, type Role, roleCan } from '@clinic-photos/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { notFound, Refusal } from '../../runtime/errors';
import { findRecord, getRecord } from '../../storage/records/store';
import { parseRange } from './ranges';
import { getFile, listParts } from './store';
import type { FileVault } from './vault';

export const CONTENT_TYPES: Record<MediaKind, string> = {
  photo: 'image/jpeg',
  dicom: 'application/dicom',
  document: 'application/pdf',
};

type Reader = Pick<FastifyRequest, 'scope'> & { caller: { role: Role } };

/** A deleted file, like any file of a deleted patient, is shown only to those who can bring it back. */
export async function getShownMedia({ scope, caller }: Reader, id: string): Promise<Media> {
  const media = await getRecord(scope, 'media', id);
  if (roleCan(caller.role, 'writeCharts')) return media;
  if (media.deleted || (await findRecord(scope, 'patient', media.patientId))?.deleted) throw notFound('file');
  return media;
}

export async function getStoredMedia(reader: Reader, id: string): Promise<Media> {
  const media = await getShownMedia(reader, id);
  if (media.uploadState !== 'stored') throw notFound('file yet: its upload has not finished');
  return media;
}

/** Streams an original, or a range of it, once the audit log has recorded who is getting it. */
export async function sendOriginal(
  request: FastifyRequest,
  reply: FastifyReply,
  vault: FileVault,
  id: string,
): Promise<void> {
  const { scope, commit } = request;
  const media = await getStoredMedia(request, id);
  const asked = parseRange(request.headers.range, media.bytes);
  const range = asked ?? { start: 0, end: media.bytes };
  if (range.start >= range.end) {
    reply.header('content-range', `bytes */${media.bytes}`);
    throw new Refusal(416, 'range_not_satisfiable', `The file has ${media.bytes} bytes`);
  }
  const content = vault.read(await getFile(scope, id), await listParts(scope, id), range);
  await commit((write) => write.audit('download', 'media', id, { patientId: media.patientId }));
  if (asked) reply.code(206).header('content-range', `bytes ${range.start}-${range.end - 1}/${media.bytes}`);
  return reply
    .type(CONTENT_TYPES[media.kind])
    .headers({
      'accept-ranges': 'bytes',
      'content-length': range.end - range.start,
      'content-disposition': 'attachment',
      etag: `"${media.sha256}"`,
    })
    .send(Readable.from(content, { objectMode: false }));
}
