import { type ChangeType, type Deed, namedBy, RECORD_OPERATIONS } from '../records';
import { byLabel, nameOfChart, phraseOf } from './conflicts';
import { chartForNewWork, noteHeldWork } from './intake';
import type { Ledger } from './ledger';

const RECORDS_NAMED = 20;

function lineFor(ledger: Ledger, type: ChangeType, id: string): string[] {
  const record = type !== 'patient' && type !== 'bundle' && ledger.find(type, id);
  if (!record) return [];
  const definition = ledger.definitionOf(type);
  const line = `${definition.name.replace(/^./, (first) => first.toUpperCase())}: ${definition.describe(record)}`;
  return ['capturedAt' in record ? `${line} (${nameOfChart(ledger, record.patientId)})` : line];
}

/** An edit in words: what it does, to which records, and with which values. */
export function describeEdit(ledger: Ledger, deed: Deed): string {
  const { summary, target, alters = [] } = RECORD_OPERATIONS[deed.name];
  const named = namedBy(deed);
  const altered = target ? [{ type: target, id: deed.targetId }] : named.filter(({ field }) => alters.includes(field));
  const others = named.filter(({ field }) => !alters.includes(field));
  const [{ type = 'patient' } = {}] = altered;
  const labelled = Object.entries(deed.input).filter(
    ([field]) => field in ledger.definitionOf(type).fields && !others.some((other) => other.field === field),
  );
  return [
    summary,
    ...altered.slice(0, RECORDS_NAMED).flatMap((each) => lineFor(ledger, each.type, each.id)),
    ...(altered.length > RECORDS_NAMED ? [`And ${altered.length - RECORDS_NAMED} more`] : []),
    ...others.flatMap((each) => (each.type === 'patient' ? `To: ${nameOfChart(ledger, each.id)}` : [])),
    ...others.flatMap((each) => lineFor(ledger, each.type, each.id)),
    ...[...byLabel(ledger, type, Object.fromEntries(labelled))].map(
      ([label, values]) => `${label}: ${phraseOf(ledger, type, values)}`,
    ),
    ...(typeof deed.input.reason === 'string' ? [`Reason: ${deed.input.reason}`] : []),
  ].join('\n');
}

/** A revoked device may change no chart, so its edit is only written down, for a doctor to repeat or to let go. */
export function holdEdit(ledger: Ledger, deed: Deed, chartId: string): void {
  if (deed.name === 'deleteMedia' && ledger.find('media', deed.targetId)?.deleted) return;
  const { changeId: id, intake } = ledger.occasion;
  const bundleId = chartForNewWork(ledger, chartId, { handOver: intake.handOver ?? 'revoked_device', queued: true });
  noteHeldWork(ledger, bundleId, { id, kind: 'edit', note: describeEdit(ledger, deed) });
  ledger.audit('edit', 'bundle', { id: bundleId });
}
