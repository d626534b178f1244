import type { Pair } from '@clinic-photos/domain';
import { zoomShortcuts } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import type { Shortcut, Shortcuts } from '@/keyboard/shortcuts';
import { MODES } from './captions';
import { toggleAlignment } from './CompareBar';
import type { CompareControls } from './CompareBar';
import type { PairSteps, Steps } from './PairStrip';
import type { Slider } from './useSlider';

const PAN_STEP = 0.15;

interface Looking {
  zoom: Zoom;
  slider: Slider;
  steps: PairSteps;
  onPair: (pair: Pair) => void;
}

/** The arrows do what is nearest to hand: the slider, then panning, then stepping. */
export function compareShortcuts(controls: CompareControls, { zoom, slider, steps, onPair }: Looking): Shortcuts {
  const { mode, setMode, alignment, alignByHand, wholePhotos, setWholePhotos, annotations, swap } = controls;
  const { views, visits } = steps;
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
    return { label: mode === 'wipe' ? 'Move the dividing line' : 'Change the opacity', run: () => slider.step(by) };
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
    a: { label: 'Alignment on or off', run: () => toggleAlignment(alignment, alignByHand) },
    w: wholePhotos !== null && { label: 'Whole photos, or what they share', run: () => setWholePhotos(!wholePhotos) },
    h: annotations.any && { label: 'Annotations on or off', run: () => annotations.setOn(!annotations.on) },
    s: { label: 'Swap the photos', run: swap },
  };
}
