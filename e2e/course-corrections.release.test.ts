import { randomUUID } from 'node:crypto';
import { capture, openCapture } from './screens/capture';
import { compareScreen, filedComparisons } from './screens/compare';
import { button, dialog, fill, shown } from './screens/controls';
import { pickPatient } from './screens/filing';
import { mediaTiles, openCourse, patientDetail } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { viewer } from './screens/viewer';
import { expect, PATIENT, screenshot, seedChart, test } from './support';

test('a comparison, a date, sites, episodes and a shot list are each corrected on a phone', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const { patient, episode, photos } = await seedChart(clinic, {
    photos: [
      { phase: 'pre', bodySite: 'Chin', capturedAt: '2024-03-11T09:00:00.000Z' },
      { phase: 'post', bodySite: 'Chim', capturedAt: '2024-03-20T09:00:00.000Z' },
    ],
  });
  const [beforeMediaId, afterMediaId] = photos.map(({ id }) => id);
  await api.post('/comparisons', {
    id: randomUUID(),
    episodeId: episode.id,
    beforeMediaId,
    afterMediaId,
    note: 'Typo',
  });
  const other = await api.addPatient({ ...PATIENT, mrn: 'R-2', fullName: 'Rita Right' });
  await api.post('/shot-lists', {
    id: randomUUID(),
    name: 'Eyelids',
    views: [{ id: 'face.front', name: 'Front', instruction: '' }],
  });
  const { page } = await openDevice({ size: 'phone' });
  const chooseFor = async (title, action) => {
    await button(patientDetail(page), `Edit episode ${title}`).click();
    await button(dialog(page), action).click();
  };
  await openPatient(page, PATIENT.fullName);

  await filedComparisons(page).click();
  await button(compareScreen(page), 'Filed').click();
  await button(dialog(page), 'Correct the note').click();
  await fill(dialog(page), { Note: 'Healing well' });
  await button(dialog(page), /^Save/).click();
  await expect.poll(() => api.records('comparison')).toMatchObject([{ note: 'Healing well' }]);
  await button(compareScreen(page), 'Filed').click();
  await button(dialog(page), 'Withdraw').click();
  await fill(page, { Reason: 'Wrong pair' });
  await button(dialog(page), 'Withdraw').click();
  await expect.poll(() => api.records('comparison')).toMatchObject([{ withdrawn: true }]);
  await button(compareScreen(page), 'Close').click();

  await mediaTiles(page).first().click();
  await button(viewer(page), 'Refile').click();
  await fill(shown(page, 'refile'), { 'Date taken': '2024-03-15' });
  await button(shown(page, 'refile'), 'Refile').click();
  const media = async (name) => (await api.records('media')).map((each) => each[name]);
  await expect.poll(() => media('capturedAt')).toContainEqual(expect.stringContaining('2024-03-15'));

  await button(await openCourse(page), 'Edit Chim').click();
  await button(shown(page, 'site-form'), 'Chin').click();
  await screenshot(page, 'merge-sites');
  await button(page, 'Merge the sites').click();
  await expect.poll(() => media('bodySite')).toEqual(['Chin', 'Chin']);
  await button(page, 'Back').click();

  const kept = await api.addEpisode(patient, { title: 'Laser', procedureDate: '2024-03-13' });
  await api.addEpisode(patient, { title: 'Mistake', procedureDate: '2024-03-14' });
  await chooseFor('Mistake', 'Remove');
  await fill(page, { Reason: 'Made twice' });
  await button(dialog(page), 'Remove').click();
  await chooseFor('Scar revision', 'Merge into another episode');
  await button(page, /^Merge into:/).click();
  await button(dialog(page), /^Laser/).click();
  await screenshot(page, 'merge-episodes');
  await button(page, 'Merge').click();
  await expect.poll(() => media('episodeId')).toEqual([kept.id, kept.id]);
  await chooseFor('Laser', 'Move to another patient');
  await pickPatient(page.locator('body'), other.fullName, 'rita');
  await fill(page, { Reason: 'Wrong chart' });
  await screenshot(page, 'move-episode');
  await button(page, 'Move').click();
  await expect.poll(() => media('patientId')).toEqual([other.id, other.id]);
  expect((await api.records('episode')).filter(({ deleted }) => !deleted)).toMatchObject([{ patientId: other.id }]);

  await openCapture(page);
  await button(capture(page), /^Shot list:/).click();
  await button(page, 'Edit Eyelids').click();
  await fill(page, { 'List name': 'Lids' });
  await button(page, 'Retire this list').click();
  await expect.poll(() => api.records('shotList')).toMatchObject([{ name: 'Lids', retired: true }]);
});
