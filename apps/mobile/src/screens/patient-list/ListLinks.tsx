import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';

interface LinkProps {
  label: string;
  icon: IconName;
  selected?: boolean;
  onPress: () => void;
}

function Link({ label, icon, selected = false, onPress }: LinkProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      className={cx(
        'min-h-11 flex-1 flex-row items-center gap-2 rounded-card px-3',
        selected ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      <Icon name={icon} size={20} color="accent" />
      <Text variant="callout" weight="semibold" color={selected ? 'accent' : 'label'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

/** The ways to the photos of all patients. */
export function ListLinks({ atJustIn, onJustIn }: { atJustIn?: boolean; onJustIn: () => void }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View className="flex-row gap-2">
      <Link label="Just in" icon="images-outline" selected={atJustIn} onPress={onJustIn} />
      <Link label="Album" icon="albums-outline" onPress={() => navigate('Album', undefined, { pop: true })} />
    </View>
  );
}
