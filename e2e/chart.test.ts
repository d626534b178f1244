import { readFile } from 'node:fs/promises';
import { button, dialog, shown } from './screens/controls';
import { chartList, mediaTiles, openCourse, patientDetail } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { drag, shownPhoto, viewer } from './screens/viewer';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PATIENT,
  releaseTest,
  seedChart,
  sha256,
  test,
} from './support';

const on = (date: string, minute = 0) => `${date}T10:${String(minute).padStart(2, '0')}:00.000+01:00`;
const COURSE = [
  { phase: 'pre', view: 'face.front', capturedAt: on('2024-03-09') },
  { phase: 'pre', view: 'face.profile-left', capturedAt: on('2024-03-09', 1) },
  { phase: 'followup', view: 'face.front', capturedAt: on('2024-04-23') },
] as const;

test('the course shows gaps, and the viewer zooms, steps and exports by mouse and keyboard', async ({
  clinic,
  openDevice,
}) => {
  const { patient, photos } = await seedChart(clinic, { photos: [...COURSE] });
  const { page } = await openDevice();
  await openPatient(page, PATIENT.fullName);
  const course = await openCourse(page);
  await course.getByTestId('shown-visit').getByText('Day 42').waitFor();
  await course.getByRole('tab', { name: 'Every visit' }).click();
  await course.getByTestId('visit').first().waitFor();
  expect((await course.getByTestId('visit').allInnerTexts()).join()).toMatch(/3 days before[^]*Day 42[^]*Today/);
  expect(await accessibilityProblems(page)).toEqual([]);

  await course.getByTestId('media-tile').first().press('Enter');
  await shownPhoto(page, /^Pre photo, 9 Mar 2024, 10:00/).waitFor();
  // From the course, the next photo is the same view at the next visit.
  await page.keyboard.press('ArrowRight');
  const photo = shownPhoto(page, /^Follow-up photo/);
  const box = async () => (await photo.boundingBox())!;
  await expect.poll(async () => (await box()).x).toBeLessThan(720);
  const whole = await box();
  await page.mouse.move(whole.x + whole.width / 2, whole.y + whole.height / 4);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await box()).width).toBeCloseTo(whole.width * 2, 0);
  const zoomed = await box();
  expect(zoomed.y + zoomed.height / 4).toBeCloseTo(whole.y + whole.height / 4, -0.5);
  await page.keyboard.press('0');
  await expect.poll(async () => (await box()).width).toBeCloseTo(whole.width, 0);
  expect(await accessibilityProblems(page)).toEqual([]);

  await button(viewer(page), 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(dialog(page), 'Export').click()]);
  expect(download.suggestedFilename()).toMatch(/^photo-[0-9a-f]{12}\.jpg$/);
  expect(sha256(await readFile(await download.path()))).toBe(photos[2]?.sha256);
  await expect
    .poll(async () => (await clinic.admin.api.get<{ items: object[] }>(`/audit-events?patientId=${patient.id}`)).items)
    .toContainEqual(expect.objectContaining({ action: 'export', targetId: photos[2]?.id }));

  await page.keyboard.press('Escape');
  await button(course, /^Not taken: .*Day 42$/).click();
  await shown(page, 'capture').waitFor();
  expect(page.url()).toContain(`afterOf=${photos[1]?.id}`);
});

releaseTest(
  'an open chart keeps its place and selection, and tells of retakes and refiles',
  async ({ clinic, openDevice }) => {
    const { api } = clinic.doctor;
    const { episode } = await seedChart(clinic);
    const other = await seedChart(clinic, { mrn: 'QC-2', fullName: 'Other Placeholder', photos: [{ phase: 'pre' }] });
    const picture = await generatedPhoto(1);
    const add = (details: object) => api.addFile(episode, picture, details);
    const spots = await Promise.all(
      Array.from({ length: 30 }, (_spot, at) =>
        add({ phase: 'post', bodySite: `Spot ${at}`, capturedAt: on('2024-03-13', at) }),
      ),
    );
    const { page } = await openDevice({ size: 'phone' });
    await openPatient(page, PATIENT.fullName);
    const tile = (words: string) => mediaTiles(page).and(page.getByLabel(words));

    await tile('Spot 0,').click();
    await shownPhoto(page, /Spot 0$/).waitFor();
    await drag(page, [320, 350], [60, 350]);
    await expect.poll(async () => (await shownPhoto(page, /Spot 1$/).boundingBox())?.x).toBe(0);
    await drag(page, [200, 250], [200, 600]);
    await viewer(page).waitFor({ state: 'hidden' });

    await button(page, 'More').click();
    await button(dialog(page), 'Select photos').click();
    await chartList(page).evaluate((list) => void (list.scrollTop = 800));
    await tile('Spot 13,').click();
    await tile('Spot 14,').press('Space');
    const top = async () => (await tile('Spot 13,').boundingBox())?.y ?? NaN;
    const before = await top();

    const misfiled = { mediaIds: [other.photos[0]?.id], patientId: episode.patientId, episodeId: episode.id };
    await api.send('POST', '/media/refile', JSON.stringify({ ...misfiled, reason: 'Wrong chart open' }));
    await add({ phase: 'pre', capturedAt: on('2024-03-01') });
    await add({ phase: 'post', retakeOf: spots[12]?.id, capturedAt: on('2024-03-13', 59) });
    await tile('Spot 12, Retaken').waitFor();
    await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThan(2);
    await shown(page, 'selection-bar').getByText('2 selected').waitFor();
    expect(await accessibilityProblems(page)).toEqual([]);

    await chartList(page).evaluate((list) => void (list.scrollTop = 0));
    await tile('Refiled').waitFor();
    await page.keyboard.press('Escape');
    await button(page, 'Back').click();
    await openPatient(page, other.patient.fullName);
    await patientDetail(page)
      .getByText(/^1 photo of .* moved to another patient$/)
      .waitFor();
    await patientDetail(page)
      .getByText(/Reason: Wrong chart open$/)
      .waitFor();
    expect(await mediaTiles(page).count()).toBe(0);
  },
);
