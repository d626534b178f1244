import 'react-native-gesture-handler/jestSetup';
import { createEngine } from '@clinic-photos/sync';
import type { Engine } from '@clinic-photos/sync';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EngineContext } from '@/engine';
import { SessionScope } from '@/engine/SessionScope';
import { Navigator } from '@/navigation/Navigator';
import { openPorts } from '@/platform/ports';
import { startClinic } from '../support/clinic';
import { filesAtRest, phone } from '../support/phone';
import { noisePicture } from '../support/pictures';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// No date is picked here, and on Android the import alone needs the native module.
jest.mock('@react-native-community/datetimepicker', () => ({}));
configure({ asyncUtilTimeout: 20_000 });
// The real engine updates the screens in its own time, outside any `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const METRICS = { frame: FRAME, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

async function signIn(engine: Engine, clinic: Awaited<ReturnType<typeof startClinic>>) {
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

/** Nothing is laid out under jest, so the views that wait for their size are told it. */
function layOut(testId: string) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: FRAME } });
}

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('on a phone, a shot goes from the shutter to the chart and opens in the viewer', async () => {
  const clinic = await startClinic();
  const engine = createEngine(await openPorts());
  try {
    const user = await signIn(engine, clinic);
    await engine.write.createPatient({ mrn: 'QC-1', fullName: 'Marisol Fictional', dob: '1980-02-29', sex: 'F' });
    phone.scene = await noisePicture(640, 480);
    render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <EngineContext value={engine}>
          <SessionScope user={user}>
            <Navigator role={user.role} />
          </SessionScope>
        </EngineContext>
      </SafeAreaProvider>,
    );

    fireEvent.press(await screen.findByText('Marisol Fictional'));
    await press('Capture');
    fireEvent.changeText(await screen.findByLabelText('Body site'), 'Chin');
    layOut('viewfinder-room');
    await press('Take photo');
    await screen.findByText('1 photo saved');
    await press('Flash: off');
    await press('Flip camera');
    expect(screen.getByTestId('native-camera').props).toMatchObject({
      flashMode: 'auto',
      facing: 'front',
      mirror: false,
    });
    fireEvent.changeText(screen.getByLabelText('Body site'), 'Heel');
    await press(/^Shot list/);
    await press(/^Wound/);
    await press('Take photo');
    await screen.findByLabelText('Locating shot, saved');
    await screen.findByText('Close-up with ruler · 2 of 2');
    fireEvent.press(screen.getByRole('radio', { name: 'Post' }));
    await screen.findByTestId('before-overlay');
    expect(filesAtRest().filter(({ bytes }) => bytes.includes('\xff\xd8\xff\xdb', 0, 'latin1'))).toEqual([]);
    await press('Done');
    await press(/^Pre photo, .*, Chin, Stored$/);
    await screen.findByText('Visit · Chin');
    layOut('pager-room');

    expect(await screen.findByLabelText(/^Pre photo, .*, Chin$/)).toBeTruthy();
    expect(phone.bitmaps.size).toBe(0);
  } finally {
    await act(() => engine.stop());
    await clinic.stop();
  }
}, 300_000);
