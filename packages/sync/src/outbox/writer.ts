import {
  DUPLICATE_MRN_MESSAGE,
  fileSizeProblem,
  localInstant,
  MAX_JSON_BODY_BYTES,
  patientDetailsSchema,
  type Permission,
  roleCan,
} from '@clinic-photos/domain';
import { encodeJson, toBase64 } from '../bytes';
import { InputError, parseInput } from '../errors';
import type { Bytes, Ports } from '../ports';
import type { DeviceKey } from '../storage/sealed-store';
import type { FileSource, NewFile, RecordReader, RecordWriter, SessionUser } from '../types';
import { type BodyOf, type Links, type Operation, type OperationKind, OPERATIONS } from './operations';
import type { NewEnvelope, Outbox } from './outbox';

export interface Author {
  user: SessionUser;
  deviceId: string;
  key: DeviceKey;
}

export interface WriterParts {
  ports: Pick<Ports, 'crypto' | 'clock'>;
  outbox: Outbox;
  records: Pick<RecordReader, 'directory' | 'findByMrn' | 'lookUpMrn'>;
  /** The files that this device shows in a chart. */
  shownMediaIds(chartId: string): Promise<string[]>;
  /** Throws where nobody with access to charts is signed in. */
  author(): Author;
}

export function envelopeBy({ user, deviceId, key }: Author, queuedAt: number): Omit<NewEnvelope, 'id' | 'kind'> {
  const noLinks = { creates: null, alters: [], needs: [], chartIds: [] };
  return { authorId: user.id, clinicId: user.clinicId, deviceId, keyId: key.id, queuedAt, ...noLinks };
}

