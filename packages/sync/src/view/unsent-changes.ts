import type { ChangeType, Media, RecordOf, Refile } from '@clinic-photos/domain';
import { type Entry, isStuck } from '../outbox/entry';
import type { RecordSet } from '../replica/record-set';
import { unsentMedia } from './unsent-media';

/** Lays the outbox over records from the replica, as the server will apply it. */
export function applyUnsent(records: RecordSet, entries: readonly Entry[]): void {
  for (const entry of entries) {
    // A refused or parked edit must not pass for the truth; a refused create still shows, since it exists nowhere else.
    if (entry.envelope.creates || !isStuck(entry)) applyEntry(records, entry);
  }
}

function withoutUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}

function applyEntry(records: RecordSet, entry: Entry): void {
  const { envelope, operation } = entry;
  if (!operation) return;
  const at = new Date(envelope.queuedAt).toISOString();
  const stamp = { id: envelope.id, clinicId: envelope.clinicId, seq: 0 };
  const authored = { ...stamp, createdBy: envelope.authorId, createdAt: at };
  const targetId = envelope.alters[0] ?? '';
  const patientId = records.resolvePatientId(targetId);

  function create<Type extends ChangeType>(type: Type, record: RecordOf<Type>): void {
    if (!records.get(type, record.id)) records.put(type, record);
  }
  function edit<Type extends ChangeType>(type: Type, id: string, changes: Partial<RecordOf<Type>>): void {
    const record = records.get(type, id);
    if (record) records.put(type, Object.assign({ ...record }, withoutUndefined(changes)) as RecordOf<Type>);
  }
  function alias(intoPatientId: string): void {
    if (records.resolvePatientId(intoPatientId) === patientId) return;
    create('patientAlias', { ...stamp, id: targetId, patientId: intoPatientId });
  }

  switch (operation.kind) {
    case 'createPatient': {
      const {
        mrn,
        fullName,
        dob,
        sex,
        diagnosisCode = null,
        diagnosisTitle = null,
        diagnosisUri = null,
      } = operation.body;
      // The server turns a patient whose MRN was taken into a bundle with the same id.
      if (records.get('bundle', envelope.id)) return;
      const details = { mrn, fullName, dob, sex, diagnosisCode, diagnosisTitle, diagnosisUri };
      const state = {
        lastMediaAt: null,
        createdBy: envelope.authorId,
        updatedAt: at,
        deleted: false,
        deleteReason: null,
      };
      return create('patient', { ...stamp, ...details, ...state });
    }
    case 'editPatient': {
      const { changeId: _, ...changed } = operation.body;
      return records.get('bundle', targetId) ? undefined : edit('patient', patientId, changed);
    }
    case 'deletePatient':
      return edit('patient', targetId, { deleted: true, deleteReason: operation.body.reason });
    case 'restorePatient':
      return edit('patient', patientId, { deleted: false, deleteReason: null });
    case 'mergePatient':
      return alias(operation.body.intoPatientId);
    case 'createEpisode':
      return create('episode', { ...authored, ...operation.body });
    case 'editEpisode':
      return edit('episode', targetId, { title: operation.body.title, procedureDate: operation.body.procedureDate });
    case 'createMedia':
      return applyNewMedia(records, unsentMedia(entry, operation.body));
    case 'deleteMedia':
      return edit('media', targetId, { deleted: true, deleteReason: operation.body.reason });
    case 'refile':
      return applyRefile(records, operation.body, { by: envelope.authorId, at });
    case 'annotate': {
      const media = records.get('media', operation.body.mediaId);
      if (!media) return;
      const versions = records.all('annotation').filter(({ mediaId }) => mediaId === media.id);
      const version = Math.max(0, ...versions.map((annotation) => annotation.version)) + 1;
      return create('annotation', { ...authored, ...operation.body, patientId: media.patientId, version });
    }
    case 'fileComparison': {
      const after = records.get('media', operation.body.afterMediaId);
      if (!after) return;
      const { note = null, mode = 'sideBySide', alignment = null } = operation.body;
      const filed = { note, mode, alignment, patientId: after.patientId, withdrawn: false };
      return create('comparison', { ...authored, ...operation.body, ...filed });
    }
    case 'createShotList':
      return create('shotList', { ...authored, ...operation.body });
    case 'createBundle': {
      const unidentified = {
        reason: 'unidentified',
        typedPatient: null,
        suggestedPatientId: null,
        status: 'open',
      } as const;
      return create('bundle', { ...authored, ...unidentified, borrowedEpisodes: [], deviceId: envelope.deviceId });
    }
    case 'fileBundle':
      edit('bundle', targetId, { status: 'filed' });
      return alias(operation.body.patientId);
    case 'deleteBundle':
      for (const id of operation.body.seenMediaIds ?? [])
        edit('media', id, { deleted: true, deleteReason: operation.body.reason });
      return edit('bundle', targetId, { status: 'deleted' });
    case 'resendFile':
    case 'logEvent':
      return;
  }
}

function applyNewMedia(records: RecordSet, media: Media): void {
  const synced = records.get('media', media.id);
  // This device knows better than the server how its own upload is going.
  if (synced?.uploadState !== 'stored') records.put('media', { ...(synced ?? media), uploadState: media.uploadState });

  const patient = records.get('patient', records.resolvePatientId(media.patientId));
  if (patient && !synced && (!patient.lastMediaAt || Date.parse(patient.lastMediaAt) < Date.parse(media.capturedAt))) {
    records.put('patient', { ...patient, lastMediaAt: media.capturedAt });
  }
}

function applyRefile(records: RecordSet, refile: Refile, made: { by: string; at: string }): void {
  const { mediaIds, patientId, episodeId, phase, view, side, bodySite, reason = '' } = refile;
  for (const id of mediaIds) {
    const media = records.get('media', id);
    if (!media) continue;
    const corrected = { ...media, ...withoutUndefined<Partial<Media>>({ episodeId, phase, view, side, bodySite }) };
    if (!patientId || records.resolvePatientId(patientId) === records.resolvePatientId(media.patientId)) {
      records.put('media', corrected);
      continue;
    }
    const move = { fromPatientId: media.patientId, toPatientId: patientId, reason, ...made };
    records.put('media', { ...corrected, patientId, patientChanges: [...media.patientChanges, move] });
    for (const comparison of records.all('comparison')) {
      const holdsPhoto = comparison.beforeMediaId === id || comparison.afterMediaId === id;
      if (holdsPhoto) records.put('comparison', { ...comparison, withdrawn: true });
    }
  }
}
