import type { CompareMode, Pair } from '@clinic-photos/domain';
import { zoomShortcuts } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import type { Shortcut, Shortcuts } from '@/keyboard/shortcuts';
import type { Steps } from './usePairSteps';
import type { Slider } from './useSlider';

const PAN_STEP = 0.15;

export const MODES: readonly { value: CompareMode; label: string }[] = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'opacity', label: 'Opacity' },
  { value: 'wipe', label: 'Wipe' },
];

interface Controls {
  mode: CompareMode;
  setMode: (mode: CompareMode) => void;
  zoom: Zoom;
  slider: Slider;
  views: Steps;
  visits: Steps;
  onPair: (pair: Pair) => void;
}

/** The keys for looking. The arrows do what is nearest to hand: the slider, then panning, then stepping. */
export function viewingShortcuts({ mode, setMode, zoom, slider, views, visits, onPair }: Controls): Shortcuts {
  const step = (label: string, { pairs, index }: Steps, by: number): Shortcut => ({
    label,
    run: () => {
      const pair = pairs[index + by];
      if (pair) onPair(pair);
    },
  });
  const pan = (x: number, y: number): Shortcut => ({
    label: 'Move the photos',
    run: () => zoom.panBy({ x: -x * PAN_STEP, y: -y * PAN_STEP }),
  });
  const visit = (by: number): Shortcut => step('Earlier or later visit', visits, by);
  const across = (by: 1 | -1): Shortcut => {
    if (mode === 'sideBySide') return zoom.zoomed ? pan(by, 0) : visit(by);
    return { label: mode === 'wipe' ? 'Move the wipe' : 'Change the opacity', run: () => slider.step(by) };
  };
  const down = (by: number): Shortcut => (zoom.zoomed ? pan(0, by) : step('Previous or next view', views, by));

  return {
    ...Object.fromEntries(MODES.map(({ value, label }, index) => [index + 1, { label, run: () => setMode(value) }])),
    ArrowLeft: across(-1),
    ArrowRight: across(1),
    ArrowUp: down(-1),
    ArrowDown: down(1),
    ',': visit(-1),
    '.': visit(1),
    ...zoomShortcuts(zoom),
  };
}
