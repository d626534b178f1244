import type { LoadDicomLibraries } from './types';

export const loadDicomLibraries: LoadDicomLibraries = async () => (await import('./libraries')).libraries;
