import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { setFullScreen, useFullScreen } from '@/components/full-screen';
import { useCan, useEngine } from '@/engine';
import { useSideListWidth } from '@/navigation/side-list';
import { fieldAfter, onKeyPress, onPointerPress } from '@/platform/keyboard';
import { askForSearch } from '@/screens/patient-list/search-focus';
import { useUsbScan } from '@/screens/scan/useUsbScan';
import { KeyRouter } from './key-router';
import { ShortcutList, showShortcuts } from './ShortcutList';
import { activeShortcuts, useAppShortcuts } from './shortcuts';

/** Hears the keyboard and the USB scanner for as long as someone is signed in and unlocked. */
export function Keyboard({ covered }: { covered: boolean }): ReactElement {
  const navigation = useNavigation();
  const { records } = useEngine();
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
      run: fieldAfter,
      isKnownMrn: (mrn) => records.findByMrn(mrn) !== null,
      // Once a form knows that its field is back as it was, or leaving it would ask about changes.
      onScan: (scan) => void setTimeout(() => void onScan(scan)),
    });
    const stop = onKeyPress((press) => router.press(press));
    const stopPointer = onPointerPress(() => router.runWaiting());
    return () => {
      stop();
      stopPointer();
      router.forget();
    };
  }, [records]);

  return <ShortcutList />;
}
