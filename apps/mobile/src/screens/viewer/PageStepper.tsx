import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { PagerProps } from './MediaPager';

/** Paging for those who cannot swipe: a mouse, a keyboard or a screen reader. */
export function PageStepper({ pages, index, onShow }: PagerProps): ReactElement {
  const previous = pages[index - 1];
  const next = pages[index + 1];
  return (
    <View className="flex-row items-center justify-center gap-2">
      <IconButton
        icon="chevron-back"
        label="Previous"
        color="label"
        disabled={!previous}
        onPress={() => previous && onShow(previous)}
      />
      <Text variant="subhead" color="secondary" aria-live="polite" className="min-w-20 text-center">
        {`${index + 1} of ${pages.length}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next"
        color="label"
        disabled={!next}
        onPress={() => next && onShow(next)}
      />
    </View>
  );
}
