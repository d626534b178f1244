import { Refusal } from '../errors';
import { type Edit, isSameValue, type Values, valuesOf } from '../fields';
import {
  type AnyRecord,
  type ChangeType,
  chartIdOf,
  type OperationName,
  perform,
  RECORD_OPERATIONS,
  type Report,
} from '../records';
import { areValid, byLabel, differs, edit, makerOf, openConflict, PATIENT_LABEL, withChart } from './conflicts';
import { chartExists, chartForNewWork } from './intake';
import { derivedId, type Ledger } from './ledger';
import { arrive, change, cutLooseEnds, linksOf } from './moves';

/** Where the rules now refuse what was lost, as with an MRN that has since been taken, `instead` runs. */
function attempt(ledger: Ledger, work: (ledger: Ledger) => void, instead: () => void = () => undefined): void {
  try {
    ledger.within({}, work);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    instead();
  }
}

function leaveToDoctor(ledger: Ledger, type: ChangeType, held: AnyRecord, values: Values, reason?: string): void {
  const groups = 'patientId' in values ? new Map([[PATIENT_LABEL, values]]) : byLabel(ledger, type, values);
  for (const [label, group] of groups) {
    if (differs(held, group) && areValid(ledger, type, held, group))
      openConflict(ledger, type, held, label, { values: group, reason });
  }
}

/** Each lost edit is made again as its author made it, so one that meets a later change opens a conflict. */
function replayEdits(ledger: Ledger, type: ChangeType, held: AnyRecord, lost: AnyRecord, report: Report): void {
  const idsOf = ({ edits }: AnyRecord): Set<string> => new Set(edits?.map(({ id }) => id));
  const [heldIds, lostIds] = [idsOf(held), idsOf(lost)];
  const hasChangedSince =
    [...heldIds].some((id) => !lostIds.has(id)) ||
    (type === 'patient' && (held.changedAt ?? '') > (lost.changedAt ?? ''));

  function replay(part: Ledger, { from, to, reason }: Edit): void {
    const record = part.get(type, held.id);
    const wait = (): void => leaveToDoctor(part, type, record, to, reason);
    if (to.deleted && (!report.isByDoctor || hasChangedSince)) wait();
    else attempt(part, (tried) => edit(tried, type, record, to, { seen: from, reason }), wait);
  }
  for (const made of lost.edits ?? []) {
    if (heldIds.has(made.id)) continue;
    ledger.within({ changeId: made.id, userId: made.by, madeAt: made.at }, (part) => replay(part, made));
  }
}

/** The lost record's editable fields that no edit on either side accounts for. */
function unexplained(ledger: Ledger, type: ChangeType, held: AnyRecord, lost: AnyRecord, replayed: Edit[]): Values {
  const fields = Object.keys(ledger.definitionOf(type).fields).filter((field) => field in lost);
  const isKnown = (field: string, value: unknown): boolean =>
    isSameValue((held as Values)[field], value) ||
    replayed.some(({ to }) => field in to) ||
    (held.edits ?? []).some(({ from }) => field in from && isSameValue(from[field], value));
  const groups = [...byLabel(ledger, type, valuesOf(lost, fields)).values()];
  const lostGroups = groups.filter((group) => Object.entries(group).some(([field, value]) => !isKnown(field, value)));
  const values = Object.fromEntries(lostGroups.flatMap((group) => Object.entries(group)));
  const chartId = chartIdOf(type, lost);
  const isElsewhere = chartId && ledger.resolveChartId(chartId) !== chartIdOf(type, held);
  return isElsewhere ? withChart(ledger, type, values, chartId) : values;
}

function recoverChanges(ledger: Ledger, type: ChangeType, before: AnyRecord, lost: AnyRecord, report: Report): void {
  replayEdits(ledger, type, before, lost, report);
  const held = ledger.get(type, lost.id);
  const values = unexplained(ledger, type, held, lost, lost.edits ?? []);
  // A deletion that is no edit is a merge's, and comes back with its alias.
  if (Object.keys(values).length === 0 || values.deleted || (lost.changedAt ?? '') <= (before.changedAt ?? '')) return;
  attempt(
    ledger,
    (tried) => change(tried, type, held, values),
    () => leaveToDoctor(ledger, type, held, values),
  );
}

