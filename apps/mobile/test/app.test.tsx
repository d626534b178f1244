import 'react-native-gesture-handler/jestSetup';
import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { App } from '@/App';
import { launch, useRuntime } from '@/engine/runtime';
import { readServerQr, writeInviteQr } from '@/screens/session/invite-qr';
import { startClinic } from './support/clinic';
import { phone, quitApp } from './support/phone';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => () => null);

const PATIENCE = { timeout: 30_000 };
const see = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const idleButton = (name: string) => screen.findByRole('button', { name, busy: false }, PATIENCE);
const press = async (name: string) => fireEvent.press(await idleButton(name));

let clinic: Awaited<ReturnType<typeof startClinic>>;
beforeAll(async () => (clinic = await startClinic()));
afterAll(() => clinic.stop());

const listeners = new Set<(state: AppStateStatus) => void>();
function moveTo(state: AppStateStatus, msAhead = 0) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + msAhead);
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
  now.mockRestore();
}

async function openApp() {
  launch();
  await waitFor(() => expect(useRuntime.getState().phase).toBe('running'), PATIENCE);
  render(<App />);
}

async function closeApp() {
  const runtime = useRuntime.getState();
  screen.unmount();
  useRuntime.setState({ phase: 'opening' }, true);
  if (runtime.phase === 'running') await runtime.engine.stop();
  quitApp();
}

test('a phone needs a passcode, the server’s address and approval, and then locks and unlocks offline', async () => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  try {
    await openApp();
    await see('Server address');
    type('E-mail', clinic.doctor.email);
    type('Password', clinic.doctor.password);
    phone.hasPasscode = false;
    await press('Sign in');
    await see(/^Set a passcode/);

    phone.hasPasscode = true;
    type('Server address', clinic.url);
    await press('Sign in');
    await see('Device pending approval');

    // Approved while in the background, where the five minutes already count.
    moveTo('background');
    await clinic.approvePendingDevices();
    await see('Patients');
    await clinic.setOnline(false);
    phone.ownerIsPresent = false;
    expect(screen.getByTestId('privacy-cover')).toBeTruthy();
    moveTo('active', LOCK_AFTER_MS);
    expect(screen.queryByText('Patients')).toBeNull();
    await see(/did not confirm who you are/);
    phone.ownerIsPresent = true;
    await press('Unlock');
    await see('Patients');

    moveTo('inactive');
    expect(screen.getByTestId('privacy-cover')).toBeTruthy();
    expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
    moveTo('active');
    expect(screen.queryByTestId('privacy-cover')).toBeNull();

    // A lock that was asked for waits for a press, though the owner's face is in view.
    await press('Account');
    await press('Lock');
    await press('Unlock');
    await see('Patients');

    await closeApp();
    phone.hasPasscode = false;
    await openApp();
    await see('Test doctor · Example Clinic');
    await see(/^Set a passcode/);
    expect(screen.queryByText('Patients')).toBeNull();
    phone.hasPasscode = true;
    await press('Change user');
    await idleButton('Sign in');
  } finally {
    await closeApp();
  }
}, 300_000);

test('an invite’s QR code carries the address and the code, and any other is an address', () => {
  const server = 'https://photos.clinic.example';
  expect(readServerQr(writeInviteQr(server, 'AB-CD'))).toMatchObject({ server, code: 'AB-CD' });
  expect(readServerQr(server)).toEqual({ server });
});
