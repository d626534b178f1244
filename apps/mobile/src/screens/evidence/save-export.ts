import { EXPORT_SEAL_BYTES, EXPORT_SEAL_MARK, exportFileName, MINUTE_MS } from '@clinic-photos/domain';
import type { NewExport } from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import type { Bytes, Engine } from '@clinic-photos/sync';
import { saveStreamedFile } from '@/platform/share';

const CUT_SHORT = 'The connection was lost before the export was whole, so nothing was saved. Try again.';
/** The server checks each file before it sends any of it. */
const LONGEST_SILENCE_MS = 2 * MINUTE_MS;

interface Watcher {
  onProgress: (receivedBytes: number) => void;
  /** The download began, and did not end whole. */
  onCutShort?: () => void;
  signal?: AbortSignal;
}

/** Fetches the ZIP and hands it over, but only if it is whole. Resolves to the file's name. */
export async function saveExport(
  server: Engine['server'],
  order: NewExport,
  { onProgress, onCutShort, signal }: Watcher,
): Promise<string> {
  let received = 0;
  async function download(write: (piece: Bytes) => void): Promise<void> {
    let tail: number[] = [];
    let writeFailure: unknown;
    function onPiece(piece: Bytes): void {
      try {
        write(piece);
      } catch (error) {
        // The engine would report it as a lost connection.
        writeFailure = error;
        throw error;
      }
      tail = [...tail, ...piece.subarray(-EXPORT_SEAL_BYTES)].slice(-EXPORT_SEAL_BYTES);
      onProgress((received += piece.length));
    }
    await server
      .bytes({ path: '/exports', body: order, timeoutMs: LONGEST_SILENCE_MS, onPiece, signal })
      .catch((error: unknown) => {
        if (writeFailure || received === 0 || !(error instanceof OfflineError)) throw writeFailure ?? error;
      });
    // A proxy can end a broken answer as if it were whole.
    if (tail.length < EXPORT_SEAL_BYTES || !String.fromCharCode(...tail).startsWith(EXPORT_SEAL_MARK)) {
      throw new Error(CUT_SHORT);
    }
  }

  const produce: typeof download = (write) =>
    download(write).catch((error: unknown) => {
      if (received > 0) onCutShort?.();
      throw error;
    });

  const name = exportFileName(order.id);
  await saveStreamedFile({ name, mimeType: 'application/zip', produce });
  return name;
}
