import { StorageFullError } from '@clinic-photos/sync';
import { render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, type CameraHandle, useCameraAccess } from '@/platform/camera';
import { preparePhoto, sweepPlainFiles } from '@/platform/photo';
import { filesAtRest, leaveFile, phone } from '../support/phone';
import { cornersPicture, describePicture } from '../support/pictures';
import { startSkia } from '../support/skia';
import { PHOTO_CONTRACT, uprightJpeg } from './photo-contract';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaModule);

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
  expect(onReady).toHaveBeenLastCalledWith({ width: 3072, height: 4096, previewIsMirrored: facing === 'front' });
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
