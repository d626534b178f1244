import { catalogueOf, distance, toShown } from '@clinic-photos/domain';
import type { ChartPhotos, ChartSite, Media, PixelSize, Point } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Steady } from '@/components/zoom';
import { cx } from '@/theme';

/** A pin, in fractions of the photo as it is shown. */
export interface ShownPin extends Point {
  number: number;
  site: ChartSite;
}

export function pinsOn(chart: ChartPhotos, photo: Media): ShownPin[] {
  return catalogueOf(chart).sites.flatMap((site) => {
    const pin = site.record?.overviewId === photo.id && site.record.pin;
    return pin ? [{ ...toShown(pin, photo), number: pin.number, site }] : [];
  });
}

/** The pin within `reach` points of a tap, where `shown` is the photo's size on the screen. */
export function nearestPin(pins: readonly ShownPin[], at: Point, shown: PixelSize, reach = 16): ShownPin | undefined {
  const away = ({ x, y }: Point): number =>
    distance({ x: (x - at.x) * shown.width, y: (y - at.y) * shown.height }, { x: 0, y: 0 });
  return pins.filter((pin) => away(pin) <= reach).sort((first, second) => away(first) - away(second))[0];
}

/** A ring round each lesion, which leaves it in sight, with its number beside it. `marked` holds sites' keys. */
export function SitePins({
  pins,
  marked = [],
}: {
  pins: readonly ShownPin[];
  marked?: readonly string[];
}): ReactElement {
  return (
    <>
      {pins.map((pin) => (
        <Steady key={pin.site.key} at={pin} size={22} testID="site-pin">
          <View className="absolute inset-0 rounded-full border border-black/50">
            <View className="flex-1 rounded-full border-2 border-white" />
          </View>
          <View
            className={cx(
              'absolute -top-3 left-4 min-w-[18px] items-center rounded-full px-1 py-0.5',
              marked.includes(pin.site.key) ? 'bg-capture-fill' : 'bg-black/80',
            )}
          >
            <Text variant="caption2" weight="bold" color="on-fill">
              {pin.number}
            </Text>
          </View>
        </Steady>
      ))}
    </>
  );
}
