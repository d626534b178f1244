import type { DicomLibraries } from '@clinic-photos/domain';
import dcmjs from 'dcmjs';
import { Inflate } from 'pako';

export const libraries: DicomLibraries = { dcmjs, Inflate };
