import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { alignmentError, changedPhoto, loadScene, photoOf } from '../bench/alignment/changes';
import { seededRandom } from '../demo/drawings/svg';
import { alignedSwitch, compareScreen, fileComparison, filedComparisons, openCompare } from './screens/compare';
import { button, choose, dialog, field, heading, shown } from './screens/controls';
import { countPainted, mediaTiles, openCourse, patientDetail } from './screens/patient-detail';
import { unlock } from './screens/session';
import { chooseFromChartMenu } from './screens/filing';
import { openPatient } from './screens/patient-list';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PASSWORD,
  PATIENT,
  releaseTest,
  seedChart,
  sha256,
  test,
} from './support';

/** A pre photo, an unrelated post photo, and a follow-up that is the pre photo with known changes. */
async function seedCourse(clinic, details = {}) {
  const { patient, episode } = await seedChart(clinic, details);
  const [scene, other] = [await loadScene(await generatedPhoto(1)), await loadScene(await generatedPhoto(2))];
  const changed = await changedPhoto(scene, other, seededRandom(4));
  const add = ({ jpeg, width, height }, phase, day) =>
    clinic.doctor.api.addFile(episode, jpeg, {
      width,
      height,
      phase,
      view: 'face.front',
      capturedAt: `${day}T10:00:00Z`,
    });
  await add(await photoOf(scene), 'pre', '2024-03-09');
  await add(await photoOf(other), 'post', '2024-03-19');
  await add(changed, 'followup', '2024-04-23');
  return { patient, scene, changed };
}

/** The after photo's corners as the page draws them, as a matrix to fractions of the before photo. */
const drawnMatrix = (page) =>
  compareScreen(page).evaluate((screen) => {
    const photo = screen.querySelector('[data-testid="after-photo"]');
    const lying = screen.querySelector('[data-testid="before-photo"]');
    // Side by side, the before photo is brought over to the after photo's pane.
    const [frame, ownPane, pane] = [lying, lying.parentElement, photo.parentElement].map((each) =>
      each.getBoundingClientRect(),
    );
    frame.x += pane.x - ownPane.x;
    frame.y += pane.y - ownPane.y;
    const [origin, right, down] = [
      [0, 0],
      [100, 0],
      [0, 100],
    ].map(([left, top]) => {
      const probe = photo.appendChild(document.createElement('div'));
      probe.style.cssText = `position:absolute;left:${left}%;top:${top}%`;
      const { x, y } = probe.getBoundingClientRect();
      probe.remove();
      return { x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height };
    });
    return [right.x - origin.x, down.x - origin.x, origin.x, right.y - origin.y, down.y - origin.y, origin.y];
  });

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(dialog(page), 'Export').click()]);
  expect(file.suggestedFilename()).toMatch(name);
  return readFile(await file.path());
}

async function exported(page, choice) {
  await button(page, 'Export picture').click();
  await choose(dialog(page), choice);
  await dialog(page).getByAltText('Preview of the export').waitFor();
  return download(page, /^comparison-[\d-]+-[0-9a-f]{8}\.jpg$/);
}

async function fromMore(page, action) {
  await button(compareScreen(page), 'More').click();
  await button(dialog(page), action).click();
}

const exportEvents = async (clinic, { id }) =>
  (await clinic.admin.api.get(`/audit-events?patientId=${id}&action=export`)).items;

