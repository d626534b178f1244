import type { Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { cx, useColors } from '@/theme';
import type { SessionShot } from './useShots';

const LOOKS = {
  saving: { border: 'border-transparent', says: 'saving' },
  taken: { border: 'border-capture', says: 'saved' },
  failed: { border: 'border-danger', says: 'not saved' },
} as const;

function ShotTile({ shot, media }: { shot: SessionShot; media: readonly Media[] }): ReactElement {
  const colors = useColors();
  const photo = shot.state === 'taken' && media.find(({ id }) => id === shot.mediaId);
  return (
    <View
      testID={`${shot.state}-shot`}
      accessible
      role="img"
      aria-label={`Photo ${shot.number}, ${LOOKS[shot.state].says}`}
      className={cx(
        'mr-1 h-12 w-12 items-center justify-center overflow-hidden rounded-thumb border-2 bg-surface',
        LOOKS[shot.state].border,
      )}
    >
      {photo && <Thumbnail media={photo} />}
      {shot.state === 'saving' && <ActivityIndicator color={colors.secondary} aria-hidden />}
      {shot.state === 'failed' && <Icon name="alert-circle" color="danger" />}
      {shot.state === 'taken' && (
        <View className="absolute right-0 top-0 rounded-bl-md bg-capture px-0.5">
          <Icon name="checkmark" size={12} color="page" />
        </View>
      )}
    </View>
  );
}

/** This visit's shots, latest first. Its height is fixed, so that the first shot does not move the preview. */
export function ShotStrip({ shots, media }: { shots: readonly SessionShot[]; media: readonly Media[] }): ReactElement {
  return (
    <View className="h-12 justify-center">
      {shots.length === 0 ? (
        <Text variant="footnote" color="secondary" className="text-center">
          Photos go to this chart, never to the gallery.
        </Text>
      ) : (
        <FlatList
          horizontal
          data={[...shots].reverse()}
          keyExtractor={(shot) => String(shot.number)}
          renderItem={({ item }) => <ShotTile shot={item} media={media} />}
          showsHorizontalScrollIndicator={false}
        />
      )}
    </View>
  );
}
