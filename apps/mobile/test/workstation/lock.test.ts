import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import * as screenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { launch, useRuntime } from '@/engine/runtime';
import { allSaved, untilSaved } from '@/engine/unsaved-work';
import { startClinic } from '../support/clinic';
import { filesAtRest, leaveFile, phone } from '../support/phone';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

const listeners = new Set<(state: AppStateStatus) => void>();
function leaveFor(ms: number, state: AppStateStatus = 'background') {
  const leftAt = Date.now();
  const now = jest.spyOn(Date, 'now').mockReturnValue(leftAt);
  for (const listener of [...listeners]) listener(state);
  now.mockReturnValue(leftAt + ms);
  for (const listener of [...listeners]) listener('active');
  now.mockRestore();
}

async function until(condition: () => unknown) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 20));
}

test('a phone hides from the switcher, locks after five minutes away, and then sweeps its plain files', async () => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const clinic = await startClinic();
  launch();
  await until(() => useRuntime.getState().phase === 'running');
  const { engine } = useRuntime.getState() as { engine: Engine };
  const phase = () => engine.status.getState().session.phase;
  const hasPlainFile = () => filesAtRest().some(({ name }) => name.endsWith('shot.jpg'));
  try {
    expect(
      Platform.OS === 'ios' ? screenCapture.enableAppSwitcherProtectionAsync : screenCapture.preventScreenCaptureAsync,
    ).toHaveBeenCalledTimes(1);
    await engine.session.useServer(clinic.url);
    await engine.session.signIn(clinic.doctor);
    await clinic.approvePendingDevices();
    await until(() => phase() === 'active');

    leaveFor(LOCK_AFTER_MS - 1);
    leaveFor(LOCK_AFTER_MS, 'inactive');
    expect(phase()).toBe('active');
    // Each return may be to a new window, and the library acts only on a new key.
    const keys = jest.mocked(screenCapture.preventScreenCaptureAsync).mock.calls.flat();
    expect(new Set(keys).size).toBe(3);

    leaveFile('cache/Camera/shot.jpg', new Uint8Array([1]));
    let finishSave = () => {};
    void untilSaved(new Promise<void>((resolve) => (finishSave = resolve)));
    leaveFor(LOCK_AFTER_MS);
    expect(phase()).toBe('locked');
    await new Promise((resolve) => setTimeout(resolve));
    expect(hasPlainFile()).toBe(true);
    finishSave();
    await allSaved();
    await until(() => !hasPlainFile());

    phone.hasPasscode = false;
    await expect(engine.session.unlock()).rejects.toThrow(/Set a passcode/);
    phone.hasPasscode = true;
    await engine.session.unlock();
    leaveFor(-60_000);
    expect(phase()).toBe('locked');
  } finally {
    await engine.stop();
    await clinic.stop();
  }
});
