import type { Chart, Engine } from '@clinic-photos/sync';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';
import { endApp, layOut, openApp, openSignedIn, press } from '../support/app';
import { filesAtRest } from '../support/phone';
import { skiaModule, startSkia } from '../support/skia';

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string) =>
    void mockShared.push(require('node:fs').readFileSync(require('../support/phone').pathOf(uri))),
}));
const mockShared: Buffer[] = [];

const SIZE = { width: 800, height: 600 };
const near = (...colour: number[]) => colour.map((value) => expect.closeTo(value, -1.5));
const [RED, GREY, GREEN] = [near(255, 59, 48), near(128, 128, 128), near(0, 128, 0)];

/** The photo is 390 by 292.5, in the middle of a room of 390 by 844. */
const onPhoto = (x: number, y: number) => ({ x: x * 390, y: 422 + (y - 0.5) * 292.5, numberOfPointers: 1 });

const colourAt = async (picture: Uint8Array, left: number, top: number) => [
  ...(await sharp(picture).extract({ left, top, width: 1, height: 1 }).removeAlpha().raw().toBuffer()),
];

function overlayPicture(): Uint8Array {
  const surface = skiaModule.Skia.Surface.Make(390, 293);
  surface.getCanvas().drawPicture(screen.getByTestId('skia-picture').props.picture);
  return surface.makeImageSnapshot().encodeToBytes();
}

/** A dialog's button, which may share its name with the one that opened it. */
const pressLast = async (name: string) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);

async function exported(opener: string) {
  await press(opener);
  await screen.findByRole('radio', { name: 'Annotations on', checked: true });
  await pressLast('Export');
  await waitFor(() => expect(screen.queryByText('Annotations on')).toBeNull());
  return mockShared.pop()!;
}

async function addCourse(engine: Engine) {
  const patientId = await engine.write.createPatient({
    mrn: 'QC-1',
    fullName: 'Marisol Fictional',
    dob: '1980-02-29',
    sex: 'F',
  });
  const episodeId = await engine.write.createEpisode(patientId, { title: 'Shoulder', procedureDate: '2024-03-12' });
  for (const [phase, day, background] of [
    ['pre', '09', 'grey'],
    ['post', '19', 'green'],
  ] as const) {
    const content = new Uint8Array(
      await sharp({ create: { ...SIZE, channels: 3, background } })
        .jpeg()
        .toBuffer(),
    );
    const details = {
      patientId,
      episodeId,
      kind: 'photo',
      phase,
      capturedAt: `2024-03-${day}T10:00:00Z`,
      ...SIZE,
    } as const;
    await engine.write.addFile({ details, content, thumbnail: content });
  }
  return patientId;
}

test('on a phone, unsaved marks outlast the app, and Skia draws them in the editor, the viewer, Compare and both exports', async () => {
  const [engine] = await Promise.all([openSignedIn(), startSkia()]);
  const patientId = await addCourse(engine);
  fireEvent.press(await screen.findByText('Marisol Fictional'));
  await press(/^Pre photo, .*Stored$/);
  await press('Annotate');
  await layOut('editor-room');
  await screen.findByLabelText(/^Pre photo/);

  act(() => fireGestureHandler(getByGestureTestId('picture-tap'), [onPhoto(0.25, 0.25)]));
  fireEvent.changeText(await screen.findByLabelText('Note for point 1'), 'Upper trapezius');
  for (const name of ['Pen', 'Red', 'Broad']) fireEvent.press(await screen.findByRole('radio', { name }));
  const path = [0.2, 0.3, 0.5, 0.8].map((x) => onPhoto(x, 0.75));
  act(() => fireGestureHandler(getByGestureTestId('picture-drag'), path));
  await screen.findByLabelText('Annotations: 1 point, 1 stroke');

  await waitFor(async () => expect(await engine.drafts.read()).toContain('stroke'));
  await endApp();
  expect(filesAtRest().filter(({ bytes }) => bytes.includes('trapezius'))).toEqual([]);
  const relaunched = await openApp();
  const seen: { chart?: Chart } = {};
  await layOut('editor-room');
  relaunched.records.watchChart(patientId, (chart) => (seen.chart = chart), console.error);
  await screen.findByLabelText('Annotations: 1 point, 1 stroke');
  await screen.findByTestId('skia-picture');
  expect(await colourAt(overlayPicture(), 195, 219)).toEqual(RED);
  await press('Save');

  await screen.findByText('Version 1 · 1 point, 1 stroke');
  await waitFor(() => expect(seen.chart?.annotations[0]?.seq).toBeGreaterThan(0));
  expect(seen.chart?.annotations[0]?.items).toMatchObject([
    { type: 'point', x: 0.25, y: 0.25, text: 'Upper trapezius' },
    { type: 'stroke', x: 0.2, y: 0.75 },
  ]);
  await waitFor(async () => expect(await relaunched.drafts.read()).toBeNull());
  await layOut('pager-room');
  await screen.findByTestId('skia-picture');
  const photo = await exported('Export');
  expect([await colourAt(photo, 800, 900), await colourAt(photo, 800, 600)]).toEqual([RED, GREY]);
  const caption = await sharp(photo).extract({ left: 0, top: 1210, width: 1600, height: 80 }).raw().toBuffer();
  expect(caption.some((value) => value < 60)).toBe(true);

  await press('Compare');
  await layOut('compare-room');
  await screen.findByLabelText(/^After: Post photo/);
  for (const name of ['Opacity', 'Split']) {
    fireEvent.press(screen.getByRole('radio', { name }));
    await screen.findByLabelText(name === 'Split' ? 'Dividing line' : 'Opacity of the after photo');
    await screen.findByLabelText('Annotations: 1 point, 1 stroke');
  }
  fireEvent.press(screen.getByRole('radio', { name: 'Side by side' }));
  const pair = await exported('Export picture');
  const spots = [colourAt(pair, 856, 956), colourAt(pair, 856, 656), colourAt(pair, 2472, 956)];
  expect(await Promise.all(spots)).toEqual([RED, GREY, GREEN]);
  fireEvent.press(screen.getByRole('radio', { name: 'Opacity' }));
  const faded = await colourAt(await exported('Export picture'), 856, 656);
  expect(faded).not.toEqual(GREY);
  expect(faded).not.toEqual(GREEN);
  await press('File comparison');
  await screen.findByLabelText('Note');
  await pressLast('File');
  await waitFor(() => expect(seen.chart?.comparisons).toMatchObject([{ mode: 'opacity' }]));

  await press('Export picture');
  fireEvent.press(await screen.findByRole('radio', { name: 'Teaching' }));
  await press('Record consent');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Teaching/ }));
  await layOut('signature');
  await within(screen.getByTestId('signature')).findByTestId('skia-picture');
  act(() => fireGestureHandler(getByGestureTestId('signing'), path));
  await screen.findByRole('button', { name: 'Clear the signature' });
  await press('Save consent');
  await waitFor(() => expect(seen.chart?.records.consent).toMatchObject([{ purposes: ['teaching'] }]));
  await press('Export picture');
  fireEvent.press(await screen.findByRole('radio', { name: 'Teaching' }));
  await press('Add mask');
  await press('Confirm masks');
  await pressLast('Export');
  await waitFor(() => expect(mockShared).toHaveLength(1));
  const { width, height } = await sharp(mockShared[0]).metadata();
  expect(await colourAt(mockShared[0]!, Math.round(width / 2), Math.round(height * 0.43))).toEqual(near(0, 0, 0));
}, 300_000);
