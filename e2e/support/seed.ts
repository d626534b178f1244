import type { Episode, Media, Patient, PatientDetails } from '@clinic-photos/domain';
import type { FileDetails } from '../../scripts/clinic/api-client';
import type { Clinic } from '../../scripts/clinic/clinic';
import { generatedPhoto } from './pictures';

export const PATIENT: PatientDetails = { mrn: 'QC-157204', fullName: 'Zoë Placeholder', dob: '1980-01-06', sex: 'F' };

export interface Chart {
  patient: Patient;
  episode: Episode;
  photos: Media[];
}

/** A patient with one episode, and a stored photo for each entry of `photos`. */
export async function seedChart(
  { doctor: { api } }: Clinic,
  { photos = [], ...details }: Partial<PatientDetails> & { photos?: FileDetails[] } = {},
): Promise<Chart> {
  const patient = await api.addPatient({ ...PATIENT, ...details });
  const episode = await api.addEpisode(patient, { title: 'Scar revision', procedureDate: '2024-03-12' });
  const stored: Media[] = [];
  for (const [index, photo] of photos.entries()) {
    stored.push(await api.addFile(episode, await generatedPhoto(index), { width: 1280, height: 960, ...photo }));
  }
  return { patient, episode, photos: stored };
}
