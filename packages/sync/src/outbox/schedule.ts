import { type Entry, isUnsent } from './entry';

const FILES_AT_ONCE = 3;

/**
 * The items that may be sent now. Records go one at a time and in order, and all of them go before
 * any original ("picture first"). An item that is stuck holds back only what depends on it.
 */
export function nextToSend(entries: readonly Entry[], canSend: (entry: Entry) => boolean): Entry[] {
  const uncreated = new Set<string>();
  const beingAltered = new Set<string>();
  const readyFiles: Entry[] = [];
  let filesInFlight = 0;
  if (entries.some((entry) => entry.inFlight && !entry.envelope.recordSent)) return [];

  for (const entry of entries.filter(isUnsent)) {
    const { creates, alters, needs, recordSent, failed } = entry.envelope;
    const isReady = !entry.inFlight && !entry.resting && !failed && canSend(entry);
    if (recordSent) {
      if (entry.inFlight) filesInFlight++;
      if (isReady) readyFiles.push(entry);
      continue;
    }
    const isHeldBack =
      [...needs, ...alters].some((id) => uncreated.has(id)) || alters.some((id) => beingAltered.has(id));
    if (isReady && !isHeldBack) return [entry];
    if (creates) uncreated.add(creates);
    for (const id of alters) beingAltered.add(id);
  }
  return readyFiles.slice(0, Math.max(0, FILES_AT_ONCE - filesInFlight));
}
