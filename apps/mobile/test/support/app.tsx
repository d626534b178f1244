import type { Engine, SessionUser } from '@clinic-photos/sync';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EngineContext } from '@/engine';
import { SessionScope } from '@/engine/SessionScope';
import { Navigator } from '@/navigation/Navigator';
import type { startClinic } from './clinic';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const METRICS = { frame: FRAME, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

export async function signIn(engine: Engine, clinic: Awaited<ReturnType<typeof startClinic>>) {
  await engine.start();
  await engine.session.useServer(clinic.url);
  await engine.session.signIn(clinic.doctor);
  await clinic.approvePendingDevices();
  return waitFor(() => {
    const { session } = engine.status.getState();
    if (session.phase !== 'active') throw new Error('Not yet approved');
    return session.user;
  });
}

export function renderApp(engine: Engine, user: SessionUser) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <EngineContext value={engine}>
        <SessionScope user={user}>
          <Navigator role={user.role} />
        </SessionScope>
      </EngineContext>
    </SafeAreaProvider>,
  );
}

/** Nothing is laid out under jest, so the views that wait for their size are told it. */
export async function layOut(testId: string) {
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout: FRAME } });
}

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
