import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useStore } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { perEngine } from '@/hooks/per-engine';
import type { CameraHandle, RawShot } from '@/platform/camera';
import { haptic } from '@/platform/haptics';
import { preparePhoto } from '@/platform/photo';
import { MAX_DECODED_SHOTS, ShotPipeline } from './shot-pipeline';
import type { ShotFiling } from './shot-pipeline';

const pipelineOf = perEngine((engine) => new ShotPipeline(engine, preparePhoto));

type Outcome = { state: 'saving' } | { state: 'taken'; mediaId: string } | { state: 'failed' };
export type SessionShot = { number: number } & Outcome;

export interface Shots {
  /** This visit's presses of the shutter, in order. */
  shots: readonly SessionShot[];
  hasRoom: boolean;
  take: (filing: ShotFiling) => void;
}

/** Leaving takes the camera away, so it waits for the frames that the camera still owes. */
function useLeaveAfterFrames(): (frame: Promise<RawShot>) => Promise<RawShot> {
  const navigation = useNavigation();
  const [owed, setOwed] = useState(0);
  const allDelivered = useRef<Promise<unknown>>(Promise.resolve());
  usePreventRemove(owed > 0, ({ data }) => void allDelivered.current.then(() => navigation.dispatch(data.action)));

  return (frame) => {
    setOwed((count) => count + 1);
    allDelivered.current = Promise.allSettled([allDelivered.current, frame]).then(() => setOwed((count) => count - 1));
    return frame;
  };
}

export function useShots(camera: RefObject<CameraHandle | null>): Shots {
  const pipeline = pipelineOf(useEngine());
  const hasRoom = useStore(pipeline.state, ({ saving }) => saving.length < MAX_DECODED_SHOTS);
  const [shots, setShots] = useState<readonly SessionShot[]>([]);
  const presses = useRef(0);
  const stayFor = useLeaveAfterFrames();

  function take(filing: ShotFiling): void {
    const lens = camera.current;
    if (!lens) return;
    const number = (presses.current += 1);
    const settle = (outcome: Outcome): void =>
      setShots((all) => all.map((shot) => (shot.number === number ? { number, ...outcome } : shot)));

    haptic('heavy');
    setShots((all) => [...all, { number, state: 'saving' }]);
    pipeline
      .take(() => stayFor(lens.shoot()), filing)
      .then(
        (mediaId) => settle({ state: 'taken', mediaId }),
        (error: unknown) => {
          settle({ state: 'failed' });
          // A toast reaches the doctor on whatever screen they have moved to.
          toast(`The photo was not saved. ${errorMessage(error)}`, 'error');
        },
      );
  }

  return { shots, hasRoom, take };
}
