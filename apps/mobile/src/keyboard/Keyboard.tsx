import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { setFullScreen, useFullScreen } from '@/components/full-screen';
import { useCan } from '@/engine';
import { useSideListWidth } from '@/navigation/side-list';
import { onKeyPress, onPointerPress } from '@/platform/keyboard';
import { askForSearch } from '@/screens/patient-list/search-focus';
import { useUsbScan } from '@/screens/scan/useUsbScan';
import { KeyRouter } from './key-router';
import { ShortcutList, showShortcuts } from './ShortcutList';
import { activeShortcuts, useAppShortcuts } from './shortcuts';

/** Hears the keyboard and the USB scanner for as long as someone is signed in and unlocked. */
export function Keyboard({ covered }: { covered: boolean }): ReactElement {
  const navigation = useNavigation();
  const listInSight = useSideListWidth() > 0 && !covered;
  const onScan = useEffectEvent(useUsbScan());

  function search(): void {
    if (!listInSight) navigation.navigate('PatientList', undefined, { pop: true });
    askForSearch();
  }

  function close(): void {
    if (useFullScreen.getState()) setFullScreen(false);
    else if (navigation.canGoBack()) navigation.goBack();
  }

  useAppShortcuts({
    '/': useCan('readCharts') && { label: 'Search patients', run: search },
    Escape: { label: 'Close, or go back', run: close },
    '?': { label: 'Show these shortcuts', run: showShortcuts },
  });

  useEffect(() => {
    const router = new KeyRouter({
      shortcutFor: (key) => (activeShortcuts('screen').get(key) ?? activeShortcuts('app').get(key))?.run,
      onScan: (payload) => void onScan(payload),
    });
    const stop = onKeyPress((press) => router.press(press));
    const stopPointer = onPointerPress(() => router.runWaiting());
    return () => {
      stop();
      stopPointer();
      router.forget();
    };
  }, []);

  return <ShortcutList />;
}
