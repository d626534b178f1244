import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  type Episode,
  type IcdEntry,
  LESION_CLOSE_UP,
  type Line,
  type Media,
  type MediaDetails,
  MINUTE_MS,
  type Patient,
  type PatientDetails,
} from '@clinic-photos/domain';
import type { ApiClient } from '../scripts/clinic/api-client';
import { type Course, FAIR } from './courses';
import { drawMole, drawMoleOverview, MOLES } from './drawings/lesion';
import { type Photograph, photograph } from './drawings/photograph';
import type { Drawing } from './drawings/svg';
import { PATIENTS } from './patients';

async function diagnosisOf(api: ApiClient, code: string): Promise<Partial<PatientDetails>> {
  const { items } = await api.get<{ items: IcdEntry[] }>(`/icd/search?q=${code}`);
  const entry = items.find((item) => item.code === code);
  if (!entry) throw new Error(`The server has no ICD-11 entry ${code}`);
  return { diagnosisCode: code, diagnosisTitle: entry.title, diagnosisUri: entry.uri };
}

async function fileComparison(api: ApiClient, photos: Media[], note: string): Promise<void> {
  const [before, after] = [photos[0], photos.at(-1)];
  if (!before || !after) throw new Error('The course has no photo of the view to compare');
  const { matrix, sizing } = await api.get<Record<string, unknown>>(`/media/${after.id}/alignment?to=${before.id}`);
  const pair = { beforeMediaId: before.id, afterMediaId: after.id, alignment: matrix, sizing };
  await api.post('/comparisons', { id: randomUUID(), episodeId: after.episodeId, ...pair, note });
}

const daysAgo = (days: number): string => new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);

/** Photographs a drawing into the episode, and measures it where it says how. */
async function addPhoto(
  api: ApiClient,
  episode: Episode,
  drawing: Drawing,
  day: number,
  index: number,
  details: Partial<MediaDetails>,
): Promise<Media & Pick<Photograph, 'place'>> {
  const { jpeg, place, ...size } = await photograph(drawing, (day + 30) * 10 + index);
  const capturedAt = new Date(
    Date.parse(`${episode.procedureDate}T10:15Z`) + day * DAY_MS + index * MINUTE_MS,
  ).toISOString();
  const photo = await api.addFile(episode, jpeg, { ...size, capturedAt, ...details });
  if (drawing.tracing) {
    const { ruler, length, outline } = drawing.tracing;
    const placed = ({ from, to }: Line): Line => ({ from: place(from), to: place(to) });
    const tracing = {
      ruler: { ...ruler, ...placed(ruler) },
      length: length && placed(length),
      outline: outline?.map(place) ?? null,
    };
    await api.post('/measurements', {
      id: randomUUID(),
      mediaId: photo.id,
      aspectRatio: size.width / size.height,
      ...tracing,
    });
  }
  return { ...photo, place };
}

/** Six numbered moles at two visits, of which the third has grown. */
async function seedMoleMap(api: ApiClient, patient: Patient): Promise<void> {
  const episode = await api.addEpisode(patient, {
    title: 'Mole check',
    kind: 'monitoring',
    procedureDate: daysAgo(190),
  });
  const overview = await addPhoto(api, episode, drawMoleOverview(FAIR), 0, 0, { phase: 'pre' });
  for (const [at, { radius, ...spot }] of MOLES.entries()) {
    const site = { id: randomUUID(), patientId: patient.id, overviewId: overview.id, pin: overview.place(spot) };
    await api.post('/sites', site);
    const labels = { siteId: site.id, view: 'lesion.close-up', shotListId: LESION_CLOSE_UP.id };
    await addPhoto(api, episode, drawMole(FAIR, at, radius), 0, at + 1, { ...labels, phase: 'pre' });
    await addPhoto(api, episode, drawMole(FAIR, at, at === 2 ? radius * 1.3 : radius), 182, at + 1, {
      ...labels,
      phase: 'followup',
    });
  }
}

async function seedCourse(api: ApiClient, patient: Patient, course: Course): Promise<void> {
  const { title, kind, shotListId, bodySite, side, marks, comparison } = course;
  const episode = await api.addEpisode(patient, { title, kind, procedureDate: daysAgo(course.daysSinceProcedure) });
  const photos: Media[] = [];
  for (const { day, phase, views, note } of course.visits) {
    for (const [index, [view, drawing]] of Object.entries(views).entries()) {
      const afterOf = photos.find((photo) => photo.view === view)?.id;
      photos.push(
        await addPhoto(api, episode, drawing, day, index, { phase, bodySite, side, view, shotListId, afterOf }),
      );
    }
    const date = photos.at(-1)?.capturedAt.slice(0, 10);
    if (note) await api.post('/visit-notes', { id: randomUUID(), episodeId: episode.id, date, text: note });
  }
  if (marks)
    await api.post('/annotations', { id: randomUUID(), mediaId: photos[0]?.id, items: marks, visibleDefault: true });
  if (comparison) {
    const ofView = photos.filter(({ view }) => view === comparison.view);
    await fileComparison(api, ofView, comparison.note);
  }
}

/** Fills a clinic, acting as one of its doctors. */
export async function seedDemoClinic(api: ApiClient): Promise<void> {
  await Promise.all(
    PATIENTS.map(async ({ course, hasMoleMap, diagnosisCode, ...details }, index) => {
      const diagnosis = diagnosisCode ? await diagnosisOf(api, diagnosisCode) : {};
      const patient = await api.addPatient({ ...details, ...diagnosis, mrn: `DEMO-${1001 + index}` });
      if (course) await seedCourse(api, patient, course);
      if (hasMoleMap) await seedMoleMap(api, patient);
    }),
  );
}
