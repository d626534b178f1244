import { randomUUID } from 'node:crypto';
import { DAY_MS, type IcdEntry, type Media, MINUTE_MS, type Patient, type PatientDetails } from '@clinic-photos/domain';
import type { ApiClient } from '../scripts/clinic/api-client';
import type { Course } from './courses';
import { photograph } from './drawings/photograph';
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

async function seedCourse(api: ApiClient, patient: Patient, course: Course): Promise<void> {
  const { title, shotListId, bodySite, side, marks, comparison } = course;
  const procedureDate = new Date(Date.now() - course.daysSinceProcedure * DAY_MS).toISOString().slice(0, 10);
  const episode = await api.addEpisode(patient, { title, procedureDate });
  const photos: Media[] = [];
  for (const { day, phase, views } of course.visits) {
    const visitAt = Date.parse(`${procedureDate}T10:15Z`) + day * DAY_MS;
    for (const [index, [view, drawing]] of Object.entries(views).entries()) {
      const { jpeg, ...size } = await photograph(drawing, (day + 30) * 10 + index);
      const capturedAt = new Date(visitAt + index * MINUTE_MS).toISOString();
      const afterOf = photos.find((photo) => photo.view === view)?.id;
      const details = { ...size, phase, capturedAt, bodySite, side, view, shotListId, afterOf };
      photos.push(await api.addFile(episode, jpeg, details));
    }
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
    PATIENTS.map(async ({ course, diagnosisCode, ...details }, index) => {
      const diagnosis = diagnosisCode ? await diagnosisOf(api, diagnosisCode) : {};
      const patient = await api.addPatient({ ...details, ...diagnosis, mrn: `DEMO-${1001 + index}` });
      if (course) await seedCourse(api, patient, course);
    }),
  );
}
