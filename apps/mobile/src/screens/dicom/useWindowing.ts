import { adjustedWindow } from '@clinic-photos/domain';
import type { DicomFrame, DicomWindow } from '@clinic-photos/domain';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import type { Zoom } from '@/components/zoom';
import { useShortcuts } from '@/keyboard/shortcuts';
import type { Shortcut } from '@/keyboard/shortcuts';

type Change = Parameters<typeof adjustedWindow>[2];

const POINTS_PER_WINDOW = 400;
const POINTS_PER_DOUBLING = 200;
const KEY_STEP = { brighter: 0.05, flatter: 0.2 };

export interface Windowing {
  window: DicomWindow;
  dragging: boolean;
  drag: PanGesture;
  /** Null while the window is the file's own. */
  reset: (() => void) | null;
}

/** Up brightens and left raises the contrast. While zoomed in a drag moves the image, and the keys still work. */
export function useWindowing(frame: DicomFrame, zoom: Zoom): Windowing {
  const [settled, setSettled] = useState(frame.window);
  const [dragged, setDragged] = useState<Change | null>(null);
  const adjust = (change: Change): void => setSettled((from) => adjustedWindow(frame, from, change));
  const reset = (): void => setSettled(frame.window);

  const key = (label: string, change: Change): Shortcut => ({ label, run: () => adjust(change) });
  useShortcuts({
    b: key('Brighter', { brighter: KEY_STEP.brighter }),
    d: key('Darker', { brighter: -KEY_STEP.brighter }),
    n: key('Narrower window (more contrast)', { flatter: -KEY_STEP.flatter }),
    w: key('Wider window (less contrast)', { flatter: KEY_STEP.flatter }),
    r: { label: 'Reset window and level', run: reset },
  });

  const changeOf = ({ translationX, translationY }: { translationX: number; translationY: number }): Change => ({
    brighter: -translationY / POINTS_PER_WINDOW,
    flatter: translationX / POINTS_PER_DOUBLING,
  });
  const drag = Gesture.Pan()
    .withTestId('window-drag')
    .runOnJS(true)
    .enabled(!zoom.zoomed)
    .maxPointers(1)
    .minDistance(12)
    .onUpdate((event) => setDragged(changeOf(event)))
    .onEnd((event, released) => {
      if (released) adjust(changeOf(event));
      setDragged(null);
    });

  return {
    window: dragged ? adjustedWindow(frame, settled, dragged) : settled,
    dragging: dragged !== null,
    drag,
    reset: settled === frame.window ? null : reset,
  };
}
