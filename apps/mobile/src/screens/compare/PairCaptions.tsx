import type { Media, Pair } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCaptureDate } from '@/format/dates';
import { PHASE_NAMES } from '@/format/media';
import { intervalOf, ROLE_NAMES } from './captions';
import type { Role } from './captions';

function Caption({ media, role, onPress }: { media: Media; role: Role; onPress: () => void }): ReactElement {
  return (
    <Touchable
      testID={`${role}-caption`}
      accessibilityHint={`Chooses another ${role} photo`}
      onPress={onPress}
      className="min-h-12 flex-1 flex-row items-center gap-1 rounded-card bg-surface py-1 pl-3 pr-2"
    >
      <View className="flex-1">
        <Text variant="caption" weight="semibold" color={role === 'after' ? 'accent' : 'secondary'}>
          {`${ROLE_NAMES[role]} · ${PHASE_NAMES[media.phase]}`}
        </Text>
        <Text variant="subhead" weight="semibold">
          {formatCaptureDate(media.capturedAt)}
        </Text>
      </View>
      <Icon name="chevron-down" size={14} color="secondary" />
    </Touchable>
  );
}

interface PairCaptionsProps {
  pair: Pair;
  onChoose: (role: Role) => void;
  onSwap: () => void;
}

/** Each photo's phase and date, which also open the choice of photo, around the time between them. */
export function PairCaptions({ pair, onChoose, onSwap }: PairCaptionsProps): ReactElement {
  return (
    <View className="w-full max-w-[560px] flex-row gap-1 self-center px-3 pb-2">
      <Caption media={pair.before} role="before" onPress={() => onChoose('before')} />
      <Touchable
        aria-label={`${intervalOf(pair)}. Swap the photos`}
        onPress={onSwap}
        className="w-16 items-center justify-center wide:w-32"
      >
        <Icon name="swap-horizontal" size={16} color="accent" />
        <Text variant="caption" color="secondary" className="text-center">
          {intervalOf(pair)}
        </Text>
      </Touchable>
      <Caption media={pair.after} role="after" onPress={() => onChoose('after')} />
    </View>
  );
}
