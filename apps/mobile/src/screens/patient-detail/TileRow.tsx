import { versionsOf } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';
import { useCan } from '@/engine';
import { GRID_INSET, tileSize } from './chart-view';
import type { ChartView } from './chart-view';

export function TileRow({ media, view }: { media: readonly Media[]; view: ChartView }): ReactElement {
  const { navigate } = useNavigation();
  const canSelect = useCan('writeCharts');
  const { ids, toggle } = view.selection;
  const select = useCallback((item: Media) => toggle([item]), [toggle]);
  const open = useCallback(
    ({ id, patientId }: Media) => navigate('MediaViewer', { patientId, mediaId: id }),
    [navigate],
  );
  const size = tileSize(view.shape);
  return (
    <View className="flex-row bg-surface" style={{ height: size, paddingHorizontal: GRID_INSET }}>
      {media.map((item) => (
        <View key={item.id} style={{ width: size, maxWidth: `${100 / view.shape.columns}%` }}>
          <MediaTile
            media={item}
            retaken={view.retaken.has(item.id)}
            annotated={!!versionsOf(view.chart.annotations, item.id).at(-1)?.items.length}
            selected={ids?.has(item.id)}
            onPress={ids ? select : open}
            onLongPress={canSelect ? select : undefined}
          />
        </View>
      ))}
    </View>
  );
}
