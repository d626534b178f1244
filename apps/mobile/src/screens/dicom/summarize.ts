import { checkDicomIsWhole, dicomSummaryOf, readDicomHeader } from '@clinic-photos/domain';
import type { DicomSource, DicomSummary } from '@clinic-photos/domain';
import { loadDicomLibraries } from '@/platform/dicom-libraries';

/** Throws a DicomError for a file that is cut short or is not DICOM. One with no image to show is still sound. */
export async function summarizeDicom(source: DicomSource): Promise<DicomSummary> {
  const header = await readDicomHeader(await loadDicomLibraries(), source);
  await checkDicomIsWhole(header);
  return dicomSummaryOf(header);
}
