import {
  type Annotation,
  type ChangeType,
  chartIdOf,
  type Deed,
  DUPLICATE_MRN_MESSAGE,
  ERROR_CODES,
  fileSizeProblem,
  isSamePerson,
  localInstant,
  MAX_JSON_BODY_BYTES,
  mrnKey,
  namedBy,
  type OperationName,
  type PatientDetails,
  patientDetailsSchema,
  type Permission,
  RECORD_OPERATIONS,
  RECORDS,
  Refusal,
  roleCan,
  type Values,
  valuesOf,
  versionsOf,
} from '@clinic-photos/domain';
import { encodeJson, toBase64 } from '../bytes';
import { InputError, parseInput } from '../errors';
import type { Bytes, Ports } from '../ports';
import type { RecordSet } from '../replica/record-set';
import type { DeviceKey } from '../storage/sealed-store';
import type { FileSource, NewFile, RecordReader, RecordWriter, SessionUser, Shown } from '../types';
import { foresee } from '../view/unsent-changes';
import { type Links, type Operation, OPERATIONS, permissionFor } from './operations';
import type { NewEnvelope, Outbox } from './outbox';

export interface Author {
  user: SessionUser;
  deviceId: string;
  key: DeviceKey;
}

export interface WriterParts {
  ports: Pick<Ports, 'crypto' | 'clock'>;
  outbox: Outbox;
  records: Pick<RecordReader, 'findByMrn' | 'findPatient' | 'lookUpMrn'>;
  /** The directory and these charts, as this device shows them. */
  readRecords(chartIds: readonly string[]): Promise<RecordSet>;
  /** Throws where nobody with access to charts is signed in. */
  author(): Author;
}

export function envelopeBy({ user, deviceId, key }: Author, queuedAt: number): Omit<NewEnvelope, 'id' | 'kind'> {
  const noLinks = { creates: null, alters: [], needs: [], chartIds: [] };
  return { authorId: user.id, clinicId: user.clinicId, deviceId, keyId: key.id, queuedAt, ...noLinks };
}

/** The type of the records that an operation is done to. */
function alteredType(name: OperationName): ChangeType {
  const { target, refers = {}, alters: [field = ''] = [] } = RECORD_OPERATIONS[name];
  return target ?? [refers[field] ?? 'media'].flat()[0] ?? 'media';
}

/** What the user saw of the fields that an edit changes, of those that change with them, and of the record's chart. */
function sightOf(name: OperationName, input: Values, shown: readonly Shown[]): Values {
  const { shape } = RECORD_OPERATIONS[name].input;
  const { fields, home } = RECORDS[alteredType(name)];
  const labelled: [string, string | undefined][] = Object.entries(fields);
  const changed = new Set(labelled.flatMap(([field, label]) => (input[field] === undefined ? [] : label)));
  const names = labelled.flatMap(([field, label]) => (changed.has(label) ? field : []));
  const seenIn = (record: Shown): Values => valuesOf(record, home === 'chart' ? ['patientId', ...names] : names);
  if ('seenEach' in shape) return { seenEach: Object.fromEntries(shown.map((record) => [record.id, seenIn(record)])) };
  return 'seen' in shape && shown[0] ? { seen: seenIn(shown[0]) } : {};
}

function linksOf(deed: Deed, shown: readonly Shown[]): Links {
  const { creates, target, alters = [] } = RECORD_OPERATIONS[deed.name];
  const named = namedBy(deed);
  const idsOf = (some: typeof named): string[] => some.map(({ id }) => id);
  const destinationIds = idsOf(named.filter(({ type }) => type === 'patient'));
  const shownIn = shown.flatMap((record) => chartIdOf(alteredType(deed.name), record) ?? []);
  return {
    creates: creates ? String(deed.input.id) : null,
    alters: [...(target ? [deed.targetId] : []), ...idsOf(named.filter(({ field }) => alters.includes(field)))],
    needs: idsOf(named.filter(({ field }) => !alters.includes(field))),
    chartIds: [...new Set(shownIn.filter((id) => !destinationIds.includes(id))), ...destinationIds],
  };
}

function fitsInRequest(body: unknown): boolean {
  return encodeJson(body).length <= MAX_JSON_BODY_BYTES;
}

