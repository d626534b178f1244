import { randomBytes } from 'node:crypto';
import { StorageFullError } from '@clinic-photos/sync';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import Accelerometer from 'expo-sensors/build/Accelerometer';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Camera, type CameraHandle, useCameraAccess } from '@/platform/camera';
import { magnified } from '@/platform/camera/zoom';
import { createImageSource } from '@/platform/image-source';
import { preparePhoto, sweepPlainFiles } from '@/platform/photo';
import { filesAtRest, leaveFile, phone } from '../support/phone';
import { cornersPicture, describePicture } from '../support/pictures';
import { startSkia } from '../support/skia';
import { PHOTO_CONTRACT, uprightJpeg } from './photo-contract';

const pickedFile = (name: string, bytes: Uint8Array) => ({ picked: { uri: leaveFile(name, bytes) } });

function expectNothingLeftBehind() {
  expect({ files: filesAtRest().map(({ name }) => name), bitmaps: phone.bitmaps.size }).toEqual({
    files: [],
    bitmaps: 0,
  });
}

test.each(PHOTO_CONTRACT)('preparePhoto $name', async ({ source, orientation, photo, thumbnail }) => {
  const prepared = await preparePhoto(
    pickedFile('cache/ImagePicker/a.jpg', await cornersPicture(...source, orientation)),
  );
  expect([prepared.width, prepared.height]).toEqual(photo);
  expect(await describePicture(prepared.jpeg)).toEqual(uprightJpeg(photo));
  expect(await describePicture(prepared.thumbnail)).toEqual(uprightJpeg(thumbnail));
  expectNothingLeftBehind();
});

test.each(['back', 'front'] as const)('a shot from the %s camera keeps left and right', async (facing) => {
  phone.scene = await cornersPicture(600, 800, 6);
  const camera = createRef<CameraHandle>();
  const onReady = jest.fn();
  render(<Camera ref={camera} facing={facing} onReady={onReady} />);
  expect(onReady).toHaveBeenLastCalledWith({
    width: 3072,
    height: 4096,
    turn: 0,
    previewIsMirrored: facing === 'front',
  });
  const { jpeg } = await preparePhoto(await camera.current!.shoot());
  expect(await describePicture(jpeg)).toEqual(uprightJpeg([600, 800]));
  expectNothingLeftBehind();
});

test('a shot comes with a small copy of its pixels, for the check of its sharpness', async () => {
  await startSkia();
  phone.scene = await cornersPicture(1200, 1600);
  const camera = createRef<CameraHandle>();
  render(<Camera ref={camera} />);
  const { sample } = await preparePhoto(await camera.current!.shoot());
  expect([sample?.width, sample?.height, sample?.rgba.length]).toEqual([384, 512, 384 * 512 * 4]);
  expectNothingLeftBehind();
});

test('the camera asks for a bounded size on Android, and has a close-up lens with the same framing on an iPhone', () => {
  const onControls = jest.fn();
  render(<Camera closeUp onControls={onControls} />);
  const { pictureSize, selectedLens, zoom } = screen.getByTestId('native-camera').props;
  expect([onControls.mock.lastCall[0].closeUp, pictureSize, selectedLens, zoom]).toEqual(
    Platform.OS === 'ios' ? [true, undefined, 'Ultraweitwinkel-Rückkamera', 0.145] : [false, '4096x3072', undefined, 0],
  );
});

test('a pinch out and back magnifies evenly and ends at the widest', () => {
  const zooms = [2, 2, 0.5, 0.25].reduce((all, times) => [...all, magnified(all.at(-1)!, times)], [0]);
  const expected = Platform.OS === 'ios' ? [0, 0.145, 0.29, 0.145, 0] : [0, 0.2, 0.4, 0.2, 0];
  expect(zooms).toEqual(expected.map((zoom) => expect.closeTo(zoom)));
});

test('the frame turns with the last decisive tilt, also once the phone points down', () => {
  const watch = jest.spyOn(Accelerometer, 'addListener');
  const onReady = jest.fn();
  render(<Camera onReady={onReady} />);
  const sign = Platform.OS === 'ios' ? 1 : -1;
  const turnWhenPulled = (x: number, y: number, z: number) => {
    act(() => watch.mock.lastCall![0]({ x: x * sign, y: y * sign, z: z * sign, timestamp: 0 }));
    return onReady.mock.lastCall[0].turn;
  };
  const holds = [
    turnWhenPulled(-1, 0, 0),
    turnWhenPulled(0, -0.2, -1),
    turnWhenPulled(1, 0, 0),
    turnWhenPulled(0, -1, 0),
  ];
  expect(holds).toEqual([90, 90, 270, 0]);
});

test('a picture reaches the image view byte for byte', () => {
  const bytes = new Uint8Array(randomBytes(10_000));
  expect(createImageSource(bytes).uri).toBe(`data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`);
});

test('a photo that cannot be saved says why and leaves nothing behind', async () => {
  await expect(preparePhoto(pickedFile('cache/ImagePicker/a.jpg', Buffer.from('not a picture')))).rejects.toBeDefined();
  phone.diskIsFull = true;
  const shot = pickedFile('cache/ImagePicker/b.jpg', await cornersPicture(64, 48));
  await expect(preparePhoto(shot)).rejects.toThrow(StorageFullError);
  expectNothingLeftBehind();
});

test('a file outside the cache folder is never deleted', async () => {
  await preparePhoto(pickedFile('documents/own.jpg', await cornersPicture(64, 48)));
  expect(filesAtRest().map(({ name }) => name)).toEqual(['documents/own.jpg']);
});

test('a sweep waits for the photo being saved, then removes what libraries left', async () => {
  const picture = await cornersPicture(64, 48);
  for (const folder of ['Camera', 'ImageManipulator', 'DocumentPicker']) leaveFile(`cache/${folder}/old.jpg`, picture);
  const saving = preparePhoto(pickedFile('cache/ImagePicker/a.jpg', picture));
  sweepPlainFiles();
  expect(await saving).toMatchObject({ width: 64, height: 48 });
  expectNothingLeftBehind();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('camera access follows the answer %s', async (allowed, state) => {
  phone.cameraIsAllowed = allowed;
  const { result } = renderHook(useCameraAccess);
  expect(result.current.state).toBe('asking');
  await waitFor(() => expect(result.current.state).toBe(state));
});
