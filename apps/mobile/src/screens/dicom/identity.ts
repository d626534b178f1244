import { dicomSummaryOf, identityMismatch, readDicomHeader } from '@clinic-photos/domain';
import type { Media, Patient } from '@clinic-photos/domain';
import type { FileReader } from '@clinic-photos/sync';
import { confirm } from '@/components/confirm';
import { formatDate } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import { loadDicomLibraries } from '@/platform/dicom-libraries';

const MOST_NAMED = 3;

function ask({ fullName, mrn, dob }: Patient, finding: string, confirmLabel: string): Promise<boolean> {
  return confirm({
    title: 'Is this the right patient?',
    message: `${finding} This chart is of ${fullName}, MRN ${mrn}, born ${formatDate(dob)}. Another hospital may use its own numbers.`,
    confirmLabel,
    cancelLabel: 'Go back',
    destructive: true,
  });
}

/** Asks before DICOM files that name someone else go into a chart. There is a mismatch for each such file. */
export async function confirmIdentity(
  patient: Patient,
  mismatches: readonly string[],
  confirmLabel: string,
): Promise<boolean> {
  if (mismatches.length === 0) return true;
  const distinct = [...new Set(mismatches)];
  const named = `${distinct.slice(0, MOST_NAMED).join('; ')}${distinct.length > MOST_NAMED ? '; and others' : ''}`;
  const files = `${formatCount(mismatches.length, 'DICOM file')} ${mismatches.length === 1 ? 'has' : 'have'}`;
  return ask(patient, `${files} ${named}.`, confirmLabel);
}

/** The same question before a refile. A record names no patient of its own, so each file's header is read. */
export async function confirmRefiledDicom(files: FileReader, media: readonly Media[], to: Patient): Promise<boolean> {
  const mismatches: string[] = [];
  for (const file of media.filter(({ kind, patientId }) => kind === 'dicom' && patientId !== to.id)) {
    const source = {
      size: file.bytes,
      read: (offset: number, length: number) => files.readRange(file, offset, length),
    };
    try {
      const mismatch = identityMismatch(dicomSummaryOf(await readDicomHeader(await loadDicomLibraries(), source)), to);
      if (mismatch) mismatches.push(mismatch);
    } catch {
      if (mismatches.length > 0) break;
      return ask(
        to,
        'A DICOM file cannot be read now, so the patient named in it has not been checked.',
        'Refile anyway',
      );
    }
  }
  return confirmIdentity(to, mismatches, 'Refile anyway');
}
