import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/theme';
import { Dialog, Layer } from './Dialog';
import type { LayerProps } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

function SheetGround({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-panel bg-raised" />;
}

function SheetGrip(): ReactElement {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-outline/60" />;
}

function RisingPanel({ onClose, children }: Pick<LayerProps, 'onClose' | 'children'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView pointerEvents="box-none" style={{ flex: 1 }}>
      <BottomSheet
        enablePanDownToClose
        // Otherwise the sheet has spare ground below the screen, which a browser scrolls into sight on focus.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={onClose}
        topInset={top + 16}
        backgroundComponent={SheetGround}
        handleComponent={SheetGrip}
        // By default the library presents the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom }}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** Rises from the bottom at a phone's width, and is a centred dialog on a wide screen. */
export function Sheet({ children, ...layer }: LayerProps): ReactElement {
  const wide = useIsWide();
  const content = (
    <View className="pb-3">
      <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
        <Text variant="title3" heading className="flex-1">
          {layer.title}
        </Text>
        <IconButton icon="close" label="Close" color="secondary" onPress={layer.onClose} />
      </View>
      {children}
    </View>
  );
  if (wide) return <Dialog {...layer}>{content}</Dialog>;
  return (
    <Layer {...layer}>
      <RisingPanel onClose={layer.onClose}>{content}</RisingPanel>
    </Layer>
  );
}
