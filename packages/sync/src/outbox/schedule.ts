import { type Entry, isUnsent } from './entry';

const FILES_AT_ONCE = 3;

/**
 * The items that may be sent now. Records go one at a time and in order, and all of them go before
 * any original ("picture first"). An item that is stuck holds back only what depends on it, and a
 * refused patient or episode holds back no photo, which the server then puts in Needs filing.
 */
export function nextToSend(entries: readonly Entry[], canSend: (entry: Entry) => boolean): Entry[] {
  const uncreated = new Set<string>();
  const refusedIds = new Set<string>();
  const beingAltered = new Set<string>();
  const readyFiles: Entry[] = [];
  let filesInFlight = 0;
  if (entries.some((entry) => entry.inFlight && !entry.envelope.recordSent)) return [];

  for (const entry of entries.filter(isUnsent)) {
    const { kind, creates, alters, needs, recordSent, failed, refused } = entry.envelope;
    const isReady = !entry.inFlight && !entry.resting && !failed && !entry.parked && canSend(entry);
    if (recordSent) {
      if (entry.inFlight) filesInFlight++;
      if (isReady) readyFiles.push(entry);
      continue;
    }
    const passesRefusals = kind === 'createMedia' || kind === 'createEpisode';
    const isMissing = (id: string): boolean => uncreated.has(id) || (refusedIds.has(id) && !passesRefusals);
    const isHeldBack = [...needs, ...alters].some(isMissing) || alters.some((id) => beingAltered.has(id));
    if (isReady && !isHeldBack) return [entry];
    if (creates) (refused ? refusedIds : uncreated).add(creates);
    if (!entry.parked) for (const id of alters) beingAltered.add(id);
  }
  return readyFiles.slice(0, Math.max(0, FILES_AT_ONCE - filesInFlight));
}
