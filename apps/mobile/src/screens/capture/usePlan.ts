import { localInstant, visitEpisode } from '@clinic-photos/domain';
import type { Episode, Media } from '@clinic-photos/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import { today } from '@/format/dates';
import { useClinicLists } from '@/hooks/useDirectory';
import type { CaptureRequest } from './plan/opening';
import { chooseSlot, currentSlot, openPlan } from './plan/plan';
import type { Plan } from './plan/plan';
import { beforePhoto, shotsOfSet, slotsOf } from './plan/shot-set';
import type { Press, ShotSet, Sitting, Slot } from './plan/shot-set';
import type { Subject } from './useShots';

export interface Planner {
  plan: Plan;
  sitting: Sitting;
  episode: Episode | null;
  slots: readonly Slot[];
  /** What the shutter will fill or retake; null for a new free shot. */
  current: Slot | null;
  before: Media | null;
  /** Does one of the steps in `plan.ts`. */
  act: <Rest extends unknown[]>(step: (sitting: Sitting, plan: Plan, ...rest: Rest) => Plan, ...rest: Rest) => void;
}

const clockNow = (): string => localInstant(Date.now());

/** The first shot makes the episode, and a colleague may merge it meanwhile, so the set's own photos have the last word. */
function episodeIdOf({ id, chart }: Subject, sitting: Sitting, set: ShotSet): string | null {
  const known = (wanted?: string | null): string | undefined =>
    chart.episodes.find((episode) => episode.id === wanted)?.id;
  const visitId = id && !set.episodeId ? visitEpisode(id, today(), chart).id : null;
  return (
    known(set.episodeId) ?? known(shotsOfSet(sitting, set).at(-1)?.photo.episodeId) ?? known(visitId) ?? set.episodeId
  );
}

/** The set being shot. An episode that syncs in meanwhile never takes the chosen one's place. */
export function usePlan(subject: Subject, request: CaptureRequest, presses: readonly Press[]): Planner {
  const sitting = { chart: subject.chart, presses, clinicLists: useClinicLists(), now: clockNow() };
  const [plan, setPlan] = useState(() => openPlan(sitting, request));
  // A step can follow a wait for the camera or the disk.
  const latest = useRef(sitting);
  useLayoutEffect(() => void (latest.current = sitting));

  const episodeId = episodeIdOf(subject, sitting, plan.set);
  if (episodeId !== plan.set.episodeId) {
    const moved = (set: ShotSet): ShotSet => (set.episodeId === plan.set.episodeId ? { ...set, episodeId } : set);
    const { set, left, unnamed, returnTo } = plan;
    const place = returnTo && { ...returnTo, set: moved(returnTo.set) };
    setPlan({ ...plan, set: moved(set), left: left.map(moved), unnamed: unnamed && moved(unnamed), returnTo: place });
  }

  // A view whose shot was not saved comes back at once, while the patient still holds the pose.
  const [lastFailure, setLastFailure] = useState<number>();
  const press = presses.at(-1);
  if (press?.state === 'failed' && press.viewId && press.number !== lastFailure) {
    setLastFailure(press.number);
    setPlan(
      chooseSlot(
        sitting,
        plan,
        press.viewId,
        plan.left.find(({ id }) => id === press.setKey),
      ),
    );
  }

  const slots = slotsOf(sitting, plan.set);
  const current = currentSlot(sitting, plan, slots);
  return {
    plan,
    sitting,
    episode: subject.chart.episodes.find(({ id }) => id === episodeId) ?? null,
    slots,
    current,
    before: beforePhoto(sitting, plan.set, current),
    act(step, ...rest) {
      const now = { ...latest.current, now: clockNow() };
      setPlan((held) => step(now, held, ...rest));
    },
  };
}
