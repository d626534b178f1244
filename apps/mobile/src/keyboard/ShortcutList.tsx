import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/Button';
import { KeyCap } from '@/components/KeyCap';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCan } from '@/engine';
import { scannerReading } from './scanner-reading';
import { activeShortcuts } from './shortcuts';
import type { Shortcut } from './shortcuts';

const useShown = create<boolean>(() => false);

export const showShortcuts = (): void => useShown.setState(true);
const hide = (): void => useShown.setState(false);

function forgetScannerLayout(): void {
  scannerReading.set(null);
  hide();
}

function Group({ title, shortcuts }: { title: string; shortcuts: Map<string, Shortcut> }): ReactElement | null {
  const keysByLabel = new Map<string, string[]>();
  for (const [key, { label }] of shortcuts) keysByLabel.set(label, [...(keysByLabel.get(label) ?? []), key]);
  if (keysByLabel.size === 0) return null;
  return (
    <View className="px-4 pb-3">
      <Text variant="footnote" weight="semibold" color="secondary" heading={3} className="py-1">
        {title}
      </Text>
      {[...keysByLabel].map(([label, keys]) => (
        <View key={label} className="min-h-9 flex-row items-center gap-1">
          <Text variant="subhead" className="flex-1">
            {label}
          </Text>
          {keys.map((key) => (
            <KeyCap key={key} name={key} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function ShortcutList(): ReactElement | null {
  const canRead = useCan('readCharts');
  useEffect(() => hide, []);
  if (!useShown()) return null;
  return (
    <Sheet visible title="Keyboard shortcuts" onClose={hide}>
      <Group title="This screen" shortcuts={activeShortcuts('screen')} />
      <Group title="Everywhere" shortcuts={activeShortcuts('app')} />
      {canRead && (
        <Text variant="footnote" color="secondary" className="px-4 pb-2">
          In the search, ↑ and ↓ choose a patient and Enter opens the chart. The mouse wheel zooms a photo. A USB
          scanner opens a wristband’s patient from any screen.
        </Text>
      )}
      {scannerReading.get() !== null && (
        <Button label="Ask again about the scanner’s layout" variant="plain" onPress={forgetScannerLayout} />
      )}
    </Sheet>
  );
}
