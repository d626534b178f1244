import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { CodeCamera } from '@/screens/scan/CodeCamera';

const renderCamera = () =>
  render(<CodeCamera formats={['code39', 'qr']} onRead={jest.fn()} fallback="Type the MRN." />);

test('the phone’s camera looks for the formats asked for', async () => {
  renderCamera();
  const camera = await screen.findByTestId('native-camera');
  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['code39', 'qr'] });
});

test('a denied camera leads to Settings, and to typing', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValueOnce({ granted: false } as never);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderCamera();
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText(/Type the MRN\.$/)).toBeTruthy();
});
