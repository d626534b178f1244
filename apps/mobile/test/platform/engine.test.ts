import { once } from 'node:events';
import { createServer } from 'node:net';
import { localInstant } from '@clinic-photos/domain';
import { createEngine, type Engine } from '@clinic-photos/sync';
import { waitFor } from '@testing-library/react-native';
import { preparePhoto } from '@/platform/photo';
import { openPorts } from '@/platform/ports';
import { startClinic } from '../support/clinic';
import { filesAtRest, installApp, leaveFile, moveAppFolder, uninstallApp } from '../support/phone';
import { noisePicture } from '../support/pictures';

const PATIENT = { mrn: 'QC-00157', fullName: 'Marisol Fictional', dob: '1980-02-29', sex: 'F' } as const;

let clinic: Awaited<ReturnType<typeof startClinic>>;
let engine: Engine;

beforeAll(async () => (clinic = await startClinic()));
afterAll(() => clinic.stop());

const eventually = <Result>(check: () => Result) => waitFor(check, { timeout: 30_000 });
const status = () => engine.status.getState();

async function launch() {
  engine = createEngine(await openPorts());
  await engine.start();
}

async function enrol() {
  await launch();
  await engine.session.useServer(clinic.url);
  await engine.session.signIn(clinic.doctor);
  expect(status().session.phase).toBe('pending');
  await clinic.approvePendingDevices();
  await eventually(() => expect(status().session.phase).toBe('active'));
}

/** The names of the files that hold patient details, or a run of bytes from any of the pictures. */
function readableFiles(...pictures: Uint8Array[]) {
  const runs = pictures.flatMap((jpeg) => [0, jpeg.length >> 1].map((at) => Buffer.from(jpeg.subarray(at, at + 24))));
  const telltales = [PATIENT.fullName, PATIENT.mrn, 'Rhinoplasty', ...runs];
  return filesAtRest()
    .filter(({ bytes }) => telltales.some((telltale) => bytes.includes(telltale)))
    .map(({ name }) => name);
}

test('a photo taken while the server is down outlives a restart and a move of the app’s folder, and reaches a second phone, never readable at rest', async () => {
  try {
    await enrol();
    await clinic.setOnline(false);
    const patientId = await engine.write.createPatient(PATIENT);
    const episodeId = await engine.write.createEpisode(patientId, {
      title: 'Rhinoplasty',
      procedureDate: '2025-03-01',
    });
    const picked = { uri: leaveFile('cache/ImagePicker/a.jpg', await noisePicture(1600, 1200)) };
    const { jpeg, thumbnail, width, height } = await preparePhoto({ picked });
    const capturedAt = localInstant(Date.now());
    const details = { patientId, episodeId, kind: 'photo', phase: 'pre', capturedAt, width, height } as const;
    await engine.write.addFile({ details, content: jpeg, thumbnail });
    expect(readableFiles(jpeg, thumbnail)).toEqual([]);

    await engine.stop();
    moveAppFolder();
    await launch();
    expect(status()).toMatchObject({ session: { phase: 'locked' }, pendingFiles: 1 });
    await clinic.setOnline(true);
    await engine.session.unlock();
    engine.wake();
    await eventually(() => expect(status().unsentCount).toBe(0));
    expect(readableFiles(jpeg, thumbnail)).toEqual([]);

    await engine.stop();
    uninstallApp();
    installApp();
    await enrol();
    const media = await eventually(async () => {
      const chart = await engine.records.readChart(patientId);
      expect(chart).toMatchObject({ patient: PATIENT, media: [{ uploadState: 'stored' }] });
      return chart.media[0]!;
    });
    expect(Buffer.from(jpeg).equals((await engine.files.read(media, 'content'))!)).toBe(true);
    expect(readableFiles(jpeg, thumbnail)).toEqual([]);

    leaveFile('cache/control.jpg', jpeg);
    expect(readableFiles(jpeg)).toEqual(['cache/control.jpg']);
  } finally {
    await engine.stop();
  }
}, 120_000);

test('the cause of a failed first connection comes through Expo’s fetch', async () => {
  const gone = createServer().listen(0, '127.0.0.1');
  await once(gone, 'listening');
  const { port } = gone.address();
  await once(gone.close(), 'close');
  await launch();
  try {
    await expect(engine.session.useServer(`127.0.0.1:${port}`)).rejects.toThrow('No server is running at this address');
  } finally {
    await engine.stop();
  }
});
