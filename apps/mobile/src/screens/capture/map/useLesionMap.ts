import { catalogueOf } from '@clinic-photos/domain';
import type { ChartSite, Media, Point } from '@clinic-photos/domain';
import { useRef, useState } from 'react';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { haptic } from '@/platform/haptics';
import { siteOf } from '../plan/opening';
import { chooseSite, nextDueSite, startOverview } from '../plan/plan';
import { hasShots, nextOpenKey } from '../plan/shot-set';
import type { Planner } from '../usePlan';

/** Numbering lesions: an overview, then by turns a tap on it and that lesion's close-up. */
export interface MapControl {
  /** The next shot is the overview. */
  awaitsOverview: boolean;
  /** The overview covers the preview, and takes the taps. */
  isOpen: boolean;
  /** Null while it is being saved. */
  overview: Media | null;
  /** The number of the pin that the next tap moves. */
  movedPin: number | null;
  /** Offered for a pin that has no close-up yet. */
  movePin?: () => void;
  startOverview: () => void;
  open: () => void;
  close: () => void;
  /** In fractions of the original. */
  tap: (at: Point) => void;
  goTo: (site: ChartSite) => void;
  /** Call it before the plan moves on. */
  noteShot: () => void;
}

interface MapState {
  mode: 'closed' | 'awaiting' | 'open' | 'moving';
  /** The overview that is being numbered. One that was just shot is known by its set, so a retake takes its place. */
  source: { photoId: string } | { setKey: string } | null;
}

export function useLesionMap({ plan, sitting, slots, current, act }: Planner, asked: string | undefined): MapControl {
  const { write, records } = useEngine();
  const catalogue = catalogueOf(sitting.chart);
  const [{ mode, source }, setState] = useState((): MapState => {
    if (asked && catalogue.shotOf(asked)) return { mode: 'open', source: { photoId: asked } };
    return { mode: asked ? 'awaiting' : 'closed', source: null };
  });
  const isPlacing = useRef(false);
  const setMode = (next: MapState['mode']): void => setState((state) => ({ ...state, mode: next }));

  const site = catalogue.siteOf(plan.set.site).record;
  const justShot =
    source && 'setKey' in source && catalogue.current.filter(({ setKey }) => setKey === source.setKey).at(-1);
  const shownId = site?.overviewId ?? (source && 'photoId' in source ? source.photoId : null);
  const overview = (catalogue.shotOf(shownId) ?? (justShot || null))?.photo ?? null;
  const hasFailed =
    source &&
    'setKey' in source &&
    sitting.presses.some(({ setKey, state }) => setKey === source.setKey && state === 'failed');
  if (mode === 'open' && !overview && hasFailed) setState({ mode: 'awaiting', source: null });

  async function place(photo: Media, pin: Point): Promise<void> {
    if (mode === 'moving' && site) return void (await write.run('editSite', { pin }, site));
    const siteId = await write.run('createSite', { patientId: photo.patientId, overviewId: photo.id, pin });
    act(chooseSite, siteOf(catalogueOf(await records.readChart(photo.patientId)).siteOf({ siteId })));
  }

  function tap(at: Point): void {
    if (!overview || isPlacing.current) return;
    isPlacing.current = true;
    haptic('light');
    place(overview, at)
      .then(() => setState({ mode: 'closed', source: { photoId: overview.id } }))
      .catch((error: unknown) => toast(errorMessage(error), 'error'))
      .finally(() => (isPlacing.current = false));
  }

  function noteShot(): void {
    const isOverview = mode === 'awaiting' || (source && 'setKey' in source && source.setKey === plan.set.id);
    if (isOverview) return setState({ mode: 'open', source: { setKey: plan.set.id } });
    const endsSite = plan.returnTo ? plan.returnTo.key === null : !!current?.view && !nextOpenKey(slots, current.key);
    if (source && site?.pin && endsSite && !nextDueSite(sitting, plan)?.record?.pin) setMode('open');
  }

  return {
    awaitsOverview: mode === 'awaiting',
    isOpen: mode === 'open' || mode === 'moving',
    overview,
    movedPin: mode === 'moving' ? (site?.pin?.number ?? null) : null,
    movePin: source && site?.pin && !hasShots(sitting, plan.set) ? () => setMode('moving') : undefined,
    startOverview() {
      act(startOverview);
      setState({ mode: 'awaiting', source: null });
    },
    open: () => setMode('open'),
    close: () => setMode('closed'),
    tap,
    goTo(chosen) {
      act(chooseSite, siteOf(chosen));
      setMode('closed');
    },
    noteShot,
  };
}
