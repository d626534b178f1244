import type { SessionUser } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { OpeningPage } from '@/components/StandalonePage';
import { useStatus } from '@/engine';
import { keepPlace, useResume } from '@/engine/resume';
import { SessionScope } from '@/engine/SessionScope';
import { PendingScreen } from '@/screens/session/PendingScreen';
import { usePasswordResetNotice } from '@/screens/session/usePasswordResetNotice';
import { useRefusalToasts } from '@/screens/uploads/useRefusalToasts';
import { Frame } from './Frame';
import { LOCK_IS_IN_FRONT_SCREEN, LockCover } from './lock';
import { Navigator } from './Navigator';

/** One user's screens. They are first drawn once unlocked, and from then on only hidden by a lock. */
function SignedIn({ user, locked }: { user: SessionUser; locked: boolean }): ReactElement {
  const isReady = useResume((resume) => resume.isRestored) && !locked;
  const [opened, setOpened] = useState(isReady);
  if (isReady && !opened) setOpened(true);
  useRefusalToasts(user.id);
  return (
    <SessionScope user={user}>
      {opened && <Navigator role={user.role} initialState={useResume.getState().place} onStateChange={keepPlace} />}
      {!(opened && LOCK_IS_IN_FRONT_SCREEN) && <LockCover />}
    </SessionScope>
  );
}

export function SessionGate(): ReactElement {
  const session = useStatus((status) => status.session);
  usePasswordResetNotice(session);
  // The page's address may still be that of the form whose code was spent.
  const [hasWaited, setHasWaited] = useState(false);
  if (session.phase === 'pending' && !hasWaited) setHasWaited(true);

  switch (session.phase) {
    case 'starting':
      return <OpeningPage />;
    case 'signedOut':
      return (
        <SessionScope key="signedOut" user={null}>
          <Navigator role={null} initialState={hasWaited ? { routes: [{ name: 'SignIn' }] } : undefined} />
        </SessionScope>
      );
    case 'pending':
      return (
        <Frame>
          <PendingScreen shortCode={session.shortCode} />
        </Frame>
      );
    case 'locked':
    case 'active': {
      const { user, phase } = session;
      return <SignedIn key={`${user.id} ${user.role}`} user={user} locked={phase === 'locked'} />;
    }
  }
}
