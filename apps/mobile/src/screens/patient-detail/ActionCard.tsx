import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';

interface ChartAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function ActionCard({ patientId }: { patientId: string }): ReactElement {
  const navigation = useNavigation();
  const actions: ChartAction[] = [
    {
      label: 'New episode',
      icon: 'add-circle-outline',
      onPress: () => navigation.navigate('NewEpisode', { patientId }),
    },
    { label: 'Capture', icon: 'camera-outline', onPress: () => navigation.navigate('Capture', { patientId }) },
  ];

  return (
    <Card className="flex-row">
      {actions.map(({ label, icon, onPress }, index) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          onPress={onPress}
          className={cx(
            'min-h-[76px] flex-1 items-center justify-center gap-1 p-2',
            index > 0 && 'border-l border-fill',
          )}
        >
          <Icon name={icon} size={26} color="accent" />
          <Text variant="footnote" weight="medium" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
