import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

interface SessionLayoutProps {
  emblem: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

export function SessionLayout({ emblem, title, message, children }: SessionLayoutProps): ReactElement {
  return (
    <Screen scroll width="form" background="surface" className="justify-center px-7 pb-12 wide:px-10 wide:pb-24">
      <View className="mb-7 items-center gap-2">
        {emblem}
        <Text variant="title1" heading={1} className="mt-3 text-center">
          {title}
        </Text>
        <Text variant="subhead" color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
