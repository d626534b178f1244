import { DAY_MS, type Media, MINUTE_MS, type Patient } from '@clinic-photos/domain';
import type { ApiClient } from '../scripts/clinic/api-client';
import type { Course } from './courses';
import { photograph } from './drawings/photograph';
import { PATIENTS } from './patients';

async function seedCourse(api: ApiClient, patient: Patient, course: Course): Promise<void> {
  const { title, shotListId, bodySite, side } = course;
  const procedureDate = new Date(Date.now() - course.daysSinceProcedure * DAY_MS).toISOString().slice(0, 10);
  const episode = await api.addEpisode(patient, { title, procedureDate });
  const firstOfView = new Map<string, Media>();
  for (const { day, phase, views } of course.visits) {
    const visitAt = Date.parse(`${procedureDate}T10:15Z`) + day * DAY_MS;
    for (const [index, [view, drawing]] of Object.entries(views).entries()) {
      const { jpeg, ...size } = await photograph(drawing, (day + 30) * 10 + index);
      const capturedAt = new Date(visitAt + index * MINUTE_MS).toISOString();
      const afterOf = firstOfView.get(view)?.id;
      const details = { ...size, phase, capturedAt, bodySite, side, view, shotListId, afterOf };
      const photo = await api.addFile(episode, jpeg, details);
      if (!afterOf) firstOfView.set(view, photo);
    }
  }
}

/** Fills a clinic, acting as one of its doctors. */
export async function seedDemoClinic(api: ApiClient): Promise<void> {
  await Promise.all(
    PATIENTS.map(async ({ course, ...details }, index) => {
      const patient = await api.addPatient({ ...details, mrn: `DEMO-${1001 + index}` });
      if (course) await seedCourse(api, patient, course);
    }),
  );
}
