import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

interface FactProps {
  label: string;
  value: string;
  className?: string;
  testID?: string;
}

/** A named value that can be selected and copied. */
export function Fact({ label, value, className, testID }: FactProps): ReactElement {
  return (
    <View className={className}>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
      <Text variant="callout" selectable testID={testID}>
        {value}
      </Text>
    </View>
  );
}
