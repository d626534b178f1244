import { duplicateMrn, Refusal } from '../errors';
import { type Values, valuesOf } from '../fields';
import { mrnKey } from '../mrn';
import { detailsOf, differingDetails, missingDetails, type PatientDetails } from '../patient-details';
import type { Bundle } from '../records/bundle';
import type { ConflictSide } from '../records/conflict';
import type { Draft } from '../records/definition';
import type { Patient } from '../records/patient';
import type { PatientAlias } from '../records/patient-alias';
import { differs, openConflict } from './conflicts';
import { getPatient, requireShown } from './intake';
import { ANY_ORIGIN, type Ledger } from './ledger';
import { arrive, change, contentsOf, cutLooseEnds, datesOf, noteNewMedia } from './moves';

export function alreadyMerged(): Refusal {
  return new Refusal(409, 'already_merged', 'This patient has since been merged into another. Check that chart first');
}

export function alreadyFiled(): Refusal {
  return new Refusal(
    409,
    'already_filed',
    'Another doctor has already filed these photos. Refile them from that chart',
  );
}

/** A deleted patient keeps their MRN. A merged one does not, since it may have been another person's, mistyped. */
export function holderOfMrn(ledger: Ledger, mrn: string): Patient | undefined {
  const id = ledger.patientIdByMrn(mrn);
  return id && !ledger.find('patientAlias', id) ? ledger.find('patient', id) : undefined;
}

export function draftPatient(ledger: Ledger, id: string, details: PatientDetails): Draft<'patient'> {
  const state = { lastMediaAt: null, updatedAt: ledger.occasion.at, deleted: false, deleteReason: null };
  return { id, ...detailsOf(details), ...ledger.authorship, ...state };
}

/** Gives the chart the episodes that the bundle borrowed. One that stays another patient's is copied, under a new id. */
function settleBorrowedEpisodes(ledger: Ledger, bundle: Bundle | undefined, patientId: string): Map<string, string> {
  const copies = new Map<string, string>();
  for (const borrowed of bundle?.borrowedEpisodes ?? []) {
    const episode = ledger.find('episode', borrowed.id);
    if (episode && [patientId, bundle?.id].includes(episode.patientId)) continue;
    const id = episode ? ledger.newId('copy', borrowed.id) : borrowed.id;
    ledger.save('episode', { ...(episode ?? borrowed), id, patientId, edits: [], formerChartIds: [] });
    copies.set(borrowed.id, id);
  }
  return copies;
}

/** Moves all of a patient's or a bundle's chart into a patient's, and makes its id mean that patient. */
export function joinCharts(ledger: Ledger, alias: Draft<'patientAlias'>, origin = ANY_ORIGIN): void {
  const { id: fromId, patientId, merge } = alias;
  const [duplicate, bundle] = [ledger.find('patient', fromId), ledger.find('bundle', fromId)];
  const contents = contentsOf(ledger, fromId);
  const dates = [...datesOf(ledger.inChart('media', fromId)), ...(duplicate ? [duplicate] : [])];
  const order = new Map(ledger.types.map((type, place) => [type, place]));
  contents.sort(
    (first, second) => order.get(first.type)! - order.get(second.type)! || first.record.seq - second.record.seq,
  );

  ledger.save('patientAlias', alias, origin);
  const closed = { deleted: true, deleteReason: merge?.reason ?? 'Merged', updatedAt: ledger.occasion.at };
  if (duplicate) ledger.save('patient', { ...duplicate, ...closed });
  if (bundle) ledger.save('bundle', { ...bundle, status: 'filed' });
  const copies = settleBorrowedEpisodes(ledger, bundle, patientId);
  for (const { type, record } of contents) {
    const episodeId = 'episodeId' in record && copies.get(record.episodeId);
    arrive(ledger, type, { ...record, patientId, ...(episodeId && { episodeId }) });
  }
  for (const { type, record } of contents) cutLooseEnds(ledger, type, record.id);
  noteNewMedia(ledger, patientId, dates);
  const [targetType, reason] = [bundle ? ('bundle' as const) : ('patient' as const), merge?.reason];
  for (const chartId of [fromId, patientId]) {
    ledger.audits.push({ action: 'merge', targetType, targetId: fromId, patientId: chartId, reason });
  }
}

/** What a doctor saw of two charts' details as they merged them, and the labels for which they chose the duplicate's. */
export interface MergeChoices {
  kept: Values;
  duplicate: Values;
  take: string[];
}

