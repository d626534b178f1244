import fs from 'node:fs';
import path from 'node:path';
import { dicomInMemory, dicomSummaryOf, readDicomHeader, localInstant, renderDicomFrame } from '@clinic-photos/domain';
import { type Chart, createEngine, type Engine } from '@clinic-photos/sync';
import { render, screen, waitFor } from '@testing-library/react-native';
import { PixelView } from '@/platform/pixel-view';
import { openPorts } from '@/platform/ports';
import { loadFrame, NotUploadedYet } from '@/screens/dicom/load-frame';
import { loadDicomLibraries } from '@/platform/dicom-libraries';
import {
  assertFrameIsExpected,
  type ExpectedDicom,
  expectedSummary,
} from '../../../../packages/domain/test/dicom-files';
import { startClinic } from '../support/clinic';
import { skiaModule, startSkia } from '../support/skia';

const FOLDER = path.join(__dirname, '../../../../../shared/data/dicom');
const load = (name: string) => fs.readFileSync(path.join(FOLDER, name));
const withSharedData = fs.existsSync(FOLDER) ? test : test.skip;
const eventually = <Result,>(check: () => Result) => waitFor(check, { timeout: 100_000 });
const isCompressed = ({ transferSyntax }: ExpectedDicom) => /^1\.2\.840\.10008\.1\.2\.[45]/.test(transferSyntax);

test.each([1, 3] as const)('the shader shows a frame of %i channels as the shared windowing does', async (channels) => {
  await startSkia();
  const [width, height, pointsPerSample] = [7, 5, 4];
  const scattered = Array.from({ length: width * height * channels }, (_, index) => index * 40_503);
  const samples = channels === 1 ? Uint16Array.from(scattered) : Uint8Array.from(scattered);
  const window = channels === 1 ? { center: 30_000, width: 90_000 } : { center: 100, width: 180 };
  const tone = { slope: 1.5, intercept: -20, inverted: channels === 1, window, curve: null };
  const frame = { width, height, channels, aspectRatio: width / height, reduced: false, frames: 1, ...tone, samples };
  const box = { width: width * pointsPerSample, height: height * pointsPerSample };
  render(<PixelView frame={frame} window={window} dragging={false} box={box} scale={1} />);

  const { picture } = (await screen.findByTestId('skia-picture', {}, { timeout: 30_000 })).props;
  const surface = skiaModule.Skia.Surface.Make(box.width, box.height);
  surface.getCanvas().drawPicture(picture);
  const drawn = surface.makeImageSnapshot().readPixels();
  const centres = Array.from({ length: width * height }, (_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)].map((place) => (place + 0.5) * pointsPerSample);
    return [...drawn.subarray((y! * box.width + x!) * 4).slice(0, 4)];
  });
  expect(centres.flat()).toEqual([...renderDicomFrame(frame, window).rgba]);
});

async function importAll(engine: Engine, files: ExpectedDicom[]) {
  const patientId = await engine.write.createPatient({
    mrn: 'QC-1',
    fullName: 'A Sample',
    dob: '1980-02-29',
    sex: 'F',
  });
  const episodeId = await engine.write.createEpisode(patientId, { title: 'Fracture', procedureDate: '2025-03-01' });
  const filing = { patientId, episodeId, kind: 'dicom', phase: 'pre', capturedAt: localInstant(Date.now()) } as const;
  for (const expected of files) {
    const content = new Uint8Array(load(expected.file));
    expect(dicomSummaryOf(await readDicomHeader(await loadDicomLibraries(), dicomInMemory(content)))).toMatchObject(
      expectedSummary(expected),
    );
    await engine.write.addFile({ details: { ...filing, fileName: expected.file }, content, thumbnail: null });
  }
  let chart: Chart | undefined;
  engine.records.watchChart(
    patientId,
    (latest) => (chart = latest),
    (error) => Promise.reject(error),
  );
  await eventually(() => expect(chart?.media).toHaveLength(files.length));
  return (name: string) => chart!.media.find(({ fileName }) => fileName === name)!;
}

withSharedData(
  'every public DICOM file opens: at once if uncompressed, else through the server, and then offline (needs ../shared/data)',
  async () => {
    const files: ExpectedDicom[] = JSON.parse(load('expected.json').toString()).files;
    const compressed = files.filter(isCompressed);
    const clinic = await startClinic();
    const engine = createEngine(await openPorts());
    try {
      await engine.start();
      await engine.session.useServer(clinic.url);
      await engine.session.signIn(clinic.doctor);
      await clinic.approvePendingDevices();
      await eventually(() => expect(engine.status.getState().session.phase).toBe('active'));
      await clinic.setOnline(false);
      expect(() => new TextDecoder('latin1')).toThrow();
      // A phone has no Buffer, and this mark keeps the full decoder from using Node's.
      Object.assign(Buffer, { TYPED_ARRAY_SUPPORT: true });
      const mediaOf = await importAll(engine, files);
      const open = (name: string) => loadFrame(engine.files, mediaOf(name));

      for (const expected of files) {
        if (!expected.hasPixelData) await expect(open(expected.file)).rejects.toThrow('holds no image');
        else if (isCompressed(expected)) await expect(open(expected.file)).rejects.toThrow(NotUploadedYet);
        else assertFrameIsExpected(await open(expected.file), expected);
      }

      await clinic.setOnline(true);
      engine.wake();
      await eventually(() => expect(files.filter(({ file }) => mediaOf(file).uploadState !== 'stored')).toEqual([]));
      const [unseen, ...seen] = compressed.reverse();
      for (const expected of seen) assertFrameIsExpected(await open(expected.file), expected);

      await clinic.setOnline(false);
      expect(await open('MR_small_RLE.dcm')).toEqual(await open('MR_small.dcm'));
      await expect(open(unseen!.file)).rejects.toThrow('made to fail');
      await clinic.setOnline(true);
      assertFrameIsExpected(await open(unseen!.file), unseen!);
    } finally {
      Reflect.deleteProperty(Buffer, 'TYPED_ARRAY_SUPPORT');
      await engine.stop();
      await clinic.stop();
    }
  },
  300_000,
);
