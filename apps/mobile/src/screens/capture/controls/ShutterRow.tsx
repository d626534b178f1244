import type { Media } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';
import type { Lens } from '../viewfinder/useLens';

interface ShutterRowProps {
  latest: Media | null;
  disabled: boolean;
  /** The shutter still takes the press, so that the doctor can be told that no photo came of it. */
  busy: boolean;
  onShoot: () => void;
  onReview: () => void;
  onDone: () => void;
}

/** Everything that a ward round needs, under one thumb. */
export function ShutterRow({ latest, disabled, busy, onShoot, onReview, onDone }: ShutterRowProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View className="w-full max-w-form flex-row items-center gap-3 self-center">
      <View className="flex-1 flex-row items-center gap-2">
        <Button label="Done" variant="capture" size="small" className="shrink" onPress={onDone} />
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
      <Touchable
        aria-label="Take photo"
        aria-busy={busy}
        disabled={disabled}
        onPress={onShoot}
        hitSlop={8}
        className={cx(
          'h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white',
          disabled && 'opacity-40',
        )}
      >
        <View className="h-[62px] w-[62px] items-center justify-center rounded-full bg-white">
          {busy && <ActivityIndicator color="black" aria-hidden />}
        </View>
      </Touchable>
      <View className="flex-1 items-end">
        <Touchable
          aria-label="Next patient"
          onPress={() => navigate('NextPatient')}
          className="min-h-11 max-w-full flex-row items-center gap-1 rounded-full bg-fill px-2.5"
        >
          <Icon name="barcode-outline" size={18} />
          <Text variant="footnote" weight="semibold" className="shrink">
            Next patient
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const FLASH = {
  off: { icon: 'flash-off', color: undefined, next: 'auto' },
  auto: { icon: 'flash-outline', color: 'warning', next: 'on' },
  on: { icon: 'flash', color: 'warning', next: 'off' },
} as const;

/** What is set once and then left alone. */
export function CameraSwitches({ lens }: { lens: Lens }): ReactElement {
  const { icon, color, next } = FLASH[lens.flash];
  return (
    <View pointerEvents="box-none" className="absolute right-3 top-2 gap-2">
      <IconButton
        icon="grid-outline"
        label="Grid"
        variant="glass"
        selected={lens.grid}
        onPress={() => lens.set({ grid: !lens.grid })}
      />
      {lens.can.flash && (
        <IconButton
          icon={icon}
          color={color}
          label={`Flash: ${lens.flash}`}
          variant="glass"
          onPress={() => lens.set({ flash: next })}
        />
      )}
      {lens.can.flip && (
        <IconButton
          icon="camera-reverse-outline"
          label="Flip camera"
          variant="glass"
          onPress={() => lens.set({ facing: lens.facing === 'back' ? 'front' : 'back', zoom: 0, torch: false })}
        />
      )}
    </View>
  );
}
