import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { alignmentError, changedPhoto, loadScene, photoOf } from '../bench/alignment/changes';
import { seededRandom } from '../demo/drawings/svg';
import { alignedSwitch, compareScreen, fileComparison, filedComparisons, openCompare } from './screens/compare';
import { button, choose, dialog } from './screens/controls';
import { openPatient } from './screens/patient-list';
import { accessibilityProblems, expect, generatedPhoto, pictureDistance, screenshot, seedChart, test } from './support';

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
    const frame = photo.parentElement.getBoundingClientRect();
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

async function exported(page, choice) {
  await button(page, 'Export picture').click();
  await choose(dialog(page), choice);
  const [download] = await Promise.all([page.waitForEvent('download'), button(dialog(page), 'Export').click()]);
  expect(download.suggestedFilename()).toMatch(/^comparison-[\d-]+\.jpg$/);
  return readFile(await download.path());
}

test('acceptance check 7: a comparison aligns, is filed and exported, and a therapist sees the same', async ({
  clinic,
  openDevice,
}) => {
  const { patient, scene, changed } = await seedCourse(clinic, { fullName: 'محمد 山田 <b>Placeholder' });
  const { page } = await openDevice({ role: 'doctor' });
  const screen = compareScreen(page);
  await openPatient(page, patient.fullName);
  await openCompare(page);
  await alignedSwitch(page).waitFor();
  expect(await screen.innerText()).toMatch(/Pre\s+9 Mar 2024[^]*6 weeks apart[^]*Follow-up\s+23 Apr 2024/);
  await screen.getByRole('switch', { name: 'Match sizes' }).click();
  await screen.getByText('Sizes were matched, so they cannot be compared').waitFor();
  expect(alignmentError(await drawnMatrix(page), changed, scene)).toBeLessThan(0.005);

  await page.keyboard.press('+');
  const scales = () =>
    screen.getByTestId('zoom-box').evaluateAll((all) => all.map((box) => new DOMMatrix(box.style.transform).a));
  await expect.poll(scales).toEqual([1.5, 1.5]);
  await page.keyboard.press('0');
  await alignedSwitch(page).click();
  await expect.poll(async () => (await drawnMatrix(page))[1]).toBeCloseTo(0);
  await page.keyboard.press('a');
  await alignedSwitch(page).waitFor();
  await button(screen, 'Earlier visit').click();
  await screen.getByText('No sure match was found').waitFor();
  await button(screen, 'Later visit').click();
  await button(screen, /Swap the photos/).click();
  await screen.getByRole('alert').getByText('captured later').waitFor();
  await button(screen, /Swap the photos/).click();

  await choose(screen, 'Opacity');
  await screen.getByRole('slider').press('End');
  await expect.poll(() => screen.getByTestId('faded-photo').evaluate((photo) => photo.style.opacity)).toBe('1');
  await choose(screen, 'Wipe');
  await page.keyboard.press('ArrowLeft');
  await expect.poll(() => screen.getByRole('slider').getAttribute('aria-valuenow')).toBe('95');
  expect(await accessibilityProblems(page)).toEqual([]);
  await fileComparison(page, 'Swelling has settled');

  const [plain, named] = [await exported(page, 'Without details'), await exported(page, 'With details')];
  const pane = (left) => sharp(plain).extract({ left, top: 56, width: 1600, height: 1200 }).toBuffer();
  expect(await pictureDistance(await pane(56), await generatedPhoto(1))).toBeLessThan(3);
  expect((await sharp(named).metadata()).height).toBeGreaterThan((await sharp(plain).metadata()).height);
  const exports = async () =>
    (await clinic.admin.api.get(`/audit-events?patientId=${patient.id}`)).items.filter(
      ({ action }) => action === 'export',
    );
  await expect.poll(exports).toMatchObject([{ targetType: 'comparison' }, { targetType: 'comparison' }]);
  const drawn = await drawnMatrix(page);
  await button(screen, 'Close').click();
  expect(await filedComparisons(page).innerText()).toContain('9 Mar 2024 – 23 Apr 2024');

  const { page: second } = await openDevice({ role: 'therapist', size: 'phone' });
  await openPatient(second, patient.fullName);
  await filedComparisons(second).click();
  await second.getByRole('slider', { name: 'Wipe' }).waitFor();
  await alignedSwitch(second).waitFor();
  expect(await drawnMatrix(second)).toEqual(drawn.map((value) => expect.closeTo(value, 2)));
  expect(await compareScreen(second).innerText()).toContain('Swelling has settled');
  expect(await button(compareScreen(second), /File|Export/).count()).toBe(0);
  await screenshot(second, 'compare-filed');

  // The keyboard alone sets landmarks: the same two spots on both photos, which is no change at all.
  await openCompare(page);
  await button(screen, 'Landmarks').press('Enter');
  for (const [round, arrow] of ['ArrowLeft', 'ArrowRight'].entries()) {
    for (let step = 0; step < 5 * (round + 1); step++) await page.keyboard.press(arrow);
    for (const placed of [1, 2]) {
      await page.keyboard.press('x');
      await expect.poll(() => screen.getByTestId('landmark').count()).toBe(2 * round + placed);
    }
  }
  await page.keyboard.press('a');
  await screen.getByText('turned and shifted, and not scaled').waitFor();
  await button(screen, 'Close').click();

  const [{ afterMediaId }] = await clinic.doctor.api.records('comparison');
  await clinic.doctor.api.post(`/media/${afterMediaId}/delete`, { reason: 'Out of focus' });
  await compareScreen(second).getByText('The after photo was deleted').waitFor();
  await filedComparisons(page).getByText('The after photo was deleted').waitFor();
});

test('offline, two landmarks align a chosen pair, and the filing arrives later', async ({ clinic, openDevice }) => {
  const { patient, scene, changed } = await seedCourse(clinic);
  const device = await openDevice({ role: 'doctor', size: 'phone' });
  const { page } = device;
  const screen = compareScreen(page);
  await openPatient(page, patient.fullName);
  await openCompare(page);
  await screen.getByTestId('after-photo').locator('img').first().waitFor();
  await device.goOffline();
  await screen.getByTestId('after-caption').click();
  await button(dialog(page), /^Post, /).click();
  await screen.getByText('Offline. You can still align').waitFor();
  await screen.getByTestId('after-caption').click();
  await button(dialog(page), /^Follow-up, /).click();

  await button(screen, 'Landmarks').click();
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
  await screenshot(page, 'compare-landmarks');
  await button(screen, 'Align').click();
  await alignedSwitch(page).waitFor();
  await screen.getByRole('switch', { name: 'Match sizes' }).click();
  await fileComparison(page);
  expect(await clinic.doctor.api.records('comparison')).toEqual([]);

  await device.goOnline();
  await expect.poll(() => clinic.doctor.api.records('comparison')).toHaveLength(1);
  const [{ alignment }] = await clinic.doctor.api.records('comparison');
  expect(alignmentError(alignment, changed, scene)).toBeLessThan(0.03);
});
