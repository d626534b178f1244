import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { confirm, ConfirmHost } from '@/components/confirm';
import { CodeScanner } from '@/platform/code-scanner';
import { createSteadyReading } from '@/platform/code-scanner/steady-reading';
import { DateInput } from '@/platform/date-input';
import { CodeCamera } from '@/screens/scan/CodeCamera';

test('the scanner reports a code once, and only after two frames agree', () => {
  const onRead = jest.fn();
  render(<CodeScanner formats={['code39']} onRead={onRead} />);
  for (const [frame, data] of ['QC-151', 'QC-157', 'QC-751', 'QC-157', 'QC-157', 'QC-157'].entries()) {
    const nativeEvent = { type: 'code39', data, cornerPoints: [{ x: frame, y: 0 }] };
    screen.getByTestId('native-camera').props.onBarcodeScanned({ nativeEvent });
  }
  expect(onRead.mock.calls).toEqual([[['QC-157']]]);
});

test('a code that left the view is reported again', () => {
  const steadyCodes = createSteadyReading();
  expect([0, 100, 200, 9000, 9100].map((now) => steadyCodes('A', now))).toEqual([null, ['A'], null, null, ['A']]);
});

test('with two codes in view the scanner asks which, and it is zoomed in and has a torch', async () => {
  const onRead = jest.fn();
  render(<CodeCamera formats={['code39']} onRead={onRead} fallback="" />);
  const camera = await screen.findByTestId('native-camera');
  fireEvent.press(screen.getByLabelText('Torch'));
  expect(camera.props).toMatchObject({ enableTorch: true, zoom: Platform.OS === 'ios' ? 0.145 : 0.2 });
  for (const [frame, data] of ['QC-1', 'VISIT-9', 'QC-1', 'VISIT-9'].entries()) {
    act(() => camera.props.onBarcodeScanned({ nativeEvent: { type: 'code39', data, cornerPoints: [{ x: frame }] } }));
  }
  expect(onRead).not.toHaveBeenCalled();
  expect(screen.queryByTestId('native-camera')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'QC-1' }));
  expect(onRead.mock.calls).toEqual([['QC-1']]);
});

test('the date picker runs in UTC, so a date never moves with the zone', () => {
  const onChange = jest.fn();
  render(<DateInput value="1961-12-31" max="2027-01-06" onChange={onChange} accessibilityLabel="Date of birth" />);
  expect(screen.getByText('31 Dec 1961')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Date of birth' }));

  const picker =
    Platform.OS === 'ios'
      ? screen.getByTestId('date-wheels').props
      : jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0];
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('1961-12-31T12:00:00Z') });
  for (const instant of ['1994-12-31T00:00:00Z', '1994-12-31T23:59:00Z']) picker.onValueChange({}, new Date(instant));
  expect(onChange.mock.calls).toEqual([['1994-12-31'], ['1994-12-31']]);
});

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

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

test('on iOS a question is answered only once its dialog has gone, and another can follow', async () => {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ConfirmHost />
    </SafeAreaProvider>,
  );
  const answers: boolean[] = [];
  async function askTwice() {
    answers.push(await confirm({ title: 'Discard?', confirmLabel: 'Discard' }));
    answers.push(await confirm({ title: 'Sign out?', confirmLabel: 'Sign out' }));
  }
  act(() => void askTwice());

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  // Promises settle, but no timer runs.
  for (let turn = 0; turn < 20; turn++) await Promise.resolve();
  expect(answers).toEqual(Platform.OS === 'ios' ? [] : [true]);

  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(answers).toEqual([true, false]));
  expect(screen.queryByText('Sign out?')).toBeNull();
});
