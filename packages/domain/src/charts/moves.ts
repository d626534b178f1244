import type { Values } from '../fields';
import { type AnyRecord, type ChangeType, chartIdOf, type RecordOf, type Reference } from '../records/definition';
import type { Media } from '../records/media';
import type { Patient } from '../records/patient';
import { closeIfEmptied } from './intake';
import type { Ledger } from './ledger';

export interface Link {
  field: string;
  type: ChangeType;
  id: string;
  whenItLeaves: Reference<AnyRecord>['whenItLeaves'];
}

/** The records that this one names. */
export function linksOf(ledger: Ledger, type: ChangeType, record: object): Link[] {
  const references = ledger.definitionOf(type).references as Record<string, Reference<object>>;
  return Object.entries(references).flatMap(([field, reference]) => {
    const id = (record as Values)[field];
    const named = typeof reference.type === 'function' ? reference.type(record) : reference.type;
    return typeof id === 'string' ? [{ ...reference, field, id, type: named }] : [];
  });
}

/** Every record that lies in a chart, each after those that it names. */
export function contentsOf(ledger: Ledger, chartId: string): { type: ChangeType; record: AnyRecord }[] {
  return ledger.types
    .filter((type) => type !== 'patient' && type !== 'bundle')
    .flatMap((type) => ledger.inChart(type, chartId).map((record) => ({ type, record })));
}

/** Changes a record's fields or chart by the rules of its type. What follows it to another chart moves at the end. */
export function change<Type extends ChangeType>(
  ledger: Ledger,
  type: Type,
  record: RecordOf<Type>,
  values: Partial<RecordOf<Type>>,
  reason?: string,
): void {
  const definition = ledger.definitionOf(type);
  if (definition.change) definition.change(ledger, record, values, reason);
  else ledger.amend(type, record, values, reason, 'patientId' in values ? 'refile' : undefined);
  const leftId = chartIdOf(type, record);
  if (leftId && leftId !== chartIdOf(type, ledger.get(type, record.id))) {
    ledger.lastly(`departures from ${leftId}`, () => settleDepartures(ledger, leftId, reason));
  }
}

function chartOfLink(ledger: Ledger, { type, id }: Link): string | null {
  const record = ledger.find(type, id);
  return record ? chartIdOf(type, record) : null;
}

/** Gives a record the values that its references ask for where they lead out of its chart. */
export function cutLooseEnds(ledger: Ledger, type: ChangeType, id: string, isCut = (_: Link) => true): void {
  const record = ledger.get(type, id);
  const values: Values = {};
  for (const link of linksOf(ledger, type, record)) {
    if (typeof link.whenItLeaves !== 'object' || !isCut(link)) continue;
    const chartId = chartOfLink(ledger, link);
    if (chartId && chartId !== chartIdOf(type, record)) Object.assign(values, link.whenItLeaves);
  }
  if (Object.entries(values).some(([field, value]) => (record as Values)[field] !== value)) {
    ledger.save(type, { ...record, ...values });
  }
}

function settleDepartures(ledger: Ledger, chartId: string, reason: string | undefined): void {
  const left = new Map<string, { type: ChangeType; id: string; toId: string }>();
  function noteIfLeft(type: ChangeType, record: AnyRecord): void {
    const earlier = ledger.before.find(type, record.id);
    const toId = chartIdOf(type, record);
    if (!earlier || chartIdOf(type, earlier) !== chartId || !toId || toId === chartId) return;
    left.set(`${type} ${record.id}`, { type, id: record.id, toId });
  }
  const departureOf = ({ type, id }: Link): string | undefined => left.get(`${type} ${id}`)?.toId;
  for (const { type, record } of ledger.saved) noteIfLeft(type, record);

  for (const { type, record } of contentsOf(ledger, chartId)) {
    const leader = linksOf(ledger, type, record).find((link) => link.whenItLeaves === 'follow' && departureOf(link));
    if (!leader) continue;
    const moved = { patientId: departureOf(leader) };
    const definition = ledger.definitionOf(type);
    if (definition.change) definition.change(ledger, record, moved, reason);
    else ledger.save(type, { ...record, ...moved });
    noteIfLeft(type, ledger.get(type, record.id));
  }
  for (const { type, id } of left.values()) cutLooseEnds(ledger, type, id);
  for (const { type, record } of contentsOf(ledger, chartId)) {
    cutLooseEnds(ledger, type, record.id, (link) => departureOf(link) !== undefined);
  }
  closeIfEmptied(ledger, chartId);
}

/** Stores a record that a merge, a filing or a recovery brings to a chart. */
export function arrive<Type extends ChangeType>(ledger: Ledger, type: Type, record: RecordOf<Type>): void {
  const definition = ledger.definitionOf(type);
  if (definition.arrive) definition.arrive(ledger, record);
  else ledger.save(type, record);
}

type LastMedia = Pick<Patient, 'lastMediaAt' | 'lastReceivedAt'>;

// Captures keep their own UTC offsets, so their text does not sort.
function later(first?: string | null, second?: string | null): string | null {
  return (first && !(second && Date.parse(second) > Date.parse(first)) ? first : second) ?? null;
}

function setLastMedia(ledger: Ledger, patient: Patient, from: Partial<LastMedia>, added: readonly LastMedia[]): void {
  const lastMediaAt = added.reduce((last, each) => later(last, each.lastMediaAt), from.lastMediaAt ?? null);
  const lastReceivedAt = added.reduce((last, each) => later(last, each.lastReceivedAt), from.lastReceivedAt ?? null);
  if (lastMediaAt === patient.lastMediaAt && lastReceivedAt === (patient.lastReceivedAt ?? null)) return;
  ledger.save('patient', { ...patient, lastMediaAt, lastReceivedAt });
}

export function datesOf(media: readonly Pick<Media, 'capturedAt' | 'receivedAt' | 'deleted'>[]): LastMedia[] {
  return media
    .filter(({ deleted }) => !deleted)
    .map(({ capturedAt, receivedAt }) => ({ lastMediaAt: capturedAt, lastReceivedAt: receivedAt }));
}

export function noteNewMedia(ledger: Ledger, chartId: string, dates: readonly LastMedia[]): void {
  const patient = ledger.find('patient', chartId);
  if (patient) setLastMedia(ledger, patient, patient, dates);
}

/** For when media were deleted, brought back, redated or refiled. */
export function recountLastMedia(ledger: Ledger, chartId: string): void {
  ledger.lastly(`last media of ${chartId}`, () => {
    const patient = ledger.find('patient', chartId);
    if (patient) setLastMedia(ledger, patient, {}, datesOf(ledger.inChart('media', chartId)));
  });
}