test('acceptance check 7: a comparison aligns, is filed and exported, and a therapist sees it as filed', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const { patient, scene, changed } = await seedCourse(clinic, { fullName: 'محمد 山田 <b>Placeholder' });
  const { page } = await openDevice({ role: 'doctor' });
  const screen = compareScreen(page);
  await openPatient(page, patient.fullName);
  await openCompare(page);
  await screen.getByText('45 days apart · Aligned, not scaled').waitFor();
  expect(await screen.innerText()).toMatch(/Before\s+9 Mar 2024\s+Pre-[^]*After\s+23 Apr 2024\s+Follow-up, day 42/);
  await fromMore(page, 'Match sizes');
  await screen.getByRole('alert').getByText('Sizes were matched, so they cannot be compared').waitFor();
  expect(alignmentError(await drawnMatrix(page), changed, scene)).toBeLessThan(0.005);

  await alignedSwitch(page).click();
  await expect.poll(async () => (await drawnMatrix(page))[1]).toBeCloseTo(0);
  await page.keyboard.press('a');
  await button(screen, /10 days apart/).click();
  await screen.getByText('No sure match was found').waitFor();
  await button(screen, /45 days apart/).click();
  await page.keyboard.press('s');
  await screen.getByRole('alert').getByText('captured later').waitFor();
  await page.keyboard.press('s');
  await screen.getByRole('alert').getByText('captured later').waitFor({ state: 'hidden' });

  await choose(screen, 'Split');
  await screen.getByRole('slider').press('End');
  await screen.getByRole('slider').blur();
  await page.keyboard.press('+');
  const scales = (on) =>
    compareScreen(on)
      .getByTestId('zoom-box')
      .evaluateAll((all) => all.map((box) => new DOMMatrix(box.style.transform).a));
  await expect.poll(() => scales(page)).toEqual([1.5, 1.5]);
  expect(await accessibilityProblems(page)).toEqual([]);
  await fileComparison(page, 'Swelling has settled');

  const [plain, named] = [await exported(page, 'Without details'), await exported(page, 'With details')];
  expect((await sharp(named).metadata()).height).toBeGreaterThan((await sharp(plain).metadata()).height);
  await expect
    .poll(() => exportEvents(clinic, patient))
    .toMatchObject([{ targetType: 'comparison' }, { targetType: 'comparison' }]);
  const drawn = await drawnMatrix(page);
  await button(screen, 'Close').click();
  expect(await filedComparisons(page).innerText()).toMatch(/9 Mar 2024 – 23 Apr 2024[^]*sizes cannot be compared/);

  const [{ afterMediaId }] = await api.records('comparison');
  const items = [{ type: 'label', x: 0.5, y: 0.5, text: 'Added later', color: 'red' }];
  await api.post('/annotations', { id: randomUUID(), mediaId: afterMediaId, items, visibleDefault: true });
  const { page: second } = await openDevice({ role: 'therapist', size: 'phone' });
  await openPatient(second, patient.fullName);
  await filedComparisons(second).click();
  await second.getByRole('slider', { name: 'Dividing line' }).waitFor();
  await alignedSwitch(second).waitFor();
  expect(await drawnMatrix(second)).toEqual(drawn.map((value) => expect.closeTo(value, 2)));
  expect(await scales(second)).toEqual([1.5, 1.5]);
  expect(await compareScreen(second).innerText()).toMatch(/cannot be compared[^]*Swelling has settled/);
  expect(await compareScreen(second).getByTestId('annotation-overlay').count()).toBe(0);
  expect(await button(compareScreen(second), /File comparison|Export/).count()).toBe(0);

  // The keyboard alone aligns by hand: the same two spots on both photos, which is no change at all.
  await openCompare(page);
  await fromMore(page, 'Align by hand');
  for (const [round, arrow] of ['ArrowLeft', 'ArrowRight'].entries()) {
    for (let step = 0; step < 5 * (round + 1); step++) await page.keyboard.press(arrow);
    for (const placed of [1, 2]) {
      await page.keyboard.press('x');
      await expect.poll(() => screen.getByTestId('landmark').count()).toBe(2 * round + placed);
    }
  }
  await page.keyboard.press('a');
  await expect.poll(async () => (await drawnMatrix(page))[1]).toBeCloseTo(0);

  await button(screen, 'Filed').click();
  await button(dialog(page), 'Withdraw').click();
  await field(dialog(page), 'Reason').fill('Wrong visit');
  await button(dialog(page), 'Withdraw').click();
  await button(screen, 'File comparison').waitFor();
  await compareScreen(second).getByText('Withdrawn: Wrong visit').waitFor();
});

releaseTest(
  'offline, a pair opens aligned, two spots align it by hand, and the filing arrives later',
  async ({ clinic, openDevice }) => {
    const { api } = clinic.doctor;
    const { patient, scene, changed } = await seedCourse(clinic);
    await expect.poll(() => api.records('alignment'), { timeout: 60_000 }).toHaveLength(2);
    const device = await openDevice({ role: 'doctor', size: 'phone' });
    const { page } = device;
    const screen = compareScreen(page);
    await openPatient(page, patient.fullName);
    await expect.poll(() => countPainted(mediaTiles(page))).toBe(3);
    await device.goOffline();
    await openCompare(page);
    await alignedSwitch(page).waitFor();
    await screen.getByTestId('after-caption').click();
    await button(dialog(page), /^Post, /).click();
    await button(screen, 'Align by hand').waitFor();
    await button(screen, /45 days apart/).click();

    await fromMore(page, 'Align by hand');
    for (const share of [0.3, 0.7]) {
      const spot = { x: share * changed.width, y: share * changed.height };
      for (const [role, { x, y }, { width }] of [
        ['before', changed.inScene(spot), scene],
        ['after', spot, changed],
      ]) {
        const pane = await screen.getByTestId(`${role}-pane`).boundingBox();
        await page.mouse.click(pane.x + (x * pane.width) / width, pane.y + (y * pane.width) / width);
      }
    }
    expect(await accessibilityProblems(page)).toEqual([]);
    await button(screen, 'Align').click();
    await fromMore(page, 'Match sizes');
    await fileComparison(page);
    expect(await api.records('comparison')).toEqual([]);

    await device.goOnline();
    await expect.poll(() => api.records('comparison')).toHaveLength(1);
    const [{ alignment }] = await api.records('comparison');
    expect(alignmentError(alignment, changed, scene)).toBeLessThan(0.03);
  },
);

