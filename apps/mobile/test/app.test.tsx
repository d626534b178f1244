import { LOCK_AFTER_MS, MINUTE_MS } from '@clinic-photos/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as screenCapture from 'expo-screen-capture';
import { Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { untilSaved } from '@/engine/unsaved-work';
import {
  clinic,
  endApp,
  layOut,
  leaveAppFor,
  moveAppTo,
  openApp,
  openSignedIn,
  plainJpegs,
  press,
} from './support/app';
import { sendParcelsAsTheSystem } from './support/native/courier';
import { filesAtRest, leaveFile, phone } from './support/phone';
import { noisePicture } from './support/pictures';

const see = (text: string | RegExp) => screen.findByText(text);
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

/** A button takes two presses within half a second for one. */
async function pressWhenIdle(name: string) {
  await new Promise((resolve) => setTimeout(resolve, 500));
  fireEvent.press(await screen.findByRole('button', { name, busy: false }));
}

test('from signing in to a photo that is stored from the pocket, after the app has been ended', async () => {
  const engine = await openApp();
  await see('Server address');
  type('E-mail', clinic.doctor.email);
  type('Password', clinic.doctor.password);
  phone.hasPasscode = false;
  await pressWhenIdle('Sign in');
  await see(/^Set a passcode/);
  phone.hasPasscode = true;
  type('Server address', clinic.url);
  await pressWhenIdle('Sign in');
  await see('Device pending approval');
  await clinic.approvePendingDevices();
  // A size that only NativeWind can have given it.
  expect(StyleSheet.flatten((await see('Patients')).props.style).fontSize).toBeGreaterThan(20);
  await waitFor(() => expect(engine.status.getState().lastSyncAt).not.toBeNull());

  await clinic.setOnline(false);
  const patient = { mrn: 'QC-1', fullName: 'Marisol Fictional', dob: '1980-02-29', sex: 'F' } as const;
  const patientId = await engine.write.createPatient(patient);
  fireEvent.press(await see(patient.fullName));
  await press('Capture');
  await layOut('viewfinder-room');
  phone.scene = await noisePicture(1400, 1050);
  await press('Take photo');
  // The phone is locked while the shot is still being saved.
  moveAppTo('background');
  await waitFor(() => expect(phone.parcels.filter(({ file }) => file.includes('.content.')).length).toBeGreaterThan(1));
  expect(phone.reminder).toMatchObject({ seconds: expect.closeTo(3600, -2.5), title: 'Photos not yet sent' });
  expect(plainJpegs()).toEqual([]);
  const handedOver =
    JSON.stringify([phone.parcels, phone.reminder]) +
    filesAtRest()
      .map(({ bytes }) => bytes)
      .join();
  expect(handedOver).not.toMatch(/Marisol|QC-1"/);
  await endApp();

  await clinic.setOnline(true);
  await sendParcelsAsTheSystem();
  expect(await clinic.listMedia()).toMatchObject([{ patientId, uploadState: 'stored', clockSkewed: false }]);
  expect(phone.reminder).toBeNull();

  // The photo stays in the outbox until the app itself has the server's receipt.
  await clinic.setOnline(false);
  const relaunched = await openApp();
  expect(relaunched.status.getState().pendingFiles).toBe(1);
  await clinic.setOnline(true);
  relaunched.wake();
  fireEvent.press(await see(patient.fullName));
  await screen.findByRole('button', { name: /photo, .*Stored$/ });
  await waitFor(() => expect([relaunched.status.getState().unsentCount, phone.reminder]).toEqual([0, null]));
  expect(await clinic.listMedia()).toHaveLength(1);
  moveAppTo('background');
  await waitFor(() => expect([phone.hasExtraTime, phone.parcels]).toEqual([false, []]));
}, 300_000);

test('a phone hides its screens, locks after five minutes away, sweeps its plain files and unlocks offline', async () => {
  const engine = await openSignedIn();
  const phase = () => engine.status.getState().session.phase;
  const hasPlainFile = () => filesAtRest().some(({ name }) => name.endsWith('shot.jpg'));
  await clinic.setOnline(false);
  if (Platform.OS === 'ios') expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalled();

  const refusals = jest.mocked(screenCapture.preventScreenCaptureAsync).mockClear();
  leaveAppFor(LOCK_AFTER_MS - MINUTE_MS);
  moveAppTo('inactive', -LOCK_AFTER_MS);
  expect(screen.getByTestId('privacy-cover')).toBeTruthy();
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  moveAppTo('active');
  expect([phase(), screen.queryByTestId('privacy-cover')]).toEqual(['active', null]);
  // Each return may be to a new window, and the library acts only on a new key.
  expect(new Set(refusals.mock.calls.flat()).size).toBe(2);

  leaveFile('cache/Camera/shot.jpg', new Uint8Array([1]));
  let finishSave = () => {};
  void untilSaved(new Promise<void>((resolve) => (finishSave = resolve)));
  phone.ownerIsPresent = false;
  leaveAppFor(LOCK_AFTER_MS);
  expect(screen.queryByText('Patients')).toBeNull();
  await see(/did not confirm who you are/);
  expect(hasPlainFile()).toBe(true);
  finishSave();
  await waitFor(() => expect(hasPlainFile()).toBe(false));
  phone.ownerIsPresent = true;
  await pressWhenIdle('Unlock');
  await see('Patients');

  // A lock that was asked for waits for a press, though the owner's face is in view.
  await press('Account');
  await press('Lock');
  await pressWhenIdle('Unlock');
  await see('Patients');
  phone.ownerIsPresent = false;
  leaveAppFor(-MINUTE_MS);
  expect(phase()).toBe('locked');

  await endApp();
  phone.hasPasscode = false;
  await openApp();
  await see('Test doctor · Example Clinic');
  await see(/^Set a passcode/);
  expect(screen.queryByText('Patients')).toBeNull();
  phone.hasPasscode = true;
  await press('Change user');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}, 300_000);
