import { useEffect, useEffectEvent } from 'react';
import type { UseWheel } from './wheel';

const PIXELS_PER_LINE = 33;
// A trackpad's pinch arrives as small turns with Ctrl held.
const PINCH_GAIN = 4;

export const useWheel: UseWheel = (view, onTurn) => {
  const report = useEffectEvent(onTurn);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    function turned(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      report({ x: event.clientX - left, y: event.clientY - top }, pixels * (event.ctrlKey ? PINCH_GAIN : 1));
    }
    // React's own wheel listeners are passive, so they cannot keep the page from zooming too.
    element.addEventListener('wheel', turned, { passive: false });
    return () => element.removeEventListener('wheel', turned);
  }, [view]);
};
