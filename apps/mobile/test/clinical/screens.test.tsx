import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import Accelerometer from 'expo-sensors/build/Accelerometer';
import { Linking } from 'react-native';
import { clinic, layOut, leaveAppFor, openSignedIn, plainJpegs, press } from '../support/app';
import { phone } from '../support/phone';
import { noisePicture } from '../support/pictures';

const PATIENT = { mrn: 'QC-1', fullName: 'Marisol Fictional', dob: '1980-02-29', sex: 'F' } as const;

let engine: Engine;

beforeEach(async () => {
  engine = await openSignedIn();
  await engine.write.createPatient(PATIENT);
  phone.scene = await noisePicture(640, 480);
}, 300_000);

const toggle = async (name: string) => fireEvent.press(await screen.findByRole('switch', { name }));
const camera = () => screen.getByTestId('native-camera').props;

async function openCamera() {
  fireEvent.press(await screen.findByText(PATIENT.fullName));
  await press('Capture');
  await layOut('viewfinder-room');
}

test('on a phone, a shot goes from the shutter to the viewer, and Take after repeats its site and zoom', async () => {
  const watchTilt = jest.spyOn(Accelerometer, 'addListener');
  await openCamera();
  fireEvent.changeText(await screen.findByLabelText('Body site'), 'Chin');
  await toggle('Zoom');
  fireEvent(await screen.findByLabelText('Zoom level'), 'valueChange', 0.5);
  await toggle('Torch');
  await waitFor(() => expect(camera()).toMatchObject({ zoom: 0.25, enableTorch: true }));
  await press('Take photo');
  await screen.findByText('1 photo saved');

  const [tilt] = watchTilt.mock.lastCall!;
  act(() => tilt({ x: 0.1, y: -1, z: 0, timestamp: 1 }));
  await screen.findByTestId('level-line');
  act(() => tilt({ x: 0, y: 0, z: -1, timestamp: 2 }));
  expect(screen.queryByTestId('level-line')).toBeNull();

  await press('Flash: off');
  await press('Flip camera');
  await waitFor(() =>
    expect(camera()).toMatchObject({
      flashMode: 'auto',
      facing: 'front',
      mirror: false,
      zoom: 0,
      enableTorch: false,
    }),
  );
  fireEvent.changeText(screen.getByLabelText('Body site'), 'Heel');
  await press(/^Shot list/);
  await press(/^Wound/);
  let takeFrame = () => {};
  phone.exposure = new Promise<void>((resolve) => (takeFrame = resolve));
  await press('Take photo');
  await screen.findByText('Hold still');
  await press('Take photo');
  expect(screen.getByText('Locating shot · 1 of 2')).toBeTruthy();
  takeFrame();
  await screen.findByLabelText('Locating shot, saved');
  await screen.findByText('Close-up with ruler · 2 of 2');
  fireEvent.press(screen.getByRole('radio', { name: 'Post' }));
  await screen.findByTestId('before-overlay');
  await press(/side and recent sites$/);
  // The row of sites that are due names it too, with its state.
  const named = await screen.findAllByRole('button', { name: 'Chin' });
  fireEvent.press(named.find(({ props }) => !props.accessibilityLabel)!);
  await screen.findByDisplayValue('Chin');
  await screen.findByLabelText(/^Overlay: Pre photo, .*, Chin$/);

  await press('Done');
  await press(/^Pre photo, .*, Chin, Stored$/);
  await screen.findByText('Visit · Chin');
  await layOut('pager-room');
  await screen.findByLabelText(/^Pre photo, .*, Chin$/);
  await press('Take after');
  await layOut('viewfinder-room');
  await screen.findByLabelText(/^Overlay: Pre photo, .*, Chin$/);
  expect(camera().zoom).toBe(0.25);
  await press('Take photo');
  await screen.findByText('1 of 1 view saved');

  const { media } = await engine.records.readChart(engine.records.findByMrn(PATIENT.mrn)!.id);
  expect(media.at(-1)).toMatchObject({ phase: 'followup', bodySite: 'Chin', view: null, afterOf: media[0]!.id });
  expect(plainJpegs()).toEqual([]);
  expect(phone.bitmaps.size).toBe(0);
}, 300_000);

test('on a phone, a set outlasts a refused camera, a full disk and the lock, and only then does the phone stay awake to send it', async () => {
  const [stayAwake, maySleep] = [jest.mocked(activateKeepAwakeAsync), jest.mocked(deactivateKeepAwake)];
  phone.cameraIsAllowed = false;
  await openCamera();
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.cameraIsAllowed = true;
  leaveAppFor(0);

  await clinic.setOnline(false);
  await press(/^Shot list/);
  await press(/^Face/);
  await toggle('Zoom');
  fireEvent(await screen.findByLabelText('Zoom level'), 'valueChange', 0.5);
  await press('Take photo');
  await screen.findByLabelText('Front, saved');
  phone.diskIsFull = true;
  await press('Take photo');
  await screen.findByText('The photo was not saved. This device is out of storage space');
  await screen.findByLabelText('Right oblique, not saved');
  phone.diskIsFull = false;
  await screen.findByText('Right oblique · 2 of 5');
  await press('Take photo');
  await screen.findByLabelText('Right oblique, saved');

  phone.ownerIsPresent = false;
  leaveAppFor(LOCK_AFTER_MS);
  await screen.findByText(/^2 photos not yet sent\. Sending resumes/);
  expect(screen.queryByText(PATIENT.fullName)).toBeNull();
  expect(plainJpegs()).toEqual([]);

  // Shots were sent with the chart open, and none of them kept the screen on.
  expect(stayAwake).not.toHaveBeenCalled();
  await clinic.setOnline(true);
  engine.wake();
  await waitFor(() => expect(stayAwake.mock.calls).toEqual([['uploads']]));
  await waitFor(() => expect(maySleep.mock.calls).toEqual([['uploads']]));
  expect(engine.status.getState()).toMatchObject({ pendingFiles: 0, session: { phase: 'locked' } });

  phone.ownerIsPresent = true;
  await press('Unlock');
  await layOut('viewfinder-room');
  await screen.findByText('Right profile · 3 of 5');
  expect((await screen.findByTestId('native-camera')).props.zoom).toBe(0.25);
  expect(phone.bitmaps.size).toBe(0);
}, 300_000);