test('a teaching picture needs consent and has its masks burnt in; the course prints; Show patient ends in the lock', async ({
  clinic,
  openDevice,
}) => {
  const { patient, episode, photos } = await seedChart(clinic, {
    photos: [
      { phase: 'pre', capturedAt: '2024-03-09T10:00:00Z' },
      { phase: 'post', capturedAt: '2024-03-19T10:00:00Z' },
    ],
  });
  const paper = await clinic.doctor.api.addFile(episode, Buffer.from('%PDF-1.4'), { kind: 'document' });
  await clinic.doctor.api.addPatient({ ...PATIENT, mrn: 'OTHER-1', fullName: 'Other Person' });
  for (const [index, { id: mediaId }] of photos.entries()) {
    const items = [{ type: 'stroke', x: 0.5, y: 0.8, width: 0.1, color: '#00FF00' }];
    await clinic.doctor.api.post('/annotations', { id: randomUUID(), mediaId, items, visibleDefault: index === 0 });
  }
  const { page } = await openDevice({ role: 'doctor' });
  const drag = async (over, from, to) => {
    const { x, y, width, height } = await over.boundingBox();
    await page.mouse.move(x + from * width, y + from * height);
    await page.mouse.down();
    await page.mouse.move(x + to * width, y + to * height, { steps: 5 });
    await page.mouse.up();
  };
  const startTeaching = async () => {
    await button(page, 'Export picture').click();
    await choose(dialog(page), 'Teaching');
  };
  await openPatient(page, patient.fullName);
  await openCompare(page);
  const marked = await exported(page, 'Without details');
  const isGreen = async (left) => {
    const [red, green, blue] = await sharp(marked).extract({ left, top: 1016, width: 1, height: 1 }).raw().toBuffer();
    return green - red - blue > 240;
  };
  // The screen hides the after photo's marks.
  expect([await isGreen(856), await isGreen(2472)]).toEqual([true, false]);
  await startTeaching();
  expect(await button(dialog(page), /Export|Print|Confirm/).count()).toBe(0);
  await button(dialog(page), 'Record consent').click();
  for (const name of [/^Care/, /^Teaching/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save consent').click();
  await page.getByText('Sign in the box').waitFor();
  await drag(shown(page, 'signature'), 0.2, 0.7);
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Save consent').click();

  await startTeaching();
  await button(dialog(page), 'Confirm masks').click({ trial: true });
  await drag(dialog(page).getByTestId('zoom-box'), 0.2, 0.4);
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(dialog(page), 'Confirm masks').click();
  const picture = sharp(await download(page, /^teaching-[0-9a-f]{8}\.jpg$/));
  const { width, height, exif } = await picture.metadata();
  const masked = { left: Math.round(width * 0.22), top: Math.round(height * 0.22), width: 400, height: 200 };
  expect([exif, Math.max(...new Set(await picture.extract(masked).raw().toBuffer()))]).toEqual([undefined, 0]);
  await expect
    .poll(() => exportEvents(clinic, patient))
    .toMatchObject([{ reason: 'teaching' }, { reason: 'teaching' }, {}, {}]);
  await button(compareScreen(page), 'Close').click();

  await patientDetail(page).getByTestId('consent-row').getByText('Care, teaching').click();
  await shown(page, 'consent-entry').getByText(`Signed by ${patient.fullName}, the patient`).waitFor();
  await button(page, 'Withdraw consent for teaching').click();
  await field(dialog(page), 'Reason').fill('Asked by phone');
  await button(dialog(page), 'Withdraw').click();
  await page.getByText('Withdrawn for teaching').waitFor();
  await page.keyboard.press('Escape');
  await patientDetail(page).getByText('Care · Teaching withdrawn').waitFor();

  await button(await openCourse(page), 'Course sheet').click();
  const printed = page.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver(
          () => document.querySelector('iframe') && resolve(document.querySelector('iframe').srcdoc),
        ).observe(document.body, { childList: true }),
      ),
  );
  await button(dialog(page), 'Print or save as PDF').click();
  expect(await printed).toMatch(new RegExp(`${patient.fullName}.*Scar revision.*<image .*<image `));
  await button(page, 'Back').click();

  await chooseFromChartMenu(page, 'Select photos');
  for (const tile of await mediaTiles(page).all()) await tile.click();
  await button(shown(page, 'selection-bar'), 'Export').click();
  const zipped = Object.values(unzipSync(await download(page, /^files-.*\.zip$/)));
  expect(zipped.map((file) => sha256(file)).sort()).toEqual([...photos, paper].map((each) => each.sha256).sort());
  await button(page, 'End selection').click();

  await chooseFromChartMenu(page, 'Show patient');
  await shown(page, 'shown-tile').first().click();
  for (const key of ['Escape', 'Escape', '/']) await page.keyboard.press(key);
  await button(shown(page, 'show-patient'), 'Done').waitFor();
  expect(await page.locator('body').innerText()).not.toContain('Other Person');
  await page.goBack();
  await heading(page, 'Locked').waitFor();
  expect(await page.locator('body').innerText()).not.toContain('Other Person');
  await unlock(page, PASSWORD);
  await patientDetail(page).waitFor();
});
