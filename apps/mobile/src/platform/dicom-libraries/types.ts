import type { DicomLibraries } from '@clinic-photos/domain';

/** They are large, so they load when the first DICOM file is met. */
export type LoadDicomLibraries = () => Promise<DicomLibraries>;
