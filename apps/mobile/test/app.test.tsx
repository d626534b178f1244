import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { App } from '@/App';
import { launch, useRuntime } from '@/engine/runtime';
import { readServerQr, writeInviteQr } from '@/screens/session/invite-qr';
import { startClinic } from './support/clinic';
import { phone } from './support/phone';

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

test('a phone needs a passcode and the server’s address, waits for approval, and unlocks by the system', async () => {
  launch();
  await waitFor(() => expect(useRuntime.getState().phase).toBe('running'), PATIENCE);
  const runtime = useRuntime.getState();
  if (runtime.phase !== 'running') throw new Error('The engine has stopped');
  try {
    render(<App />);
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
    await clinic.approvePendingDevices();
    await see('Patients');

    phone.ownerIsPresent = false;
    await press('Account');
    await press('Lock');
    // iOS reports that the sheet has gone, which the preset's Modal does not.
    if (Platform.OS === 'ios') for (const modal of screen.UNSAFE_getAllByType(Modal)) fireEvent(modal, 'dismiss');
    await see(/did not confirm who you are/);
    expect(screen.queryByText('Patients')).toBeNull();
    phone.ownerIsPresent = true;
    await press('Unlock');
    await see('Patients');
  } finally {
    await runtime.engine.stop();
  }
}, 300_000);

test('an invite’s QR code carries the address and the code, and any other is an address', () => {
  const server = 'https://photos.clinic.example';
  expect(readServerQr(writeInviteQr(server, 'AB-CD'))).toMatchObject({ server, code: 'AB-CD' });
  expect(readServerQr(server)).toEqual({ server });
});
