import { localInstant } from '@clinic-photos/domain';
import type { Episode, Media, Phase, ViewList } from '@clinic-photos/domain';
import { useState } from 'react';
import { today } from '@/format/dates';
import { useDirectory } from '@/hooks/useDirectory';
import { earlierSetup, openingChoices } from './plan/opening';
import type { CaptureRequest } from './plan/opening';
import { beforePhoto, currentPhotosOf, nextOpenKey, slotsOf, startingKey } from './plan/shot-set';
import type { Choices, Press, Records, Site, Slot } from './plan/shot-set';

export interface ShotSet {
  choices: Choices;
  episode: Episode | null;
  slots: readonly Slot[];
  /** What the shutter will fill or retake; null for a new free shot. */
  current: Slot | null;
  before: Media | null;
  chooseEpisode: (episodeId: string | null) => void;
  choosePhase: (phase: Phase) => void;
  chooseList: (list: ViewList | null) => void;
  chooseSite: (site: Partial<Site>) => void;
  chooseSlot: (key: string | null) => void;
  stopMatching: () => void;
  /** Moves on, after a shot or to skip a view. */
  advance: () => void;
}

/** The set being shot. An episode that syncs in meanwhile never takes the chosen one's place. */
export function useShotSet(records: Records, request: CaptureRequest, presses: readonly Press[]): ShotSet {
  const clinicLists = useDirectory(({ shotLists }) => shotLists);
  const opening = (asked: CaptureRequest): Choices =>
    openingChoices(records, asked, localInstant(Date.now()), clinicLists);
  const [choices, setChoices] = useState(() => opening(request));
  const [currentKey, chooseSlot] = useState(() => startingKey(choices, records.media, presses));
  const [listIsChosen, setListIsChosen] = useState(false);

  const episode =
    records.episodes.find(({ id }) => id === choices.episodeId) ??
    records.episodes.find(({ procedureDate }) => procedureDate === today()) ??
    null;
  if ((episode?.id ?? null) !== choices.episodeId) setChoices({ ...choices, episodeId: episode?.id ?? null });

  function change(changes: Partial<Choices>): void {
    const changed = { ...choices, ...changes };
    setChoices(changed);
    chooseSlot(startingKey(changed, records.media, presses));
  }

  function choosePhase(phase: Phase): void {
    // Free shots in theatre must not hide the list that the pre set used.
    const offered = earlierSetup(currentPhotosOf(records.media, choices.episodeId), clinicLists);
    const takesOffer = offered.list && !choices.list && !listIsChosen && !choices.afterOf;
    change({ phase, ...(takesOffer && offered) });
  }

  const slots = slotsOf(choices, records.media, presses);
  // A view whose shot was not saved comes back at once, while the patient still holds the pose.
  const [lastFailure, setLastFailure] = useState<number>();
  const failed = slots.find(({ view, press }) => view && press?.state === 'failed' && press === presses.at(-1));
  if (failed?.press && failed.press.number !== lastFailure) {
    setLastFailure(failed.press.number);
    chooseSlot(failed.key);
  }
  const current =
    slots.find(({ key }) => key === currentKey) ??
    slots.find(({ view, photo, state }) => view && !photo && state === 'failed') ??
    null;

  return {
    choices,
    episode,
    slots,
    current,
    before: beforePhoto(choices, current, records.media),
    chooseEpisode(episodeId) {
      const { list, bodySite, side, ...visit } = episodeId
        ? opening({ episodeId })
        : { ...choices, episodeId, phase: 'pre' as const, afterOf: null };
      change({ ...visit, ...((list || bodySite) && { list, bodySite, side }) });
    },
    choosePhase,
    chooseList(list) {
      setListIsChosen(true);
      change({ list, afterOf: null });
    },
    chooseSite: change,
    chooseSlot,
    stopMatching: () => change({ afterOf: null }),
    advance: () => chooseSlot(current?.view ? nextOpenKey(slots, current.key) : null),
  };
}
