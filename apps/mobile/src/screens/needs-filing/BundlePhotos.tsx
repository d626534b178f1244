import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MediaTile } from '@/components/media/MediaTile';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { describeMedia } from '@/format/media';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { cx } from '@/theme';

const SHOWN_AT_FIRST = 8;

function Enlarged({ media }: { media: Media }): ReactElement {
  const { uri } = useMediaImage(media, 'preview');
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, uri !== null);
  return (
    <View className="gap-1 pb-2">
      <View className="aspect-[4/3] w-full overflow-hidden rounded-card bg-black">
        {uri ? <Picture uri={uri} fit="contain" label={describeMedia(media)} /> : null}
      </View>
      <Text variant="footnote" color="secondary" className="px-1">
        {describeMedia(media)}
      </Text>
    </View>
  );
}

/** One photo large enough to recognise the patient by, and the others to choose from. */
export function BundlePhotos({ media }: { media: readonly Media[] }): ReactElement | null {
  const [chosenId, choose] = useState<string>();
  const [showAll, setShowAll] = useState(false);
  const chosen = media.find(({ id }) => id === chosenId) ?? media[0];
  if (!chosen) return null;
  const tiles = showAll ? media : media.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="pb-3">
      <Enlarged media={chosen} />
      <View className="-mx-0.5 flex-row flex-wrap">
        {tiles.map((item) => (
          <View
            key={item.id}
            className={cx('w-1/4 rounded-card border-2 p-px', item === chosen ? 'border-accent' : 'border-transparent')}
          >
            <MediaTile media={item} onPress={({ id }) => choose(id)} />
          </View>
        ))}
      </View>
      {tiles.length < media.length && (
        <Button label={`Show all ${media.length}`} variant="plain" size="small" onPress={() => setShowAll(true)} />
      )}
    </View>
  );
}