/** Turns what a user does into outbox items. */
export function createWriter(parts: WriterParts): RecordWriter {
  const { outbox, records } = parts;
  const { crypto, clock } = parts.ports;

  function authorWho(permission: Permission): Author {
    const author = parts.author();
    if (!roleCan(author.user.role, permission)) throw new InputError('Your role cannot change patient records');
    return author;
  }

  /** Tries the operation on what this device shows, and answers with the charts that it would change. */
  async function rehearse(envelope: NewEnvelope, deed: Deed): Promise<string[]> {
    try {
      const { saved } = foresee(await parts.readRecords(envelope.chartIds), envelope, deed);
      return saved.flatMap(({ type, record }) => chartIdOf(type, record) ?? []);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The server may well have a record that this device has yet to pull.
      if (error.body.code === ERROR_CODES.notFound) return [];
      throw new InputError(error.message, error.body.field);
    }
  }

  async function queue(
    author: Author,
    name: OperationName,
    given: Values,
    shown: readonly Shown[],
    file?: FileSource,
  ): Promise<string> {
    const id = (given.id as string | undefined) ?? crypto.randomUuid();
    const queuedAt = clock.now();
    const { creates, input: schema } = RECORD_OPERATIONS[name];
    const stamp = { [creates ? 'id' : 'changeId']: id, madeAt: localInstant(queuedAt) };
    const input = parseInput(schema, { ...sightOf(name, given, shown), ...given, ...stamp });
    // The server would refuse it, long after its author could have done something about that.
    if (!fitsInRequest(input)) {
      throw new InputError(
        `This is too large to save: the limit is ${MAX_JSON_BODY_BYTES / 1e6} MB. Remove some of it`,
      );
    }
    const deed = { name, input, targetId: shown[0]?.id ?? '' };
    const envelope = { ...envelopeBy(author, queuedAt), id, kind: name, ...linksOf(deed, shown) };
    const release = outbox.expectAdd();
    try {
      // A file is never refused, and the shutter waits for no chart to be read.
      if (!file && envelope.chartIds.length > 0) {
        const further = (await rehearse(envelope, deed)).filter((chartId) => !envelope.chartIds.includes(chartId));
        envelope.chartIds.splice(1, 0, ...new Set(further));
      }
      await outbox.add(envelope, { kind: name, body: input } as Operation, author.key, file);
    } finally {
      release();
    }
    return id;
  }

  const run: RecordWriter['run'] = async (name, input, shown = []) =>
    queue(authorWho(permissionFor(name)), name, input, [shown].flat());
  const done = async (queued: Promise<string>): Promise<void> => void (await queued);

  /** A merged patient's old MRN is free for anyone but that same person. */
  function requireFreeMrn(details: PatientDetails, ownerId?: string): void {
    const holder = records.findByMrn(details.mrn);
    if (!holder || holder.id === ownerId) return;
    if (mrnKey(holder.mrn) === mrnKey(details.mrn) || isSamePerson(holder, details)) {
      throw new InputError(DUPLICATE_MRN_MESSAGE, 'mrn');
    }
  }

  /** A patient who has not been sent yet carries their corrections, so that the server judges who they really are. */
  async function correctUnsentPatient(
    patientId: string,
    changed: Partial<PatientDetails>,
    changeIds: string[],
  ): Promise<void> {
    const entry = outbox.entries.find(({ envelope }) => envelope.id === patientId);
    if (entry?.operation?.kind !== 'createPatient') return;
    const { body } = entry.operation;
    const corrected = { ...body.corrected, ...changed };
    const includedChangeIds = [...(body.includedChangeIds ?? []), ...changeIds];
    await outbox.amend(
      entry,
      { kind: 'createPatient', body: { ...body, corrected, includedChangeIds } },
      parts.author().key,
    );
  }

  async function deleteChart(name: 'deletePatient' | 'deleteBundle', id: string, reason: string): Promise<void> {
    const held = await parts.readRecords([id]);
    const files = held
      .all('media')
      .filter(({ patientId, deleted }) => held.resolvePatientId(patientId) === id && !deleted);
    const seenMediaIds = [...files, ...(held.get('bundle', id)?.heldWork ?? [])].map((each) => each.id);
    await queue(authorWho('writeCharts'), name, { reason, seenMediaIds }, [{ id }]);
  }

  function sourceOf(bytes: Bytes): FileSource {
    return {
      size: bytes.length,
      sha256: () => crypto.sha256(bytes),
      read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    };
  }

  async function addFileBy(author: Author, { details, content, thumbnail }: NewFile): Promise<string> {
    const release = outbox.expectAdd();
    try {
      const file = 'sha256' in content ? content : sourceOf(content);
      const problem = fileSizeProblem(details.kind, file.size);
      if (problem) throw new InputError(problem);
      const facts = { sha256: await file.sha256(), bytes: file.size, thumbnail: thumbnail && toBase64(thumbnail) };
      return await queue(author, 'createMedia', { ...details, ...facts }, [], file);
    } finally {
      release();
    }
  }

  async function latestVersion({ id, patientId }: Shown): Promise<Annotation | undefined> {
    const versions = versionsOf((await parts.readRecords([patientId ?? ''])).all('annotation'), id);
    return versions.sort((first, second) => first.version - second.version).at(-1);
  }

  return {
    run,
    async createPatient(details) {
      await records.lookUpMrn(parseInput(patientDetailsSchema, details).mrn);
      requireFreeMrn(details);
      return run('createPatient', { ...details, queued: true });
    },
    async editPatient(patientId, typed, shown = records.findPatient(patientId) ?? undefined) {
      const changed = parseInput(patientDetailsSchema.partial(), typed);
      const { mrn, ...others } = changed;
      if (mrn && shown) requireFreeMrn({ ...shown, ...changed }, shown.id);
      // Only an MRN can be refused for another patient's sake, and it must not take the rest with it.
      const edits = [others, mrn ? { mrn } : {}].filter((edit) => Object.keys(edit).length > 0);
      const changeIds: string[] = [];
      for (const edit of edits) changeIds.push(await run('editPatient', edit, { ...shown, id: patientId }));
      if (edits.length > 0) await correctUnsentPatient(patientId, changed, changeIds);
    },
    deletePatient: (patientId, reason) => deleteChart('deletePatient', patientId, reason),
    restorePatient: (id) => done(run('restorePatient', {}, { id })),
    async mergePatient(id, intoPatientId, reason, choices) {
      if (id === intoPatientId) throw new InputError('Choose another patient to merge into');
      await run('mergePatient', { intoPatientId, reason, choices }, { id });
    },

    createEpisode: (patientId, details) => run('createEpisode', { ...details, patientId }),
    editEpisode: (episode, changed) => done(run('editEpisode', changed, episode)),

    addFile: async (file) => addFileBy(authorWho('writeCharts'), file),
    reserveFile() {
      const author = authorWho('writeCharts');
      const release = outbox.expectAdd();
      return { add: (file) => addFileBy(author, file).finally(release), cancel: release };
    },
    deleteMedia: (media, reason) => done(run('deleteMedia', { reason }, media)),
    async refile(media, correction) {
      const { patientId, reason } = correction;
      if (patientId && !reason?.trim() && media.some((item) => item.patientId !== patientId)) {
        throw new InputError('Give the reason for the change of patient', 'reason');
      }
      await run('refile', { ...correction, mediaIds: media.map(({ id }) => id) }, media);
    },

    async annotate(media, marks, edited) {
      const base = edited === undefined ? await latestVersion(media) : edited;
      const save = { ...marks, mediaId: media.id, baseVersion: base?.version ?? 0 };
      const withBase = { ...save, baseItems: base?.items };
      // The margin is for the id and the time.
      return run('annotate', fitsInRequest([withBase, ' '.repeat(200)]) ? withBase : save, media);
    },
    async fileComparison(before, after, options) {
      if (before.patientId !== after.patientId) throw new InputError('Compare needs two photos of the same patient');
      const pair = { episodeId: after.episodeId, beforeMediaId: before.id, afterMediaId: after.id };
      return run('fileComparison', { ...options, ...pair }, after);
    },
    createShotList: (list) => run('createShotList', list),

    createBundle: () => run('createBundle', {}),
    fileBundle: (id, patientId) => done(run('fileBundle', { patientId }, { id })),
    deleteBundle: (bundleId, reason) => deleteChart('deleteBundle', bundleId, reason),

    async logEvent(event) {
      const author = authorWho(event.action === 'view' ? 'readCharts' : 'exportPictures');
      const id = crypto.randomUuid();
      const body = parseInput(OPERATIONS.logEvent.input, { ...event, id, at: localInstant(clock.now()) });
      const links = { creates: id, needs: [event.patientId, event.targetId] };
      await outbox.add(
        { ...envelopeBy(author, clock.now()), id, kind: 'logEvent', ...links },
        { kind: 'logEvent', body },
        author.key,
      );
    },
  };
}
