import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useScheme } from '@/theme';
import { SchemeArea } from './DarkArea';

/** True under a screen that the lock hides. Its layers close meanwhile, so keep their state in whoever draws them. */
export const BehindLockContext = createContext(false);

export interface LayerProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called on iOS and in a browser, once it has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Covers the app and holds the keyboard's focus. Esc, Android's Back and a tap outside close it. */
export function Layer({ visible, title, onClose, onDismiss, children }: LayerProps): ReactElement | null {
  const scheme = useScheme();
  // Not `visible`, with which iOS would keep the content until its dismissal has ended.
  if (useContext(BehindLockContext)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone held sideways turns the layer upright.
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* The screen beneath may be a card that stops short of the status bar. */}
      <SafeAreaProvider>
        <SchemeArea scheme={scheme} className="flex-1">
          <View
            className="absolute inset-0 bg-black/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </SchemeArea>
      </SafeAreaProvider>
    </Modal>
  );
}

export function Dialog({ children, ...layer }: LayerProps): ReactElement {
  return (
    <Layer {...layer}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" className="flex-1 items-center justify-center p-6">
          <View className="max-h-full w-full max-w-[400px] overflow-hidden rounded-dialog bg-raised shadow-2xl">
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}
