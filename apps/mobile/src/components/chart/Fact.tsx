import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

interface FactProps {
  label: string;
  value: string;
  /** Why the value may not be relied on. */
  warning?: string;
  className?: string;
  testID?: string;
}

/** A named value that can be selected and copied. */
export function Fact({ label, value, warning, className, testID }: FactProps): ReactElement {
  return (
    <View className={className}>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
      <Text variant="callout" selectable testID={testID}>
        {value}
      </Text>
      {!!warning && (
        <Text variant="footnote" weight="semibold" color="warning">
          {warning}
        </Text>
      )}
    </View>
  );
}
