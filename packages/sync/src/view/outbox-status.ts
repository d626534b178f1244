import { RECORDS } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import type { Emitter } from '../signals';
import { canDiscard, type Entry, isStuck, isUnsent, uploadStateOf } from '../outbox/entry';
import { OPERATIONS } from '../outbox/operations';
import type { OutboxItem } from '../types';
import { unsentMedia } from './unsent-changes';

/** An edit is named with the fields that it changes. */
function labelOf({ envelope, operation }: Entry): string {
  const definition = OPERATIONS[envelope.kind];
  const labels: Record<string, string | undefined> =
    'target' in definition && definition.target ? RECORDS[definition.target].fields : {};
  const changed = new Set(Object.keys(operation?.body ?? {}).flatMap((field) => labels[field] ?? []));
  return changed.size > 0 ? `${definition.label}: ${[...changed].join(', ')}` : definition.label;
}

function toItem(entry: Entry): OutboxItem {
  const { envelope, operation } = entry;
  return {
    id: envelope.id,
    media: operation?.kind === 'createMedia' ? unsentMedia(entry, operation.body) : null,
    label: labelOf(entry),
    mrn: operation?.kind === 'editPatient' ? (operation.body.mrn ?? null) : null,
    patientId: envelope.kind === 'createPatient' ? envelope.id : (envelope.chartIds[0] ?? null),
    authorId: envelope.authorId,
    queuedAt: envelope.queuedAt,
    state: uploadStateOf(entry),
    sentBytes: entry.offset ?? 0,
    totalBytes: envelope.fileBytes ?? 0,
    tries: entry.tries,
    problem: entry.state === 'awaitingAuthor' ? 'This waits until its author signs in again' : entry.problem,
    canDiscard: canDiscard(entry),
  };
}

/** Keeps the status's account of the outbox current. Only the item that changed is described again. */
export function publishOutbox({ outbox, status }: DeviceState, sessionChanged: Emitter): void {
  let described = new WeakMap<Entry, OutboxItem>();
  function publish(): void {
    const items: OutboxItem[] = [];
    let [pendingFiles, unsentCount] = [0, 0];
    for (const entry of outbox.entries) {
      if (!isUnsent(entry)) continue;
      const isFile = entry.envelope.fileBytes !== null;
      if (isFile) pendingFiles++;
      if (entry.envelope.kind !== 'logEvent') unsentCount++;
      if (!isFile && !isStuck(entry)) continue;
      if (!described.has(entry)) described.set(entry, toItem(entry));
      items.push(described.get(entry) as OutboxItem);
    }
    status.setState({ outbox: items, pendingFiles, unsentCount });
  }
  outbox.changed.on(({ entry }) => {
    described.delete(entry);
    publish();
  });
  sessionChanged.on(() => {
    described = new WeakMap();
    publish();
  });
}
