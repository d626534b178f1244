import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/theme';
import { Text } from './Text';

export const APP_NAME = 'Clinic Photo Records';

/** A whole page for when the app itself cannot be shown. */
export function StandalonePage({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page py-16">
      {children}
      <Text variant="footnote" color="secondary" heading={1}>
        {APP_NAME}
      </Text>
    </View>
  );
}

export function OpeningPage(): ReactElement {
  const colors = useColors();
  return (
    <StandalonePage>
      <ActivityIndicator aria-label="Opening" color={colors.secondary} className="grow" />
    </StandalonePage>
  );
}
