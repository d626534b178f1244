import type { Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeMedia } from '@/format/media';
import { Thumbnail } from './Thumbnail';
import { useUploadLook } from './upload-state';

interface MediaTileProps {
  media: Media;
  onPress: (media: Media) => void;
}

/** A square thumbnail as wide as its parent. Only a file that is not yet stored carries a badge. */
export function MediaTile({ media, onPress }: MediaTileProps): ReactElement {
  const upload = useUploadLook(media);
  return (
    <Touchable
      testID="media-tile"
      accessibilityLabel={`${describeMedia(media)}, ${upload.label}`}
      onPress={() => onPress(media)}
      className="aspect-square w-full overflow-hidden rounded-thumb"
    >
      <Thumbnail media={media} />
      {media.bodySite ? (
        <View className="absolute inset-x-0 bottom-0 bg-black/60 px-1.5 py-0.5">
          <Text variant="caption2" color="on-fill" weight="medium" numberOfLines={1}>
            {media.bodySite}
          </Text>
        </View>
      ) : null}
      {media.uploadState !== 'stored' && (
        <Badge label={upload.label} tone={upload.tone} className="absolute left-1 top-1" />
      )}
    </Touchable>
  );
}
