import { catalogueOf, shownShape, toShown, toStored } from '@clinic-photos/domain';
import type { Point } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Thumbnail } from '@/components/media/Thumbnail';
import { nearestPin, pinsOn, SitePins } from '@/components/media/SitePins';
import { ZoomablePhoto } from '@/components/media/ZoomablePhoto';
import { Touchable } from '@/components/Touchable';
import { Crosshair, fitInside, isOnPicture, useAim, useZoom } from '@/components/zoom';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useShortcuts } from '@/keyboard/shortcuts';
import { dueSites } from '../plan/plan';
import type { Planner } from '../usePlan';
import type { MapControl } from './useLesionMap';

interface MapProps {
  map: MapControl;
  planner: Planner;
}

/** The overview in the preview's place. A tap on the skin numbers a lesion, and a tap on a pin goes to it. */
export function LesionMap({ map, planner: { plan, sitting } }: MapProps): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const zoom = useZoom();
  const { overview } = map;
  const pins = overview ? pinsOn(sitting.chart, overview) : [];
  const done = dueSites(sitting, plan).flatMap((due) => (due.done ? due.site.key : []));

  function tap(at: Point): void {
    if (!overview || !room || !isOnPicture(at)) return;
    const { width, height } = fitInside(room, shownShape(overview) ?? 1);
    const { scale } = zoom.pose.get();
    const pinned = !map.movedPin && nearestPin(pins, at, { width: width * scale, height: height * scale });
    if (pinned) map.goTo(pinned.site);
    else map.tap(toStored(at, overview));
  }
  const aim = useAim(zoom, tap);
  useShortcuts(aim.shortcuts);

  return (
    <View testID="lesion-map" className="absolute inset-0 justify-center bg-black" onLayout={onLayout}>
      {overview && room ? (
        <ZoomablePhoto key={overview.id} media={overview} current size={room} zoom={zoom} doubleTap={false} onTap={tap}>
          {() => (
            <>
              <SitePins pins={pins} marked={done} />
              {aim.at && <Crosshair at={aim.at} />}
            </>
          )}
        </ZoomablePhoto>
      ) : (
        <ActivityIndicator aria-label="Saving the overview" />
      )}
    </View>
  );
}

const INSET_ROOM = { width: 104, height: 104 };

/** Shows where the lesion in hand lies, and opens the overview. */
export function MapInset({ map, planner: { plan, sitting } }: MapProps): ReactElement | null {
  const { pin, overviewId } = catalogueOf(sitting.chart).siteOf(plan.set.site).record ?? {};
  const { overview } = map;
  if (!pin || !overview || overview.id !== overviewId) return null;
  const box = fitInside(INSET_ROOM, shownShape(overview) ?? 1);
  const { x, y } = toShown(pin, overview);
  return (
    <Touchable
      aria-label={`Overview, with pin ${pin.number}`}
      onPress={map.open}
      className="overflow-hidden rounded-thumb border border-white/60"
      style={box}
    >
      <Thumbnail media={overview} />
      <View
        className="absolute -m-2 h-4 w-4 rounded-full border-2 border-white"
        style={{ left: x * box.width, top: y * box.height }}
      />
    </Touchable>
  );
}
