import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/confirm';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { COLUMNS, GROUNDS, ReportShapeContext, USUAL_SHAPE } from '@/components/Screen';
import { ToastHost } from '@/components/toast';
import { holdFocus } from '@/platform/keyboard';
import { cx } from '@/theme';
import { OfflineBanner } from './OfflineBanner';

interface FrameProps {
  header?: ReactNode;
  focused?: boolean;
  /** For a screen that shows a photo on black, right up to the status bar. */
  black?: boolean;
  children: ReactNode;
}

function StatusBarGap(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().top }} />;
}

/** Held sideways, a phone has its camera cutout or navigation bar at one end of the header. */
function HeaderRow({ className, children }: ViewProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={{ paddingLeft: left, paddingRight: right }}>
      <View className={className}>{children}</View>
    </View>
  );
}

function Main({ focused, ...view }: ViewProps & { focused: boolean }): ReactElement {
  const main = useRef<View>(null);
  useLayoutEffect(() => (focused && main.current ? holdFocus(main.current) : undefined), [focused]);
  return <View ref={main} role="main" {...view} />;
}

/**
 * What surrounds every screen. A native modal covers whatever is drawn around the navigator and has its own
 * safe area, so each screen brings its own banner, dialog and toast.
 */
export function Frame({ header, focused = true, black = false, children }: FrameProps): ReactElement {
  const [shape, setShape] = useState(USUAL_SHAPE);
  return (
    <SafeAreaProvider>
      {/* On iOS, scroll views make room for the keyboard by themselves. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={{ flex: 1 }}>
        <Main focused={focused} className={cx('flex-1', black ? 'bg-black' : GROUNDS[shape.background])}>
          <StatusBarGap />
          {focused && black && <StatusBar style="light" />}
          {focused && <OfflineBanner />}
          <HeaderRow className={COLUMNS[shape.width]}>{header}</HeaderRow>
          <ErrorBoundary>
            <ReportShapeContext value={setShape}>{children}</ReportShapeContext>
          </ErrorBoundary>
          {focused && <ToastHost atTop={black} />}
          {focused && <ConfirmHost />}
        </Main>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
}
