import type { Media } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Touchable } from '@/components/Touchable';
import type { Lens } from '../viewfinder/useLens';

const FLASH = {
  off: { icon: 'flash-off', color: 'label', next: 'auto' },
  auto: { icon: 'flash-outline', color: 'warning', next: 'on' },
  on: { icon: 'flash', color: 'warning', next: 'off' },
} as const;

interface ShutterRowProps {
  lens: Lens;
  latest: Media | undefined;
  onReview: () => void;
  /** The shutter. */
  children: ReactNode;
}

/** A control that the camera lacks leaves its place empty, so the others never move. */
export function ShutterRow({ lens, latest, onReview, children }: ShutterRowProps): ReactElement {
  const { icon, color, next } = FLASH[lens.flash];
  return (
    <View className="w-full max-w-form flex-row items-center justify-between self-center">
      <View className="w-11">
        {latest && (
          <Touchable
            aria-label="Review photos"
            onPress={onReview}
            className="h-11 w-11 overflow-hidden rounded-thumb border border-white/60"
          >
            <Thumbnail media={latest} />
          </Touchable>
        )}
      </View>
      <IconButton
        icon="grid-outline"
        label="Grid"
        variant="grey"
        selected={lens.grid}
        onPress={() => lens.set({ grid: !lens.grid })}
      />
      {children}
      <View className="w-11">
        {lens.can.flash && (
          <IconButton
            icon={icon}
            color={color}
            label={`Flash: ${lens.flash}`}
            variant="grey"
            onPress={() => lens.set({ flash: next })}
          />
        )}
      </View>
      <View className="w-11">
        {lens.can.flip && (
          <IconButton
            icon="camera-reverse-outline"
            label="Flip camera"
            variant="grey"
            onPress={() => lens.set({ facing: lens.facing === 'back' ? 'front' : 'back', zoom: 0, torch: false })}
          />
        )}
      </View>
    </View>
  );
}
