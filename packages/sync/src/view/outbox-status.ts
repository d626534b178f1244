import { canDiscard, type Entry, isUnsent, uploadStateOf } from '../outbox/entry';
import { OPERATIONS } from '../outbox/operations';
import type { OutboxItem, Status } from '../types';
import { unsentMedia } from './unsent-media';

function toItem(entry: Entry): OutboxItem {
  const { envelope, operation } = entry;
  return {
    id: envelope.id,
    media: operation?.kind === 'createMedia' ? unsentMedia(entry, operation.body) : null,
    label: OPERATIONS[envelope.kind].label,
    patientId: envelope.kind === 'createPatient' ? envelope.id : (envelope.chartIds[0] ?? null),
    authorId: envelope.authorId,
    state: uploadStateOf(entry),
    sentBytes: entry.offset ?? 0,
    totalBytes: envelope.fileBytes ?? 0,
    tries: envelope.tries,
    problem: entry.parked ? 'This waits until its author signs in again' : envelope.problem,
    canDiscard: canDiscard(entry),
  };
}

export function outboxStatus(entries: readonly Entry[]): Pick<Status, 'outbox' | 'pendingFiles' | 'unsentCount'> {
  const unsent = entries.filter(isUnsent);
  return {
    outbox: unsent
      .filter(({ envelope, parked }) => envelope.fileBytes !== null || envelope.failed || parked)
      .map(toItem),
    pendingFiles: unsent.filter(({ envelope }) => envelope.fileBytes !== null).length,
    unsentCount: unsent.filter(({ envelope }) => envelope.kind !== 'logEvent').length,
  };
}
