import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { EngineProvider } from '@/engine/EngineProvider';
import { SessionGate } from '@/navigation/SessionGate';
import { PrivacyCover } from '@/platform/privacy-cover';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ErrorBoundary standalone>
          <EngineProvider>
            <SessionGate />
          </EngineProvider>
        </ErrorBoundary>
        <PrivacyCover />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