/** Turns what a user does into outbox items. */
export function createWriter(parts: WriterParts): RecordWriter {
  const { crypto, clock } = parts.ports;

  function authorWho(permission: Permission): Author {
    const author = parts.author();
    if (!roleCan(author.user.role, permission)) throw new InputError('Your role cannot change patient records');
    return author;
  }

  async function enqueue(
    author: Author,
    id: string,
    unchecked: Operation,
    links: Partial<Links>,
    file?: FileSource,
  ): Promise<string> {
    const { kind } = unchecked;
    const operation = { kind, body: parseInput<unknown>(OPERATIONS[kind].schema, unchecked.body) } as Operation;
    // The server would refuse it, long after its author could have done something about that.
    if (encodeJson(operation.body).length > MAX_JSON_BODY_BYTES) {
      throw new InputError(
        `This is too large to save: the limit is ${MAX_JSON_BODY_BYTES / 1e6} MB. Remove some of it`,
      );
    }
    await parts.outbox.add({ ...envelopeBy(author, clock.now()), id, kind, ...links }, operation, author.key, file);
    return id;
  }

  async function create<Kind extends OperationKind>(
    kind: Kind,
    body: Omit<BodyOf<Kind>, 'id'>,
    links: Partial<Links> = {},
    permission: Permission = 'writeCharts',
  ): Promise<string> {
    const id = crypto.randomUuid();
    return enqueue(authorWho(permission), id, { kind, body: { ...body, id } } as Operation, { creates: id, ...links });
  }

  async function alter<Kind extends OperationKind>(
    kind: Kind,
    body: BodyOf<Kind>,
    links: Partial<Links>,
  ): Promise<void> {
    const changeId = crypto.randomUuid();
    await enqueue(authorWho('writeCharts'), changeId, { kind, body: { ...body, changeId } } as Operation, links);
  }

  function requireFreeMrn(mrn: string | undefined, ownerId?: string): void {
    const holder = mrn === undefined ? null : parts.records.findByMrn(mrn);
    if (holder && holder.id !== ownerId) throw new InputError(DUPLICATE_MRN_MESSAGE, 'mrn');
  }

  function sourceOf(bytes: Bytes): FileSource {
    return {
      size: bytes.length,
      sha256: () => crypto.sha256(bytes),
      read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    };
  }

  const ofChart = (id: string): Partial<Links> => ({ alters: [id], chartIds: [id] });
  const joining = (id: string, intoId: string): Partial<Links> => ({
    alters: [id],
    needs: [intoId],
    chartIds: [id, intoId],
  });

  async function deleteChart(kind: 'deletePatient' | 'deleteBundle', id: string, reason: string): Promise<void> {
    const heldWork = parts.records.directory.getState().bundles.find((bundle) => bundle.id === id)?.heldWork ?? [];
    const seenMediaIds = [...(await parts.shownMediaIds(id)), ...heldWork.map((work) => work.id)];
    await alter(kind, { reason, seenMediaIds }, ofChart(id));
  }

  async function addFileBy(author: Author, { details, content, thumbnail }: NewFile): Promise<string> {
    const release = parts.outbox.expectAdd();
    try {
      const file = 'sha256' in content ? content : sourceOf(content);
      const problem = fileSizeProblem(details.kind, file.size);
      if (problem) throw new InputError(problem);
      const id = crypto.randomUuid();
      const body = {
        ...details,
        id,
        sha256: await file.sha256(),
        bytes: file.size,
        thumbnail: thumbnail && toBase64(thumbnail),
      };
      const links = { creates: id, needs: [details.patientId, details.episodeId], chartIds: [details.patientId] };
      return await enqueue(author, id, { kind: 'createMedia', body }, links, file);
    } finally {
      release();
    }
  }

  return {
    async createPatient(details) {
      await parts.records.lookUpMrn(parseInput(patientDetailsSchema, details).mrn);
      requireFreeMrn(details.mrn);
      return create('createPatient', { ...details, queued: true });
    },
    async editPatient(patientId, changed) {
      requireFreeMrn(changed.mrn, patientId);
      if (Object.keys(changed).length > 0) await alter('editPatient', changed, ofChart(patientId));
    },
    deletePatient: (patientId, reason) => deleteChart('deletePatient', patientId, reason),
    restorePatient: (patientId) => alter('restorePatient', {}, ofChart(patientId)),
    async mergePatient(patientId, intoPatientId, reason) {
      if (patientId === intoPatientId) throw new InputError('Choose another patient to merge into');
      await alter('mergePatient', { intoPatientId, reason }, joining(patientId, intoPatientId));
    },

    createEpisode: (patientId, details) =>
      create('createEpisode', { ...details, patientId }, { needs: [patientId], chartIds: [patientId] }),
    editEpisode: (episode, changed) =>
      alter('editEpisode', changed, { alters: [episode.id], chartIds: [episode.patientId] }),

    addFile: async (file) => addFileBy(authorWho('writeCharts'), file),
    reserveFile() {
      const author = authorWho('writeCharts');
      const release = parts.outbox.expectAdd();
      return { add: (file) => addFileBy(author, file).finally(release), cancel: release };
    },
    deleteMedia: (media, reason) =>
      alter('deleteMedia', { reason }, { alters: [media.id], chartIds: [media.patientId] }),
    async refile(media, correction) {
      const { patientId, episodeId, reason } = correction;
      if (patientId && !reason?.trim() && media.some((item) => item.patientId !== patientId)) {
        throw new InputError('Give the reason for the change of patient', 'reason');
      }
      const mediaIds = media.map(({ id }) => id);
      const leftIds = new Set(media.map((item) => item.patientId).filter((id) => id !== patientId));
      const chartIds = [...leftIds, ...(patientId ? [patientId] : [])];
      await alter(
        'refile',
        { ...correction, mediaIds },
        { alters: mediaIds, needs: episodeId ? [episodeId] : [], chartIds },
      );
    },

    annotate: (media, marks) =>
      create('annotate', { ...marks, mediaId: media.id }, { alters: [media.id], chartIds: [media.patientId] }),
    async fileComparison(before, after, options) {
      if (before.patientId !== after.patientId) throw new InputError('Compare needs two photos of the same patient');
      const pair = { episodeId: after.episodeId, beforeMediaId: before.id, afterMediaId: after.id };
      return create(
        'fileComparison',
        { ...options, ...pair },
        { alters: [before.id, after.id], chartIds: [after.patientId] },
      );
    },
    createShotList: (list) => create('createShotList', list),

    createBundle: () => create('createBundle', {}),
    fileBundle: (bundleId, patientId) => alter('fileBundle', { patientId }, joining(bundleId, patientId)),
    deleteBundle: (bundleId, reason) => deleteChart('deleteBundle', bundleId, reason),

    async logEvent(event) {
      const permission = event.action === 'view' ? 'readCharts' : 'exportPictures';
      const links = { needs: [event.patientId, event.targetId] };
      await create('logEvent', { ...event, at: localInstant(clock.now()) }, links, permission);
    },
  };
}
