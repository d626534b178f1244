import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

function Figure({ className }: { className: string }): ReactElement {
  return (
    <View className={`h-14 w-14 items-center justify-center rounded-full bg-fill ${className}`}>
      <Icon name="person" size={26} color="outline" />
    </View>
  );
}

export function NoPatients(): ReactElement {
  return (
    <View className="mx-4 mt-6 items-center gap-5 rounded-dialog bg-surface px-6 py-10">
      <View className="flex-row items-center">
        <Figure className="-mr-4" />
        <View className="z-10 h-20 w-20 items-center justify-center rounded-full border-4 border-surface bg-accent-tint">
          <Icon name="person" size={36} color="accent" />
        </View>
        <Figure className="-ml-4" />
      </View>
      <Text variant="headline" className="text-center">
        No patients yet — scan a wristband or add one.
      </Text>
    </View>
  );
}