/** Fills the kept patient's empty fields. Where both have a value, the doctor's choice holds, or else a conflict opens. */
export function absorbDetails(
  ledger: Ledger,
  keptId: string,
  duplicate: Partial<PatientDetails>,
  authorOf: (fields: string[]) => Pick<ConflictSide, 'by' | 'at'>,
  choices?: MergeChoices,
): void {
  const kept = ledger.get('patient', keptId);
  const taken = missingDetails(kept, duplicate);
  for (const { label, values } of differingDetails(kept, duplicate)) {
    const fields = Object.keys(values);
    const wasCompared =
      choices &&
      !differs(kept, valuesOf(choices.kept, fields)) &&
      !differs(values, valuesOf(choices.duplicate, fields));
    const { by, at } = authorOf(fields);
    if (!wasCompared) openConflict(ledger, 'patient', kept, label, { values, by, at });
    else if (choices.take.includes(label)) Object.assign(taken, values);
  }
  if (Object.keys(taken).length > 0) change(ledger, 'patient', kept, taken);
}

/** The record of a merge, which the kept chart shows and from which it can be undone. */
export function mergeNote(ledger: Ledger, duplicate: PatientDetails, reason: string): PatientAlias['merge'] {
  const { changeId, userId: by, madeAt: at } = ledger.occasion;
  return { changeId, duplicate: detailsOf(duplicate), reason, by, at };
}

export function fileBundleTo(ledger: Ledger, bundle: Bundle, patientId: string): void {
  const patient = getPatient(ledger, patientId);
  if (ledger.resolveChartId(bundle.id) === patient.id) return;
  if (bundle.status === 'filed') throw alreadyFiled();
  if (bundle.status === 'deleted') throw new Refusal(409, 'already_deleted', 'Another doctor has deleted these photos');
  requireShown(patient);
  joinCharts(ledger, { id: bundle.id, patientId: patient.id });
  // The doctor who files it has both names and dates of birth before them, but not the rest.
  const { fullName: _name, dob: _dob, ...typed } = bundle.typedPatient ?? {};
  absorbDetails(ledger, patient.id, typed, () => ({ by: bundle.createdBy, at: bundle.createdAt }));
}

/** The duplicate comes back under a new id, to which its old one then leads, with all that it brought. */
export function undoMerge(ledger: Ledger, alias: PatientAlias, newMrn: string | undefined, reason: string): void {
  const { merge } = alias;
  if (!merge) throw new Refusal(409, 'cannot_undo', 'This merge cannot be undone as a whole. Refile its photos');
  if (merge.undone) return;
  const kept = ledger.get('patient', alias.patientId);
  const mrn = newMrn ?? merge.duplicate.mrn;
  if (holderOfMrn(ledger, mrn) || mrnKey(mrn) === mrnKey(kept.mrn)) throw duplicateMrn();
  const id = ledger.newId('patient');
  ledger.create('patient', id, [mrnKey(mrn)], () => draftPatient(ledger, id, { ...merge.duplicate, mrn }));

  const undone = { patientId: id, reason, by: ledger.occasion.userId, at: ledger.occasion.madeAt };
  ledger.save('patientAlias', { ...alias, patientId: id, merge: { ...merge, undone } });
  for (const { type, record } of contentsOf(ledger, kept.id)) {
    const follows = Object.values(
      ledger.definitionOf(type).references as Record<string, { whenItLeaves: unknown }>,
    ).some(({ whenItLeaves }) => whenItLeaves === 'follow');
    if (!follows && record.formerChartIds?.includes(alias.id)) change(ledger, type, record, { patientId: id }, reason);
  }

  for (const conflict of ledger.inChart('conflict', kept.id)) {
    // What the merge asked about was another person's, and they have it again.
    const isFromMerge =
      conflict.status === 'open' && conflict.createdAt === merge.at && conflict.createdBy === merge.by;
    const closed = { status: 'current', settledBy: undone.by, settledAt: undone.at } as const;
    if (conflict.targetId === alias.id) ledger.save('conflict', { ...conflict, patientId: id });
    else if (isFromMerge) ledger.save('conflict', { ...conflict, ...closed });
  }
  const filled = kept.edits?.find((made) => made.id === merge.changeId);
  if (filled && !differs(kept, filled.to)) change(ledger, 'patient', kept, filled.from, reason);
  ledger.audits.push({ action: 'delete', targetType: 'patientAlias', targetId: alias.id, patientId: kept.id, reason });
}
