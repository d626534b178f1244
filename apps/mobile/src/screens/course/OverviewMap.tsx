import { describeSite, shownShape } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { pinsOn, SitePins } from '@/components/media/SitePins';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fitInside } from '@/components/zoom';
import { useCan } from '@/engine';
import { formatCaptureDate } from '@/format/dates';
import type { Navigation } from '@/navigation/routes';

const MOST_HEIGHT = 420;

/** An overview whose pins each open their lesion's course. */
export function PinnedPhoto({ chart, photo, width }: { chart: Chart; photo: Media; width: number }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const pins = pinsOn(chart, photo);
  const box = fitInside({ width, height: MOST_HEIGHT }, shownShape(photo) ?? 1);
  const { patientId, episodeId } = photo;
  return (
    <View testID="overview-map" className="self-center overflow-hidden rounded-card" style={box}>
      <Thumbnail media={photo} large />
      <SitePins pins={pins} />
      {pins.map(({ site, x, y }) => (
        <Touchable
          key={site.key}
          aria-label={`Course of ${describeSite(site)}`}
          onPress={() => navigation.push('Course', { patientId, episodeId, siteId: site.record?.id })}
          className="absolute h-11 w-11 rounded-full"
          style={{ left: x * box.width - 22, top: y * box.height - 22 }}
        />
      ))}
    </View>
  );
}

export function OverviewMap({ chart, photo, width }: { chart: Chart; photo: Media; width: number }): ReactElement {
  const { navigate } = useNavigation();
  const canWrite = useCan('writeCharts');
  return (
    <View className="px-4 pb-2">
      <View className="min-h-11 flex-row items-center justify-between">
        <Text
          variant="subhead"
          weight="semibold"
          heading={3}
          className="shrink"
        >{`Overview · ${formatCaptureDate(photo.capturedAt)}`}</Text>
        {canWrite && (
          <Button
            label="Add a lesion"
            variant="plain"
            size="small"
            className="-mr-3"
            onPress={() => navigate('Capture', { patientId: photo.patientId, overview: photo.id })}
          />
        )}
      </View>
      <PinnedPhoto chart={chart} photo={photo} width={width} />
    </View>
  );
}
