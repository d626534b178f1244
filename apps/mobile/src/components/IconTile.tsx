import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { TONES } from './tones';
import type { Tone } from './tones';

export function IconTile({
  icon,
  tone = 'accent',
  large = false,
}: {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}): ReactElement {
  const [ground, color] = TONES[tone];
  return (
    <View
      className={cx(
        'items-center justify-center',
        large ? 'h-[72px] w-[72px] rounded-dialog' : 'h-11 w-11 rounded-card',
        ground,
      )}
    >
      <Icon name={icon} size={large ? 36 : 22} color={color} />
    </View>
  );
}
