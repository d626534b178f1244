import { flawOf, localInstant } from '@clinic-photos/domain';
import type { ShotFlaw } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useStore } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { untilSaved } from '@/engine/unsaved-work';
import { perEngine } from '@/hooks/per-engine';
import type { CameraHandle, RawShot } from '@/platform/camera';
import { haptic } from '@/platform/haptics';
import { PHOTOS_AT_ONCE, preparePhoto } from '@/platform/photo';
import type { Press, Slot } from './plan/shot-set';
import { hasRoom, ShotPipeline } from './shot-pipeline';
import type { SavedShot, ShotFiling } from './shot-pipeline';

const pipelineOf = perEngine((engine) => new ShotPipeline(engine, preparePhoto, PHOTOS_AT_ONCE));

/** Whose photos these are. */
export interface Subject {
  /** Null until the first shot has made the bundle of a patient who is not identified. */
  id: string | null;
  chart: Pick<Chart, 'patient' | 'bundle' | 'episodes' | 'media' | 'deletedMedia' | 'movedMedia' | 'annotations'> & {
    records: Pick<Chart['records'], 'site' | 'episode'>;
  };
  /** The patient's id, or that of a bundle, which may have to be made first. */
  chartId: () => string | Promise<string>;
}

interface Order {
  slot: Slot | null;
  labels: Omit<ShotFiling, 'patientId' | 'capturedAt'>;
}

export interface FlawedShot {
  id: string;
  kind: ShotFlaw;
}

export const FLAW_WORDS = { blur: 'looks blurred', glare: 'has burnt highlights' } as const;

/** No patient turns to the next view this fast, so a press within it is a slip of the thumb. */
const DOUBLE_TAP_MS = 500;

export interface Shots {
  presses: readonly Press[];
  /** Rises with each shot. */
  count: number;
  busy: boolean;
  /** From the press until the camera has the frame. Nothing that labels a shot may change meanwhile. */
  exposing: boolean;
  /** Just after a view of a list has been taken, the shutter takes no press. */
  settling: boolean;
  /** The latest shot that looks wrong, until the doctor has answered. */
  flaw: FlawedShot | null;
  flawedIds: ReadonlySet<string>;
  dismissFlaw: () => void;
  /** Calls `onTaken` once the camera has the frame, and tells the doctor if it has none. */
  take: (order: Order, onTaken: () => void) => void;
}

/** A phone can take seconds over a frame. Leaving takes the camera away, so it waits for that frame. */
function useExposure(): { exposing: boolean; isOpen: () => boolean; follow: (frame: Promise<RawShot>) => void } {
  const navigation = useNavigation();
  const [exposing, setExposing] = useState(false);
  const owed = useRef<Promise<unknown> | null>(null);
  usePreventRemove(exposing, ({ data }) => {
    void Promise.resolve(owed.current).then(() => navigation.dispatch(data.action));
  });

  return {
    exposing,
    isOpen: () => owed.current !== null,
    follow(frame) {
      setExposing(true);
      owed.current = Promise.allSettled([frame]).then(() => {
        owed.current = null;
        setExposing(false);
      });
    },
  };
}

export function useShots(camera: RefObject<CameraHandle | null>, subject: Subject): Shots {
  const pipeline = pipelineOf(useEngine());
  const busy = useStore(pipeline.load, (load) => !hasRoom(load));
  const [presses, setPresses] = useState<readonly Press[]>([]);
  const saves = useRef(new Map<number, Promise<string | null>>());
  const exposure = useExposure();
  const navigation = useNavigation();

  const [flaw, setFlaw] = useState<FlawedShot | null>(null);
  const [flawedIds, setFlawedIds] = useState<ReadonlySet<string>>(new Set());
  const [settling, setSettling] = useState(false);
  const isSettling = useRef(false);

  function settle(): void {
    const mark = (on: boolean): void => setSettling((isSettling.current = on));
    mark(true);
    setTimeout(() => mark(false), DOUBLE_TAP_MS);
  }

  function check({ id, sample }: SavedShot): string {
    const kind = sample && flawOf(sample);
    if (!kind) return id;
    // On a ward round the camera may already be at the next bed, while the patient is still within reach.
    const whose = subject.chart.patient ? ` of ${subject.chart.patient.fullName}` : '';
    if (!navigation.isFocused()) toast(`The last photo${whose} ${FLAW_WORDS[kind]}.`, 'error');
    setFlaw({ id, kind });
    setFlawedIds((ids) => new Set(ids).add(id));
    return id;
  }

  function take({ slot, labels }: Order, onTaken: () => void): void {
    if (exposure.isOpen() || isSettling.current) return;
    const lens = camera.current;
    if (!lens || !hasRoom(pipeline.load.getState())) {
      toast('No photo was taken: earlier ones are still being saved. Press again.', 'error');
      return;
    }
    const number = saves.current.size + 1;
    const capturedAt = localInstant(Date.now());
    const replacedId = slot?.photo?.id ?? null;
    // The shot to replace may itself still be on its way to the store.
    const filing = Promise.all([subject.chartId(), slot?.press && saves.current.get(slot.press.number)]).then(
      ([patientId, justSavedId]) => ({ ...labels, patientId, capturedAt, retakeOf: justSavedId ?? replacedId }),
    );
    const press: Press = {
      number,
      state: 'saving',
      setKey: labels.setKey ?? '',
      viewId: slot?.view?.id ?? null,
      retakeOf: replacedId,
      capturedAt,
    };
    // Confirmed any sooner, the doctor would turn to the next view while the camera is still taking this one.
    const shoot = async (): Promise<RawShot> => {
      const frame = lens.shoot();
      exposure.follow(frame);
      const shot = await frame;
      haptic('heavy');
      if (slot) settle();
      setPresses((all) => [...all.filter((other) => other.number !== slot?.press?.number), press]);
      onTaken();
      return shot;
    };
    const saved = untilSaved(pipeline.take(shoot, filing).then(check)).catch((error: unknown) => {
      setPresses((all) => all.map((other) => (other === press ? { ...press, state: 'failed' } : other)));
      // A toast reaches the doctor on whatever screen they have moved to.
      toast(`The photo was not saved. ${errorMessage(error)}`, 'error');
      return null;
    });
    saves.current.set(number, saved);
  }

  // The chart holds only what is durable, so a press is done with once its instant shows there.
  const { chart } = subject;
  const charted = new Set(
    [...chart.media, ...chart.deletedMedia, ...chart.movedMedia].map((photo) => photo.capturedAt),
  );
  return {
    presses: presses.filter(({ capturedAt }) => !charted.has(capturedAt)),
    count: presses.at(-1)?.number ?? 0,
    busy,
    exposing: exposure.exposing,
    settling,
    flaw,
    flawedIds,
    dismissFlaw: () => setFlaw(null),
    take,
  };
}