/** It goes where the record that it follows is now, unless it still waits in Needs filing. */
function putBack(ledger: Ledger, type: ChangeType, lost: AnyRecord): void {
  const namedId = chartIdOf(type, lost);
  if (!namedId) return arrive(ledger, type, lost);
  if (
    ledger.find('bundle', namedId)?.heldWork?.some(({ id }) => id === lost.id) &&
    !ledger.find('patientAlias', namedId)
  ) {
    return void ledger.save(type, lost);
  }
  const leader = linksOf(ledger, type, lost).find(({ whenItLeaves }) => whenItLeaves === 'follow');
  const led = leader && ledger.find(leader.type, leader.id);
  const chartId = ledger.resolveChartId(namedId);
  const isInBundle = ledger.find('bundle', chartId)?.borrowedEpisodes.some(({ id }) => id === leader?.id);
  const wantedId = ledger.resolveChartId((led && !isInBundle && chartIdOf(leader.type, led)) || chartId);
  const patientId = chartExists(ledger, wantedId) ? wantedId : chartForNewWork(ledger, wantedId);
  arrive(ledger, type, { ...lost, patientId });
  cutLooseEnds(ledger, type, lost.id);
}

/** What cannot be proven comes in by its own create, and waits in Needs filing unless the doctor who sends it made it. */
function createUnproven(ledger: Ledger, type: ChangeType, lost: AnyRecord, { isByDoctor }: Report): void {
  const [name, operation] = Object.entries(RECORD_OPERATIONS).find(([, { creates }]) => creates === type) ?? [];
  const input = operation?.input.safeParse({ ...lost, queued: true }).data;
  const { by, at } = makerOf(lost);
  if (!input || !(chartIdOf(type, lost) || isByDoctor)) return;
  const isOwn = isByDoctor && by === ledger.occasion.userId;
  const intake = { handOver: isOwn ? null : 'unproven_recovery', queued: true, recovering: true } as const;
  const userId = ledger.find('user', by) ? by : ledger.occasion.userId;
  ledger.within({ userId, intake }, (part) => {
    perform(part, { name: name as OperationName, input: { ...input, madeAt: at }, targetId: '' });
  });
  const created = ledger.find(type, lost.id);
  if (created && 'deleted' in lost) leaveToDoctor(ledger, type, created, valuesOf(lost, ['deleted', 'deleteReason']));
}

/**
 * Takes back one record from a history that the server has lost. Nothing that was made since is changed: what would
 * change it, what cannot be proven, and a merge or deletion that no doctor reports, all wait for a doctor.
 */
export function recover(ledger: Ledger, type: ChangeType, lost: AnyRecord, report: Report): void {
  // A merged patient or a filed bundle lives on as its alias.
  if (chartIdOf(type, lost) === lost.id && ledger.find('patientAlias', lost.id)) return;
  const definition = ledger.definitionOf(type);
  const held = ledger.find(type, lost.id);
  ledger.within({ changeId: derivedId('recovered', type, lost.id) }, (part) =>
    attempt(part, (tried) => {
      if (held) {
        if (report.isProven) recoverChanges(tried, type, held, lost, report);
        else leaveToDoctor(tried, type, held, unexplained(tried, type, held, lost, []));
        definition.recoverState?.(tried, tried.get(type, lost.id), lost, report);
      } else if (!report.isProven && type !== 'patientAlias') createUnproven(tried, type, lost, report);
      else if (definition.recoverMissing) definition.recoverMissing(tried, lost, report);
      else putBack(tried, type, lost);
    }),
  );
  // Whoever resends a record did none of what is replayed, so the log says only that they resent it.
  ledger.audits.length = 0;
  for (const saved of ledger.saved) {
    if (saved.record.id === lost.id || saved.type === 'conflict') ledger.audit('restore', saved.type, saved.record);
  }
}
