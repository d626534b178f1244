import type { LoadDicomLibraries } from './types';

export const loadDicomLibraries: LoadDicomLibraries = async () => {
  // dcmjs uses the global decoder, and Expo's knows only UTF-8.
  const { TextDecoder } = await import('@exodus/bytes/encoding.js');
  Object.assign(globalThis, { TextDecoder });
  return (await import('./libraries')).libraries;
};
