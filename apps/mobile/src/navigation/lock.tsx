import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { BehindLockContext } from '@/components/Dialog';
import { useStatus } from '@/engine';
import { useLocked } from '@/engine/lock';
import { Veil } from '@/platform/veil';
import { UnlockScreen } from '@/screens/session/UnlockScreen';
import { Frame } from './Frame';

/** iOS presents a modal screen above all that surrounds the navigator, so there the front screen brings the lock. */
export const LOCK_IS_IN_FRONT_SCREEN = Platform.OS === 'ios';

/** Hides its children and their dialogs while the app is locked. They keep their state, and their work goes on. */
export function BehindLock({ children }: { children: ReactNode }): ReactElement {
  const locked = useLocked();
  return (
    <BehindLockContext value={locked}>
      <Veil drawn={locked}>{children}</Veil>
    </BehindLockContext>
  );
}

/** Covers its parent while the app is locked. */
export function LockCover(): ReactElement | null {
  const user = useStatus(({ session }) => (session.phase === 'locked' ? session.user : null));
  useEffect(() => {
    if (!user || Platform.OS !== 'android') return undefined;
    // Back would otherwise close the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [user]);
  if (!user) return null;
  return (
    <View className="absolute inset-0 z-20">
      <Frame>
        <UnlockScreen user={user} />
      </Frame>
    </View>
  );
}
