import type { LoadDicomLibraries } from './types';

/** dcmjs uses the global decoder, and Expo's knows only UTF-8. */
function installFullTextDecoder(): void {
  const { TextDecoder: before } = globalThis;
  // The library may take a decoder that it finds for a full one, so it finds none.
  Object.assign(globalThis, { TextDecoder: undefined });
  let full: unknown;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- nothing else may run while there is no decoder
    full = (require('@exodus/bytes/encoding.js') as { TextDecoder: unknown }).TextDecoder;
  } finally {
    Object.assign(globalThis, { TextDecoder: full ?? before });
  }
}

export const loadDicomLibraries: LoadDicomLibraries = async () => {
  installFullTextDecoder();
  return (await import('./libraries')).libraries;
};
