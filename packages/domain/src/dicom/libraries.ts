/** A dataset as dcmjs gives it, by tag in hexadecimal. */
export type Dataset = Record<string, { Value?: unknown[] } | undefined>;

interface ReadStream {
  setDecoder(decoder: { decode(bytes: Uint8Array): string }): void;
}

interface Inflater {
  onData(chunk: Uint8Array): void;
  onEnd(status: number): void;
  push(bytes: Uint8Array): boolean;
}

/** What we use of dcmjs and pako. They are passed in, since the app loads them only when it meets a DICOM file. */
export interface DicomLibraries {
  dcmjs: {
    data: {
      ReadBufferStream: new (buffer: ArrayBuffer) => ReadStream;
      DicomMessage: { _readTag(stream: ReadStream, syntax: string): { values?: unknown[] } };
    };
    constants: { encodingMapping: Record<string, string | undefined> };
    log: { getLogger(name: string): { disableAll(persist: boolean): void } };
  };
  Inflate: new (options: { raw: boolean }) => Inflater;
}
