import type { ReactElement } from 'react';
import { create } from 'zustand';
import { useShortcuts } from '@/keyboard/shortcuts';
import { onFullScreenLeft, setSystemFullScreen } from '@/platform/full-screen';
import { useIsWide } from '@/theme';
import { IconButton } from './IconButton';

/** True while the screen is turned to a patient: nothing of any other patient may show. */
export const useFullScreen = create<boolean>(() => false);

onFullScreenLeft(() => useFullScreen.setState(false));

export function setFullScreen(on: boolean): void {
  if (on === useFullScreen.getState()) return;
  useFullScreen.setState(on);
  setSystemFullScreen(on);
}

/** Brings the `F` key with it. A phone's screen is full already, so there it draws nothing. */
export function FullScreenButton({ variant }: { variant?: 'plain' | 'grey' | 'glass' }): ReactElement | null {
  const on = useFullScreen();
  const offered = useIsWide() || on;
  const label = on ? 'Leave full screen' : 'Full screen';
  const toggle = (): void => setFullScreen(!on);
  useShortcuts({ f: offered && { label, run: toggle } });
  if (!offered) return null;
  return (
    <IconButton icon={on ? 'contract-outline' : 'expand-outline'} label={label} variant={variant} onPress={toggle} />
  );
}
