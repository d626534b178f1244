import type { ReactElement } from 'react';
import { OpeningPage } from '@/components/StandalonePage';
import { useStatus } from '@/engine';
import { keepPlace, useResume } from '@/engine/resume';
import { SessionScope } from '@/engine/SessionScope';
import { PendingScreen } from '@/screens/session/PendingScreen';
import { UnlockScreen } from '@/screens/session/UnlockScreen';
import { usePasswordResetNotice } from '@/screens/session/usePasswordResetNotice';
import { Frame } from './Frame';
import { Navigator } from './Navigator';

/** Locking unmounts every screen, so that nothing of a patient stays drawn. The place and typed text are kept in memory. */
export function SessionGate(): ReactElement {
  const session = useStatus((status) => status.session);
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
          <Navigator role={session.user.role} initialState={useResume.getState().place} onStateChange={keepPlace} />
        </SessionScope>
      );
  }
}
