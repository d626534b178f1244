import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { signOut } from '@/components/AccountMenu';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { useColors } from '@/theme';
import { SessionLayout } from './SessionLayout';

export function PendingScreen({ shortCode }: { shortCode: string }): ReactElement {
  const engine = useEngine();
  const colors = useColors();
  return (
    <SessionLayout
      emblem={<IconTile large icon="shield-half-outline" tone="warning" />}
      title="Device pending approval"
      message="Ask your clinic’s admin to approve the device with this code."
    >
      <View className="rounded-dialog bg-page py-6">
        <Text
          testID="device-short-code"
          selectable
          variant="largeTitle"
          className="text-center"
          style={{ letterSpacing: 4 }}
        >
          {shortCode}
        </Text>
      </View>
      <View className="my-5 flex-row items-center justify-center gap-2">
        <ActivityIndicator color={colors.secondary} aria-hidden />
        <Text variant="subhead" color="secondary" className="shrink">
          This page moves on once it is approved.
        </Text>
      </View>
      <Button label="Back to sign-in" variant="plain" onPress={() => signOut(engine)} />
    </SessionLayout>
  );
}
