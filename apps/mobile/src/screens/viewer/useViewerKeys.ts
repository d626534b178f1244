import { zoomShortcuts } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { useShortcuts } from '@/keyboard/shortcuts';
import type { Shortcut } from '@/keyboard/shortcuts';
import { showPage } from './paging';
import type { Paging } from './paging';
import type { Overlay } from './useOverlays';

const PAN_STEP = 0.15;

/** The arrows step, except while zoomed in, when they are the keyboard's only way around the photo. */
export function useViewerKeys(paging: Paging, zoom: Zoom, overlay: Overlay | null, openDetails: () => void): void {
  const { pages, index } = paging;
  const picture = pages[index]?.kind !== 'document';
  const turn = (label: string, to: number): Shortcut => ({ label, run: () => showPage(paging, to) });
  const pan = (x: number, y: number): Shortcut | false =>
    zoom.zoomed && { label: 'Move around the photo', run: () => zoom.panBy({ x: x * PAN_STEP, y: y * PAN_STEP }) };

  useShortcuts({
    ArrowLeft: pan(1, 0) || turn('Previous', index - 1),
    ArrowRight: pan(-1, 0) || turn('Next', index + 1),
    ArrowUp: pan(0, 1),
    ArrowDown: pan(0, -1),
    Home: picture && turn('First', 0),
    End: picture && turn('Last', pages.length - 1),
    ...(picture && zoomShortcuts(zoom)),
    h: !!overlay && { label: 'Annotations on or off', run: () => overlay.choose({ shown: !overlay.shown }) },
    i: { label: 'Details', run: openDetails },
  });
}
