/** A file that is read in parts, so that it need not fit in memory. */
export interface DicomSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Says what is wrong with a file. Its message can be shown as it is, and holds nothing of the patient. */
export class DicomError extends Error {}

export function dicomInMemory(bytes: Uint8Array): DicomSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}
