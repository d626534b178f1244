import type { Media } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';

export function TileRow({ media, columns }: { media: readonly Media[]; columns: number }): ReactElement {
  const navigation = useNavigation();
  const open = ({ id, patientId }: Media): void => navigation.navigate('MediaViewer', { patientId, mediaId: id });
  return (
    <View className="flex-row bg-surface px-3.5">
      {media.map((item) => (
        <View key={item.id} className="p-0.5" style={{ width: `${100 / columns}%` }}>
          <MediaTile media={item} onPress={open} />
        </View>
      ))}
    </View>
  );
}
