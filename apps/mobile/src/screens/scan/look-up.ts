import { parseWristband } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import type { Engine, Status } from '@clinic-photos/sync';

export type Miss = { kind: 'unknown'; mrn: string } | { kind: 'unresolved'; text: string };
export type LookUp = { kind: 'found'; patient: Patient } | Miss;

/** The one way from a wristband to a patient, whether it was scanned by USB, read by a camera or typed. */
export async function lookUpWristband({ records }: Pick<Engine, 'records'>, payload: string): Promise<LookUp> {
  const band = parseWristband(payload);
  if (band.kind === 'unresolved') return band;
  const patient = await records.lookUpMrn(band.mrn);
  return patient ? { kind: 'found', patient } : { kind: 'unknown', mrn: band.mrn };
}

export function describeMiss(miss: Miss, { online, firstSyncProgress }: Status): { title: string; message?: string } {
  if (miss.kind === 'unresolved') {
    return {
      title: 'No MRN could be read',
      message: `The code says “${miss.text}”. Type the MRN as it is printed: 1–32 letters, digits and hyphens.`,
    };
  }
  const behind = !online || firstSyncProgress !== null;
  return {
    title: `No patient has MRN ${miss.mrn}`,
    message: behind ? 'This device is not up to date, so a patient added elsewhere may be missing.' : undefined,
  };
}

/** The MRN has a line to itself, where it is not split at a hyphen. */
export function createLabel(mrn: string): string {
  return `Create patient with MRN\n${mrn}`;
}
