import type { NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { OpeningPage } from '@/components/StandalonePage';
import { useEngine, useStatus } from '@/engine';
import { SessionScope } from '@/engine/SessionScope';
import { PendingScreen } from '@/screens/session/PendingScreen';
import { UnlockScreen } from '@/screens/session/UnlockScreen';
import { usePasswordResetNotice } from '@/screens/session/usePasswordResetNotice';
import { Frame } from './Frame';
import { Navigator } from './Navigator';

/** Locking unmounts every screen, so that nothing of a patient stays drawn. Only the place is kept. */
export function SessionGate(): ReactElement {
  const engine = useEngine();
  const session = useStatus((status) => status.session);
  const [place, setPlace] = useState<NavigationState>();
  useEffect(() => engine.status.subscribe((status) => 'user' in status.session || setPlace(undefined)), [engine]);
  usePasswordResetNotice(session);

  switch (session.phase) {
    case 'starting':
      return <OpeningPage />;
    case 'signedOut':
      return (
        <SessionScope key="signedOut" user={null}>
          <Navigator role={null} />
        </SessionScope>
      );
    case 'pending':
      return (
        <Frame>
          <PendingScreen shortCode={session.shortCode} />
        </Frame>
      );
    case 'locked':
      return (
        <Frame>
          <UnlockScreen user={session.user} />
        </Frame>
      );
    case 'active':
      return (
        <SessionScope key={`${session.user.id} ${session.user.role}`} user={session.user}>
          <Navigator role={session.user.role} initialState={place} onStateChange={setPlace} />
        </SessionScope>
      );
  }
}
