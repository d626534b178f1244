import 'react-native-gesture-handler/jestSetup';
import fs from 'node:fs';
import type { Engine } from '@clinic-photos/sync';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { App } from '@/App';
import { resumeFor } from '@/engine/resume';
import { launch, useRuntime } from '@/engine/runtime';
import { startClinic } from './clinic';
import { filesAtRest, phone, quitApp } from './phone';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** The real server, new for each test of a file that imports this one. */
export let clinic: Awaited<ReturnType<typeof startClinic>>;

configure({ asyncUtilTimeout: 30_000 });

// The timers that later clear a shared file and a finished save would keep Jest waiting.
const { setTimeout: startTimer } = globalThis;
Object.assign(globalThis, {
  setTimeout: (run: () => void, ms = 0, ...values: []) =>
    ms < 60_000 ? startTimer(run, ms, ...values) : (startTimer(run, ms) as unknown as NodeJS.Timeout).unref(),
});

const log = jest.spyOn(console, 'log');
// The real engine updates the screens in its own time, outside any `act`.
const { error } = console;
jest.spyOn(console, 'error').mockImplementation((...parts) => String(parts[0]).includes('act(...)') || error(...parts));

beforeEach(async () => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // NativeWind stays off under Jest unless it is asked.
  setupAllComponents();
  const styles = fs.readFileSync(`${process.env.PHONE_STYLES}/${Platform.OS}.css`, 'utf8');
  registerCSS(styles, { inlineRem: 16, grouping: ['^group(/.*)?'] });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  clinic = await startClinic();
}, 120_000);

afterEach(async () => {
  await endApp();
  await clinic.stop();
  // On a phone, a class that NativeWind must "upgrade" a view for remounts it, and loses what was typed inside.
  expect(log.mock.calls.flat().filter((line) => String(line).startsWith('CssInterop'))).toEqual([]);
});

export async function openApp(): Promise<Engine> {
  launch();
  const engine = await waitFor(() => {
    const runtime = useRuntime.getState();
    if (runtime.phase !== 'running') throw new Error('Not yet running');
    return runtime.engine;
  });
  render(<App />);
  return engine;
}

/** Opens the app for a doctor on an approved phone. */
export async function openSignedIn(): Promise<Engine> {
  const engine = await openApp();
  await engine.session.useServer(clinic.url);
  await engine.session.signIn(clinic.doctor);
  await clinic.approvePendingDevices();
  await screen.findByText('Patients');
  return engine;
}

/** As when the system ends it: only what is stored remains. */
export async function endApp() {
  const runtime = useRuntime.getState();
  if (runtime.phase !== 'running') return;
  appStateListeners.clear();
  await act(() => runtime.engine.stop());
  // First, since a screen that closes while its user is there gives up its draft.
  resumeFor(null);
  cleanup();
  useRuntime.setState({ phase: 'opening' }, true);
  AppState.currentState = 'active';
  quitApp();
}

export function moveAppTo(state: AppStateStatus, clockLeadMs = 0) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + clockLeadMs);
  AppState.currentState = state;
  if (state === 'background') phone.hasExtraTime = true;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  now.mockRestore();
}

export function leaveAppFor(awayMs: number) {
  moveAppTo('background', -awayMs);
  moveAppTo('active');
}

export function plainJpegs() {
  return filesAtRest().filter(({ bytes }) => bytes.includes('\xff\xd8\xff\xdb', 0, 'latin1'));
}

/** Nothing is laid out under jest, so the views that wait for their size are told it. */
export async function layOut(testId: string) {
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout: FRAME } });
}

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
